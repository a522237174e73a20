import { weekdayOf } from '#core/basics/dates.js';
import { addMeals } from './meals.js';

const BAD_DAY_CHANCE = { usual: 0.1, sensitive: 0.4, afterTrigger: 0.75 };
const FLARES = [
  ['headache', 'flushing'],
  ['headache', 'brainFog', 'nausea'],
  ['bloating', 'abdominalPain', 'diarrhoea'],
  ['flushing', 'itching', 'palpitations'],
  ['hives', 'itching', 'bloating'],
];
const MILD_SYMPTOMS = ['headache', 'bloating', 'bloating', 'congestion', 'fatigue', 'fatigue', 'itching', 'flushing'];

/** @returns {string[]} The ids of the factors that the day had. */
function addFactors({ add, dice }, date) {
  if (dice.chance(0.08)) return [];
  const weekend = [5, 6].includes(weekdayOf(date));
  const values = {
    coffee: { amount: dice.pick([0, 0, 1, 1, 1, 2]) },
    alcohol: { amount: dice.chance(weekend ? 0.35 : 0.05) ? dice.between(1, 2) : 0 },
    exercise: { present: dice.chance(0.3) },
    strongScents: { present: dice.chance(0.12) },
    weatherChange: { present: dice.chance(0.2) },
  };
  return Object.entries(values)
    .map(([factorId, { amount = null, present = amount > 0 }]) =>
      add('FactorValue', { dayLogId: date, factorId, present, amount: present ? amount : null }),
    )
    .filter((value) => value.present)
    .map((value) => value.factorId);
}

function addDose({ add }, date, time, fields) {
  add('Dose', { dayLogId: date, factorId: 'antihistamine', time, amount: '10 mg', rescue: false, ...fields });
}

function addFlare(writer, date, triggerTime) {
  const { add, dice } = writer;
  const start = dice.timeAfter(triggerTime ?? dice.pick(['09:00', '13:30', '19:45', '19:45']), 30, 150);
  dice.pick(FLARES).forEach((type, index) =>
    add('Symptom', {
      dayLogId: date,
      type,
      intensity: index === 0 ? dice.pick([4, 4, 4, 5]) : dice.between(2, 4),
      onset: index === 0 ? start : dice.timeAfter(start, 10, 60),
      durationMinutes: dice.pick([null, 60, 120, 240]),
    }),
  );
  if (dice.chance(0.6))
    addDose(writer, date, dice.timeAfter(start, 15, 45), { rescue: true, helped: dice.chance(0.7) });
}

function addMildSymptoms({ add, dice }, date) {
  const types = new Set(Array.from({ length: dice.pick([0, 0, 1, 1, 2]) }, () => dice.pick(MILD_SYMPTOMS)));
  for (const type of types) {
    add('Symptom', {
      dayLogId: date,
      type,
      intensity: dice.pick([1, 2, 2, 3]),
      onset: dice.timeAfter('08:00', 0, 780),
    });
  }
  return types.size;
}

/** Adds all of one logged day's rows. */
export function addDay(writer, date, { cycleDay, cycleLength, stress }) {
  const { add, dice, sensitiveTo } = writer;
  const triggerTime = addMeals(writer, date);
  const shortNight = dice.chance(0.16);
  const had = [
    ...addFactors(writer, date),
    shortNight && 'shortSleep',
    stress >= 4 && 'highStress',
    (cycleDay <= 3 || cycleDay > cycleLength - 3) && 'period',
  ];
  if (dice.chance(0.9)) addDose(writer, date, dice.timeAfter('07:00', 0, 60));

  const sensitive = had.some((exposure) => sensitiveTo.includes(exposure));
  const bad = dice.chance(BAD_DAY_CHANCE[triggerTime ? 'afterTrigger' : sensitive ? 'sensitive' : 'usual']);
  if (bad) addFlare(writer, date, triggerTime);
  const symptomFree = !bad && addMildSymptoms(writer, date) === 0;

  add('DayLog', {
    date,
    sleepHours: (shortNight ? dice.between(9, 11) : dice.between(13, 17)) / 2,
    sleepQuality: shortNight ? dice.between(1, 3) : dice.between(3, 5),
    stress: dice.chance(0.95) ? stress : null,
    energy: bad ? dice.between(1, 3) : dice.between(2, 5),
    transit: dice.pick(bad ? ['loose', 'normal'] : ['normal', 'normal', 'normal', 'normal', 'constipated', null]),
    menstruating: cycleDay <= 5 || null,
    noSymptoms: (symptomFree && dice.chance(0.85)) || null,
  });
}
