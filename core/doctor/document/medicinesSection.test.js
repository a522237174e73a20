import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayAt, firstDays, offsets } from '../../../test/support/doctor/handwritten.js';
import { htmlOf, includes, pageOne, wordsIn } from '../../../test/support/doctor/summaries.js';

const TWELVE_WEEKS = { range: firstDays(84) };
const medicines = (write, options) => pageOne(write, options).match(/Recorded in these dates (.*) Diet No/)[1];
const regular = (j, day, amount, time, more) => j.dose(day, 'antihistamine', { amount, time, rescue: false, ...more });

function plan(j, day, amount) {
  const slots = ['08:00', '22:00'].map((time) => ({ key: time, time, amount }));
  j.add('MedicinePlan', { factorId: 'antihistamine', startsOn: dayAt(day), kind: 'scheduled', slots });
}

test('an amount that was typed once is not given to the other doses', () => {
  assert.equal(
    medicines((j) => offsets(84).forEach((day) => regular(j, day, day === 83 ? '20 mg' : null)), TWELVE_WEEKS),
    'Antihistamine once a day (as recorded) 84 doses on 84 days; of all doses, 20 mg once',
  );
});

test('a morning and an evening amount are both printed', () => {
  const write = (j) =>
    offsets(14).forEach((day) => [regular(j, day, '180 mg', '08:00'), regular(j, day, '60 mg', '19:30')]);
  assert.equal(
    medicines(write),
    'Antihistamine 180 mg in the morning + 60 mg in the evening (as recorded) 28 doses on 14 days',
  );
});

test('a medicine that was begun or doubled half way has the date, and the dose before', () => {
  const taking = (earlier) => (j) => {
    for (const day of offsets(84)) {
      j.log(day, { noSymptoms: true });
      if (day >= 42 || earlier) regular(j, day, day < 42 ? earlier : '20 mg');
    }
  };
  includes(medicines(taking(null), TWELVE_WEEKS), '20 mg once a day since 13 Apr (as recorded) 42 doses on 42 days');
  includes(
    medicines(taking('10 mg'), TWELVE_WEEKS),
    '20 mg once a day since 13 Apr (before: 10 mg; as recorded) 84 doses',
  );
});

test('planned doses are counted out of the plan, with one that was taken after the last midnight', () => {
  const write = (j) => {
    plan(j, -30, '5 mg');
    plan(j, 7, '10 mg');
    regular(j, 0, '5 mg', '00:20', { slot: '22:00', forDate: dayAt(-1) });
    regular(j, 1, '5 mg', '08:00', { slot: '08:00' });
    regular(j, 8, '20 mg', '08:00', { slot: '08:00' });
    regular(j, 14, '10 mg', '00:20', { slot: '22:00', forDate: dayAt(13) });
    j.add('DoseMark', { dayLogId: dayAt(2), factorId: 'antihistamine', slot: '08:00', skipped: true });
  };
  assert.equal(
    medicines(write, { today: dayAt(20) }),
    'Antihistamine 10 mg 2× a day since 9 Mar (before: 5 mg) 3 of 28 planned; 1 skipped; of all doses, 20 mg once',
  );
});

test("today's doses that are still open do not count as missed", () => {
  includes(
    medicines((j) => [plan(j, 13, '10 mg'), regular(j, 13, '10 mg', '08:00', { slot: '08:00' })]),
    '1 of 1 planned',
  );
});

test('a stopped medicine does not read as current', () => {
  const text = medicines((j) => {
    plan(j, -30, '10 mg');
    regular(j, 0, '10 mg', '08:00', { slot: '08:00' });
    j.add('MedicinePlan', { factorId: 'antihistamine', startsOn: dayAt(3), kind: 'stopped' });
  });
  assert.equal(text, 'Stopped: Antihistamine 10 mg 2× a day until 4 Mar 1 of 6 planned');
});

