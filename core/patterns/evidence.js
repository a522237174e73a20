import hypergeometricCdf from '@stdlib/stats-base-dists-hypergeometric-cdf';

export const MIN_OCCASIONS = 3;
const FALSE_ALARM_RATE = 0.05;

/**
 * Two groups and how many of each had the thing being counted.
 * @typedef {{hits: number, total: number, otherHits: number, otherTotal: number}} Counts
 */

export const noCounts = () => ({ hits: 0, total: 0, otherHits: 0, otherTotal: 0 });

/** Adds a day to the first group if it had the thing. A bad day is a hit. */
export function countDay(counts, had, { onset }) {
  const bad = onset ? 1 : 0;
  if (had) {
    counts.total += 1;
    counts.hits += bad;
  } else {
    counts.otherTotal += 1;
    counts.otherHits += bad;
  }
}

/** At least three occasions, at double the other group's rate or more. Whole numbers keep "exactly double" exact. */
export const isSuspect = ({ hits, total, otherHits, otherTotal }) =>
  hits >= MIN_OCCASIONS && otherTotal > 0 && hits * otherTotal >= 2 * otherHits * total;

/** Fisher's exact test, one-sided: how often luck alone gives the first group this many hits or more. */
export function chanceOf({ hits, total, otherHits, otherTotal }) {
  // The library's sum underflows to 0 far above the mean, so only a lower tail is ever asked of it.
  if (hits * otherTotal <= otherHits * total) return 1;
  return hypergeometricCdf(otherHits, total + otherTotal, hits + otherHits, otherTotal);
}

/** The more things are tested, the more easily one looks guilty by luck, so each needs stronger evidence. */
export const beatsChance = (chance, testCount) => chance * testCount <= FALSE_ALARM_RATE;
