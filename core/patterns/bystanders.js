import { beatsChance, chanceOf, countDay, noCounts } from './evidence.js';

// Pasta goes with bad days if tomato does and the two share a plate. So do crisps and wine, or chocolate and a period.

/**
 * The days that a finding was tested on, and whether any day had the thing.
 * @typedef {import('./outcomes.js').Outcome} Outcome
 * @typedef {{tested: Outcome[], had: (outcome: Outcome) => unknown}} Occasions
 */

function chanceAmong(isCounted, { tested, had }) {
  const counts = noCounts();
  for (const outcome of tested) if (isCounted(outcome)) countDay(counts, had(outcome), outcome);
  return chanceOf(counts);
}

const chanceAlone = (occasions) => chanceAmong(() => true, occasions);

/** Whether a thing still goes with bad days among the days with `other`, or among the days without it. */
export function mattersBeside(other, occasions) {
  const sides = [other.had, (outcome) => !other.had(outcome)];
  return sides.some((side) => beatsChance(chanceAmong(side, occasions), sides.length));
}

function mostlyCameWith(other, { tested, had }) {
  const days = tested.filter(had);
  return 2 * days.filter(other.had).length >= days.length;
}

const isFood = (finding) => 'items' in finding;
const subjectOf = ({ items, factorId, kind }) => items ?? factorId ?? kind;

function explains(rival, finding) {
  if (subjectOf(rival) === subjectOf(finding)) return false;
  const [own, other] = [finding.occasions(rival.lag), rival.occasions(finding.lag)];
  if (!mostlyCameWith(other, own) || !beatsChance(chanceAlone(own), 1) || mattersBeside(other, own)) return false;
  // People drop the foods that they are shown, so against a stronger factor a food gets the benefit of the doubt.
  const isWeakerFood = isFood(finding) && !isFood(rival) && chanceAlone({ ...own, had: other.had }) < chanceAlone(own);
  return isWeakerFood || mattersBeside(own, other);
}

/**
 * Takes "stands out" from each finding that another one explains, and puts those that keep it first.
 * @param {...{standsOut: boolean, occasions: (rivalLag?: 0 | 1) => Occasions}[]} lists
 */
export function clearBystanders(...lists) {
  const rivals = lists.flat().filter(({ standsOut }) => standsOut);
  function settle(measured) {
    const { occasions: _, ...finding } = measured;
    if (!finding.standsOut || !rivals.some((rival) => explains(rival, measured))) return finding;
    return { ...finding, standsOut: false, bystander: true, ...(finding.verdict && { verdict: 'couldBeChance' }) };
  }
  return lists.map((findings) => findings.map(settle).sort((a, b) => b.standsOut - a.standsOut));
}
