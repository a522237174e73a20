import { BAD_DAY_INTENSITY } from '../../days.js';
import { itemKey } from '../../foods/index.js';
import { mealsBefore } from '../episodes.js';
import { emergencySigns } from '../figures.js';
import { BODY_SYSTEMS } from '../symptoms.js';
import { FOUR_WEEKS, datesWhere, hasSymptom, longestSpell } from './counting.js';

const QUICK_REACTIONS = ['hives', 'throatSwelling', 'vomiting'];
const QUICK_REACTION_MINUTES = 120;
const LEAST_SHARE_TO_NAME = 1 / 3;
const SIX_WEEKS = 42;

function emergencyPlan({ days }, words) {
  const signs = emergencySigns(days);
  if (signs.length === 0) return [];
  const dates = [...new Set(signs.flatMap((sign) => sign.dates))].sort();
  const evidence = words.t('evidence.emergency', {
    signs: signs.map(words.symptomInSentence).join(', '),
    count: dates.length,
    date: words.date(dates.at(-1)),
  });
  return [{ topic: 'emergency', evidence, latest: dates.at(-1) }];
}

function severalSystems({ episodes }, words) {
  const count = episodes.filter(({ systems, worst }) => systems.length >= 2 && worst >= BAD_DAY_INTENSITY).length;
  return count < 2 ? [] : [{ topic: 'severalSystems', evidence: words.t('evidence.severalSystems', { count }) }];
}

/** Foods by key, each with the meals of it that a quick reaction followed. A meal or an episode counts once. */
function foodsBeforeQuickReactions({ episodes, daysByDate }) {
  const foods = new Map();
  for (const episode of episodes) {
    for (const { type, dayLogId, at } of episode.symptoms.filter((symptom) => QUICK_REACTIONS.includes(symptom.type))) {
      for (const meal of mealsBefore({ date: dayLogId, at }, QUICK_REACTION_MINUTES, daysByDate)) {
        for (const item of meal.items) {
          const key = itemKey(item);
          if (!foods.has(key)) foods.set(key, { item, types: new Set(), episodes: new Set(), meals: new Set() });
          const food = foods.get(key);
          food.types.add(type);
          food.episodes.add(episode);
          food.meals.add(meal.id);
          food.hasHiddenCompany ||= meal.partlyHidden;
        }
      }
    }
  }
  return foods;
}

// A staple comes before many reactions by chance. So only the food followed most reliably is named, with any
// that the journal cannot tell from it, and with how often it was eaten. One that mostly passed quietly is not named.
function allergy(facts, words) {
  const foods = foodsBeforeQuickReactions(facts);
  for (const food of foods.values()) food.times = Math.min(food.episodes.size, food.meals.size);
  for (const meal of facts.days.flatMap((day) => day.meals)) {
    for (const item of meal.items) foods.get(itemKey(item))?.meals.add(meal.id);
  }
  const share = ({ times, meals }) => times / meals.size;
  const twice = [...foods.values()].filter(({ times }) => times >= 2).sort((a, b) => share(b) - share(a));
  if (twice.length === 0) return [];

  const named = twice.filter((food) => share(food) === share(twice[0]));
  // Without the wine that a switch hides, the salami beside it would take the blame alone.
  if (named.some((food) => food.hasHiddenCompany)) return [{ topic: 'allergy', evidence: null }];
  const types = QUICK_REACTIONS.filter((type) => named.some((food) => food.types.has(type)));
  const signs = types.map((type) => words.symptomInSentence({ type })).join(', ');
  if (share(named[0]) < LEAST_SHARE_TO_NAME) {
    return [{ topic: 'allergy', evidence: words.t('evidence.allergyNoFood', { signs }) }];
  }
  const withCounts = ({ item, times, meals }) =>
    words.t('evidence.allergyFood', { food: words.item(item), part: times, count: meals.size });
  const evidence = words.t('evidence.allergy', { signs, foods: named.map(withCounts).join('; ') });
  return [{ topic: 'allergy', evidence }];
}

const lastingSymptom = (topic, types, fewestDays) => (facts, words) => {
  const { from, to, length, count } = longestSpell(datesWhere(facts.days, hasSymptom(types)));
  if (length < fewestDays) return [];
  const what = words.t(`what.${topic}`);
  return [{ topic, evidence: words.t('evidence.spell', { what, count, from: words.date(from), to: words.date(to) }) }];
};

export const REACTION_RULES = [
  emergencyPlan,
  severalSystems,
  allergy,
  lastingSymptom('lastingHives', ['hives'], SIX_WEEKS + 1),
  lastingSymptom('gutTests', BODY_SYSTEMS.gut, FOUR_WEEKS),
];
