import { slotTally, slotsBetween } from '../../medicines/index.js';
import { beforeAndSince, phaseWording, treatmentTurns } from '../../phases/index.js';
import { isInRange } from '../range.js';

const FEWEST_DAYS_ON_A_MEDICINE = 14;
const MOST_MEDICINES_ASKED_ABOUT = 2;
const FEWEST_SKIPPED_DOSES = 5;
const SKIPPED_SHARE = 1 / 5;
const MOST_RESULTS_NAMED = 4;

/** The medicines that were last begun or changed in the range, whichever way the counts went. */
export function changedMedicines({ journal, range, courses }, words) {
  const turns = treatmentTurns(journal, range.to, courses);
  const isCurrent = ({ factorId, type, date, until }) =>
    factorId && type !== 'stop' && until === range.to && isInRange(date, range);
  if (!turns.some(isCurrent)) return [];
  const { datedTurn, rows } = phaseWording(journal, words.language, range.to);
  return beforeAndSince(journal, range.to, turns)
    .filter(({ turn, days, tooLittle }) => isCurrent(turn) && days >= FEWEST_DAYS_ON_A_MEDICINE && !tooLittle)
    .reverse()
    .slice(0, MOST_MEDICINES_ASKED_ABOUT)
    .map((comparison) => ({
      topic: `medicine:${comparison.turn.factorId}`,
      evidence: `${datedTurn(comparison.turn)}. ${rows(comparison).find(({ measure }) => measure === 'badDays').sentence}`,
      latest: comparison.turn.date,
    }));
}

/** A dose that was merely not ticked may have been taken, so it does not count. */
export function skippedMedicines({ journal, range, courses }, words) {
  const slots = slotsBetween(journal, range.from, range.to);
  return courses.flatMap(({ factorId, to }) => {
    if (to !== null) return [];
    const { planned, skipped } = slotTally(slots.filter((slot) => slot.factorId === factorId));
    if (skipped < Math.max(FEWEST_SKIPPED_DOSES, SKIPPED_SHARE * planned)) return [];
    return { topic: `skipped:${factorId}`, evidence: words.t('evidence.skipped', { skipped, planned }) };
  });
}

export function newResults({ journal, range }, words) {
  const results = journal.testResults.filter(({ date }) => isInRange(date, range)).slice(-MOST_RESULTS_NAMED);
  if (results.length === 0) return [];
  const tests = results.map(({ name, date }) => `${name} (${words.date(date)})`).join(', ');
  return [{ topic: 'results', evidence: words.t('evidence.results', { tests }), latest: results.at(-1).date }];
}
