import assert from 'node:assert/strict';
import { test } from 'node:test';
import { repeated, writtenJournal, writtenRecords } from '../../test/support/writtenJournal.js';
import { catalogueFactor } from '../factors/index.js';
import { describeComparison, findPatterns } from './index.js';

const FROM = '2026-03-02';
const BAD = { bad: '15:00' };
const Factor = ['heat', 'coffee', 'painkiller', 'antihistamine'].map(catalogueFactor);

function comparisonsIn(days, more) {
  const { journal, range } = writtenJournal(days, { Factor, ...more }, FROM);
  return Object.fromEntries(findPatterns(journal, range).comparisons.map((one) => [one.key, one]));
}
const counts = ({ badWith, daysWith, badWithout, daysWithout }) =>
  `${badWith}/${daysWith} ${badWithout}/${daysWithout}`;
const heat = (value, rest) => ({ factors: { heat: value }, ...rest });

test('a day on which a factor was not recorded is on neither side', () => {
  const found = comparisonsIn([heat(true, BAD), heat(false), { stress: 2, ...BAD }]);
  assert.equal(counts(found['factor:heat/0']), '1/1 0/1');
});

test('the next day is compared too, unless it was not logged', () => {
  const found = comparisonsIn([heat(true), heat(false, BAD), heat(true), null, heat(false, BAD)]);
  assert.equal(counts(found['factor:heat/1']), '1/1 0/1');
});

test('a factor timed after the onset is not before it, but is before the next day', () => {
  const found = comparisonsIn([heat('15:00', BAD), heat('15:01', BAD), heat(false)]);
  assert.deepEqual([counts(found['factor:heat/0']), counts(found['factor:heat/1'])], ['1/1 1/2', '1/2 0/0']);
});

test('a factor ticked without a time is not before a flare in the night', () => {
  const found = comparisonsIn([heat(true, { bad: '02:00' }), heat(true, { bad: '07:00' }), heat(false)]);
  assert.equal(counts(found['factor:heat/0']), '1/1 1/2');
});

test('the verdict says how much is missing, then "could be chance", then "stands out"', () => {
  const thin = comparisonsIn([heat(true, BAD), ...repeated(4, heat(false))])['factor:heat/0'];
  assert.deepEqual([thin.verdict, thin.missing], ['needsMore', { daysWith: 4, daysWithout: 1, badDays: 2 }]);
  const verdictOf = (...days) => comparisonsIn(repeated(5, ...days))['factor:heat/0'].verdict;
  assert.equal(verdictOf(heat(true, BAD), heat(true), heat(false, BAD), heat(false)), 'couldBeChance');
  assert.equal(verdictOf(heat(true, BAD), heat(false), heat(false)), 'standsOut');
});

test('a factor is not blamed when its noes were skipped on bad days only', () => {
  const verdictWith = (unanswered) =>
    comparisonsIn(repeated(8, heat(true, BAD), heat(true), heat(false), unanswered, heat(false)))['factor:heat/0']
      .verdict;
  assert.deepEqual([verdictWith(BAD), verdictWith({ stress: 2 })], ['couldBeChance', 'standsOut']);
});

test('bad days before a factor was first recorded do not weaken it', () => {
  const days = [...repeated(15, BAD, { stress: 2 }), ...repeated(5, heat(true, BAD), heat(false), heat(false))];
  assert.equal(comparisonsIn(days)['factor:heat/0'].verdict, 'standsOut');
});

test('one long flare in one heat wave is one occasion', () => {
  const wave = comparisonsIn([...repeated(6, heat(true, BAD)), ...repeated(14, heat(false))])['factor:heat/0'];
  assert.deepEqual([counts(wave), wave.verdict], ['6/6 0/14', 'couldBeChance']);
});

test('a count of zero is "without", and a daily habit is compared by its amount', () => {
  const coffee = (cups, rest) => ({ factors: { coffee: cups }, ...rest });
  const sometimes = comparisonsIn([coffee(0), coffee(1), coffee(4, BAD)])['factor:coffee/0'];
  assert.deepEqual([sometimes.atLeast, counts(sometimes)], [null, '1/2 0/1']);
  const daily = comparisonsIn(repeated(5, coffee(1), coffee(1), coffee(3, BAD), coffee(4)))['factor:coffee/0'];
  assert.deepEqual([daily.atLeast, counts(daily)], [3, '5/10 0/10']);
});

test('medicines are not tested, except a painkiller taken before any symptom', () => {
  const dose = (time, rest) => ({ doses: { painkiller: time, antihistamine: time }, ...rest });
  const found = comparisonsIn([
    dose('09:00', BAD),
    dose(null),
    dose('16:00', BAD),
    dose(null, BAD),
    dose('10:00', { mild: '09:00', ...BAD }),
    { factors: { painkiller: false } },
  ]);
  assert.equal(counts(found['factor:painkiller/0']), '1/2 3/4');
  assert.equal(found['factor:antihistamine/0'], undefined);
});

