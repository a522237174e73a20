import { localDate, shiftDate } from '../basics/dates.js';
import { lastDateOf } from '../reintroductions/index.js';
import { daysToRead, isInRange } from './range.js';

/**
 * The journal as it stood on a range's last day, so that a summary of October says nothing of November.
 * @param {import('../journal/days.js').Journal} journal
 */
export function journalKnownBy(journal, range, today) {
  const { to } = range;
  const isUpToDate = to >= today;
  const tolerances = journal.tolerances.filter(({ setAt }) => isUpToDate || !setAt || localDate(new Date(setAt)) <= to);

  // A verdict has no date of its own. The tolerance that it set has one, for as long as that stands.
  function hadVerdict(trial) {
    const isItsMark = ({ foodId, verdict, source, setAt }) =>
      foodId === trial.foodId && verdict === trial.verdict && source === 'reintroduction' && setAt >= trial.startDate;
    return isUpToDate || lastDateOf(trial) <= to || tolerances.some(isItsMark);
  }
  const asItStood = (trial) => ({
    ...trial,
    verdict: hadVerdict(trial) ? trial.verdict : null,
    checks: trial.checks.filter(({ dayIndex }) => shiftDate(trial.startDate, dayIndex) <= to),
  });

  const kept = { from: daysToRead(range).from, to };
  return {
    ...journal,
    tolerances,
    days: journal.days.filter(({ date }) => isInRange(date, kept)),
    reintroductions: journal.reintroductions.filter(({ startDate }) => startDate <= to).map(asItStood),
    testResults: (journal.testResults ?? []).filter(({ date }) => date <= to),
  };
}
