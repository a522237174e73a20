import { shiftDate } from '#core/basics/dates.js';
import { createDice } from '../journal/dice.js';
import { dayAt, handwritten, offsets } from './handwritten.js';

const SYMPTOMS = ['flushing', 'hives', 'bloating', 'nausea', 'congestion', 'wheezing', 'palpitations', 'headache'];
const MEDICINES = ['Cromolyn', 'Cetirizine', 'Famotidine', 'Ketotifen', 'Montelukast'];
const TIMES = ['08:00', '13:00', '22:00'];

/** Each food's printed name and group, whether it is rated avoid, and words that a person might type for it. */
export const PANTRY = {
  rice: { name: 'Rice', group: 'grains and potatoes', typed: 'some rice' },
  carrot: { name: 'Carrot', group: 'vegetables', typed: '2 carrots' },
  apple: { name: 'Apple', group: 'fruit', typed: 'an apple' },
  chicken: { name: 'Chicken', group: 'meat', typed: 'CHICKEN' },
  mozzarella: { name: 'Mozzarella', group: 'dairy', typed: 'mozzarella ' },
  tomato: { name: 'Tomato', group: 'vegetables', typed: 'tomatoes', avoid: true },
  salami: { name: 'Salami', group: 'meat', typed: 'salami from Zzyzx', avoid: true },
  tuna: { name: 'Tuna', group: 'fish and seafood', typed: 'tuna', avoid: true },
};

function addMeals(j, dice, logged) {
  const habits = Object.entries(PANTRY).map(([foodId, { typed }]) => {
    const until = dice.chance(0.3) ? dice.pick(logged) : Infinity;
    return { foodId, typed, until, share: foodId === 'tuna' ? 0.01 : dice.pick([0.02, 0.2, 0.5]) };
  });
  for (const day of logged) {
    for (const time of TIMES.filter(() => dice.chance(0.7))) {
      const eaten = habits.filter(({ share, until }) => day < until && dice.chance(share));
      j.meal(
        day,
        time,
        eaten.map(({ foodId, typed }) => (dice.chance(0.3) ? { freeText: typed } : foodId)),
      );
    }
  }
}

/** Flares lie at least two clear days apart, and are logged either each day or once with their length. */
function addFlares(j, dice, length) {
  const followsTuna = dice.chance(0.6);
  for (let first = dice.between(0, 9); first < length; first += dice.between(6, 14)) {
    const days = Math.min(dice.pick([1, 1, 1, 2, 3, 4]), length - first);
    const [type, onset] = [dice.pick(SYMPTOMS), dice.timeAfter('07:00', 0, 600)];
    const durationMinutes = dice.chance(0.5) ? (days - 1) * 1440 + dice.pick([60, 90, 240]) : null;
    for (let day = 0; day < (durationMinutes ? 1 : days); day += 1) {
      j.symptom(first + day, type, dice.between(days > 1 ? 3 : 1, 5), onset, { durationMinutes });
      if (followsTuna) j.meal(first + day, dice.timeAfter(onset, -130, -40), ['tuna']);
    }
    if (dice.chance(0.5)) j.symptom(first, 'itching', dice.between(1, 5), dice.timeAfter(onset, 5, 30));
    const dose = { amount: dice.pick(['25 mg', '25mg', '50 mg', null]), helped: dice.pick([true, false, null]) };
    if (dice.chance(0.6)) j.dose(first, 'Benadryl', { ...dose, rescue: true, time: dice.pick([onset, null]) });
  }
}

