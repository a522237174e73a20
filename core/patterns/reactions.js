import { grouped } from '../basics/grouped.js';
import { REACTION_LEVEL, groupedIntoReactions } from '../journal/onsets.js';
import { storedKindOf } from '../journal/symptomChoices.js';

/**
 * @typedef {import('../journal/onsets.js').Onset} Onset
 *
 * One way to say what counts as a reaction: any new symptom from `level` up, or one `symptom` at any intensity.
 * @typedef {object} Outcome
 * @property {{level: number} | {symptom: {type: string, label: string | null}}} counted
 * @property {number} share How likely a trigger is to show itself in this way. The shares add up to 1.
 * @property {Onset[][]} reactions In time order, each with the symptoms that began together.
 */

const SHARE_OF_LEVEL = { 4: 0.2, 3: 0.45, 2: 0.15, 1: 0.05 };
const SHARE_OF_SINGLE_SYMPTOMS = 0.15;
const MOST_SINGLE_SYMPTOMS = 8;
export const FEWEST_REACTIONS = 3;

/** Lists of the onsets of each symptom, the most frequent first. */
export const bySymptom = (onsets) =>
  [...grouped(onsets, ({ key }) => key).values()].sort((a, b) => b.length - a.length);

/**
 * The first is the plain meaning of "a reaction": level 3, or the highest there is for someone who stays below it.
 * Ways that pick the very same symptoms are one, with their shares added.
 * @param {Onset[]} onsets
 * @returns {Outcome[]}
 */
export function outcomesOf(onsets) {
  const highest = onsets.reduce((level, onset) => Math.max(level, onset.level), 0);
  const plainLevel = Math.min(highest || REACTION_LEVEL, REACTION_LEVEL);
  const single = bySymptom(onsets.filter(({ isStillThere }) => !isStillThere)).slice(0, MOST_SINGLE_SYMPTOMS);
  const ways = [
    ...[...new Set([plainLevel, 3, 4, 2, 1])].map((level) => ({
      counted: { level },
      share: SHARE_OF_LEVEL[level],
      picked: onsets.filter((onset) => onset.level >= level),
    })),
    ...single.map((picked) => ({
      counted: { symptom: storedKindOf(picked[0].symptom) },
      share: SHARE_OF_SINGLE_SYMPTOMS / single.length,
      picked,
    })),
  ];
  const kept = ways.slice(0, 1);
  for (const way of ways.slice(1)) {
    const isSame = ({ picked }) =>
      picked.length === way.picked.length && picked.every((onset, index) => onset === way.picked[index]);
    const standIn = way.picked.length < FEWEST_REACTIONS ? kept[0] : kept.find(isSame);
    if (standIn) standIn.share += way.share;
    else kept.push(way);
  }
  return kept.map(({ picked, ...way }) => ({ ...way, reactions: groupedIntoReactions(picked) }));
}
