import { itemKey } from '../../foods/index.js';

const FOOD = 'food:';
const FREE_TEXT = 'food:text:';
const FACTOR = 'factor:';
const TOPIC_OF_KIND = { period: 'cycle', shortSleep: 'sleep', highStress: 'stress' };

function topicOf({ kind, id }) {
  if (kind === 'food') return `${FOOD}${id}`;
  if (kind === 'factor') return id === 'painkiller' ? 'afterPainkillers' : `${FACTOR}${id}`;
  return TOPIC_OF_KIND[kind] ?? kind;
}

export const patternsThatStandOut = ({ patterns }, words) =>
  patterns.findings.map((finding) => {
    const { title, counts } = words.finding(finding);
    // The question already names its subject, but not its companions, nor which medicine was missed.
    const saysMore = finding.companions.length > 0 || finding.subject.kind === 'missedDose';
    return { topic: topicOf(finding.subject), evidence: saysMore ? `${title}: ${counts}` : counts };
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
