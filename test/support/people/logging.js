import { MINUTES_PER_DAY, timeFromMinutes } from '#core/basics/dates.js';
import { foodName } from '#core/foods/index.js';
import { BAD_DAY_INTENSITY, byField } from '#core/journal/days.js';
import { dayPartAt, whenChoices } from '#core/journal/timeOfDay.js';

const ON_A_PAST_DAY = whenChoices('2000-01-01');
const DAY_PARTS = { ...ON_A_PAST_DAY, night: ON_A_PAST_DAY.earlyHours };
const WAYS_TO_TYPE = [
  (name) => name,
  (name) => `homemade ${name}`,
  (name) => `organic ${name}`,
  (name) => `some ${name}`,
];
/** What is left out on a good day by someone who logs more fully around a bad one. */
const WHEN_CARELESS = { day: 0.2, meal: 0.3, food: 0.25, answers: 0.4 };
const USUAL_TRANSIT = ['normal', 'normal', 'normal', 'normal', 'constipated', 'none'];

function timeAsLogged(dice, person, minute) {
  const time = timeFromMinutes(Math.min(minute, MINUTES_PER_DAY - 1));
  return dice.chance(person.roughChance) ? [DAY_PARTS[dayPartAt(time)].time, true] : [time, false];
}

function loggedMeals(dice, person, meals, forgets) {
  const itemOf = (foodId) =>
    dice.chance(person.typedChance)
      ? { freeText: dice.pick(WAYS_TO_TYPE)(foodName(foodId, 'en').toLowerCase()) }
      : { foodId };
  return meals
    .filter(() => !dice.chance(person.mealGapChance) && !forgets('meal'))
    .map(({ type, minute, foods, leftover }) => {
      const [time, approximate] = timeAsLogged(dice, person, minute);
      const items = foods.filter((_, index) => index === 0 || !forgets('food')).map(itemOf);
      return { type, time, approximate, source: 'manual', freshness: leftover ? 'leftover' : null, items };
    });
}

function loggedFactors(dice, person, { had }, skipsNoes) {
  return person.factors
    .filter((factorId) => had.includes(factorId) || !skipsNoes)
    .map((factorId) => {
      const present = had.includes(factorId);
      const isCounted = present && ['coffee', 'alcohol'].includes(factorId);
      return { factorId, present, amount: isCounted ? dice.between(1, 3) : null };
    });
}

/** What a person wrote down of the days that they lived. Painkillers follow symptoms, and a bad evening spoils sleep. */
export function loggedDays(dice, person, days) {
  const strongIn = (day) => day?.symptoms.find(({ intensity }) => intensity >= BAD_DAY_INTENSITY);
  return days.flatMap((day, index) => {
    const { date, had } = day;
    const strong = strongIn(day);
    const isCareless = person.fullerWhenBad && !strong && !strongIn(days[index + 1]);
    const forgets = (what) => isCareless && dice.chance(WHEN_CARELESS[what]);
    if (dice.chance(person.dayGapChance) || forgets('day')) return [];

    const answers = () => dice.chance(person.answerChance) && !forgets('answers');
    const skipsNoes = person.fullerWhenBad && strong && dice.chance(0.5);
    const factorValues = answers() ? loggedFactors(dice, person, day, skipsNoes) : [];
    const doses = [];
    if (person.takesAntihistamine) {
      if (had.includes('missedDose:antihistamine')) factorValues.push({ factorId: 'antihistamine', present: false });
      else doses.push({ factorId: 'antihistamine', time: '07:30', amount: '10 mg', rescue: false });
    }
    if (strong && dice.chance(0.5)) {
      const time = timeFromMinutes(Math.min(MINUTES_PER_DAY - 1, Math.max(0, strong.minute + dice.between(-5, 60))));
      const [factorId, amount] = dice.chance(0.6) ? ['painkiller', '400 mg'] : ['antihistamine', '10 mg'];
      doses.push({ factorId, time, amount, ...(dice.chance(0.8) && { rescue: true, helped: dice.chance(0.7) }) });
    }

    const sleptBadly = had.includes('shortSleep') || (strongIn(days[index - 1])?.minute > 18 * 60 && dice.chance(0.4));
    const log = {
      date,
      sleepHours: answers() ? (sleptBadly ? dice.between(8, 11) : dice.between(13, 17)) / 2 : null,
      stress: answers() ? (had.includes('highStress') ? dice.between(4, 5) : dice.between(1, 3)) : null,
      energy: answers() ? dice.between(1, 3) + (strong ? 0 : 2) : null,
      transit: answers() ? dice.pick(strong ? ['loose', 'normal'] : USUAL_TRANSIT) : null,
      menstruating: (person.tracksCycle && day.menstruating) || null,
      noSymptoms: (day.symptoms.length === 0 && dice.chance(0.7)) || null,
    };
    const symptoms = day.symptoms.map(({ type, intensity, minute }) => {
      const [onset, approximate] = timeAsLogged(dice, person, minute);
      return { type, intensity, onset, approximate, durationMinutes: dice.pick([null, null, 60, 120, 240]) };
    });
    const meals = loggedMeals(dice, person, day.meals, forgets);
    return {
      date,
      log,
      meals,
      symptoms: symptoms.sort(byField('onset')),
      factorValues,
      doses: doses.sort(byField('time')),
    };
  });
}
