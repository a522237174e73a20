import { weekdayOf } from '#core/basics/dates.js';
import { kitchenOf } from './eating.js';

/** The chance of each on any day, and the chance that a day is simply as the one before. */
const ODDS = {
  coffee: [0.7, 0],
  alcohol: [0.12, 0],
  exercise: [0.25, 0],
  strongScents: [0.2, 0],
  weatherChange: [0.22, 0.1],
  heat: [0.22, 0.4],
  pollen: [0.3, 0.85],
  travel: [0.08, 0.6],
  shortSleep: [0.2, 0.15],
  highStress: [0.25, 0.6],
  'missedDose:antihistamine': [0.15, 0],
};
const DRINKS = ['red-wine', 'beer'];

/** What a person ate and did on each date, before any symptom. `had` holds the keys of ODDS that were so. */
export function livedDays(dice, person, dates) {
  const mealsFor = kitchenOf(dice, person);
  const cycle = { length: dice.between(26, 31), offset: dice.between(0, 25) };
  let had = [];
  return dates.map((date, index) => {
    const isWeekend = person.weekend.includes(weekdayOf(date));
    const isOnDiet = index >= person.dietFrom;
    const meals = mealsFor({ isWeekend, isOnDiet });
    const drank = meals.some(({ foods }) => foods.some((id) => DRINKS.includes(id)));
    had = Object.keys(ODDS).filter((key) => {
      if (key === 'alcohol' && person.worseAtWeekends) return drank;
      return index > 0 && dice.chance(ODDS[key][1]) ? had.includes(key) : dice.chance(ODDS[key][0]);
    });
    return {
      date,
      isWeekend,
      isOnDiet,
      meals,
      had,
      menstruating: (index + cycle.offset) % cycle.length < 5,
      symptoms: [],
    };
  });
}
