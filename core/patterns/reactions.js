import { MINUTES_PER_DAY, wallMinutes } from '../basics/dates.js';
import { storedKindOf, symptomKey } from '../journal/symptomChoices.js';

/**
 * A symptom's start, on the clock of `wallMinutes`.
 * @typedef {object} Onset
 * @property {number} at
 * @property {number} until
 * @property {number} level Its intensity as far as it is news: 0 if it is no more than usual, or was already there.
 * @property {boolean} isStillThere An earlier entry of it, no milder, had not ended yet.
 * @property {string} key Its `symptomKey`.
 * @property {object} symptom
 *
 * One way to say what counts as a reaction: any new symptom from `level` up, or one `symptom` at any intensity.
 * @typedef {object} Outcome
 * @property {{level: number} | {symptom: {type: string, label: string | null}}} counted
 * @property {number} share How likely a trigger is to show itself in this way. The shares add up to 1.
 * @property {Onset[][]} reactions In time order, each with the symptoms that began together.
 */

export const REACTION_LEVEL = 3;
const SHARE_OF_LEVEL = { 4: 0.2, 3: 0.45, 2: 0.15, 1: 0.05 };
const SHARE_OF_SINGLE_SYMPTOMS = 0.15;
const MOST_SINGLE_SYMPTOMS = 8;
export const FEWEST_REACTIONS = 3;
const ONE_REACTION_MINUTES = 120;
/** A symptom that was left as "still going" must not hide its own return for ever. */
const LONGEST_OPEN_MINUTES = 3 * MINUTES_PER_DAY;

const USUAL = { amongDays: 29, fewestDays: 7, shareOfDays: 0.75 };

/** The intensity that a symptom stays within on three days of four, if it is there on nearly all of them, or else 0. */
function usualLevel(worstByDay, dayIndex) {
  const last = Math.min(worstByDay.length, Math.max(USUAL.amongDays, dayIndex + Math.ceil(USUAL.amongDays / 2)));
  const first = Math.max(0, last - USUAL.amongDays);
  const daysAt = [0, 0, 0, 0, 0, 0];
  for (let index = first; index < last; index += 1) daysAt[worstByDay[index]] += 1;
  const enough = Math.max(USUAL.fewestDays, USUAL.shareOfDays * (last - first));
  if (last - first - daysAt[0] < enough) return 0;
  let within = 0;
  return daysAt.findIndex((days) => (within += days) >= enough);
}

/** One step above a daily symptom's usual level is a reaction, but not a strong one. */
const levelAbove = (usual, intensity) =>
  intensity <= usual ? 0 : intensity === usual + 1 ? Math.min(intensity, REACTION_LEVEL) : intensity;

/** @param {import('../journal/days.js').Day[]} days Logged ones. @returns {Onset[]} In time order. */
export function onsetsIn(days) {
  const histories = new Map();
  const entries = days.flatMap(({ date, symptoms }, dayIndex) =>
    symptoms.map((symptom) => {
      const key = symptomKey(storedKindOf(symptom));
      if (!histories.has(key)) histories.set(key, { worstByDay: new Uint8Array(days.length), until: 0, intensity: 0 });
      const { worstByDay } = histories.get(key);
      worstByDay[dayIndex] = Math.max(worstByDay[dayIndex], symptom.intensity);
      return { key, symptom, dayIndex, at: wallMinutes(date, symptom.onset) };
    }),
  );
  const timed = entries.filter(({ symptom }) => !symptom.allDay).sort((a, b) => a.at - b.at);
  return timed.map(({ key, symptom, dayIndex, at }) => {
    const history = histories.get(key);
    const { intensity, durationMinutes, ongoing } = symptom;
    const until = at + (durationMinutes ?? (ongoing ? LONGEST_OPEN_MINUTES : 0));
    const isStillThere = at < history.until && intensity <= history.intensity;
    if (!isStillThere) Object.assign(history, { until, intensity });
    const level = isStillThere ? 0 : levelAbove(usualLevel(history.worstByDay, dayIndex), intensity);
    return { at, until, level, isStillThere, key, symptom };
  });
}

/** @param {Onset[]} onsets */
export function groupedIntoReactions(onsets) {
  const reactions = [];
  for (const onset of onsets) {
    const last = reactions.at(-1);
    if (last && onset.at - last[0].at <= ONE_REACTION_MINUTES) last.push(onset);
    else reactions.push([onset]);
  }
  return reactions;
}

/** Lists of the onsets of each symptom, the most frequent first. */
export function bySymptom(onsets) {
  const lists = new Map();
  for (const onset of onsets) (lists.get(onset.key) ?? lists.set(onset.key, []).get(onset.key)).push(onset);
  return [...lists.values()].sort((a, b) => b.length - a.length);
}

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
