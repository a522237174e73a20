import { dayNumber } from '../dates.js';
import { MIN_OCCASIONS, beatsChance, chanceOf, isSuspect, tally } from './evidence.js';
import { exposuresOf } from './exposures.js';
import { badOnset } from './windows.js';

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
 * @property {'standsOut' | 'couldBeChance' | 'needsMore'} verdict
 * @property {{daysWith: number, daysWithout: number, badDays: number}} missing How many more of each it takes to compare.
 */

const MIN_DAYS_A_SIDE = 5;

/** Each logged day with the day before it, and whether it only continues that day's flare. */
function outcomesOf(loggedDays, days) {
  const byNumber = new Map(days.map((day) => [dayNumber(day.date), day]));
  return loggedDays.map((day, index) => {
    const dayBefore = byNumber.get(dayNumber(day.date) - 1);
    const onset = badOnset(day);
    const continues = Boolean(onset && dayBefore && dayBefore === loggedDays[index - 1] && badOnset(dayBefore));
    return { day, dayBefore, onset, continues };
  });
}

function hadIt(exposure, lag, { day, dayBefore, onset }) {
  if (lag === 1) return dayBefore ? exposure.on(dayBefore) : null;
  const had = exposure.on(day);
  return typeof had === 'string' && onset ? had <= onset : had;
}

function measure(exposure, lag, outcomes) {
  const cases = outcomes
    .map((outcome) => ({ outcome, had: hadIt(exposure, lag, outcome) }))
    .filter(({ had }) => had !== null);
  const count = (some) =>
    tally(
      some,
      ({ had }) => had,
      ({ outcome }) => outcome.onset,
    );
  // Pollen, stress and periods come in runs, and so do flares. Counting each day of one would make luck look like proof.
  const chance = chanceOf(count(cases.filter(({ outcome }) => !outcome.continues)));
  return { subject: exposure.subject, lag, counts: count(cases), chance };
}

function judge({ subject, lag, counts, chance }, testCount) {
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
  };
}

/** @returns {Comparison[]} Least likely to be chance first. */
export function compareExposures(journal, loggedDays, days) {
  const outcomes = outcomesOf(loggedDays, days);
  const measured = exposuresOf(journal, loggedDays, days).flatMap((exposure) =>
    exposure.lags.map((lag) => measure(exposure, lag, outcomes)),
  );
  const testCount = measured.filter(({ counts }) => counts.total >= MIN_OCCASIONS && counts.otherTotal > 0).length;
  return measured.sort((a, b) => a.chance - b.chance).map((one) => judge(one, testCount));
}
