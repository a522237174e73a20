import assert from 'node:assert/strict';
import { test } from 'node:test';
import { putRow, removeRow } from '#core/sync/changes.js';
import { assembleJournal } from '#core/journal/days.js';
import { mealOp, outcomeOf, sessionAt } from '../../test/support/apiClient.js';
import { backUp } from '../../test/support/backups.js';
import { onEachDatabase } from '../../test/support/databases.js';
import { generateJournal, toSyncOps } from '../../test/support/generateJournal.js';
import { DAY_MS } from '../instants.js';
import { readJournal } from './readJournal.js';
import { writeServerRows } from './serverRows.js';

const idsOf = ({ rows }) => rows.map(({ rowId }) => rowId);
const pullOutcome = async (user, since) => outcomeOf(await user.request('GET', `/sync?since=${since}`));

onEachDatabase('pulling', ({ start, newStorage }) => {
  test('comes in compressed pages, and a row edited between pages comes again', async (t) => {
    const user = await (await start(t)).signUp({ onboarded: false });
    await user.push(Array.from({ length: 2500 }, (_, n) => mealOp(`m${n}`)));
    const first = await user.request('GET', '/sync');
    assert.deepEqual([first.body.rows.length, first.body.more], [1000, true]);
    assert.match(first.headers.get('content-encoding'), /^(br|gzip)$/);
    assert.equal(first.headers.get('cache-control'), 'no-store');

    await user.push(['m0', 'm1500'].map((id) => mealOp(id, { note: 'edited' })));
    const rest = await user.pull(first.body.since);
    assert.equal(new Set([...idsOf(first.body), ...idsOf(rest)]).size, 2500);
    assert.deepEqual(idsOf(rest).slice(-2), ['m0', 'm1500']);
    assert.deepEqual((await user.pull(rest.since)).rows, []);
  });

  test('pages are full and miss nothing where edits have left gaps', async (t) => {
    const user = await (await start(t)).signUp({ onboarded: false });
    const ids = Array.from({ length: 1800 }, (_, n) => `m${n}`);
    await user.push(ids.map((id) => mealOp(id)));
    await user.push(ids.slice(300).map((id) => mealOp(id, { note: 'edited' })));
    const { body: first } = await user.request('GET', '/sync');
    assert.equal(first.rows.length, 1000);
    assert.deepEqual([...idsOf(first), ...idsOf(await user.pull(first.since))], ids);
  });

  test('a push does not skip what another device wrote before it', async (t) => {
    const user = await (await start(t)).signUp({ onboarded: false });
    const { since } = await user.pull();
    await user.push([mealOp('theirs')]);
    const pushed = await user.request('POST', '/sync', { since, ops: [mealOp('mine')] });
    assert.deepEqual(idsOf(await user.pull(pushed.body.since)), ['theirs', 'mine']);
  });

  test("another user's since, or a made-up one, gets 409", async (t) => {
    const server = await start(t);
    const [ana, ben] = [await server.signUp(), await server.signUp()];
    const { since } = await ana.pull();
    for (const wrong of [since, 'yesterday', '0.999999999.000000000000']) {
      assert.equal(await pullOutcome(ben, wrong), '409 reset');
    }
    assert.equal(await pullOutcome(ana, since.replace(/^\d+/, '50')), '409 reset');
  });

  test('a restored backup is noticed, also once its head has caught up', async (t) => {
    const storage = await newStorage(t);
    let server = await start(t, { storage });
    const { token, pull } = await server.signUp();
    const inBackup = (await pull()).since;
    await server.stop();
    const restore = await backUp(t, storage);

    server = await start(t, { storage });
    const pushed = await server.request('POST', '/sync', { token, body: { since: inBackup, ops: [mealOp('lost')] } });
    await server.stop();
    await restore();

    const user = sessionAt((await start(t, { storage })).url, token);
    assert.equal(await pullOutcome(user, pushed.body.since), '409 reset');
    await user.push([mealOp('other')]);
    assert.equal(await pullOutcome(user, pushed.body.since), '409 reset');
    assert.deepEqual(idsOf(await user.pull(inBackup)), ['other']);
  });

  test('a since holds for a year, and the newest for good', async (t) => {
    const server = await start(t);
    const { key, push, pull } = await server.signUp();
    const older = (await pull()).since;
    await push([mealOp('m')]);
    const newest = (await pull()).since;

    for (const [days, outcome] of [
      [365, '200'],
      [2, '409 reset'],
    ]) {
      server.clock.advance(days * DAY_MS);
      await server.app.jobs.runDue();
      assert.equal(await pullOutcome(await server.signUp({ key }), older), outcome);
    }
    const user = await server.signUp({ key });
    await user.push([mealOp('later')]);
    assert.ok(idsOf(await user.pull(newest)).includes('later'));
  });

  test("the server's own rows reach devices, and only when they change", async (t) => {
    const server = await start(t);
    const { user, pull } = await server.signUp({ onboarded: false });
    const write = (change) => writeServerRows(server.db, user.id, [change], 1000);
    await write(putRow('MenuScan', { status: 'analysing', createdAt: '2027-01-05T10:00:00.000Z' }, 'scan'));
    await write(putRow('MenuScan', { status: 'done' }, 'scan'));
    const { rows, since } = await pull();
    assert.deepEqual(rows[0].payload, { status: 'done', createdAt: '2027-01-05T10:00:00.000Z' });

    await write(putRow('MenuScan', { status: 'done' }, 'scan'));
    assert.deepEqual((await pull(since)).rows, []);
    await write(removeRow('MenuScan', 'scan'));
    assert.deepEqual((await pull(since)).rows, [{ table: 'MenuScan', rowId: 'scan', op: 'delete' }]);
  });

  test('the server reads a range of days as the device wrote them', async (t) => {
    const server = await start(t);
    const { user, push } = await server.signUp({ onboarded: false });
    await (await server.signUp({ onboarded: false })).push([mealOp('foreign', { dayLogId: '2026-12-10' })]);
    const records = generateJournal({ days: 60, endDate: '2027-01-05' });
    await push(toSyncOps(records));

    const [from, to] = ['2026-12-01', '2026-12-31'];
    const whole = assembleJournal(records);
    const read = await readJournal(server.db, user.id, { from, to });
    assert.deepEqual(
      read.days,
      whole.days.filter(({ date }) => date >= from && date <= to),
    );
    assert.deepEqual(
      [read.profile, read.factors, read.reintroductions],
      [whole.profile, whole.factors, whole.reintroductions],
    );
  });
});
