import { mean } from '../basics/arithmetic.js';
import { evidenceIn } from './evidence.js';
import { habitChange } from './habitChange.js';
import { ROUGH_TIME_MINUTES } from './windows.js';

/**
 * @typedef {import('./subjects.js').Observation} Observation
 * @typedef {import('./windows.js').Trial} Trial
 * @typedef {Record<string, Uint8Array>} Open By window, the occasions that no finding has accounted for yet.
 */

export const UNKNOWN = -1;
export const COUNTS_AS_WITH = 0.5;
/** Meals less than this share of a window apart are neighbours. */
const NEIGHBOUR_SHARE = 0.6;
const MOSTLY_WHILE_UNWELL = 1.75;
const MOST_FROM_FLARES = 3;

/**
 * How much of a thing each occasion had before its reaction, or UNKNOWN. What came after the reaction counts as none.
 * @param {Observation} observation
 * @param {Trial} trial
 */
export function amountsIn({ presence }, { view, outcome, followedBy }) {
  const { indexes, amounts, times, unknown = [] } = presence[view.unit];
  const all = new Float64Array(followedBy.length);
  for (const index of unknown) all[index] = UNKNOWN;
  indexes.forEach((index, position) => {
    const reactionAt = followedBy[index] < 0 ? Number.MAX_VALUE : outcome.reactions[followedBy[index]][0].at;
    if (!(times?.[position] > reactionAt)) all[index] = amounts ? amounts[position] : 1;
  });
  return all;
}

/** A meal close to a trigger is followed by the same reaction, and so says nothing about meals without it. */
function leaveOutNeighbours(amounts, { occasions: { list }, opens, closes }) {
  const reachOf = ({ isRough }) => NEIGHBOUR_SHARE * (closes - opens + (isRough ? 2 * ROUGH_TIME_MINUTES : 0));
  for (const step of [1, -1]) {
    let lastAt = Infinity;
    for (let index = step > 0 ? 0 : list.length - 1; index >= 0 && index < list.length; index += step) {
      if (amounts[index] >= COUNTS_AS_WITH) lastAt = list[index].at;
      else if (Math.abs(list[index].at - lastAt) < reachOf(list[index])) amounts[index] = UNKNOWN;
    }
  }
}

/** On a bad day some people tick what they had and skip the noes. If the gaps look like that, they are taken for noes. */
function fillTellingGaps(amounts, followedBy) {
  const first = amounts.findIndex((amount) => amount !== UNKNOWN);
  const last = Math.max(amounts.lastIndexOf(0), amounts.lastIndexOf(1));
  const among = (amount) => [...amounts.keys()].filter((at) => at >= first && at <= last && amounts[at] === amount);
  const followedAmong = (indexes) => indexes.filter((index) => followedBy[index] >= 0).length;
  const [gaps, noes] = [among(UNKNOWN), among(0)];
  const answered = [...noes, ...among(1)];
  const expected = (gaps.length * followedAmong(answered)) / answered.length;
  if (noes.length > 0 && followedAmong(gaps) > expected + Math.sqrt(expected) / 2)
    for (const at of gaps) amounts[at] = 0;
}

function pick(values, order) {
  const picked = new values.constructor(order.length);
  for (let position = 0; position < order.length; position += 1) picked[position] = values[order[position]];
  return picked;
}

function evidenceAmong(indexes, amounts, { view, followedBy, unwell }) {
  const followed = indexes.filter((index) => followedBy[index] >= 0);
  const order = followed.concat(indexes.filter((index) => followedBy[index] < 0));
  const evidence = evidenceIn({
    followed: followed.length,
    amounts: pick(amounts, order),
    circumstances: [...habitChange(indexes, amounts), unwell, ...view.occasions.circumstances].map((one) => ({
      ...one,
      levels: pick(one.levels, order),
    })),
  });
  // Two helpings before one reaction are one piece of evidence.
  const after = followed.filter((index) => amounts[index] > 0).map((index) => followedBy[index]);
  return evidence > 0 && after.length > 0 ? (evidence * new Set(after).size) / after.length : evidence;
}

/**
 * The evidence that reactions follow a thing, among the open occasions.
 * @param {Observation} observation
 * @param {Trial} trial
 * @param {Open} open
 */
export function weigh(observation, trial, open) {
  const { view, followedBy, unwell } = trial;
  const amounts = amountsIn(observation, trial);
  if (view.unit === 'meals') leaveOutNeighbours(amounts, view);
  else if (amounts.includes(UNKNOWN)) fillTellingGaps(amounts, followedBy);
  const [tested, isOpen] = [[], open[view.name]];
  for (let index = 0; index < amounts.length; index += 1)
    if (isOpen[index] && amounts[index] !== UNKNOWN) tested.push(index);
  const evidence = evidenceAmong(tested, amounts, trial);
  if (evidence <= MOST_FROM_FLARES) return evidence;

  // Rice and tea are had because of a flare. What is had mostly then must also show when the user was well.
  const [well, ill] = [true, false].map((isWell) => tested.filter((index) => (unwell.levels[index] === 0) === isWell));
  const shareAmong = (indexes) => mean(indexes.map((index) => amounts[index]));
  if (!(shareAmong(ill) > MOSTLY_WHILE_UNWELL * shareAmong(well))) return evidence;
  return Math.min(evidence, evidenceAmong(well, amounts, trial) + MOST_FROM_FLARES);
}

/**
 * What stays open once the time in which a finding's reactions come is set aside.
 * @param {Open} open
 * @param {{observation: Observation, trial: Trial}} finding
 * @param {import('./windows.js').View[]} views
 * @returns {Open}
 */
export function setAside(open, { observation, trial: { view: own } }, views) {
  const { indexes, times } = observation.presence[own.unit];
  const starts = indexes.filter((_, at) => times?.[at] !== Infinity).map((index) => own.occasions.list[index].at);
  const stillOpen = ({ name, occasions, opens, closes }) => {
    let next = 0;
    return open[name].map((isOpen, index) => {
      const { at } = occasions.list[index];
      while (next < starts.length && starts[next] + own.closes <= at + opens) next += 1;
      return next < starts.length && starts[next] + own.opens < at + closes ? 0 : isOpen;
    });
  };
  return Object.fromEntries(views.map((view) => [view.name, stillOpen(view)]));
}
