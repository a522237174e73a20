import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayAt, firstDays, handwritten, offsets } from '../../../test/support/doctor/handwritten.js';
import { agendaOf, factsOf } from '../../../test/support/doctor/summaries.js';
import { LANGUAGES } from '../../schema/choices.js';
import en from '../copy/en.js';
import { planQuestions } from './suggestions.js';

const RANGE = firstDays(84);

function suggestions(write, { locale = 'en', range = RANGE } = {}) {
  const journal = handwritten();
  write(journal);
  return planQuestions(factsOf(journal.records, { range }), agendaOf(journal.records), locale).suggested;
}
const find = (topic, write, options) => suggestions(write, options).find((one) => one.topic === topic);

const onDays = (type) => (j, count) => offsets(count).forEach((day) => j.symptom(day, type));
const setProfile = (j, fields) => Object.assign(j.records.Profile[0], fields);

/** Weekly from the first day, and on the last of `length` days. */
const lasting = (type) => (j, length) => [...offsets(4, 9), length - 1].forEach((day) => j.symptom(day, type));

const ofFourLoggedWeeks = (type) => (j, count) => {
  offsets(28).forEach((day) => j.log(day, { energy: 3 }));
  onDays(type)(j, count);
};

/** Sixty logged days. `count` of them, well apart, have the thing and are bad; no other day has or is. */
const pattern = (record) => (j, count) =>
  offsets(60).forEach((day) => {
    const has = day % 7 === 3 && day < 7 * count;
    record(j, day, has);
    if (has) j.symptom(day, 'headache', 4);
  });

