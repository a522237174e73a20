import { findPatterns, isCoveredBy } from '../patterns/index.js';

/** What stands out in the days sent. It only keeps foods out of suggestions, since Insights sees more and may differ. */
export function findingsAmong(days, { profile, ownFoods, corrections, locale }) {
  if (days.length === 0) return [];
  const journal = { profile: { ...profile, locale }, ownFoods, corrections, days };
  return findPatterns(journal, { from: days[0].date, to: days.at(-1).date }).findings;
}

/** The findings that name one of the foods, or something that it holds. An id may be an own food's. */
export const findingsAbout = (foodIds, findings) =>
  findings.filter(({ subject, companions }) =>
    [subject, ...companions].some((one) => foodIds.some((id) => one.food?.ownId === id || isCoveredBy(one, id))),
  );
