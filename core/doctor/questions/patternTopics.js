import { itemKey } from '../../foods/index.js';

const TOPIC_OF_KIND = { period: 'cycle', shortSleep: 'sleep', highStress: 'stress' };

function topicOf({ kind, id }) {
  if (kind === 'food') return `food:${id}`;
  if (kind === 'factor') return id === 'painkiller' ? 'afterPainkillers' : `factor:${id}`;
  return TOPIC_OF_KIND[kind] ?? kind;
}

export const patternsThatStandOut = ({ patterns }, words) =>
  patterns.findings.map((finding) => {
    const { title, counts } = words.finding(finding);
    // The question already names its subject, but not its companions, nor which medicine was missed.
    const saysMore = finding.companions.length > 0 || finding.subject.kind === 'missedDose';
    return { topic: topicOf(finding.subject), evidence: saysMore ? `${title}: ${counts}` : counts };
  });

/** A free-text food's topic holds it folded, so its spelling is taken from the journal where that has it. */
export function spelledAsLogged(food, days) {
  const key = itemKey(food);
  const items = days.flatMap((day) => day.meals.flatMap((meal) => meal.items));
  return (items.find((item) => itemKey(item) === key) ?? food).freeText;
}