// Each: topic, its threshold, how to write that many, and the evidence at the threshold.
const THRESHOLDS = [
  ['emergency', 1, onDays('fainting'), 'I recorded fainting on 2 Mar 2026.'],
  [
    'severalSystems',
    2,
    (j, count) => offsets(count).forEach((day) => [j.symptom(day, 'hives', 4), j.symptom(day, 'nausea', 1, '17:00')]),
    '2 episodes involved two or more body systems and reached intensity 4 or 5.',
  ],
  [
    'allergy',
    2,
    (j, count) => {
      offsets(5).forEach((day) => j.meal(day, '13:00', ['tomato']));
      onDays('vomiting')(j, count);
    },
    'I recorded vomiting within 2 hours of eating: Tomato (2 of 5 meals).',
  ],
  [
    'lastingHives',
    43,
    (j, length) => [lasting('hives')(j, length), j.symptom(35, 'hives')],
    'I recorded hives on 6 days between 2 Mar 2026 and 13 Apr 2026.',
  ],
  [
    'gutTests',
    28,
    (j, length) => [0, 9, 18, length - 1].forEach((day) => j.symptom(day, 'nausea')),
    'I recorded gut symptoms on 4 days between 2 Mar 2026 and 29 Mar 2026.',
  ],
  [
    'looseStools',
    8,
    (j, count) =>
      offsets(count).forEach((day) => (day % 2 ? j.log(day, { transit: 'loose' }) : j.symptom(day, 'diarrhoea'))),
    'I recorded loose stools or diarrhoea on 8 of 8 logged days.',
  ],
  [
    'constipation',
    8,
    (j, count) => offsets(20).forEach((day) => j.log(day, { transit: day < count ? 'constipated' : 'normal' })),
    'I recorded constipation on 8 of 20 logged days.',
  ],
  ['bloating', 13, onDays('bloating'), 'I recorded bloating on 13 of 13 logged days.'],
  ['headache', 4, onDays('headache'), 'I recorded a headache on 4 of 4 logged days.'],
  ['flushing', 4, onDays('flushing'), 'I recorded flushing on 4 of 4 logged days.'],
  [
    'circulation',
    3,
    (j, count) => offsets(count, 40).forEach((day) => j.symptom(day, day ? 'dizziness' : 'palpitations')),
    'I recorded palpitations or dizziness on 3 of 3 logged days.',
  ],
  ['fatigue', 14, ofFourLoggedWeeks('brainFog'), 'I recorded fatigue or brain fog on 14 of 28 logged days.'],
  ['congestion', 14, ofFourLoggedWeeks('congestion'), 'I recorded congestion on 14 of 28 logged days.'],
  [
    'painkillers',
    10,
    (j, count) => offsets(count, 3).forEach((day) => j.dose(day, 'painkiller')),
    'I recorded a painkiller on 10 of 10 logged days.',
  ],
  [
    'treatment',
    8,
    (j, count) => offsets(28).forEach((day) => j.dose(day, 'antihistamine', { rescue: day < count })),
    'I recorded a rescue dose on 8 of 28 logged days.',
  ],
  [
    'dietitian',
    15,
    (j, days) => setProfile(j, { dietSince: dayAt(83 - days) }),
    'My diet has been restricted since 9 May 2026.',
  ],
  [
    'dietitian',
    10,
    (j, count) =>
      offsets(count).forEach((index) => j.add('Tolerance', { foodId: `food-${index}`, verdict: 'reaction' })),
    'I have marked 10 foods as reactions.',
  ],
  [
    'otherExplanations',
    1,
    (j, count) => setProfile(j, { conditions: count ? ['hit', 'unsure'] : ['hit'] }),
    'The cause of my symptoms is not yet known.',
  ],
  [
    'otherExplanations',
    5,
    (j, count) => {
      setProfile(j, { dietSince: dayAt(20) });
      offsets(40).forEach((day) => j.log(day, { energy: 3 }));
      [...offsets(5), ...offsets(count, 1, 20)].forEach((day) => j.symptom(day, 'itching'));
    },
    'On the diet I still recorded symptoms on 5 of 20 logged days.',
  ],
  [
    'precautions',
    1,
    (j, count) => setProfile(j, { conditions: [count ? 'mcas' : 'dao'] }),
    'I have listed MCAS as a condition.',
  ],
  [
    'food:tomato',
    3,
    pattern((j, day, has) => j.meal(day, '12:00', [has ? 'tomato' : 'rice'])),
    /3 of 3 meals with tomato, and 0 of 57 without/,
  ],
  [
    'load',
    3,
    pattern((j, day, has) => j.meal(day, '12:00', [has ? ['tomato', 'spinach', 'tuna'][day % 3] : 'rice'])),
    /3 of 3 meals with an avoid-rated food/,
  ],
  [
    'missedDose',
    3,
    pattern((j, day, has) => (has ? j.factor(day, 'antihistamine', false) : j.dose(day, 'antihistamine'))),
    /^A missed dose of Antihistamine: .* 3 of 3 days/,
  ],
  ['factor:heat', 3, pattern((j, day, has) => j.factor(day, 'heat', has)), /3 of 3 days .* 0 of 57 /],
  ['sleep', 3, pattern((j, day, has) => j.log(day, { sleepHours: has ? 5 : 8 })), /3 of 3 days .* 0 of 57 /],
  ['stress', 3, pattern((j, day, has) => j.log(day, { stress: has ? 4 : 3 })), /3 of 3 days .* 0 of 57 /],
  [
    'leftovers',
    3,
    pattern((j, day, has) => j.meal(day, '12:00', ['rice'], { freshness: has ? 'leftover' : 'fresh' })),
    /3 of 3 meals .* 0 of 57 /,
  ],
  [
    'afterPainkillers',
    3,
    pattern((j, day, has) => (has ? j.dose(day, 'painkiller', { time: '09:00' }) : j.factor(day, 'painkiller', false))),
    /3 of 3 days .* 0 of 57 /,
  ],
  [
    'cycle',
    3,
    (j, count) => {
      offsets(84).forEach((day) => j.log(day, { menstruating: day % 28 < 4 }));
      offsets(count, 28, 1).forEach((day) => j.symptom(day, 'headache', 4));
    },
    /3 of 15 days around a period/,
  ],
];

