import { isLoggedDay } from '../journal/days.js';
import { verdictsByFood } from '../foods/index.js';
import { personalReader } from '../meals/personalReader.js';
import { findEpisodes } from './episodes.js';
import { sharedPatterns } from './patterns.js';
import { privacyFilter } from './privacy.js';
import { findQuickReactions } from './quickReactions.js';
import { isInRange } from './range.js';

/**
 * What the questions, the summary and the CSV are made from, with the privacy switches already applied.
 * @typedef {object} Facts
 * @property {import('./range.js').Range} range
 * @property {string} today
 * @property {object} profile
 * @property {import('../journal/days.js').Day[]} days The range's logged days.
 * @property {Map<string, import('../journal/days.js').Day>} daysByDate Also the days before it, for the meal before an episode.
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
  const privacy = privacyFilter(include, whole.factors);
  const journal = privacy.journal(whole);
  const days = journal.days.filter((day) => isInRange(day.date, range) && isLoggedDay(day));
  const { read } = personalReader(whole, whole.profile.locale);
  const isDish = (item) => whole.ownFoods?.length > 0 && read(item).ownIds.length > 0;
  const episodes = findEpisodes(days);
  // Patterns and quick reactions come from the whole journal and are then dropped whole. With the wine taken out
  // first, the cheese that always came with it would stand out alone.
  return {
    range,
    today,
    privacy,
    days,
    profile: journal.profile,
    daysByDate: new Map(journal.days.map((day) => [day.date, day])),
    episodes,
    quickReactions: findQuickReactions(episodes, whole.days, range, privacy.allowsFood),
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
