import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteOp, mealOp, outcomeOf, upsertOp } from '../../test/support/apiClient.js';
import { onEachDatabase } from '../../test/support/databases.js';
import { bytesFor } from './quota.js';
import { writeServerRows } from './serverRows.js';

const longMeal = (rowId) => mealOp(rowId, { note: 'ä'.repeat(2000) });
const outcomes = (results) => results.map(({ error }) => error?.code ?? 'ok');

onEachDatabase('the quota', ({ start }) => {
  test('a full account takes nothing new, and can still be read, edited and emptied', async (t) => {
    const server = await start(t, { env: { ACCOUNT_QUOTA_MB: '1' } });
    const [{ push, pull }, other] = [await server.signUp({ onboarded: false }), await server.signUp()];
    const ids = Array.from({ length: 225 }, (_, index) => `meal-${index}`);
    assert.ok((await push(ids.map(longMeal))).every(({ ok }) => ok));

    const results = await push([longMeal('new'), mealOp(ids[0], { time: '13:00' }), deleteOp('Meal', 'never-sent')]);
    assert.deepEqual(outcomes(results), ['account_full', 'ok', 'ok']);
    assert.equal(results[0].error.limit, 1);
    assert.equal((await pull()).rows.filter(({ op }) => op === 'upsert').length, ids.length);
    assert.deepEqual(outcomes(await other.push([longMeal('new')])), ['ok']);

    await push(ids.slice(0, 50).map((id) => deleteOp('Meal', id)));
    assert.deepEqual(outcomes(await push([longMeal('new')])), ['ok']);
  });

  test('deletes of rows that never existed cannot fill the disk either', async (t) => {
    const { push } = await (await start(t, { env: { ACCOUNT_QUOTA_MB: '1' } })).signUp();
    const results = await push(Array.from({ length: 4001 }, (_, index) => deleteOp('Meal', `gone-${index}`)));
    assert.equal(outcomes(results).at(-1), 'account_full');
  });

  test('the size on record follows edits, deletes of children and the server’s own rows', async (t) => {
    const server = await start(t);
    const { push, user } = await server.signUp();
    const item = (rowId, mealId) => upsertOp('MealItem', rowId, { mealId, freeText: 'Käse' });
    const say = (text) => {
      const fields = { role: 'user', text, createdAt: '2027-01-05T10:00:00.000Z' };
      return writeServerRows(server.db, user.id, [{ table: 'ChatMessage', rowId: 'c', fields }], Date.now());
    };
    await push([longMeal('a'), longMeal('b'), item('a1', 'a'), item('a2', 'a'), item('b1', 'b')]);
    await push([deleteOp('Meal', 'a'), item('a2', 'a'), item('a3', 'a'), mealOp('b', { note: 'short' })]);
    await say('a long question');
    await say('short');

    const bodies = await server.db.selectFrom('syncRows').select('body').execute();
    const { storedBytes } = await server.db.selectFrom('users').select('storedBytes').executeTakeFirst();
    assert.equal(
      storedBytes,
      bodies.reduce((sum, { body }) => sum + bytesFor(body), 0),
    );
  });

  test('the log forgets states that lie more than 100,000 changes back', async (t) => {
    const server = await start(t);
    const { push, pull, request, user } = await server.signUp();
    const longAgo = (await pull()).since;
    await server.db.updateTable('users').set({ head: 199_998 }).where('id', '=', user.id).execute();
    await push([mealOp('a')]);
    const lately = (await pull(longAgo)).since;
    await push([mealOp('b')]);

    assert.equal(outcomeOf(await request('GET', `/sync?since=${longAgo}`)), '409 reset');
    assert.equal((await pull(lately)).rows.length, 1);
  });
});
