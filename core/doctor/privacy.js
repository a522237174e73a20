import { foodById } from '../foods/index.js';
import { namesSubject } from './privateWords.js';

export const PRIVACY_SWITCHES = ['name', 'cycle', 'alcohol', 'notes'];

/** @typedef {Record<'name' | 'cycle' | 'alcohol' | 'notes', boolean>} Include A switch that is not given is on. */

/**
 * What the switches let through. Everything that is exported is made from the results of these functions,
 * so no part of a document has to know about a switch.
 * @param {Include} include
 * @param {object[]} factors
 */
export function privacyFilter({ name = true, cycle = true, alcohol = true, notes = true }, factors) {
  const subjects = [!cycle && 'cycle', !alcohol && 'alcohol'].filter(Boolean);
  const allowsText = (text) => !namesSubject(text, subjects);
  const text = (words) => (allowsText(words) ? words : null);
  const note = (words) => (notes ? text(words) : null);

  const hiddenFactors = new Set(factors.filter((factor) => !allowsText(factor.name)).map(({ id }) => id));
  if (!alcohol) hiddenFactors.add('alcohol');
  const allowsFactor = ({ factorId }) => !hiddenFactors.has(factorId);
  const allowsFood = ({ foodId, freeText }) =>
    foodId ? alcohol || foodById(foodId)?.category !== 'alcohol' : allowsText(freeText);

  const meal = (record) => {
    const items = record.items.filter(allowsFood).map((item) => ({ ...item, amount: text(item.amount) }));
    const allHidden = items.length === 0 && record.items.length > 0;
    return allHidden ? [] : [{ ...record, items, note: note(record.note) }];
  };

  const day = ({ date, log, meals, symptoms, factorValues, doses }) => ({
    date,
    log: cycle ? log : { ...log, menstruating: null, cycleDay: null },
    meals: meals.flatMap(meal),
    symptoms: symptoms.map((symptom) => ({ ...symptom, label: text(symptom.label) })),
    factorValues: factorValues.filter(allowsFactor).map((value) => ({ ...value, note: note(value.note) })),
    doses: doses.filter(allowsFactor).map((dose) => ({ ...dose, amount: text(dose.amount) })),
  });

  return {
    text,
    allowsText,
    allowsFood,
    allowsComparison: (comparison) => (comparison.kind === 'period' ? cycle : allowsFactor(comparison)),

    /** Allergies are never held back, whatever they name. @param {import('../journal/days.js').Journal} journal */
    journal: ({ profile, days, tolerances, reintroductions }) => ({
      profile: name ? profile : { ...profile, name: null, birthDate: null },
      days: days.map(day),
      factors: factors.filter(({ id }) => !hiddenFactors.has(id)),
      tolerances: tolerances.filter(allowsFood),
      reintroductions: reintroductions.filter(allowsFood).map((test) => ({
        ...test,
        checks: test.checks.map((check) => ({ ...check, note: note(check.note) })),
      })),
    }),
  };
}
