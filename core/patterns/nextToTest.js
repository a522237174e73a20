import { MINUTES_PER_DAY, dayNumber, daysBetween } from '../basics/dates.js';
import { foodById } from '../foods/index.js';
import { BAD_DAY_INTENSITY } from '../journal/days.js';
import { REACTION_LEVEL } from '../journal/onsets.js';
import { isAvoidingOn, phasesOf } from '../phases/phases.js';
import { isRestricted } from './tolerated.js';

/** @typedef {{foodId: string, meals: number, followed: number, lastEaten: string | null}} FoodToTest */

const FEWEST_LOGGED_DAYS = 14;
const DROPPED_AFTER_DAYS = 14;
const MOST_FOLLOWED = 0.2;
const NOT_TESTED = ['alcohol', 'dishes', 'sweets', 'sauces', 'seasonings'];
/** Everyday plants rated moderate, for someone whose journal holds no food to go back to. */
const GENTLE_STARTS = ['green-beans', 'pear', 'onion', 'button-mushrooms', 'plum'];

/** A reaction today or yesterday, or a strong one the day before. */
function isInFlare(onsets, today) {
  const daysSince = ({ until }) => dayNumber(today) - Math.floor(until / MINUTES_PER_DAY);
  const quietDaysAfter = ({ level }) => (level >= BAD_DAY_INTENSITY ? 2 : 1);
  return onsets.some((onset) => onset.level >= REACTION_LEVEL && daysSince(onset) <= quietDaysAfter(onset));
}

/**
 * The food most worth a reintroduction: best, one that the user used to eat without trouble and has dropped.
 * @param {import('./study.js').Study} study
 * @param {(foodId: string) => boolean} isExcluded
 * @returns {FoodToTest | null} Null during a flare, a test or a phase of avoidance.
 */
export function nextToTest(journal, study, today, isExcluded) {
  const { tolerances = [], reintroductions = [] } = journal;
  const isTesting = reintroductions.some(({ status }) => status === 'active');
  if (
    study.logged.length < FEWEST_LOGGED_DAYS ||
    isTesting ||
    isAvoidingOn(phasesOf(journal), today) ||
    isInFlare(study.onsets, today)
  )
    return null;

  const [{ view, followedBy }] = study.trials.soon;
  const eaten = study.observations
    .filter(({ timesNamed, subject }) => timesNamed > 0 || (subject.food && GENTLE_STARTS.includes(subject.id)))
    .map(
      ({
        subject,
        presence: {
          meals: { indexes },
        },
      }) => ({
        foodId: subject.id,
        meals: indexes.length,
        followed: indexes.filter((index) => followedBy[index] >= 0).length,
        lastEaten: view.occasions.list[indexes.at(-1)].day.date,
      }),
    );
  const untried = GENTLE_STARTS.filter((id) => !eaten.some(({ foodId }) => foodId === id));
  const isDropped = ({ lastEaten }) => daysBetween(lastEaten, today) >= DROPPED_AFTER_DAYS;
  const candidates = [
    ...eaten.filter(isDropped).sort((a, b) => b.meals - a.meals),
    ...untried.map((foodId) => ({ foodId, meals: 0, followed: 0, lastEaten: null })),
  ];
  const isWorthIt = ({ foodId, meals, followed }) =>
    isRestricted(foodId) &&
    !NOT_TESTED.includes(foodById(foodId).category) &&
    followed <= MOST_FOLLOWED * meals &&
    !tolerances.some((tolerance) => tolerance.foodId === foodId && tolerance.verdict) &&
    !isExcluded(foodId);
  return candidates.find(isWorthIt) ?? null;
}
