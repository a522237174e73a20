import { shiftDate } from '#core/basics/dates.js';
import { assembleDays } from '#core/journal/days.js';
import { PATTERN_LOOKBACK_DAYS } from '#core/patterns/index.js';

/**
 * The journal for one range. Meals count from the evening before it. Further back only period starts matter,
 * so the length of the journal has almost no effect on the time this takes.
 * @returns {Promise<import('#core/journal/days.js').Journal>}
 */
export async function readJournalForRange(store, { from, to }) {
  const earlier = { from: shiftDate(from, -PATTERN_LOOKBACK_DAYS), to: shiftDate(from, -2) };
  const [journal, logs] = await Promise.all([
    store.journal({ from: shiftDate(from, -1), to }),
    store.records('DayLog', { date: earlier }),
  ]);
  return { ...journal, days: [...assembleDays({ DayLog: logs }), ...journal.days] };
}
