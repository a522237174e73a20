import { sum } from '#core/basics/arithmetic.js';
import { MINUTES_PER_DAY } from '#core/basics/dates.js';
import { foodById } from '#core/foods/index.js';
import { isMadeWith, isRatedAvoid, sickFood } from './eating.js';

const WAKING_HOURS = [7 * 60, 22 * 60];

/** The meals at which the bucket runs over. What a food really adds differs from what the list's rating suggests. */
function overflowingMeals(dice, { bucket }, days) {
  const amounts = new Map();
  function amountIn(id) {
    const { ingredients, listRating } = foodById(id);
    const own = () => (isRatedAvoid(id) ? 0.5 + dice.random() : listRating === 'moderate' ? 0.3 * dice.random() : 0);
    if (!amounts.has(id))
      amounts.set(id, ingredients.some(isRatedAvoid) ? sum(ingredients.map(amountIn)) ** 0.8 : own());
    return amounts.get(id);
  }
  let [level, lastAt] = [0, 0];
  const filled = days.flatMap(({ meals }, index) =>
    meals.map((meal) => {
      const at = index * MINUTES_PER_DAY + meal.minute;
      level =
        level * 0.5 ** ((at - lastAt) / bucket.halfLife) + sum(meal.foods.map(amountIn)) * (0.7 + 0.6 * dice.random());
      lastAt = at;
      return { meal, level };
    }),
  );
  const highest = filled.sort((a, b) => b.level - a.level).slice(0, bucket.shareOfMeals * filled.length);
  return new Set(highest.map(({ meal }) => meal));
}

/** Adds each day's symptoms: those of the causes, flares for no reason in good and bad spells, and mild ones. */
export function addSymptoms(dice, person, days) {
  const { causes } = person;
  const flares = [];
  const overflowing = causes.includes('load') ? overflowingMeals(dice, person, days) : new Set();

  function suffer(at, type, intensity) {
    const symptom = { type, minute: at % MINUTES_PER_DAY, intensity: person.mild ? Math.min(3, intensity) : intensity };
    days[Math.floor(at / MINUTES_PER_DAY)]?.symptoms.push(symptom);
  }

  function flare(at, types) {
    const intensity = person.mild ? dice.pick([2, 3, 3, 3]) : dice.pick(person.flareIntensities);
    const type = dice.pick(types);
    suffer(at, type, intensity);
    while (dice.chance(0.4)) suffer(at + dice.between(0, 150), dice.pick(types), dice.between(2, intensity));
    const midnight = at - (at % MINUTES_PER_DAY);
    const laterDays = person.longFlares ? dice.pick([1, 2, 2, 2, 3]) : Number(dice.chance(0.08));
    for (let later = 1; later <= laterDays; later += 1) {
      suffer(
        midnight + later * MINUTES_PER_DAY + dice.between(...WAKING_HOURS),
        type,
        intensity - dice.pick([0, 0, 1]),
      );
    }
    flares.push({ from: at, to: midnight + (laterDays + 1) * MINUTES_PER_DAY });
  }

  function reactionTime(midnight, minute) {
    if (person.nextMorning) return midnight + MINUTES_PER_DAY + dice.between(5 * 60, 10 * 60);
    return midnight + minute + (dice.chance(0.92) ? dice.between(...person.delay) : dice.between(180, 420));
  }

  const isTrigger = (meal) => (cause) =>
    cause === 'leftovers' ? meal.leftover : overflowing.has(meal) || meal.foods.some((id) => isMadeWith(id, cause));

  let isBadSpell = dice.chance(0.5);
  days.forEach(({ meals, had, isWeekend, isOnDiet }, index) => {
    const midnight = index * MINUTES_PER_DAY;
    const anyTime = () => midnight + (dice.chance(0.9) ? dice.between(...WAKING_HOURS) : dice.between(0, 1439));
    if (dice.chance(1 / person.spells.days)) isBadSpell = !isBadSpell;
    const spell = (2 * (isBadSpell ? person.spells.badTimesGood : 1)) / (1 + person.spells.badTimesGood);
    const weekend = person.worseAtWeekends && isWeekend ? 4.5 : 1;
    const luck = person.luckyDiet ? (isOnDiet ? 0.7 : 4) : 1;

    if (dice.chance(person.flareChance * spell * weekend * luck)) flare(anyTime(), person.symptoms);
    if (dice.chance(person.mildChance * Math.sqrt(spell))) {
      suffer(anyTime(), dice.pick(person.symptoms), dice.pick(person.mild ? [1, 1, 2] : person.mildIntensities));
    }
    if (person.dailyFatigue && dice.chance(0.95)) {
      suffer(midnight + dice.between(7 * 60, 11 * 60), 'fatigue', dice.pick([3, 4, 4, 4, 4, 4, 4, 4, 4, 4, 4, 5]));
    }
    for (const meal of meals) {
      const reacts = causes.filter(isTrigger(meal)).some(() => dice.chance(person.reactionChance));
      if (reacts) flare(reactionTime(midnight, meal.minute), person.reactionSymptoms);
      if (person.bloatedAfterDinner && meal.type === 'dinner' && dice.chance(0.55)) {
        suffer(midnight + meal.minute + dice.between(20, 120), 'bloating', dice.between(3, 4));
      }
    }
    if (causes.some((cause) => had.includes(cause)) && dice.chance(person.reactionChance)) {
      flare(midnight + dice.between(9 * 60, 23 * 60), person.reactionSymptoms);
    }
  });

  if (!person.sickFood) return;
  days.forEach(({ meals }, index) => {
    for (const meal of meals) {
      const at = index * MINUTES_PER_DAY + meal.minute;
      const isUnwell = flares.some(({ from, to }) => at > from && at < to);
      if (isUnwell && dice.chance(0.75)) Object.assign(meal, { foods: sickFood(dice), leftover: false });
    }
  });
}
