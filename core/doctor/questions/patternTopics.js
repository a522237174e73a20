import { itemKey } from '../../foods/index.js';

const FOOD = 'food:';
const FREE_TEXT = 'food:text:';
const FACTOR = 'factor:';
const TOPIC_OF_KIND = { period: 'cycle', shortSleep: 'sleep', highStress: 'stress', leftovers: 'leftovers' };

function topicOf({ items, key, kind, factorId }) {
  if (items) return `${FOOD}${key}`;
  return factorId === 'painkiller' ? 'afterPainkillers' : (TOPIC_OF_KIND[kind] ?? `${FACTOR}${factorId}`);
}

/** Foods and comparisons in turn, each in its order of strength, so that neither crowds the other out. */
export function findingsWhere({ suspects, comparisons }, standsOut) {
  const ranked = (findings) =>
    findings.filter((finding) => finding.standsOut === standsOut).map((finding, rank) => ({ finding, rank }));
  return [...ranked(suspects), ...ranked(comparisons)].sort((a, b) => a.rank - b.rank).map(({ finding }) => finding);
}

export const patternsThatStandOut = (facts, words) =>
  findingsWhere(facts, true).map((finding) => {
    const { title, counts } = words.finding(finding);
    const topic = topicOf(finding);
    // The question already names its subject, but not the foods eaten with it.
    return { topic, evidence: finding.items?.length > 1 ? `${title}: ${counts}` : counts };
  });

/** What a topic is about, in the shape that the privacy switches judge. */
export function subjectOf(topic) {
  if (topic.startsWith(FREE_TEXT)) return { food: { freeText: topic.slice(FREE_TEXT.length) } };
  if (topic.startsWith(FOOD)) return { food: { foodId: topic.slice(FOOD.length) } };
  if (topic.startsWith(FACTOR)) return { comparison: { kind: 'factor', factorId: topic.slice(FACTOR.length) } };
  return topic === TOPIC_OF_KIND.period ? { comparison: { kind: 'period' } } : {};
}

/** A free-text food's topic holds it folded, so its spelling is taken from the journal where that has it. */
export function spelledAsLogged(food, days) {
  if (food.foodId) return food;
  const key = itemKey(food);
  return days.flatMap((day) => day.meals.flatMap((meal) => meal.items)).find((item) => itemKey(item) === key) ?? food;
}