test('a remedy that was made as a tick or a count is not compared either', () => {
  const days = repeated(6, { factors: { own: 1 }, ...BAD }, ...repeated(2, { factors: { own: false } }));
  const verdictFor = (kind) => (name) =>
    comparisonsIn(days, { Factor: [{ id: 'own', name, kind }] })['factor:own/0']?.verdict;
  const remedies = [
    'Cetirizine',
    'DAO',
    'Nasenspray',
    'Nasal spray',
    'Allergy drops',
    'Loperamid',
    'Desloratadină 5mg',
    'Allergietablette',
  ];
  assert.deepEqual([...remedies.filter(verdictFor('yesNo')), ...remedies.filter(verdictFor('count'))], []);
  const others = ['Sauna', 'Hair spray', 'Pillow', 'Tablet time', 'Pressure drops', 'Nasal drip'];
  assert.deepEqual(others.map(verdictFor('yesNo')), repeated(others.length, 'standsOut'));
});

test('a painkiller logged in one sitting with its symptom is not blamed for it', () => {
  const without = { factors: { painkiller: false } };
  const takenAt = (time) =>
    comparisonsIn(repeated(6, { doses: { painkiller: time }, ...BAD }, without, without))['factor:painkiller/0'];
  assert.equal(counts(takenAt('14:59')), '0/0 6/18');
  assert.equal(counts(takenAt('14:50')), '0/0 6/18');
  assert.equal(takenAt('14:49').verdict, 'standsOut');
});

test('an own painkiller, also as a plain tick, is not blamed for the days that it was taken for', () => {
  const ownOf = (kind, taken) => {
    const days = repeated(6, { ...taken, ...BAD }, { factors: { own: false } }, { factors: { own: false } });
    return comparisonsIn(days, { Factor: [{ id: 'own', name: 'Ibuprofen 400', kind }] })['factor:own/0'];
  };
  assert.equal(counts(ownOf('yesNo', { factors: { own: true } })), '0/0 6/18');
  assert.equal(counts(ownOf('medicine', { doses: { own: '16:00' } })), '0/0 6/18');
  assert.match(
    describeComparison(ownOf('medicine', { doses: { own: '12:00' } }), 'en').counts,
    /6 of 6 days with a dose before any symptom/,
  );
});

test('a painkiller is before a symptom of "the afternoon" only if it was taken before the afternoon', () => {
  const days = ['13:30', '14:30'].map((painkiller) => ({ doses: { painkiller }, bad: '15:30' }));
  const { Symptom } = writtenRecords(FROM, days);
  const found = comparisonsIn(days, { Symptom: Symptom.map((symptom) => ({ ...symptom, approximate: true })) });
  assert.equal(counts(found['factor:painkiller/0']), '1/1 1/1');
});

test('sleep is short under 6 hours or at quality 2, and stress is high from 4', () => {
  const found = comparisonsIn([
    { sleepHours: 5.9, stress: 4, ...BAD },
    { sleepHours: 6, stress: 3 },
    { sleepHours: 9, sleepQuality: 2 },
    { sleepQuality: 3, stress: 5 },
    { sleepHours: 0 },
    { energy: 3 },
  ]);
  assert.deepEqual([counts(found['shortSleep/0']), counts(found['highStress/0'])], ['1/3 0/2', '1/2 0/1']);
});

test('sleep and stress are not blamed for a flare in the night before they were rated', () => {
  const countsWith = (bad) => {
    const found = comparisonsIn(repeated(6, { sleepHours: 4, stress: 5, bad }, { sleepHours: 8, stress: 2 }));
    return [counts(found['shortSleep/0']), counts(found['highStress/0'])];
  };
  assert.deepEqual(countsWith('05:59'), ['0/0 0/6', '0/0 0/6']);
  assert.deepEqual(countsWith('06:00'), ['6/6 0/6', '6/6 0/6']);
});

test('leftovers count on days with a meal, and only before the onset', () => {
  const meal = (time, rest) => ({ meals: { [time]: ['rice'] }, ...rest });
  const found = comparisonsIn([
    meal('12:00', { leftover: true, ...BAD }),
    meal('19:00', { leftover: true, ...BAD }),
    meal('12:00'),
    BAD,
  ]);
  assert.equal(counts(found['leftovers/0']), '1/1 1/2');
});

test('a period counts from 3 days before its start to 2 after, and unknown parts of a cycle are left out', () => {
  const quiet = { noSymptoms: true };
  const days = [
    BAD,
    BAD,
    quiet,
    quiet,
    ...repeated(3, { menstruating: true }),
    { menstruating: true, ...BAD },
    ...repeated(40, quiet),
  ];
  assert.equal(counts(comparisonsIn(days)['period/0']), '1/6 1/32');
  assert.equal(comparisonsIn(days, { Profile: [{ tracksCycle: false }] })['period/0'], undefined);
});
