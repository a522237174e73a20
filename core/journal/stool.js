export const BRISTOL_TYPES = [1, 2, 3, 4, 5, 6, 7];

/** Whether a day's answers say both that there was a stool and that there was none. Constipation goes with either. */
export function stoolContradicts({ transit, stoolCount, bristolType }) {
  const some = stoolCount > 0 || Boolean(bristolType) || transit === 'normal' || transit === 'loose';
  return some && (transit === 'none' || stoolCount === 0);
}

/** What a one-tap answer stores. It takes the place of details that it contradicts. */
export const transitAnswer = (transit, details) =>
  stoolContradicts({ ...details, transit }) ? { transit, stoolCount: null, bristolType: null } : { transit };
