const words = (text) => text.trim().split(/\s+/);

const TRIGGER_FOODS = words(`spinach avocado salami parmesan strawberry banana walnut tuna chocolate sauerkraut
  aubergine orange feta pear cashew beetroot`);
const TRIGGER_FACTORS = ['exercise', 'strongScents', 'weatherChange', 'heat'];
const OTHER_FACTORS = ['coffee', 'alcohol', 'pollen', 'travel', ...TRIGGER_FACTORS];
const SYMPTOMS = words('headache flushing itching hives bloating diarrhoea congestion palpitations nausea brainFog');

/** `count` of a list's items, in any order. */
export const someOf = (dice, list, count) =>
  list
    .map((item) => ({ item, place: dice.random() }))
    .sort((a, b) => a.place - b.place)
    .slice(0, count)
    .map(({ item }) => item);

/**
 * One person of a kind. No two share their rates, delays, symptoms or habits, so that the engine cannot be fitted to any.
 * @param {import('./kinds.js').Kind} kind It may also fix any of the traits that are drawn here.
 */
export function personOf(dice, { causes: wanted = [], ...kind }, dayCount) {
  const about = (low, high) => low + dice.random() * (high - low);
  const foods = someOf(dice, TRIGGER_FOODS, wanted.length);
  const causes = wanted.map((cause, at) => ({ food: foods[at], factor: dice.pick(TRIGGER_FACTORS) })[cause] ?? cause);
  const symptoms = someOf(dice, SYMPTOMS, dice.between(4, 8));
  const tracked = [
    ...causes.filter((cause) => OTHER_FACTORS.includes(cause)),
    ...(kind.worseAtWeekends ? ['alcohol'] : []),
    ...someOf(dice, OTHER_FACTORS, dice.between(3, 8)),
  ];
  return {
    causes,
    plantedFoods: foods.filter((_, at) => wanted[at] === 'food'),
    sideDish: dice.chance(0.5) ? dice.pick(['quinoa', 'mozzarella', 'cucumber']) : null,
    reactionChance: causes.includes('wheat') ? about(0.28, 0.38) : about(0.58, 0.75),
    delay: dice.pick([
      [30, 180],
      [30, 180],
      [15, 90],
      [45, 240],
    ]),
    bucket: { halfLife: about(120, 420), shareOfMeals: about(0.1, 0.2) },

    symptoms,
    reactionSymptoms: dice.chance(0.5) ? symptoms.slice(0, 2) : symptoms,
    flareIntensities: dice.pick([
      [3, 4, 4, 5],
      [4, 4, 5],
      [3, 3, 4, 5],
    ]),
    mildIntensities: dice.pick([
      [1, 2],
      [1, 2, 2],
      [1, 1, 2, 2, 3],
    ]),
    flareChance: about(0.07, 0.13),
    mildChance: about(0.35, 0.65),
    spells: { days: about(5, 18), badTimesGood: about(2, 5) },
    weekend: dice.pick([
      [6, 0],
      [5, 6],
      [5, 6, 0],
    ]),
    dietFrom: kind.luckyDiet ? Math.round(dayCount * about(0.3, 0.65)) : Infinity,

    routine: dice.pick([0, 0.5, 0.9]),
    batchChance: kind.sickFood ? about(0.5, 0.7) : causes.includes('leftovers') ? 0.12 : about(0, 0.25),
    typedChance: dice.pick([0, 0.1, 0.3]),
    roughChance: kind.loose ? about(0.5, 1) : dice.pick([0, 0, 0.1]),
    mealGapChance: kind.loose ? 0.2 : about(0, 0.05),
    dayGapChance: kind.loose ? 0.15 : about(0, 0.04),
    answerChance: about(0.85, 1),
    factors: [...new Set(tracked)],
    takesAntihistamine: causes.includes('missedDose:antihistamine') || dice.chance(0.5),
    tracksCycle: dice.chance(0.6),
    ...kind,
  };
}
