import { dayAt, offsets } from '../support/doctor/handwritten.js';

export const onDays = (type) => (j, count) => offsets(count).forEach((day) => j.symptom(day, type));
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

export function planCromolyn(j, day, amount, more) {
  if (j.records.Factor.length === 0) j.records.Factor.push({ id: 'cromolyn', name: 'Cromolyn', kind: 'medicine' });
  const slots = [{ key: 'a', time: '08:00', amount }];
  j.add('MedicinePlan', { factorId: 'cromolyn', startsOn: dayAt(day), kind: 'scheduled', slots, ...more });
}
export const skipCromolyn = (j, day) =>
  j.add('DoseMark', { dayLogId: dayAt(day), factorId: 'cromolyn', slot: 'a', skipped: true });

// For 84 days. Each: topic, its threshold, how to write that many, and the evidence at the threshold.
export const THRESHOLDS = [
  ['emergency', 1, onDays('fainting'), 'I recorded fainting on 2 Mar 2026.'],
  [
    'severalSystems',
    2,
    (j, count) =>
      offsets(count, 3).forEach((day) => [j.symptom(day, 'hives', 4), j.symptom(day, 'nausea', 1, '17:00')]),
    '2 flares involved two or more body systems and reached intensity 4 or 5.',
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
  [
    'longFlares',
    2,
    (j, count) => [
      j.symptom(60, 'hives', 4),
      ...offsets(count, 15).map((day) => j.symptom(day, 'hives', 4, '09:00', { durationMinutes: 50 * 60 })),
    ],
    'Flares that lasted more than a day: 2 of 3, the longest 3 days.',
  ],
  [
    'results',
    1,
    (j, count) => j.add('TestResult', { date: dayAt(count - 1), name: 'Tryptase', value: '30' }),
    'Latest results: Tryptase (2 Mar 2026).',
  ],
  [
    'medicine:cromolyn',
    14,
    (j, count) => {
      offsets(84).forEach((day) =>
        day < 70 && day % 2 ? j.symptom(day, 'hives', 4) : j.log(day, { noSymptoms: true }),
      );
      planCromolyn(j, 84 - count, '200 mg');
    },
    '11 May: Cromolyn started, 200 mg once a day. Bad days: 7 of 14 before, 0 of 14 since.',
  ],
  [
    'skipped:cromolyn',
    6,
    (j, count) => [planCromolyn(j, 56, '200 mg'), offsets(count, 1, 56).forEach((day) => skipCromolyn(j, day))],
    'Planned doses that I marked as skipped: 6 of 28.',
  ],
  [
    'endAvoidance',
    15,
    (j, count) => j.add('Phase', { kind: 'avoidance', startsOn: dayAt(84 - count) }),
    'My avoidance phase began on 10 May 2026 and has not ended.',
  ],
  [
    'dietitian',
    16,
    (j, count) => j.add('Phase', { kind: 'test', startsOn: dayAt(84 - count) }),
    'My diet has been restricted since 9 May 2026.',
  ],
];
