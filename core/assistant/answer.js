import { daysBetween } from '../basics/dates.js';
import { nameOfFood } from '../meals/ownFoods.js';
import { RATINGS } from '../schema/choices.js';
import { dayParagraphs } from './aboutDay.js';
import { foodParagraph, guardedParagraphs, ratingAsked, ratingSentences, unratedParagraph } from './aboutFoods.js';
import { avoidParagraphs, ideaParagraphs, recentBadDays, toleranceParagraphs } from './aboutUser.js';
import { recentDays } from './context.js';
import { REFERRALS, isGuarded, lastAsked } from './conversation.js';
import { findingsAmong } from './findings.js';
import { CONTEXT_DAYS } from './sharedFields.js';
import { userOf } from './user.js';
import { textOf, whenToCall } from './wording.js';

/**
 * @typedef {object} Answer
 * @property {string} text
 * @property {boolean} emergency
 * @property {string | null} help The start of `text` that says whom to turn to, if the reply is guarded. It is owed to
 *   everyone, paid or not.
 * @property {string} ratings The sentences of `text` that rate the foods asked about.
 * @property {boolean} fixed It holds advice on safety, a missing rating or the journal's figures, which no model may reword.
 * @property {{id: string, name: string, rating: string}[]} foods
 * @property {Topic} topic
 *
 * What a reply is about, from which the device knows what to add.
 * @typedef {{kind: string, date?: string, foodIds: string[], factors: string[]}} Topic
 */

const MOST_IN_FULL = 3;
const MOST_UNRATED = 3;
const FROM_JOURNAL = ['day', 'standsOut', 'factor', 'nextTest', 'change'];

function ratedParagraphs(asked, foodIds, user, full) {
  const { t } = user;
  const isLeftover = foodIds.length > 0 && asked.has('leftovers');
  return [
    ...asked.unrated.slice(0, MOST_UNRATED).map((name) => unratedParagraph(name, asked, user)),
    [isLeftover ? `${t('topic.leftovers')} ${t('ratedFresh')}` : asked.cured && t('cured')],
    ...foodIds.map((id) => (full ? foodParagraph : ratingSentences)(id, asked, user)),
  ];
}

function bodyOf(asked, foods, user) {
  const { t, today } = user;
  const { kind, guarded, date } = asked;
  const caution = [asked.has('onlyHistamine') && t('caution.onlyHistamine')];
  const bodies = {
    foods: () => [caution, ...foods(asked.present.length <= MOST_IN_FULL)],
    ideas: () => [caution, ...(asked.category || guarded ? [] : foods()), ...ideaParagraphs(asked, user)],
    toAvoid: () => [caution, ...avoidParagraphs(asked, user)],
    myList: () => (guarded ? avoidParagraphs(asked, user) : toleranceParagraphs(user)),
    standsOut: () => [recentBadDays(user), [t('topic.standsOut')]],
    day: () => (daysBetween(date, today) < CONTEXT_DAYS ? dayParagraphs(date, user) : [[t('topic.lookUp')]]),
  };
  if (kind === 'emergency' || REFERRALS.includes(kind)) return foods();
  return bodies[kind]?.() ?? [[t(`topic.${kind}`)], ...foods()];
}

function helpFor({ kind, guarded }, { t, language }) {
  if (kind === 'emergency') return textOf([[t('terms:urgentCare')], [t('urgentExtra')]]);
  if (kind === 'crisis') return t('topic.crisis');
  return guarded ? textOf([[whenToCall(language)], [REFERRALS.includes(kind) && t(`topic.${kind}`)]]) : null;
}

/**
 * The built-in answer, from the user's effective ratings and last 14 days.
 * @param {import('./context.js').Context & {message: string, previousMessages?: string[], today: string}} request
 * @param {object[]} [knownFindings] What stands out in the longer journal, which only the device knows.
 * @returns {Answer}
 */
export function answerQuestion(request, knownFindings) {
  const { message, previousMessages = [], today, locale } = request;
  const days = recentDays(request.logs);
  let findings = knownFindings;
  const user = {
    ...userOf(request, days, locale),
    today,
    findings: () => (findings ??= findingsAmong(days, request)),
    suggested: new Set(),
  };
  const last = lastAsked([...previousMessages, message], user);
  const asked = { ...last, guarded: isGuarded(last) };
  const { kind, guarded, date } = asked;

  const named = [...asked.present, ...asked.ownIds].filter((id) => kind !== 'ideas' || !asked.unwanted.includes(id));
  const foods = named.map((id) => ({
    id,
    name: nameOfFood(id, user.language, user.ownFoods),
    rating: ratingAsked(id, asked, user),
  }));
  // The answer to "Is rice wine safe?" must not begin with the rice.
  const worstFirst = [...foods]
    .sort((a, b) => RATINGS.indexOf(b.rating) - RATINGS.indexOf(a.rating))
    .map(({ id }) => id);
  const describe = (full) => (guarded ? guardedParagraphs : ratedParagraphs)(asked, worstFirst, user, full);
  const help = helpFor(asked, user);
  const otherwise = help && kind === 'ideas' && user.t('guarded.otherwise');
  const text = textOf([[help], [otherwise, textOf(bodyOf(asked, describe, user))]]);
  return {
    text,
    emergency: kind === 'emergency',
    help,
    ratings: textOf(describe(false)),
    fixed: guarded || asked.has('onlyHistamine') || asked.unrated.length > 0 || FROM_JOURNAL.includes(kind),
    foods: foods.filter(({ rating }) => !guarded || rating !== 'safe'),
    topic: {
      kind,
      date: kind === 'day' ? date : undefined,
      foodIds: [...new Set([...named, ...user.suggested])],
      factors: asked.named('factors'),
    },
  };
}
