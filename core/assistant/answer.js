import { allergensOf, foodById, foodName, verdictsByFood } from '../foods/index.js';
import { createTranslator } from '../wording/translator.js';
import { RATINGS, languageOf } from '../schema/choices.js';
import { foodParagraph, ratingAsked, ratingSentences, unratedParagraph } from './aboutFoods.js';
import { avoidParagraphs, badDayParagraphs, ideaParagraphs, toleranceParagraphs } from './aboutUser.js';
import { REFERRALS } from './concerns.js';
import { recentDays } from './context.js';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';
import { soundsLikeEmergency } from './emergency.js';
import { standingOutAmong } from './findings.js';
import { understand, wantsIdeas } from './understand.js';

/**
 * @typedef {object} Answer
 * @property {string} kind What the question was taken for.
 * @property {string} text
 * @property {string} ratings The sentences of `text` that rate the foods asked about.
 * @property {boolean} emergency
 * @property {boolean} fixed It holds advice on safety or a finding's counts, which no model may reword.
 * @property {{id: string, name: string, rating: string}[]} foods
 */

const MOST_IN_FULL = 3;
const MOST_UNRATED = 3;

const translatorFor = createTranslator({ en, ro, de });

const textOf = (paragraphs) =>
  paragraphs
    .map((sentences) => sentences.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n\n');

function userFrom({ locale, profile, tolerances, logs, standingOut }) {
  const language = languageOf(locale);
  const days = recentDays(logs);
  return {
    language,
    t: translatorFor(language),
    verdicts: verdictsByFood(tolerances),
    allergens: allergensOf(profile, language),
    days,
    standingOut: standingOut ?? standingOutAmong(days, profile, locale),
  };
}

const namesSomething = ({ present, unrated }) => present.length + unrated.length > 0;

/** "Warum darf ich keinen Spinat essen?" asks nothing else, so it is about the food that it denies. */
function readQuestion(message, language) {
  const question = understand(message, language);
  return kindOf(question) === 'unknown' ? { ...question, present: question.absent, absent: [] } : question;
}

/** "Why?" and "What instead?" go on about the foods last asked about. */
function questionIn({ message, previousMessages = [] }, language) {
  const question = readQuestion(message, language);
  const followsUp = (question.asks('why') || question.asks('instead')) && !question.asks('badDays');
  if (!followsUp || namesSomething(question)) return question;
  const { present, absent, unrated } =
    previousMessages.map((text) => readQuestion(text, language)).findLast(namesSomething) ?? question;
  return { ...question, present, absent, unrated };
}

function kindOf({ asks, present, unrated, meal, category, diets, referral, cautions }) {
  const hasFoods = present.length > 0;
  const forIdeas = wantsIdeas({ asks });
  if (referral) return referral;
  if (asks('reintroduce')) return 'reintroduce';
  const aboutCategory = category && present.every((id) => foodById(id).forms.length > 0);
  if (aboutCategory && asks('toAvoid') && !asks('why')) return 'toAvoid';
  if (aboutCategory && forIdeas) return 'ideas';
  if (hasFoods) return forIdeas && (meal || asks('goesWith')) ? 'ideas' : 'foods';
  // "What can I eat during a flare?" speaks of bad days without asking about them.
  if (asks('badDays') && asks('eatNow')) return 'ideas';
  const topic = ['badDays', 'lookUp', 'histamine', 'myList', 'leftovers', 'restaurant'].find(asks);
  if (topic) return topic;
  if (forIdeas || (meal && diets.length > 0) || (unrated.length === 0 && (meal || category))) return 'ideas';
  if (cautions.length > 0) return cautions[0] === 'onlyHistamine' ? 'medical' : 'unwell';
  if (asks('thanks')) return 'thanks';
  return unrated.length > 0 ? 'foods' : 'unknown';
}

function paragraphsFor(kind, question, user) {
  const { t } = user;
  const { present, unrated, cured, asks, cautions } = question;
  const reassures = present.some((id) => ratingAsked(id, question, user) !== 'avoid');
  const caution = cautions.filter((name) => name !== 'reaction' || reassures).map((name) => t(`caution.${name}`));
  // The answer to "Is rice wine safe?" must not begin with the rice.
  const severity = (id) => RATINGS.indexOf(ratingAsked(id, question, user));
  const worstFirst = [...present].sort((a, b) => severity(b) - severity(a));
  const describe = (full) => [
    ...(kind === 'foods' ? unrated.slice(0, MOST_UNRATED).map((name) => unratedParagraph(name, question, user)) : []),
    [present.length > 0 && asks('leftovers') ? `${t('topic.leftovers')} ${t('ratedFresh')}` : cured && t('cured')],
    ...worstFirst.map((id) => (full ? foodParagraph : ratingSentences)(id, question, user)),
  ];
  const ratings = describe(false);
  // Unknown words, alone or about what followed a meal, may as well be a call for help as a question about food.
  const mayNeedHelp = (present.length === 0 || asks('afterEating')) && !asks('aboutFood');
  const bodies = {
    foods: () => [caution, ...describe(present.length <= MOST_IN_FULL), [mayNeedHelp && t('terms:urgentCare')]],
    ideas: () => [caution, ...(question.category ? [] : ratings), ...ideaParagraphs(question, user)],
    badDays: () => [caution, ...badDayParagraphs(user)],
    toAvoid: () => [caution, ...avoidParagraphs(question, user)],
    myList: () => toleranceParagraphs(user),
  };
  return { ratings, body: bodies[kind]?.() ?? [[t(`topic.${kind}`)], ...ratings] };
}

export function urgentAdvice(locale) {
  const t = translatorFor(locale);
  return textOf([[t('terms:urgentCare')], [t('urgentExtra')]]);
}

/**
 * The built-in answer, from the user's effective ratings and journal.
 * @param {import('./context.js').Context & {message: string, previousMessages?: string[]}} request
 * @returns {Answer}
 */
export function answerQuestion(request) {
  const user = userFrom(request);
  const question = questionIn(request, user.language);
  const kind = kindOf(question);
  const { ratings, body } = paragraphsFor(kind, question, user);
  const emergency = soundsLikeEmergency(request.message);
  const referral = emergency ? urgentAdvice(user.language) : kind in REFERRALS && user.t(`topic.${kind}`);
  // Whoever may be in danger, or is allergic to it, is not told that a food is safe.
  const warnings = question.present.filter((id) => ratingAsked(id, question, user) === 'avoid');
  const referred = () => [[referral], ...warnings.map((id) => ratingSentences(id, question, user))];
  const text = textOf(referral ? referred() : body);
  const quotesFinding = user.standingOut.findings.some(({ sentence }) => text.includes(sentence));
  return {
    kind: emergency ? 'emergency' : kind,
    text,
    ratings: textOf(ratings),
    fixed: Boolean(referral) || question.cautions.length > 0 || quotesFinding,
    emergency,
    foods: question.present.map((id) => ({
      id,
      name: foodName(id, user.language),
      rating: ratingAsked(id, question, user),
    })),
  };
}
