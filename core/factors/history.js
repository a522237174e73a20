import { mean, toTenths } from '../basics/arithmetic.js';
import { daysBetween } from '../basics/dates.js';
import { factorEntry } from './entries.js';
import { drinksIn } from './typedDrinks.js';

/**
 * How often a factor was there in a period. Counting starts at `since`, the factor's first entry in it,
 * because the days before say nothing about how well it is being recorded.
 * @param {import('../journal/days.js').Day[]} days In date order, none after `to`.
 */
export function factorTally(days, factorId, to) {
  const recorded = days
    .map((day) => ({ date: day.date, ...factorEntry(day, factorId, drinksIn) }))
    .filter((entry) => entry.present !== null);
  const since = recorded[0]?.date ?? null;
  const present = recorded.filter((entry) => entry.present);
  const amounts = present.map((entry) => entry.amount).filter((amount) => amount !== null);
  const doses = present.flatMap((entry) => entry.doses);
  return {
    since,
    yes: present.length,
    no: recorded.length - present.length,
    recorded: recorded.length,
    notRecorded: since ? daysBetween(since, to) + 1 - recorded.length : 0,
    averageAmount: amounts.length > 0 ? toTenths(mean(amounts)) : null,
    doses: doses.length,
    rescueDays: present.filter((entry) => entry.doses.some((dose) => dose.rescue)).length,
    helped: doses.filter((dose) => dose.helped === true).length,
    helpedAnswers: doses.filter((dose) => dose.helped != null).length,
  };
}
