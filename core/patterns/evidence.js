import { sum } from '../basics/arithmetic.js';

// The one test. Reactions come at a background rate, which each circumstance multiplies. A trigger adds a rate of its
// own. The journal is fitted without and with that addition, and the evidence is how much better the second fit is.

/**
 * The occasions that one observation is tested on. Those that a reaction followed come first.
 * @typedef {object} Sample
 * @property {number} followed How many those are.
 * @property {Float64Array} amounts How much of the thing each had, from 0 to 1.
 * @property {import('./occasions.js').Circumstance[]} circumstances
 */

/** How often a real trigger brings a reaction, and the share of triggers that are taken to be about that strong. */
const STRENGTHS = [
  [0.2, 0.1],
  [0.35, 0.2],
  [0.5, 0.25],
  [0.67, 0.25],
  [0.87, 0.2],
].map(([chance, share]) => ({ added: -Math.log(1 - chance), share }));
const ROUNDS = 5;
/** Added to counts, so that none and all still give a rate. */
const LOOSE = 0.25;

/** The rate at which `part` of `whole` windows would hold a reaction. */
const rateOf = (part, whole) => -Math.log(1 - (part + LOOSE) / (whole + 2 * LOOSE));

/** One damped step towards the multipliers that fit best. Each is held towards 1 by its firmness. */
function adjust(circumstance, { followed, amounts }, rates, added) {
  const { levels, firmness, onlyRaises, multipliers, up, down, bend } = circumstance;
  for (let level = 0; level < multipliers.length; level += 1) {
    up[level] = firmness;
    down[level] = firmness * multipliers[level];
    bend[level] = 0;
  }
  for (let index = 0; index < followed; index += 1) {
    const quietOdds = 1 / (Math.exp(rates[index] + amounts[index] * added) - 1);
    const pull = rates[index] * quietOdds;
    up[levels[index]] += pull;
    bend[levels[index]] += Math.max(0, pull * (rates[index] + pull - 1));
  }
  for (let index = followed; index < rates.length; index += 1) down[levels[index]] += rates[index];

  const steps = bend;
  for (let level = 0; level < multipliers.length; level += 1) {
    const step = (up[level] + bend[level]) / (down[level] + bend[level]);
    steps[level] = !onlyRaises ? step : level === 0 ? 1 : Math.max(step, 1 / multipliers[level]);
    multipliers[level] *= steps[level];
  }
  for (let index = 0; index < rates.length; index += 1) rates[index] *= steps[levels[index]];
}

function betterAdded({ followed, amounts }, rates, added) {
  let [explained, total] = [LOOSE, LOOSE];
  for (let index = 0; index < rates.length; index += 1) {
    const own = amounts[index] * added;
    total += amounts[index];
    if (index < followed && own > 0) explained += own / (1 - Math.exp(-rates[index] - own));
  }
  return explained / total;
}

function logLikelihood({ followed, amounts }, rates, added) {
  let total = 0;
  for (let index = 0; index < rates.length; index += 1) {
    const rate = rates[index] + amounts[index] * added;
    total += index < followed ? Math.log(1 - Math.exp(-rate)) : -rate;
  }
  return total;
}

function withMultipliers({ levels, firmness, onlyRaises = false }) {
  const multipliers = [];
  for (let index = 0; index < levels.length; index += 1)
    while (multipliers.length <= levels[index]) multipliers.push(1);
  return {
    levels,
    firmness,
    onlyRaises,
    multipliers,
    up: [...multipliers],
    down: [...multipliers],
    bend: [...multipliers],
  };
}

const costOf = ({ firmness, multipliers }) => firmness * sum(multipliers.map((times) => times - 1 - Math.log(times)));

/** Each occasion's background rate, and what it costs to believe in the multipliers that give it. */
function fitBackground(sample, firstRate, firstAdded) {
  const rates = new Float64Array(sample.amounts.length).fill(firstRate);
  const overall = { levels: new Int32Array(rates.length), firmness: 0.01 };
  const fitted = [...sample.circumstances, overall].map(withMultipliers);
  let added = firstAdded;
  for (let round = 0; round < ROUNDS; round += 1) {
    for (const circumstance of fitted) adjust(circumstance, sample, rates, added);
    if (added > 0) added = betterAdded(sample, rates, added);
  }
  return { rates, cost: sum(fitted.map(costOf)) };
}

/** The logarithm of a sum, from the logarithms of its parts. */
export function logSum(logs) {
  const highest = Math.max(...logs);
  return highest + Math.log(logs.reduce((total, log) => total + Math.exp(log - highest), 0));
}

/**
 * The natural logarithm of a Bayes factor: above 0 the journal speaks for a trigger, and below 0 against one.
 * @param {Sample} sample
 */
export function evidenceIn(sample) {
  const { followed, amounts } = sample;
  let [had, hadFollowed] = [0, 0];
  for (let index = 0; index < amounts.length; index += 1) {
    had += amounts[index];
    if (index < followed) hadFollowed += amounts[index];
  }
  if (had === 0 || had === amounts.length) return 0;
  const without = rateOf(followed - hadFollowed, amounts.length - had);
  const innocent = fitBackground(sample, rateOf(followed, amounts.length), 0);
  const guilty = fitBackground(sample, without, Math.max(STRENGTHS[0].added, rateOf(hadFollowed, had) - without));
  const fits = STRENGTHS.map(({ added, share }) => Math.log(share) + logLikelihood(sample, guilty.rates, added));
  return logSum(fits) - guilty.cost - (logLikelihood(sample, innocent.rates, 0) - innocent.cost);
}

/** The same from plain counts, with no circumstances. @param {import('./counting.js').Counts} counts */
export function evidenceInCounts({ with: had, without }) {
  const fitAt = (rate) => had.followed * Math.log(1 - Math.exp(-rate)) - (had.total - had.followed) * rate;
  const background = rateOf(without.followed, without.total);
  return logSum(STRENGTHS.map(({ added, share }) => Math.log(share) + fitAt(background + added))) - fitAt(background);
}
