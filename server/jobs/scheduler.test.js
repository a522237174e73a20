import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachDatabase } from '../../test/support/databases.js';
import { createClock } from '../../test/support/server.js';
import { DAY_MS, MINUTE_MS, instantAt } from '../instants.js';

onEachDatabase('jobs', ({ start, newStorage }) => {
  test('a job runs once over two servers, and once after downtime', async (t) => {
    const shared = { storage: await newStorage(t), clock: createClock('2027-03-01T10:00Z') };
    const servers = [await start(t, shared), await start(t, shared)];
    const runs = [];
    for (const { app } of servers) app.jobs.schedule('daily', '0 3 * * *', async (now) => runs.push(instantAt(now)));

    for (const time of ['2027-03-01T10:00Z', '2027-03-02T02:59Z', '2027-03-02T03:00Z', '2027-03-09T12:00Z']) {
      shared.clock.set(time);
      await Promise.all([...servers, ...servers].map(({ app }) => app.jobs.runDue()));
    }
    assert.deepEqual(runs, ['2027-03-01T10:00:00.000Z', '2027-03-02T03:00:00.000Z', '2027-03-09T12:00:00.000Z']);
  });

  test('a job that fails holds up no other, is tried again, and is logged without its message', async (t) => {
    const { app, clock, logs } = await start(t, { clock: createClock('2027-03-01T10:00Z') });
    const runs = [];
    app.jobs.schedule('failing', '0 3 1 1 *', async () => {
      if (runs.push('failing') === 1) throw new RangeError('hives\n at 02:00');
    });
    app.jobs.schedule('other', '0 3 1 1 *', async () => runs.push('other'));
    for (const wait of [0, 9 * MINUTE_MS, MINUTE_MS, DAY_MS]) {
      clock.advance(wait);
      await app.jobs.runDue();
    }
    assert.deepEqual(runs, ['failing', 'other', 'failing']);
    assert.match(logs.join(), /RangeError.*scheduler\.test\.js/);
    assert.doesNotMatch(logs.join(), /hives|02:00/);
  });
});
