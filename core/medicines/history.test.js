import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateJournal } from '../../test/support/generateJournal.js';
import { addMcasRegimen } from '../../test/support/journal/regimen.js';
import { shiftDate, weekdayOf } from '../basics/dates.js';
import { assembleJournal } from '../journal/days.js';
import { earlierRegimenText, medicineCourses, medicineEvents, regimenText } from './index.js';

const dateOf = (index) => shiftDate('2026-10-01', index);

/** `dosesOn(index)` gives a day's `[time, amount]` pairs, or null for a day that was not logged. */
function journalOf(length, dosesOn, plans = []) {
  const days = Array.from({ length }, (_, index) => [dateOf(index), dosesOn(index)]).filter(([, doses]) => doses);
  return assembleJournal({
    Factor: [{ id: 'm', name: 'Pill', kind: 'medicine' }],
    DayLog: days.map(([date]) => ({ date, stress: 2 })),
    Dose: days.flatMap(([dayLogId, doses]) =>
      doses.map(([time, amount], id) => ({ id, dayLogId, factorId: 'm', time, amount })),
    ),
    MedicinePlan: plans.map(([index, plan]) => ({ factorId: 'm', startsOn: dateOf(index), ...plan })),
  });
}

const coursesIn = (journal) => medicineCourses(journal, journal.days.at(-1).date);
const regimens = (journal, locale = 'en') => coursesIn(journal).map(({ regimen }) => regimenText(regimen, locale));
const events = (journal) => medicineEvents(coursesIn(journal)).map(({ type, date }) => `${type} ${date}`);
const daily = (amount, time = '08:00') => ({ kind: 'scheduled', slots: [{ key: 'a', time, amount }] });
const oneIf = (taken, amount = '10 mg') => (taken ? [['08:00', amount]] : []);

test('one dose with an amount does not lend it to 83 without', () => {
  assert.deepEqual(regimens(journalOf(84, (day) => oneIf(true, day === 83 ? '20 mg' : null))), ['once a day']);
});

test('unequal doses are both named, in each language', () => {
  const journal = journalOf(20, () => [
    ['08:00', '180 mg'],
    ['19:00', '60 mg'],
  ]);
  assert.deepEqual(regimens(journal), ['180 mg in the morning + 60 mg in the evening']);
  assert.deepEqual(regimens(journal, 'de'), ['180 mg morgens + 60 mg abends']);
  assert.deepEqual(regimens(journal, 'ro'), ['180 mg dimineața + 60 mg seara']);
  assert.deepEqual(
    regimens(
      journalOf(20, () => [
        ['21:00', '180 mg'],
        ['21:00', '60 mg'],
      ]),
    ),
    ['180 mg + 60 mg a day'],
  );
});

test('a start, a doubling and a stop are found in doses alone', () => {
  const journal = journalOf(90, (day) => oneIf(day >= 20 && day < 70, day < 45 ? '100 mg' : '200 mg'));
  assert.deepEqual(events(journal), [`start ${dateOf(20)}`, `change ${dateOf(45)}`, `stop ${dateOf(70)}`]);
  const { before, regimen } = medicineEvents(coursesIn(journal))[1];
  assert.equal(earlierRegimenText(before, regimen, 'en'), '100 mg');
});

test('a break from the journal, another spelling and a first noted amount are no events', () => {
  assert.deepEqual(events(journalOf(90, (day) => (day > 20 && day < 60 ? null : oneIf(true)))), []);
  assert.deepEqual(events(journalOf(40, (day) => oneIf(true, day < 20 ? '0,5mg' : '0.5 MG'))), []);
  assert.deepEqual(events(journalOf(40, (day) => oneIf(true, day < 20 ? null : '10 mg'))), []);
});

test('rhythms are told apart', () => {
  const taken = (isDay) => regimens(journalOf(56, (day) => oneIf(isDay(day))));
  assert.deepEqual(
    taken((day) => day % 2 === 0 && day !== 10),
    ['10 mg every 2 days'],
  );
  assert.deepEqual(
    taken((day) => [1, 3, 5].includes(weekdayOf(dateOf(day)))),
    ['10 mg on Mon, Wed, Fri'],
  );
  assert.deepEqual(
    taken((day) => [0, 1, 5, 11, 13, 20, 24, 31, 39, 40, 47, 52].includes(day)),
    ['10 mg on some days'],
  );
});

test('a plan that continues the doses, or only moves a time, changes no dose', () => {
  const plans = [
    [20, daily('10 mg')],
    [25, daily('10 mg', '09:00')],
    [30, { ...daily('20 mg'), endsOn: dateOf(34) }],
  ];
  assert.deepEqual(events(journalOf(40, (day) => oneIf(day < 35), plans)), [
    `change ${dateOf(30)}`,
    `stop ${dateOf(35)}`,
  ]);
});

test('a stop ends a course that had no plan, and later plans are not known yet', () => {
  const plans = [
    [18, { kind: 'stopped' }],
    [50, daily('5 mg')],
  ];
  assert.deepEqual(events(journalOf(20, (day) => oneIf(day < 18), plans)), [`stop ${dateOf(18)}`]);
});

test('untidy doses without plans give the events of the plans behind them', () => {
  const found = (seed, planned) => {
    const records = addMcasRegimen(generateJournal({ days: 120, endDate: dateOf(119), seed }), { seed, planned });
    return medicineEvents(coursesIn(assembleJournal(records)))
      .filter(({ date }) => date > dateOf(0))
      .map(({ factorId, type }) => `${factorId} ${type}`);
  };
  for (let seed = 1; seed <= 20; seed += 1) {
    assert.deepEqual(found(seed, true), ['ketotifen start', 'cromolyn change', 'quercetin stop']);
    assert.deepEqual(found(seed, false), found(seed, true), `seed ${seed}`);
  }
});
