import { isLoggedDay } from '../journal/days.js';
import { verdictsByFood } from '../foods/index.js';
import { personalReader } from '../meals/personalReader.js';
import { medicineCourses } from '../medicines/index.js';
import { findEpisodes } from './episodes.js';
import { journalKnownBy } from './knownBy.js';
import { sharedPatterns } from './patterns.js';
import { privacyFilter } from './privacy.js';
import { findQuickReactions } from './quickReactions.js';
import { isInRange } from './range.js';

/**
 * What the questions, the summary and the CSV are made from, with the privacy switches already applied.
 * @typedef {object} Facts
 * @property {import('./range.js').Range} range
 * @property {string} today
 * @property {import('../journal/days.js').Journal} journal As it stood on the range's last day.
 * @property {import('../journal/days.js').Journal} unfiltered The same with nothing left out. It is never printed, and only
 *   keeps the page from saying "none" of something that was left out.
 * @property {import('../medicines/history.js').Course[]} courses
 * @property {object} profile
 * @property {import('../journal/days.js').Day[]} days The range's logged days.
 * @property {Map<string, import('../journal/days.js').Day>} daysByDate Also the days around it.
 * @property {import('./episodes.js').Episode[]} episodes
 * @property {ReturnType<typeof findQuickReactions>} quickReactions
 * @property {object[]} factors
 * @property {Map<string, string>} verdicts The user's own tolerances, by food id.
 * @property {string[]} reactionFoodIds
 * @property {object[]} ownFoods
 * @property {(item: object) => object} read A meal item's Reading.
 * @property {(item: object) => string[]} foodsHeld What an own dish held, since its name tells a doctor nothing.
 * @property {object[]} reintroductions
 * @property {ReturnType<typeof sharedPatterns>} patterns
 * @property {ReturnType<typeof privacyFilter>} privacy For the user's questions and appointment.
 */

/**
 * @param {import('../journal/days.js').Journal} whole
 * @param {{range: import('./range.js').Range, today: string, include?: import('./privacy.js').Include}} options
 * @returns {Facts}
 */
export function gatherFacts(whole, { range, today, include = {} }) {
  const privacy = privacyFilter(include, whole);
  const shared = privacy.journal(whole);
  const journal = journalKnownBy(shared, range, today);
  const days = journal.days.filter((day) => isInRange(day.date, range) && isLoggedDay(day));
  const { read } = personalReader(whole, whole.profile.locale);
  const isDish = (item) => whole.ownFoods?.length > 0 && read(item).ownIds.length > 0;
  // Patterns and quick reactions come from the whole journal and are then dropped whole. With the wine taken out
  // first, the cheese that always came with it would stand out alone.
  return {
    range,
    today,
    privacy,
    days,
    journal,
    unfiltered: journalKnownBy(whole, range, today),
    courses: medicineCourses(journal, range.to),
    profile: journal.profile,
    daysByDate: new Map(shared.days.map((day) => [day.date, day])),
    episodes: findEpisodes(journal.days, range),
    quickReactions: findQuickReactions(days, whole.days, range, privacy.allowsFood),
    factors: journal.factors,
    verdicts: verdictsByFood(journal.tolerances),
    reactionFoodIds: journal.tolerances.filter(({ verdict }) => verdict === 'reaction').map(({ foodId }) => foodId),
    ownFoods: journal.ownFoods,
    read,
    foodsHeld: (item) => (isDish(item) ? read(item).foodIds.filter((foodId) => privacy.allowsFood({ foodId })) : []),
    reintroductions: journal.reintroductions,
    patterns: sharedPatterns(whole, range, privacy),
  };
}