function addMedicine(j, dice, logged, factorId) {
  const isPlanned = dice.chance(0.5);
  const [start, change, stop] = [0, 0.7, 0.3]
    .map((chance, index) => (index === 0 || dice.chance(chance) ? dice.pick(logged) + index / 10 : Infinity))
    .sort((a, b) => a - b)
    .map((day, index) => Math.floor(day) + index);
  const times = TIMES.slice(dice.between(0, 2));
  const [low, high] = dice.pick([
    ['100 mg', '200 mg'],
    ['0,5 mg', '1 mg'],
    [null, '10 mg'],
  ]);
  const plan = (day, fields) =>
    isPlanned && day < Infinity && j.add('MedicinePlan', { factorId, startsOn: dayAt(day), ...fields });
  const schedule = (amount) => ({ kind: 'scheduled', slots: times.map((time) => ({ key: time, time, amount })) });
  plan(start, schedule(low ?? '5 mg'));
  plan(change, schedule(high));
  plan(stop, { kind: 'stopped' });

  for (const day of logged.filter((each) => each >= start && each < stop)) {
    for (const time of times) {
      const amount = dice.chance(0.03) ? dice.pick(['7 mg', null]) : day < change ? low : high;
      const links = isPlanned
        ? { slot: time, forDate: dayAt(day), rescue: false }
        : { rescue: dice.pick([false, null]) };
      const isLate = isPlanned && time === '22:00' && day < logged.at(-1) && dice.chance(0.15);
      if (dice.chance(0.87)) j.dose(day + isLate, factorId, { amount, time: isLate ? '00:30' : time, ...links });
      else if (isPlanned && dice.chance(0.4))
        j.add('DoseMark', { dayLogId: dayAt(day), factorId, slot: time, skipped: true });
    }
  }
}

function addDiet(j, dice, length) {
  const first = dice.between(0, length);
  if (dice.chance(0.7)) {
    Object.entries({ avoidance: 0, test: 14, longTerm: 56 }).forEach(([kind, after]) =>
      j.add('Phase', { kind, startsOn: dayAt(first + after) }),
    );
  }
  for (const foodId of ['tomato', 'tuna'].filter(() => dice.chance(0.7))) {
    const [day, verdict] = [dice.between(0, length - 3), dice.pick(['tolerated', 'reaction'])];
    const { id } = j.add('Reintroduction', { foodId, startDate: dayAt(day), days: 3, status: 'completed', verdict });
    for (const dayIndex of [0, 1, 2])
      j.add('ReintroCheck', { reintroductionId: id, dayIndex, ate: true, reaction: dice.between(0, 5) });
    j.add('Tolerance', {
      foodId,
      verdict,
      source: 'reintroduction',
      setAt: new Date(`${dayAt(day + 2)}T12:00`).toISOString(),
    });
  }
}

/** A journal with gaps, odd doses, typed foods and long flares, and a range that may lie anywhere in it. */
export function untidyJournal(seed) {
  const dice = createDice(seed);
  const j = handwritten({ locale: 'en' });
  const length = dice.between(10, 150);
  const diligence = dice.pick([0.5, 0.8, 1]);
  const logged = offsets(length).filter((day) => day === 0 || dice.chance(diligence));
  [...MEDICINES, 'Benadryl'].forEach((id, position) =>
    j.records.Factor.push({ id, name: id, kind: 'medicine', position }),
  );

  const isTired = dice.chance(0.4);
  for (const day of logged) {
    const stool = dice.chance(0.5) && { stoolCount: dice.between(0, 4), bristolType: dice.between(1, 7) };
    j.log(day, { stress: dice.between(1, 5), noSymptoms: dice.chance(0.6), ...stool });
    if (isTired && dice.chance(0.8)) j.symptom(day, 'fatigue', dice.between(1, 4), '00:00', { allDay: true });
    if (dice.chance(0.5)) j.factor(day, 'heat', dice.chance(0.3));
  }
  addMeals(j, dice, logged);
  addFlares(j, dice, length);
  for (const name of MEDICINES.filter(() => dice.chance(0.7))) addMedicine(j, dice, logged, name);
  addDiet(j, dice, length);
  for (const value of ['11,4', '<3', '007', 'negative'].filter(() => dice.chance(0.5))) {
    j.add('TestResult', { date: dayAt(dice.between(-60, length - 1)), name: 'Tryptase', value, unit: 'µg/l' });
  }

  const today = dayAt(length - 1);
  const to = dice.chance(0.5) ? today : dayAt(dice.between(5, length - 1));
  return { records: j.records, today, range: { from: shiftDate(to, 1 - dice.pick([5, 14, 28, 45, 84])), to } };
}
