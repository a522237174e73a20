import { median } from '../basics/arithmetic.js';
import { isBadDay, worstIntensity } from '../journal/days.js';
import { factorEntry, isMedicine } from '../factors/index.js';
import { isEmergencySign } from '../journal/symptomChoices.js';
import { symptomKey } from '../journal/symptomUse.js';
import { rangeLength } from './range.js';
import { BODY_SYSTEMS, symptomsBy, systemOf } from './symptoms.js';

/** The four kinds of day add up to `total`; `bad` is part of `withSymptoms`. */
export function countDays(loggedDays, range) {
  const count = (test) => loggedDays.filter(test).length;
  const total = rangeLength(range);
  return {
    total,
    withSymptoms: count((day) => worstIntensity(day) > 0),
    symptomFree: count((day) => worstIntensity(day) === 0),
    unanswered: count((day) => worstIntensity(day) === null),
    notLogged: total - loggedDays.length,
    bad: count(isBadDay),
  };
}

function spreadOf(worstByDate) {
  const worsts = [...worstByDate.values()];
  if (worsts.length === 0) return { days: 0, usual: null, worst: null };
  return { days: worsts.length, usual: median(worsts), worst: Math.max(...worsts) };
}

/** Every body system with its days, the median and the highest of their worst intensities, and its symptoms. */
export function systemFigures(days) {
  const systems = symptomsBy(systemOf, days);
  const symptoms = symptomsBy(symptomKey, days);
  return Object.keys(BODY_SYSTEMS).map((system) => ({
    system,
    ...spreadOf(systems.find(({ key }) => key === system)?.worstByDate ?? new Map()),
    symptoms: symptoms.filter(({ example }) => systemOf(example) === system),
  }));
}

/** @returns {{type: string, label?: string, dates: string[]}[]} The newest date first. */
export const emergencySigns = (days) =>
  symptomsBy(symptomKey, days)
    .filter(({ example }) => isEmergencySign(example))
    .map(({ example: { type, label }, worstByDate }) => ({ type, label, dates: [...worstByDate.keys()].reverse() }));

export const hasRescueDose = (day) => day.doses.some((dose) => dose.rescue);

/** Days with and without each factor that was recorded at all. Medicines have figures of their own. */
export function factorFigures(days, factors) {
  return factors
    .filter((factor) => !isMedicine(factor))
    .map((factor) => {
      const answers = days.map((day) => factorEntry(day, factor.id).present);
      const count = (answer) => answers.filter((present) => present === answer).length;
      return { factor, yes: count(true), no: count(false) };
    })
    .filter(({ yes, no }) => yes + no > 0);
}
