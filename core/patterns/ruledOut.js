import { MINUTES_PER_DAY, wallMinutes } from '../basics/dates.js';
import { allergensOf, maySuggest } from '../foods/index.js';
import { REACTION_LEVEL } from '../journal/onsets.js';
import { needsUrgentCare } from '../journal/symptomChoices.js';
import { symptomKey } from '../journal/symptomUse.js';
import { languageOf } from '../schema/choices.js';

/** The longest part of the day that a rough time can stand for. */
const ROUGH_MINUTES = 6 * 60;

function eatenBeforeEmergencies(days, holdingOf) {
  const urgent = new Map();
  function isUrgent(symptom) {
    const key = symptomKey(symptom);
    return urgent.get(key) ?? urgent.set(key, needsUrgentCare(symptom)).get(key);
  }
  function mealsBefore(sign, signDate, { date, meals }) {
    const onset = wallMinutes(signDate, sign.onset);
    return meals.filter(({ time, approximate }) => {
      const slack = sign.allDay ? MINUTES_PER_DAY : approximate || sign.approximate ? ROUGH_MINUTES : 0;
      const before = onset - wallMinutes(date, time);
      return before >= -slack && before <= MINUTES_PER_DAY + slack;
    });
  }
  return days
    .flatMap(({ date, symptoms }, index) =>
      symptoms
        .filter(isUrgent)
        .flatMap((sign) =>
          days.slice(Math.max(0, index - 2), index + 1).flatMap((day) => mealsBefore(sign, date, day)),
        ),
    )
    .flatMap(({ items }) => items.flatMap((item) => holdingOf(item).held));
}

/**
 * Whether a food must never be called tolerated or be suggested: it is or holds a stated allergy's family, a food marked
 * as a reaction, one that brought a reaction in a test, or one eaten in the 24 hours before an emergency sign.
 * @param {import('../journal/days.js').Journal} journal All of its days count, whatever range is looked at.
 * @returns {(foodId: string) => boolean}
 */
export function ruledOutIn({ profile = {}, days, tolerances = [], reintroductions = [] }, holdingOf) {
  const isTolerated = (foodId) => tolerances.some((own) => own.foodId === foodId && own.verdict === 'tolerated');
  const failedTests = reintroductions.filter(
    ({ foodId, verdict, checks = [] }) =>
      !isTolerated(foodId) &&
      (verdict === 'reaction' || checks.some(({ ate, reaction }) => ate && reaction >= REACTION_LEVEL)),
  );
  const marked = [...tolerances.filter(({ verdict }) => verdict === 'reaction'), ...failedTests].map(
    ({ foodId }) => foodId,
  );
  const verdicts = new Map([...marked, ...eatenBeforeEmergencies(days, holdingOf)].map((id) => [id, 'reaction']));
  const allergens = allergensOf(profile, languageOf(profile.locale));
  return (foodId) => !maySuggest(foodId, { verdicts, allergens });
}
