import { describeFinding, findPatterns, isCoveredBy } from '../patterns/index.js';

/**
 * What stands out since a date, as a question carries it. The device works it out over the range that Insights opens on,
 * so that the two agree without that much of the journal being sent.
 * @typedef {{since: string, findings: {foodIds: string[], anyKind?: boolean, sentence: string}[]}} StandingOut
 */

/** @param {import('../patterns/findPatterns.js').Patterns} patterns @returns {StandingOut} */
export const standingOutIn = ({ findings }, since, locale) => ({
  since,
  findings: findings.map((finding) => ({
    foodIds: [finding.subject, ...finding.companions].flatMap(({ food }) => food?.foodId ?? []),
    anyKind: finding.subject.anyKind,
    sentence: describeFinding(finding, locale).sentence,
  })),
});

/** For a caller that sends only its days. @returns {StandingOut} */
export function standingOutAmong(days, profile, locale) {
  if (days.length === 0) return { findings: [] };
  const range = { from: days[0].date, to: days.at(-1).date };
  return standingOutIn(findPatterns({ profile: { ...profile, locale }, days }, range), range.from, locale);
}

/** The finding that names a food, or something that the food holds. @param {StandingOut} standingOut */
export const findingAbout = (foodId, { findings }) =>
  findings.find(({ foodIds, anyKind }) => foodIds.some((id) => isCoveredBy({ kind: 'food', id, anyKind }, foodId)));