for (const [topic, threshold, write, evidence] of THRESHOLDS) {
  test(`${topic} is raised at ${threshold} and not just under it`, () => {
    assert.equal(
      find(topic, (j) => write(j, threshold - 1)),
      undefined,
    );
    const raised = find(topic, (j) => write(j, threshold));
    (evidence instanceof RegExp ? assert.match : assert.equal)(raised?.evidence, evidence);
    for (const locale of LANGUAGES) {
      const { text, evidence: worded } = find(topic, (j) => write(j, threshold), { locale });
      assert.match(text, /\?$/);
      assert.doesNotMatch(`${text} ${worded}`, /\{\{|undefined|evidence\.|what\./);
    }
  });
}

test('every topic that has wording has a threshold above', () => {
  const tested = new Set(THRESHOLDS.map(([topic]) => topic.split(':')[0]));
  assert.deepEqual(
    Object.keys(en.ask).filter((topic) => !tested.has(topic)),
    ['gettingWorse', 'unknown'],
  );
});

test('what to do if it gets worse is always offered, and an emergency plan always comes first', () => {
  const topics = (write) => suggestions(write).map(({ topic }) => topic);
  assert.deepEqual(
    topics(() => {}),
    ['gettingWorse'],
  );
  const write = (j) => [onDays('flushing')(j, 5), onDays('headache')(j, 9), j.symptom(40, 'breathingTrouble', 1)];
  assert.deepEqual(topics(write), ['emergency', 'headache', 'flushing', 'gettingWorse']);
});

test('days count towards a threshold only within its window, wherever that lies in the range', () => {
  const headaches = (days) => find('headache', (j) => days.forEach((day) => j.symptom(day, 'headache')));
  assert.equal(headaches([40, 50, 60, 70]), undefined);
  assert.equal(
    headaches([0, 40, 50, 60, 69]).evidence,
    'I recorded a headache on 5 of 5 logged days, up to 4 within 30 days.',
  );
});

test('hives that stayed away for over two weeks are not one long spell', () => {
  assert.equal(
    find('lastingHives', (j) => [0, 14, 29, 43].forEach((day) => j.symptom(day, 'hives'))),
    undefined,
  );
});

test('fatigue on every day of two weeks is not yet four weeks of it', () => {
  assert.equal(
    find('fatigue', (j) => onDays('fatigue')(j, 14), { range: firstDays(14) }),
    undefined,
  );
});

test('an episode needs both a second system and an intensity of 4', () => {
  const twice = (second, intensity, onset) => (j) =>
    offsets(2).forEach((day) => [j.symptom(day, 'hives', intensity), j.symptom(day, second, 2, onset)]);
  assert.equal(find('severalSystems', twice('itching', 5, '15:00')), undefined);
  assert.equal(find('severalSystems', twice('nausea', 3, '15:00')), undefined);
  assert.equal(find('severalSystems', twice('nausea', 4, '17:01')), undefined);
});

test('the allergy question counts across midnight, stops at two hours and leaves a staple unnamed', () => {
  const write = (onset) => (j) => {
    offsets(10).forEach((day) => j.meal(day, '08:00', ['rice']));
    for (const day of [0, 4]) {
      j.meal(day, '23:00', ['rice', { freeText: day ? 'SATAY ' : 'Satay' }]);
      j.symptom(day + 1, 'hives', 3, onset);
    }
  };
  assert.equal(
    find('allergy', write('01:00')).evidence,
    'I recorded hives within 2 hours of eating: Satay (2 of 2 meals).',
  );
  assert.equal(find('allergy', write('01:01')), undefined);
});

test('the allergy question names a food only if a third of its meals were followed by a reaction', () => {
  const write = (meals) => (j) => {
    offsets(meals).forEach((day) => j.meal(day, '14:00', ['parsley']));
    for (const day of [0, 4]) j.symptom(day, 'hives');
  };
  assert.match(find('allergy', write(6)).evidence, /Parsley \(2 of 6 meals\)/);
  assert.match(find('allergy', write(7)).evidence, /^More than once I recorded hives within 2 hours of a meal\.$/);
});

test('one reaction is one occasion, however many meals and symptoms it has', () => {
  const write = (j) => {
    for (const time of ['13:30', '14:30']) j.meal(0, time, ['tomato']);
    for (const type of ['hives', 'vomiting']) j.symptom(0, type);
  };
  assert.equal(find('allergy', write), undefined);
});

test("the user's own painkillers count together with the built-in one, each day once", () => {
  const painkillers = (names) =>
    find('painkillers', (j) => {
      for (const name of names) j.records.Factor.push({ id: name, name, kind: 'medicine' });
      names.forEach((name, day) => j.dose(day, name));
      j.records.Factor.push({ id: 'ticked', name: 'Paracetamol 500', kind: 'yesNo' });
      j.factor(20, 'ticked', true);
      j.factor(21, 'ticked', false);
      [0, 22].forEach((day) => j.dose(day, 'painkiller'));
    });
  const names = ['Ibuprofen 400', 'NUROFEN', 'Aspirină', 'Algocalmin', 'Ibu600', 'ASS 500', 'Kopfschmerztablette'];
  assert.equal(painkillers([...names, 'Naproxen']).evidence, 'I recorded a painkiller on 10 of 11 logged days.');
  for (const other of ['Ketotifen', 'Cetirizine', 'Passionflower', 'Ibudilast', 'Diclofenac gel']) {
    assert.equal(painkillers([...names, other]), undefined, other);
  }
});
