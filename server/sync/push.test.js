import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteOp, mealOp, outcomeOf, upsertOp } from '../../test/support/apiClient.js';
import { everythingIn, onEachDatabase } from '../../test/support/databases.js';

const DAY = '2027-01-05';
const stampAt = (time) => `${String(time).padStart(14, '0')}-00000000`;
const dayOp = (fields, time) => upsertOp('DayLog', DAY, { date: DAY, ...fields }, stampAt(time));
const itemOp = (rowId, mealId) => upsertOp('MealItem', rowId, { mealId, freeText: 'sauerkraut' });
const summaryOf = ({ rows }) => rows.map(({ rowId, op }) => `${op} ${rowId}`).sort();

onEachDatabase('pushing', ({ start }) => {
  async function newUser(t) {
    const server = await start(t);
    return { server, ...(await server.signUp({ onboarded: false })) };
  }

  test('each field keeps its latest write, in whatever order they come', async (t) => {
    const { push, pull } = await newUser(t);
    await push([dayOp({ sleepHours: 7.5, stress: 2, energy: 3 }, 20)]);
    await push([dayOp({ stress: 5, transit: 'loose' }, 10), dayOp({ energy: null }, 30)]);
    const { rows } = await pull();
    assert.deepEqual(rows[0].payload, { date: DAY, sleepHours: 7.5, stress: 2, energy: null, transit: 'loose' });
    assert.equal(rows[0].updatedAt.transit, stampAt(10));
  });

  test('a stamp from the far future is kept as it is', async (t) => {
    const { push, pull } = await newUser(t);
    await push([dayOp({ stress: 1 }, 9e12)]);
    assert.equal((await pull()).rows[0].updatedAt.stress, stampAt(9e12));
  });

  test('a repeated request changes nothing', async (t) => {
    const { request, pull } = await newUser(t);
    const body = { ops: [mealOp('m'), itemOp('i', 'm'), deleteOp('Symptom', 's')] };
    const first = await request('POST', '/sync', body);
    const { since } = await pull();
    const second = await request('POST', '/sync', body);
    assert.deepEqual([second.body.results, second.body.since], [first.body.results, first.body.since]);
    assert.deepEqual((await pull(since)).rows, []);
  });

  test('a delete without a stamp is final, takes the children whenever they come, and keeps no content', async (t) => {
    const { server, push, pull } = await newUser(t);
    await push([itemOp('early', 'm'), mealOp('m', { note: 'sauerkraut' }), itemOp('with', 'm')]);
    await push([itemOp('before', 'm'), deleteOp('Meal', 'm'), itemOp('after', 'm')]);
    const results = await push([itemOp('late', 'm'), mealOp('m', { note: 'sauerkraut' }, stampAt(9e12))]);
    assert.ok(results.every(({ ok }) => ok));
    const deletes = ['after', 'before', 'early', 'late', 'm', 'with'].map((id) => `delete ${id}`);
    assert.deepEqual(summaryOf(await pull()), deletes);
    assert.doesNotMatch(await everythingIn(server.db), /sauerkraut/);
  });

  test('an item that moved to another meal outlives its first one', async (t) => {
    const { push, pull } = await newUser(t);
    const itemIn = (mealId, time) => upsertOp('MealItem', 'item', { mealId }, stampAt(time));
    await push([mealOp('first'), mealOp('second'), itemIn('first', 1)]);
    const expected = ['delete first', 'upsert item', 'upsert second'];
    await push([itemIn('second', 2), deleteOp('Meal', 'first')]);
    assert.deepEqual(summaryOf(await pull()), expected);
    await push([itemIn('first', 1)]);
    assert.deepEqual(summaryOf(await pull()), expected);
  });

  test('a check-in goes only with its reintroduction', async (t) => {
    const { push, pull } = await newUser(t);
    await push([upsertOp('ReintroCheck', 'r/0', { reintroductionId: 'r', dayIndex: 0, ate: true })]);
    assert.equal((await push([deleteOp('ReintroCheck', 'r/0')]))[0].error.code, 'keyed_delete');
    await push([deleteOp('Reintroduction', 'r')]);
    assert.deepEqual(summaryOf(await pull()), ['delete r', 'delete r/0']);
  });

  test("a factor's kind cannot change", async (t) => {
    const { push, pull } = await newUser(t);
    const factorOp = (kind, time) => upsertOp('Factor', 'f', { name: 'Sauna', kind }, stampAt(time));
    const results = await push([factorOp('yesNo', 1), factorOp('medicine', 2), factorOp('yesNo', 3)]);
    assert.deepEqual(
      results.map(({ error }) => error),
      [undefined, { code: 'fixed_field', field: 'kind' }, undefined],
    );
    assert.equal((await pull()).rows[0].payload.kind, 'yesNo');
  });

  test('a bad op is refused by name while the others are stored', async (t) => {
    const { push, pull } = await newUser(t);
    const refusals = [
      [dayOp({ stress: 6 }, 1), { code: 'too_big', field: 'stress', limit: 5 }],
      [dayOp({ mood: 1 }, 1), { code: 'unknown_field', field: 'mood' }],
      [upsertOp('DayLog', '2027-01-06', { date: DAY }), { code: 'bad_value', field: 'rowId' }],
      [upsertOp('Symptom', 's', { dayLogId: DAY, type: 'hives' }), { code: 'required', field: 'intensity' }],
      [upsertOp('Profile', 'me', { subscription: 'active' }), { code: 'unknown_field', field: 'subscription' }],
      [upsertOp('Report', 'r', { text: 'x' }), { code: 'server_owned' }],
      [deleteOp('ChatMessage', 'c'), { code: 'server_owned' }],
      [upsertOp('constructor', 'x', {}), { code: 'unknown_table' }],
      [dayOp(JSON.parse('{"__proto__":{"stress":1}}'), 1), { code: 'unknown_field', field: '__proto__' }],
      [
        { ...deleteOp('Meal', 'm'), deletedAt: 'now' },
        { code: 'bad_value', field: 'deletedAt' },
      ],
      [
        { ...deleteOp('Meal', 'm'), deletedAt: stampAt(1), seen: ['my note'] },
        { code: 'bad_value', field: 'seen' },
      ],
      [
        { ...mealOp('m'), deletedAt: stampAt(2), editedAt: stampAt(1) },
        { code: 'bad_value', field: 'editedAt' },
      ],
      [deleteOp('DayLog', DAY), { code: 'keyed_delete' }],
      [mealOp('nul', { note: 'a\0b' }), { code: 'bad_text', field: 'note' }],
      [mealOp('half', { note: 'a\ud83d' }), { code: 'bad_text', field: 'note' }],
      [mealOp('long', { note: 'a'.repeat(2001) }), { code: 'too_long', field: 'note', limit: 2000 }],
      [mealOp('a\0b'), { code: 'bad_value', field: 'rowId' }],
      [mealOp('stamp', {}, 'yesterday'), { code: 'bad_value', field: 'updatedAt' }],
      [
        { ...mealOp('kind'), op: 'insert' },
        { code: 'bad_value', field: 'op' },
      ],
      [
        { ...mealOp('list'), payload: [] },
        { code: 'bad_value', field: 'payload' },
      ],
    ];
    const results = await push([...refusals.map(([op]) => op), mealOp('good', { note: '🧀'.repeat(2000) })]);
    assert.deepEqual(
      results.slice(0, -1),
      refusals.map(([{ id }, error]) => ({ id, ok: false, error })),
    );
    assert.deepEqual(summaryOf(await pull()), ['upsert good']);
  });

  test('pushes that arrive together stay apart, and a refused one spoils no other', async (t) => {
    const server = await start(t);
    const users = await Promise.all(Array.from({ length: 12 }, () => server.signUp({ onboarded: false })));
    const send = ({ request }, n, rowId) =>
      request('POST', '/sync', { since: n === 5 ? 'stale' : null, ops: [mealOp(rowId, { note: `user ${n}` })] });
    const replies = await Promise.all(users.flatMap((user, n) => [send(user, n, 'a'), send(user, n, 'b')]));

    for (const [n, user] of users.entries()) {
      const notes = (await user.pull()).rows.map(({ payload }) => payload.note);
      assert.deepEqual(notes, n === 5 ? [] : [`user ${n}`, `user ${n}`]);
      assert.equal(outcomeOf(replies[2 * n]), n === 5 ? '409 reset' : '200');
    }
  });

  test('a request holds up to 1,000 ops and 5 MB', async (t) => {
    const { request, pull } = await newUser(t);
    const ops = Array.from({ length: 1001 }, (_, n) => mealOp(`m${n}`));
    const padded = (bytes) => '{"ops":[]}'.padEnd(bytes);
    assert.equal(outcomeOf(await request('POST', '/sync', { ops })), '413 too_large');
    assert.equal(outcomeOf(await request('POST', '/sync', `{"ops":[${'0,'.repeat(2e6)}0]}`)), '413 too_large');
    assert.deepEqual((await pull()).rows, []);
    assert.equal((await request('POST', '/sync', { ops: ops.slice(1) })).body.results.length, 1000);
    assert.equal((await request('POST', '/sync', padded(5 * 2 ** 20))).status, 200);
  });
});
