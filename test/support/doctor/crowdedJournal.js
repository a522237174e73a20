import { shiftDate } from '#core/basics/dates.js';
import { FOODS } from '#core/foods/index.js';
import { MAX_FACTOR_NAME_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '#core/schema/limits.js';
import { SYMPTOM_TYPES } from '#core/schema/choices.js';
import { GUIDELINE_KINDS, MAX_PHASE_NAME_LENGTH } from '#core/schema/phases.js';
import { generateJournal } from '../generateJournal.js';

const CROWDED_DAYS = 120;
const DOSE_KINDS = [{ rescue: true, helped: false }, { rescue: false }, {}];

/**
 * Five years with every part of page one overfull and every text at its limit.
 * @param {string} filler What the user's texts are made of.
 */
export function crowdedJournal(endDate, filler) {
  const records = generateJournal({
    days: 1826,
    endDate,
    trigger: 'tomato',
    sensitiveTo: ['alcohol', 'highStress', 'shortSleep', 'period'],
  });
  const text = (length, ending = '') => [...filler.repeat(length)].slice(0, length - ending.length).join('') + ending;
  const note = (ending) => text(MAX_NOTE_LENGTH, ending);
  const add = (table, fields) => records[table].push({ id: `extra-${records[table].length}`, ...fields });

  Object.assign(records.Profile[0], {
    name: text(MAX_NAME_LENGTH),
    birthDate: '1970-09-30',
    allergies: note(' last allergy'),
    diagnoses: note(' last diagnosis'),
    conditions: ['hit', 'dao', 'mcas', 'unsure'],
  });
  add('Appointment', { date: endDate, with: text(MAX_NAME_LENGTH), reason: note(' last reason') });
  for (const position of [1, 2, 3, 4]) {
    const topic = ['emergency', 'allergy', 'dietitian'][position - 1];
    add('Question', { topic, position, text: note(` last question ${position}`) });
  }
  for (const { id: foodId } of FOODS.slice(0, 60)) {
    records.Tolerance.push({ id: foodId, foodId, verdict: 'reaction' });
    add('Reintroduction', { foodId, startDate: endDate, days: 3, status: 'completed', verdict: 'reaction' });
  }

  for (let index = 1; index <= 10; index += 1) {
    const [date, long] = [shiftDate(endDate, -30 * index), text(MAX_NAME_LENGTH, String(index))];
    add('TestResult', {
      date,
      name: long,
      value: long,
      unit: long,
      range: long,
      duringEpisode: true,
      minutesAfterOnset: 95,
    });
    add('Phase', { kind: 'own', name: text(MAX_PHASE_NAME_LENGTH), startsOn: date });
    add('Phase', { kind: GUIDELINE_KINDS[index % 3], startsOn: shiftDate(date, -9) });
  }

  const factorIds = Array.from({ length: 12 }, (_, index) => `own-${index}`);
  factorIds.forEach((id, index) =>
    records.Factor.push({ id, name: text(MAX_FACTOR_NAME_LENGTH, id), kind: index % 2 ? 'yesNo' : 'medicine' }),
  );
  for (const { date: dayLogId } of records.DayLog.slice(0, -CROWDED_DAYS)) {
    for (const factorId of ['own-1', 'own-3']) add('FactorValue', { dayLogId, factorId, present: false });
  }
  for (const { date: dayLogId } of records.DayLog.slice(-CROWDED_DAYS).filter((_, index) => index % 2)) {
    const mealId = `late-${dayLogId}`;
    records.Meal.push({ id: mealId, dayLogId, type: 'snack', time: '22:35', source: 'manual' });
    add('MealItem', { mealId, freeText: text(MAX_NAME_LENGTH, 'a') });
    add('MealItem', { mealId, freeText: text(MAX_NAME_LENGTH, 'b') });
    for (const type of SYMPTOM_TYPES) {
      add('Symptom', { dayLogId, type, intensity: 5, onset: '23:50', label: text(MAX_NAME_LENGTH) });
    }
    factorIds.forEach((factorId, index) => {
      const dose = { dayLogId, factorId, time: '23:55', amount: text(MAX_NAME_LENGTH) };
      if (index % 2) add('FactorValue', { dayLogId, factorId, present: true });
      else add('Dose', { ...dose, ...DOSE_KINDS[(index / 2) % DOSE_KINDS.length] });
    });
  }
  return records;
}
