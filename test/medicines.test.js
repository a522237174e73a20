import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changesForTap, isRemedy, planEntryEdits, planNewFactor } from '#core/factors/index.js';
import { emptyDay } from '#core/journal/days.js';
import { slotTally, slotsBetween } from '#core/medicines/index.js';
import { changesToSavePlan, changesToStop, planForm, planProblem } from '#core/medicines/planning.js';
import { doseChangesOnDelete, rescueDoseChanges } from '#core/medicines/rescue.js';
import {
  changesToReopen,
  changesToSkip,
  changesToTake,
  changesToTakeAll,
  momentOfTap,
} from '#core/medicines/ticking.js';
import { putRow } from '#core/sync/changes.js';
import { csvRecords, exported, unzipped } from './backup/support.js';
import { openDevice, openTestStore, transportTo } from './support/device.js';
import { startServer } from './support/server.js';

const [SATURDAY, SUNDAY] = ['2026-10-24', '2026-10-25'];
const PILL = { id: 'pill', name: 'Pill', kind: 'medicine' };
const TWICE = { kind: 'scheduled', slots: ['08:00', '23:00'].map((time) => ({ time, amount: '10 mg' })) };

const at = (time, date = SATURDAY) => ({ date, time });
const slotsIn = async (store, from = SATURDAY, to = from) => slotsBetween(await store.journal(), from, to);
const statesIn = async (...args) => (await slotsIn(...args)).map(({ state }) => state);
const dosesIn = async (store) =>
  (await store.records('Dose')).map(({ dayLogId, time }) => `${dayLogId} ${time}`).sort();
const planned = (regimen, startsOn = '2026-10-20') => [
  putRow('Factor', { name: PILL.name, kind: PILL.kind }, PILL.id),
  ...changesToSavePlan(PILL.id, planForm(PILL, regimen, startsOn)),
];

async function storeWith(changes) {
  const store = await openTestStore();
  await store.commit(changes);
  return store;
}

test('a dose can be taken, skipped, reopened and taken again, and a skipped one is no Dose', async () => {
  const store = await storeWith(planned(TWICE));
  const take = (slot) => changesToTake(slot, at('12:00'));
  for (const [change, state] of [
    [take, 'taken'],
    [changesToSkip, 'skipped'],
    [take, 'taken'],
    [changesToReopen, null],
    [take, 'taken'],
  ]) {
    await store.commit(change((await slotsIn(store))[0]));
    assert.deepEqual(await statesIn(store), [state, null]);
    assert.deepEqual(await dosesIn(store), state === 'taken' ? [`${SATURDAY} 08:00`] : []);
  }
  const files = await unzipped(await exported(store));
  assert.match(csvRecords(files['MedicinePlan.csv'])[0].slots, /08:00.*10 mg/);
});

test('a ticked dose stays ticked when its time is moved on the same day', async () => {
  const store = await storeWith(planned(TWICE));
  await store.commit(changesToTakeAll(await slotsIn(store), at('12:00')));
  const [plan] = await store.records('MedicinePlan');
  await store.commit(planned({ ...plan, slots: [{ ...plan.slots[0], time: '14:00' }, plan.slots[1]] }, SATURDAY));
  assert.deepEqual(await statesIn(store), ['taken', null]);
});

test('an unplanned dose answers no slot that is hours away, and a rescue dose answers none', async () => {
  const dose = (time, rescue) => putRow('Dose', { dayLogId: SATURDAY, factorId: PILL.id, time, rescue });
  assert.deepEqual(await statesIn(await storeWith([...planned(TWICE), dose('08:00', true)])), [null, null]);
  assert.deepEqual(await statesIn(await storeWith([...planned(TWICE), dose('08:20'), dose('15:00')])), ['taken', null]);
});

test('"every 2 days" keeps its days through a clock change and a new amount, and a stop leaves nothing open', async () => {
  const store = await storeWith(planned({ kind: 'scheduled', everyDays: 2, slots: [{ time: '02:30' }] }));
  const [plan] = await store.records('MedicinePlan');
  await store.commit(planned({ ...plan, slots: [{ ...plan.slots[0], amount: '2 mg' }] }, SUNDAY));
  assert.deepEqual(
    (await slotsIn(store, '2026-10-19', '2026-10-29')).map(({ date }) => date.slice(8)),
    ['20', '22', '24', '26', '28'],
  );
  const { undo } = await store.commit(changesToStop(await store.records('MedicinePlan'), PILL.id, SATURDAY));
  assert.equal(slotTally(await slotsIn(store, SATURDAY, '2027-03-01')).planned, 0);
  await store.commit(undo);
  assert.deepEqual(
    (await slotsIn(store, SATURDAY, '2026-10-26')).map(({ amount }) => amount),
    [null, '2 mg'],
  );
});

