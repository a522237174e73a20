const MILLISECOND_DIGITS = 14;
const LAST_TIE_BREAKER = 0xffffffff;
// No real clock gives a time this early.
const YIELDING_BELOW_MS = 1000;

export const STAMP_PATTERN = /^\d{14}-[0-9a-f]{8}$/;

export const isStamp = (value) => typeof value === 'string' && STAMP_PATTERN.test(value);

function stampAfter(stamps, now, tieBreaker) {
  let time = Math.max(0, Math.round(now));
  for (const stamp of Object.values(stamps)) time = Math.max(time, parseInt(stamp, 10) + 1);
  return `${String(time).padStart(MILLISECOND_DIGITS, '0')}-${tieBreaker.toString(16).padStart(8, '0')}`;
}

export const EARLIEST_STAMP = stampAfter([], 0, 0);

/** A stamp later than all of the row's own, so an edit beats what it was made on even with a wrong clock. */
export const nextStamp = (now, rowStamps = {}) =>
  stampAfter(rowStamps, now, Math.floor(Math.random() * LAST_TIE_BREAKER));

/** The earliest stamp after the row's own. Of two such stamps, the one that was made first wins. */
export const yieldingStamp = (now, rowStamps = {}) => stampAfter(rowStamps, 0, LAST_TIE_BREAKER - ((now / 1000) >>> 0));

export const isYielding = (stamp) => parseInt(stamp, 10) < YIELDING_BELOW_MS;

/** Every stamp on a row, live or deleted. */
export const stampsOf = (row) =>
  [...Object.values(row?.updatedAt ?? {}), row?.editedAt, row?.deletedAt].filter(Boolean);
