import { BAD_DAY_INTENSITY } from '../../journal/days.js';
import { laterDaysOf } from '../../journal/lasting.js';
import { emergencySigns } from '../figures.js';
import { BODY_SYSTEMS } from '../symptoms.js';
import { FOUR_WEEKS, datesWhere, hasSymptom, longestSpell } from './counting.js';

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

/** A headache on two days running, with no length given, may well be two short ones. */
const surelyLasted = ({ days, symptoms }) => days > 2 || (days > 1 && symptoms.some((one) => laterDaysOf(one) > 0));

function longFlares({ episodes }, words) {
  if (episodes.filter(surelyLasted).length < 2) return [];
  const lengths = episodes.map(({ days }) => days).filter((days) => days > 1);
  const values = {
    part: lengths.length,
    all: episodes.length,
    longest: words.t('days', { count: Math.max(...lengths) }),
  };
  return [{ topic: 'longFlares', evidence: words.t('evidence.longFlares', values) }];
}

function allergy({ quickReactions }, words) {
  if (!quickReactions) return [];
  const signs = quickReactions.types.map((type) => words.symptomInSentence({ type })).join(', ');
  const withCounts = ({ item, times, eaten }) =>
    words.t('evidence.allergyFood', { food: words.item(item), part: times, count: eaten });
  const foods = quickReactions.foods.map(withCounts).join('; ');
  return [
    { topic: 'allergy', evidence: words.t(foods ? 'evidence.allergy' : 'evidence.allergyNoFood', { signs, foods }) },
  ];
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
  longFlares,
  lastingSymptom('lastingHives', ['hives'], SIX_WEEKS + 1),
  lastingSymptom('gutTests', BODY_SYSTEMS.gut, FOUR_WEEKS),
];