test('a plan that cannot be saved says why', () => {
  const problem = (edits) => planProblem({ ...planForm(PILL, TWICE, SUNDAY), ...edits }, SATURDAY);
  assert.equal(problem({}), null);
  assert.equal(problem({ endsOn: SATURDAY }), 'endsBeforeStart');
  assert.equal(problem({ startsOn: '2026-01-01' }), 'beforeEarlierPlan');
  assert.equal(problem({ slots: [TWICE.slots[0], TWICE.slots[0]] }), 'sameTime');
  assert.equal(problem({ rhythm: 'weekdays' }), 'noWeekdays');
  for (const everyDays of ['', '0', '2,5', '400'])
    assert.equal(problem({ rhythm: 'interval', everyDays }), 'badInterval');
});

test('a tap after midnight has its real time, and a time that has not come is refused', async () => {
  const store = await storeWith(changesForTap(PILL, emptyDay(SATURDAY), momentOfTap(SATURDAY, at('00:10', SUNDAY))));
  assert.deepEqual(await dosesIn(store), [`${SUNDAY} 00:10`]);
  assert.equal(momentOfTap(SATURDAY, at('07:00', SUNDAY)).time, null);
  const edits = { doses: { new: { isNew: true, time: '23:55' } } };
  assert.equal(planEntryEdits(PILL, emptyDay(SATURDAY), edits, at('18:41')).problem.code, 'time_ahead');
});

for (const link of [{ symptomId: 'hives' }, {}]) {
  test(`a rescue dose ${link.symptomId ? '' : 'of release 1.0 '}is not doubled, and follows its symptom`, async () => {
    const store = await storeWith([
      ...['hives', 'itching'].map((type) =>
        putRow('Symptom', { dayLogId: SUNDAY, type, intensity: 4, onset: '14:00' }, type),
      ),
      putRow('Dose', { dayLogId: SUNDAY, factorId: PILL.id, time: '14:00', rescue: true, ...link }),
    ]);
    const [day] = await store.days(SUNDAY, SUNDAY);
    const [symptom] = day.symptoms;
    assert.deepEqual(doseChangesOnDelete(day, symptom)[0].fields, { symptomId: 'itching' });
    assert.equal(doseChangesOnDelete({ ...day, symptoms: [symptom] }, symptom)[0].remove, true);
    await store.commit(rescueDoseChanges([PILL], { symptomId: 'hives', ...at('21:30') }, { day, symptom }));
    assert.deepEqual(await dosesIn(store), [`${SATURDAY} 21:30`]);
  });
}

test('the user’s answer decides whether a tick is a medicine, and a count cannot become one', () => {
  assert.equal(isRemedy({ name: 'DAO', kind: 'yesNo', countsAsMedicine: false }), false);
  assert.equal(isRemedy({ name: 'Morning tablets', kind: 'yesNo', countsAsMedicine: true }), true);
  assert.equal(planNewFactor(PILL, [{ id: 'own', name: 'pill', kind: 'count' }]).problem.code, 'other_kind');
});

test('two offline devices that tick the same dose make one, and a dose outweighs a skip', async (t) => {
  const server = await startServer();
  t.after(server.stop);
  const { token } = await server.signUp();
  const [phone, tablet] = await Promise.all([1, 2].map(() => openDevice(transportTo(server.url, token))));
  await phone.sync();
  await phone.store.commit(planned(TWICE));
  for (const device of [phone, tablet]) await device.sync();

  const [morning, night] = await slotsIn(tablet.store);
  await phone.store.commit(changesToTakeAll([morning, night], at('23:10')));
  await tablet.store.commit([...changesToTake(morning, at('08:20')), ...changesToSkip(night)]);
  for (const device of [phone, tablet, phone]) await device.sync();
  for (const { store } of [phone, tablet]) {
    assert.equal((await dosesIn(store)).length, 2);
    assert.deepEqual(await statesIn(store), ['taken', 'taken']);
  }
});

test('a correction cannot move a plan onto the first day of another, which it would replace', () => {
  const movedTo = (startsOn) => planProblem(planForm(PILL, TWICE, startsOn), undefined, [{ startsOn: SUNDAY }]);
  assert.deepEqual([movedTo(SUNDAY), movedTo(SATURDAY)], ['startTaken', null]);
});
