import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reportIdOf } from '#core/reports/index.js';
import { deleteOp, mealOp, upsertOp } from '../../test/support/apiClient.js';
import { onEachDatabase } from '../../test/support/databases.js';
import { generateJournal, toSyncOps } from '../../test/support/generateJournal.js';
import { createClock } from '../../test/support/server.js';
import { MINUTE_MS } from '../instants.js';
import { readJournal } from '../sync/readJournal.js';
import { duePeriods } from './duePeriods.js';
import { calendarOf } from './localTime.js';
import { workOutReports } from './reportThread.js';
import { writeReports } from './writeReports.js';

const TODAY = '2026-03-25';
const JOURNAL = toSyncOps(generateJournal({ days: 150, endDate: TODAY, trigger: 'tomato' }));
const edit = (table, rowId, fields) => upsertOp(table, rowId, fields, '99999999999999-00000000');

onEachDatabase('the reports that are made again', ({ start }) => {
  async function begin(t) {
    const clock = createClock(`${TODAY}T09:00Z`);
    const { app, db, signUp } = await start(t, { clock });
    const account = await signUp({ onboarded: false });
    const storedReports = async () =>
      (await account.pull()).rows
        .filter(({ table }) => table === 'Report')
        .map(({ payload: { createdAt, ...report } }) => report);

    /** The ids of the reports that the job makes after these ops. Afterwards no report at all may be out of date. */
    async function madeAfter(...ops) {
      assert.ok((await account.push(ops)).every(({ ok }) => ok));
      const user = await db.selectFrom('users').selectAll().executeTakeFirst();
      const check = await db.selectFrom('reportChecks').select(['head as checkedHead', 'madeUntil']).executeTakeFirst();
      const due = await duePeriods(db, { ...user, ...check }, calendarOf(null, clock.now()));
      clock.advance(MINUTE_MS);
      await app.jobs.runDue();

      const stored = await storedReports();
      const periods = stored.map(({ kind, periodStart, periodEnd }) => ({ kind, periodStart, periodEnd }));
      const journal = await readJournal(db, user.id, { from: '2000-01-01', to: TODAY });
      assert.deepEqual(stored, workOutReports({ journal, periods }));
      assert.deepEqual(await db.selectFrom('replacedRows').selectAll().execute(), []);
      return due.map(reportIdOf).sort();
    }
    return { db, account, madeAfter, storedReports, all: await madeAfter(...JOURNAL) };
  }

  test('none, after a change that no report reads', async (t) => {
    const { madeAfter, all } = await begin(t);
    assert.equal(all.length, 26);
    const due = await madeAfter(
      edit('Factor', 'sauna', { name: 'Sauna' }),
      edit('Factor', JOURNAL.find(({ table }) => table === 'Factor').rowId, { position: 99 }),
      edit('Profile', 'me', { name: 'Ana', allergies: 'tomato' }),
      edit('Tolerance', 'tomato', { foodId: 'tomato', verdict: 'tolerated' }),
      mealOp('today', { dayLogId: TODAY }),
    );
    assert.deepEqual(due, []);
  });

  test("those of an entry's day and the six weeks after it, and all for a new language", async (t) => {
    const { madeAfter, all } = await begin(t);
    const weeks = ['11-10', '11-17', '11-24', '12-01', '12-08', '12-15', '12-22'].map((day) => `weekly/2025-${day}`);
    const around = ['monthly/2025-11-01', 'monthly/2025-12-01', ...weeks];
    const day = { dayLogId: '2025-11-12' };
    for (const ops of [
      [mealOp('late', day)],
      [upsertOp('MealItem', 'item', { mealId: 'late', foodId: 'tomato' })],
      [deleteOp('MealItem', 'item')],
      [edit('Meal', 'late', { dayLogId: TODAY })],
      [upsertOp('Symptom', 'flare', { ...day, type: 'headache', intensity: 5, onset: '15:00' })],
      [deleteOp('Symptom', 'flare')],
      [upsertOp('FactorValue', '2025-11-12/sauna', { ...day, factorId: 'sauna', present: true })],
      [upsertOp('Factor', 'sauna', { name: 'Sauna' })],
      [edit('Factor', 'sauna', { name: 'Steam bath' })],
      [upsertOp('Dose', 'dose', { ...day, factorId: 'drops' })],
      [upsertOp('MedicinePlan', 'drops/2025-11-01', { factorId: 'drops', startsOn: '2025-11-01', kind: 'asNeeded' })],
      [upsertOp('Reintroduction', 'pear', { foodId: 'pear', startDate: '2025-11-10', days: 3, status: 'active' })],
      [upsertOp('ReintroCheck', 'pear/2', { reintroductionId: 'pear', dayIndex: 2, ate: true })],
    ]) {
      assert.deepEqual(await madeAfter(...ops), around, JSON.stringify(ops));
    }
    assert.deepEqual(await madeAfter(edit('Profile', 'me', { locale: 'ro' })), all);
    assert.deepEqual(await madeAfter(upsertOp('Phase', 'new', { kind: 'test', startsOn: '2026-01-14' })), all);
  });

  test('a report is not stored if the journal changed while it was worked out', async (t) => {
    const { db, account, storedReports } = await begin(t);
    const period = { kind: 'weekly', periodStart: '2026-03-16', periodEnd: '2026-03-22' };
    const before = await storedReports();
    let runs = 0;
    const run = () => account.push([mealOp(`meanwhile-${runs++}`)]).then(() => [{ ...period, text: 'Outdated' }]);
    assert.equal((await writeReports({ db, thread: { run } }, account.user.id, [period], Date.now())).stored, false);
    assert.deepEqual(await storedReports(), before);
  });
});
