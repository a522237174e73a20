import { MIN_OCCASIONS, beatsChance, chanceOf, countDay, isSuspect, noCounts } from './evidence.js';
import { NIGHT_ENDS } from './exposures.js';
import { continuesFlare } from './outcomes.js';

/**
 * Bad days among the days with something, against bad days among the days recorded without it.
 * @typedef {object} Comparison
 * @property {string} key
 * @property {'factor' | 'shortSleep' | 'highStress' | 'leftovers' | 'period'} kind
 * @property {string} [factorId]
 * @property {{id: string, name: string}} [factor]
 * @property {number | null} [atLeast] For a factor had almost daily, the amount from which a day counts as "with".
 * @property {0 | 1} lag 0 for the same day, 1 for the next.
 * @property {number} badWith
 * @property {number} daysWith
 * @property {number} badWithout
 * @property {number} daysWithout
 * @property {boolean} suspect Whether the counts meet the rule that foods are held to.
 * @property {boolean} standsOut
 * @property {true} [bystander] It would stand out, but something that came with it explains its counts.
 * @property {'standsOut' | 'couldBeChance' | 'needsMore'} verdict
 * @property {{daysWith: number, daysWithout: number, badDays: number}} missing How many more of each it takes to compare.
 */

const MIN_DAYS_A_SIDE = 5;

function hadIt(exposure, lag, { day, dayBefore, onset }) {
  if (lag === 1) return dayBefore ? exposure.on(dayBefore) : null;
  if (exposure.followsNight && onset && onset < NIGHT_ENDS) return null;
  const had = exposure.on(day);
  return typeof had === 'string' && onset ? had <= onset : had;
}

// All comparisons share one pass, which keeps the time linear once a journal outgrows the processor's cache.
function measure(exposures, outcomes) {
  const tallies = exposures.flatMap((exposure) =>
    exposure.lags.map((lag) => ({ exposure, lag, counts: noCounts(), occasions: noCounts(), withGaps: noCounts() })),
  );
  for (const outcome of outcomes) {
    for (const { exposure, lag, counts, occasions, withGaps } of tallies) {
      const had = hadIt(exposure, lag, outcome);
      if (had !== null) countDay(counts, had, outcome);
      // Pollen, stress and periods come in runs, and so do flares. Counting each day would make luck look like proof.
      if (continuesFlare(outcome)) continue;
      if (had !== null) countDay(occasions, had, outcome);
      // On a bad day people tick what they had and skip the noes, so a finding must also hold if each gap was a no.
      if (counts.total + counts.otherTotal > 0) countDay(withGaps, had, outcome);
    }
  }
  return tallies.map(({ exposure, lag, counts, occasions, withGaps }) => ({
    exposure,
    lag,
    counts,
    chance: Math.max(chanceOf(occasions), chanceOf(withGaps)),
  }));
}

function occasionsOf(exposure, lag, outcomes) {
  const had = (outcome) => hadIt(exposure, lag, outcome);
  return { had, tested: outcomes.filter((outcome) => had(outcome) !== null && !continuesFlare(outcome)) };
}

function judge({ exposure, lag, counts, chance }, testCount, outcomes) {
  const { subject } = exposure;
  const suspect = isSuspect(counts);
  const standsOut = suspect && beatsChance(chance, testCount);
  const missing = {
    daysWith: Math.max(0, MIN_DAYS_A_SIDE - counts.total),
    daysWithout: Math.max(0, MIN_DAYS_A_SIDE - counts.otherTotal),
    badDays: Math.max(0, MIN_OCCASIONS - counts.hits - counts.otherHits),
  };
  const unproven = Object.values(missing).some(Boolean) ? 'needsMore' : 'couldBeChance';
  return {
    key: `${subject.factorId ? `factor:${subject.factorId}` : subject.kind}/${lag}`,
    ...subject,
    lag,
    badWith: counts.hits,
    daysWith: counts.total,
    badWithout: counts.otherHits,
    daysWithout: counts.otherTotal,
    suspect,
    standsOut,
    verdict: standsOut ? 'standsOut' : unproven,
    missing,
    occasions: () => occasionsOf(exposure, lag, outcomes),
  };
}

/** @returns {Comparison[]} Least likely to be chance first. */
export function compareExposures(exposures, outcomes) {
  const measured = measure(exposures, outcomes);
  const testCount = measured.filter(({ counts }) => counts.total >= MIN_OCCASIONS && counts.otherTotal > 0).length;
  return measured.sort((a, b) => a.chance - b.chance).map((one) => judge(one, testCount, outcomes));
}