test('day by day lists a planned dose only where it departed from the plan', () => {
  const write = (j) => {
    plan(j, 0, '10 mg');
    regular(j, 0, '10 mg', '08:10', { slot: '08:00' });
    regular(j, 0, '10mg', '22:30', { slot: '22:00' });
    regular(j, 1, '20 mg', '08:00', { slot: '08:00' });
    regular(j, 2, '10 mg', '13:00', { slot: '08:00' });
    j.add('DoseMark', { dayLogId: dayAt(2), factorId: 'antihistamine', slot: '22:00', skipped: true });
  };
  const text = wordsIn(htmlOf(write, { dayByDay: true }));
  includes(text, 'Mon 2 Mar 2026 Planned doses recorded: 2 of 2 Tue');
  includes(text, '1 of 2; not recorded: Antihistamine (22:00) 08:00 Antihistamine Taken; 20 mg; planned: 10 mg Wed');
  includes(text, '1 of 2 13:00 Antihistamine Taken; 10 mg; planned: 08:00 22:00 Antihistamine Skipped');
});

test('a changed amount is not given for all the days, and never runs into a number in the name', () => {
  const text = pageOne((j) => {
    offsets(10).forEach((day) => j.dose(day, 'antihistamine', { amount: day < 9 ? '10 mg' : '20 mg', rescue: false }));
    j.records.Factor.push({ id: 'own', name: 'Ibuprofen 400', kind: 'medicine' });
    j.symptom(0, 'headache', 4);
    j.dose(0, 'own', { time: '15:10', amount: '2', rescue: true });
  });
  includes(text, 'Ibuprofen 400, 2 Medicines');
  includes(text, 'Antihistamine 10 mg once a day (as recorded) 10 doses on 10 days; of all doses, 20 mg once');
});

test('a medicine that was made as a tick or a count is still listed as one', () => {
  const text = pageOne((j) => {
    j.records.Factor.push({ id: 'a', name: 'Cetirizine', kind: 'yesNo' }, { id: 'b', name: 'Aspirin', kind: 'count' });
    offsets(3).forEach((day) => j.factor(day, 'a', day < 2));
    j.factor(0, 'b', true, { amount: 2 });
    j.factor(0, 'coffee', true);
  });
  includes(text, 'dates Cetirizine ticked on 2 days Aspirin ticked on 1 day Diet');
});

test('a medicine taken twice a day does not read as once', () => {
  const dose = { amount: '10 mg', rescue: false };
  const text = pageOne((j) => [0, 0, 1, 1, 2].forEach((day) => j.dose(day, 'antihistamine', dose)));
  includes(text, 'Antihistamine 10 mg 2× a day (as recorded) 5 doses on 3 days Diet');
});

test('a regular medicine that is missing from the last seven logged days has the date of its last dose', () => {
  const withDaysAfter = (count) =>
    pageOne((j) => {
      j.dose(0, 'antihistamine', { rescue: false });
      offsets(count, 1, 1).forEach((day) => j.log(day, { noSymptoms: true }));
    });
  includes(withDaysAfter(6), 'Antihistamine 1 dose on 1 day Diet');
  includes(withDaysAfter(7), 'Antihistamine 1 dose on 1 day; last logged 2 Mar Diet');
});

test('a monthly injection that is not due yet does not read as lapsed', () => {
  const text = medicines((j) => {
    const slots = [{ key: 'a', time: '10:00', amount: '300 mg' }];
    j.add('MedicinePlan', { factorId: 'antihistamine', startsOn: dayAt(0), kind: 'scheduled', everyDays: 28, slots });
    regular(j, 0, '300 mg', '10:00', { slot: 'a' });
    offsets(14).forEach((day) => j.log(day, { noSymptoms: true }));
  });
  assert.match(text, /1 of 1 planned$/);
});

test('the day on which a newcomer entered a medicine is not printed as its start', () => {
  const enteredOn = (day) =>
    medicines((j) => {
      j.records.Profile[0].onboardedAt = `${dayAt(0)}T08:00:00.000Z`;
      plan(j, day, '10 mg');
      regular(j, day, '10 mg', '08:00');
    });
  includes(enteredOn(1), 'since 3 Mar or earlier');
  includes(enteredOn(7), 'since 9 Mar 1 of');
});
