import { MINUTES_PER_DAY, dayNumber, minutesOf } from '../basics/dates.js';
import { factorEntry, medicineClass } from '../factors/index.js';
import { foodById } from '../foods/index.js';
import { compared, isCoveredBy } from './comparisons.js';
import { isNoMore } from './counting.js';
import { evidenceInCounts } from './evidence.js';

/** @typedef {import('./comparisons.js').Comparison & {takenWith: ('dao' | 'antihistamine')[]}} Tolerated */

const EATEN_OFTEN = { meals: 10, days: 7 };
/** A usual recipe is only a guess at what was eaten, so pumpkin soup alone cannot clear stock cubes. */
const FEWEST_TIMES_NAMED = 3;
/** The journal must speak this clearly against a trigger, and this little for one in any other trial. */
const AGAINST_TRIGGER = -2;
const SLIGHT_HINT = { food: -4.5, load: -2 };
/** How many minutes before a meal a dose still covers it, and how many after. */
const COVERS = { dao: [120, 30], antihistamine: [MINUTES_PER_DAY, 30] };

export const isRestricted = (foodId) => ['avoid', 'moderate'].includes(foodById(foodId)?.listRating);

/**
 * Whether something speaks against a food, short of standing out. If the load does, that is every avoid-rated food.
 * @returns {(foodId: string) => boolean}
 */
export function doubtsAfter({ groups, leads, runnersUp }) {
  const hinted = leads.filter(
    ({ observation, rough, prior }) => rough + prior >= SLIGHT_HINT[observation.subject.kind],
  );
  const doubted = [
    ...new Set([...groups.flat(), ...runnersUp, ...hinted].map(({ observation }) => observation.subject)),
  ];
  return (foodId) =>
    doubted.some((subject) =>
      subject.kind === 'load' ? foodById(foodId).listRating === 'avoid' : isCoveredBy(subject, foodId),
    );
}

function isTrueOfMost(indexes, test) {
  let lead = 0;
  for (const index of indexes) lead += test(index) ? 1 : -1;
  return lead > 0;
}

const speaksAgainstTrigger = (comparison) =>
  comparison.missing.without === 0 && isNoMore(comparison) && evidenceInCounts(comparison) <= AGAINST_TRIGGER;

/** For each class of medicine, whether it was in effect at a meal. A dose with no time covers its whole day. */
function coverIn({ factors = [] }, days) {
  const byNumber = new Map(days.map((day) => [dayNumber(day.date), day]));
  return Object.entries(COVERS).map(([name, [before, after]]) => {
    const ids = factors.filter((factor) => medicineClass(factor) === name).map(({ id }) => id);
    const coversFrom =
      (daysBack, { number, meal }) =>
      (id) => {
        const day = byNumber.get(number - daysBack);
        const entry = day && factorEntry(day, id);
        if (!entry?.present) return false;
        return (entry.doses.length > 0 ? entry.doses : [entry]).some(({ time }) => {
          const lead = time && daysBack * MINUTES_PER_DAY + minutesOf(meal.time) - minutesOf(time);
          return time ? lead <= before && lead >= -after : daysBack === 0;
        });
      };
    return { name, covers: (occasion) => ids.some(coversFrom(0, occasion)) || ids.some(coversFrom(1, occasion)) };
  });
}

/**
 * The avoid- and moderate-rated foods that were eaten often, with no more reactions than usual.
 * @param {import('./study.js').Study} study
 * @param {(foodId: string) => boolean} isExcluded
 * @returns {Generator<void, Tolerated[]>} Those that the user logs by name first, and of those the avoid-rated ones.
 */
export function* toleratedFoods(journal, study, standouts, isExcluded) {
  const trials = study.trials.soon;
  const medicines = coverIn(journal, study.days);
  const tolerated = [];
  for (const observation of study.observations) {
    const { subject, presence, timesNamed } = observation;
    if (!subject.food || subject.anyKind || !isRestricted(subject.id) || timesNamed < FEWEST_TIMES_NAMED) continue;
    const { indexes } = presence.meals;
    if (indexes.length < EATEN_OFTEN.meals || presence.days.indexes.length < EATEN_OFTEN.days) continue;
    // A daily symptom is no reaction, but a daily food that it mostly follows may be behind it.
    const isDaily = 2 * presence.days.indexes.length > study.logged.length;
    const mostlyFollows = ({ outcome, followedBy }) =>
      (isDaily || !outcome.counted.symptom) && isTrueOfMost(indexes, (index) => followedBy[index] >= 0);
    if (trials.some(mostlyFollows)) continue;

    const comparison = !isExcluded(subject.id) && compared(study, observation, trials[0]);
    if (comparison && speaksAgainstTrigger(comparison)) {
      const taken = medicines.filter(({ covers }) =>
        isTrueOfMost(indexes, (index) => covers(trials[0].view.occasions.list[index])),
      );
      const rank = 2 * (2 * timesNamed >= indexes.length) + (foodById(subject.id).listRating === 'avoid');
      tolerated.push({
        rank,
        food: { ...comparison, verdict: 'looksTolerated', takenWith: taken.map(({ name }) => name) },
      });
    }
    yield;
  }
  return tolerated.sort((a, b) => b.rank - a.rank || b.food.with.total - a.food.with.total).map(({ food }) => food);
}
