import { storedKindOf } from '../journal/symptomChoices.js';
import { keyOf } from './subjects.js';
import { delayAfter, firstReactions, isInWindow } from './windows.js';

/**
 * One meal that held a food, and what followed it in the window of the food's comparison.
 * @typedef {object} TimeEaten
 * @property {string} date
 * @property {object} meal
 * @property {boolean} seen False if the time after it was not logged.
 * @property {boolean} isReaction Whether the comparison counts it as followed by a reaction.
 * @property {{type: string, label: string | null, intensity: number}[]} symptoms Also those too mild or usual to count.
 * @property {number | null} delay Minutes to the reaction or else the first symptom, where that can be told.
 */

/**
 * @param {import('./study.js').Study} study
 * @param {import('./comparisons.js').Comparison} comparison
 * @returns {TimeEaten[]} The latest first.
 */
export function timesEaten({ observations, trials, onsets }, { key, subject, window, counted }) {
  const { presence } = observations.find(
    (one) => keyOf(one.subject) === key && one.subject.anyKind === subject.anyKind,
  );
  const { view, followedBy, outcome } =
    trials[window].find((one) => one.outcome.counted === counted) ?? trials[window][0];
  const firstOnsets = firstReactions(
    view,
    onsets.map((onset) => [onset]),
  );
  const indexOfDay = new Map(view.occasions.list.map(({ day }, index) => [day, index]));

  const times = presence.meals.indexes.map((mealIndex) => {
    const eaten = trials.soon[0].view.occasions.list[mealIndex];
    const { day, meal } = eaten;
    const index = view.unit === 'meals' ? mealIndex : indexOfDay.get(day);
    const following = [];
    for (
      let next = firstOnsets[index];
      onsets[next] && isInWindow(view, view.occasions.list[index], onsets[next]);
      next += 1
    ) {
      following.push(onsets[next]);
    }
    const shown = outcome.reactions[followedBy[index]] ?? following;
    return {
      date: day.date,
      meal,
      seen: view.seen[index] === 1,
      isReaction: view.seen[index] === 1 && followedBy[index] >= 0,
      symptoms: shown.map(({ symptom }) => ({ ...storedKindOf(symptom), intensity: symptom.intensity })),
      delay: shown.length > 0 ? delayAfter(eaten, shown[0]) : null,
    };
  });
  return times.reverse();
}
