import { FEWEST_REACTIONS } from './reactions.js';

// A year holds thousands of pairs of a thing and a trial. A rough count picks the few that are worth the full test.

const MOST_GROUPS = 32;
/** A group of few occasions is taken to be much like the rest. */
const OCCASIONS_TO_DIFFER = 10;

/** How often a reaction followed occasions that are like each one, in the first circumstance and in being unwell. */
function expectationsIn({ view, followedBy, unwell }, isOpen) {
  const { levels } = view.occasions.circumstances[0];
  const groups = new Uint8Array(isOpen.length);
  const [sizes, hits] = [new Array(MOST_GROUPS).fill(0), new Array(MOST_GROUPS).fill(0)];
  let [size, followed] = [0, 0];
  for (let index = 0; index < isOpen.length; index += 1) {
    if (!isOpen[index]) continue;
    const hit = followedBy[index] < 0 ? 0 : 1;
    const group = 2 * levels[index] + (unwell.levels[index] > 0 ? 1 : 0);
    groups[index] = group;
    sizes[group] += 1;
    hits[group] += hit;
    size += 1;
    followed += hit;
  }
  const rates = hits.map(
    (count, group) => (count + (OCCASIONS_TO_DIFFER * followed) / size) / (sizes[group] + OCCASIONS_TO_DIFFER),
  );
  return { groups, rates, size, followed };
}

const surprise = (count, expected) => (count > 0 && expected > 0 ? count * Math.log(count / expected) : 0);
const surpriseAmong = (size, count, expected) => surprise(count, expected) + surprise(size - count, size - expected);

/** About what the full test would give, or a little more. */
function roughEvidence(indexes, { followedBy }, isOpen, all) {
  let size = 0;
  let followed = 0;
  let expected = 0;
  for (let position = 0; position < indexes.length; position += 1) {
    const index = indexes[position];
    if (!isOpen[index]) continue;
    size += 1;
    expected += all.rates[all.groups[index]];
    if (followedBy[index] >= 0) followed += 1;
  }
  if (followed < FEWEST_REACTIONS || followed <= expected) return -Infinity;
  const elsewhere = surpriseAmong(all.size - size, all.followed - followed, all.followed - expected);
  return surpriseAmong(size, followed, expected) + elsewhere;
}

/**
 * A thing that reactions may follow, in one trial.
 * @typedef {object} Lead
 * @property {import('./subjects.js').Observation} observation
 * @property {import('./windows.js').Trial} trial
 * @property {number} prior The logarithm of this pair's share among all that are tried.
 * @property {number} rough
 */

function leadsInTrial(tried, trial, isOpen) {
  const all = expectationsIn(trial, isOpen);
  const leads = [];
  for (const { observation, share, indexes } of tried) {
    const rough = roughEvidence(indexes, trial, isOpen, all);
    if (rough > 1) leads.push({ observation, trial, rough, prior: Math.log(share * trial.outcome.share) });
  }
  return leads;
}

/** @param {import('./weighing.js').Open} open @returns {Generator<void, Lead[]>} The most promising first. */
export function* leadsIn({ observations, trials }, open) {
  const leads = [];
  for (const [name, ofWindow] of Object.entries(trials)) {
    const tried = observations
      .filter(({ share, windows }) => share > 0 && name in windows)
      .map((observation) => ({
        observation,
        share: observation.share * observation.windows[name],
        indexes: observation.presence[ofWindow[0].view.unit].indexes,
      }));
    for (const trial of ofWindow) {
      leads.push(...leadsInTrial(tried, trial, open[name]));
      yield;
    }
  }
  return leads.sort((a, b) => b.rough + b.prior - (a.rough + a.prior));
}
