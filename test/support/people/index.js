import { datesBetween, shiftDate } from '#core/basics/dates.js';
import { catalogueFactor } from '#core/factors/index.js';
import { createDice } from '../journal/dice.js';
import { livedDays } from './living.js';
import { loggedDays } from './logging.js';
import { personOf } from './person.js';
import { addSymptoms } from './suffering.js';

export { FACTOR_CAUSES, FOOD_CAUSES, NO_CAUSE, OTHER_CAUSES } from './kinds.js';

/**
 * The untidy journal of an invented person, of whom the truth is known. It is the same for the same arguments.
 * @param {import('./kinds.js').Kind} kind
 * @returns {{journal: import('#core/journal/days.js').Journal, range: {from: string, to: string}, causes: string[],
 *   lived: object[]}} `causes` are named as findings name their subjects. `lived` is what really happened on each day.
 */
export function simulatedPerson(kind, { seed, dayCount, to = shiftDate('2026-06-30', seed % 7) }) {
  const dice = createDice(seed);
  const range = { from: shiftDate(to, 1 - dayCount), to };
  const person = personOf(dice, kind, dayCount);
  const lived = livedDays(dice, person, datesBetween(range.from, to));
  addSymptoms(dice, person, lived);
  const dietSince = dice.chance(0.5) ? (lived[person.dietFrom]?.date ?? null) : null;
  const journal = {
    profile: { locale: 'en', tracksCycle: person.tracksCycle, dietSince },
    days: loggedDays(dice, person, lived),
    factors: [...person.factors, 'painkiller', 'antihistamine'].map(catalogueFactor),
    tolerances: [],
    reintroductions: [],
  };
  return { journal, range, causes: person.causes, lived };
}
