import { allergensIn, effectiveRating, foodById, foodName, searchFoods } from '../foods/index.js';
import { foodNotes } from '../foods/wording.js';
import { holds, leavingOut, ratingOf, troubleIn } from '../foods/judge.js';
import { nameInSentence, nameList } from '../foods/sentences.js';
import { isOwnId, nameOfFood } from '../meals/ownFoods.js';
import { alternativesTo } from './suggestions.js';

const MOST_NAMED = 5;

/** A dish is rated without what the question takes out of it. */
export const ratingAsked = (foodId, { absent }, { verdicts, rate }) =>
  isOwnId(foodId) ? rate({ foodId }).rating : ratingOf(foodId, leavingOut(absent, verdicts));

function allergySentence(foodId, { t, language, read, allergens }) {
  const held = allergensIn(read({ foodId }).foodIds, allergens);
  return held.length > 0 && t('allergy', { foods: nameList(held, language) });
}

/** The rating alone, with any allergy. */
function shortRating(foodId, question, user) {
  const name = nameOfFood(foodId, user.language, user.ownFoods);
  return [user.t(`rating.${ratingAsked(foodId, question, user)}`, { name }), allergySentence(foodId, user)];
}

/** The sentence that gives a food's rating. It is the code's in every reply, also in one that a model words. */
export function ratingSentences(foodId, question, user) {
  if (isOwnId(foodId)) return shortRating(foodId, question, user);
  const { t, language, verdicts } = user;
  const food = foodById(foodId);
  const rating = ratingAsked(foodId, question, user);
  const leftOut = question.absent.filter((id) => holds(foodId, id));
  const plainName = foodName(foodId, language);
  const name = leftOut.length > 0 ? t('without', { name: plainName, foods: nameList(leftOut, language) }) : plainName;
  const listRating = t(`ratingWord.${food.listRating}`);

  const source = verdicts.has(foodId)
    ? t(rating === food.listRating ? 'source.ownAndList' : 'source.own', { listRating })
    : effectiveRating(foodId, verdicts).personal && rating !== food.listRating && t('source.ownParts', { listRating });
  return [t(`rating.${rating}`, { name }), source, allergySentence(foodId, user)];
}

function formSentences({ forms }, { t, language, verdicts }) {
  const rated = (rating) => forms.filter((id) => ratingOf(id, verdicts) === rating).slice(0, MOST_NAMED);
  return ['safe', 'moderate', 'avoid']
    .filter((rating) => rated(rating).length > 0)
    .map((rating) => t(`group.${rating}`, { foods: nameList(rated(rating), language) }));
}

function reasonSentences(food, question, user) {
  const { t, language, verdicts } = user;
  if (verdicts.has(food.id) && !question.has('why')) return [];
  const trouble = troubleIn(food.id, leavingOut(question.absent, verdicts)).slice(0, MOST_NAMED);
  const reasons = [
    ...foodNotes(food, language),
    ...formSentences(food, user),
    trouble.length > 0 && t('reason.ingredients', { foods: nameList(trouble, language) }),
  ].filter(Boolean);
  if (!question.has('why') || food.basis === 'none') return reasons;
  const basis = food.like && t('reason.like', { food: nameInSentence(food.like, language) });
  return basis || reasons.length > 0
    ? [...reasons, basis]
    : [t(food.listRating === 'safe' ? 'reason.none' : 'reason.unknown')];
}

function ownReason(foodId, { t, language, read, verdicts }) {
  const trouble = read({ foodId }).foodIds.filter((id) => ['avoid', 'moderate'].includes(ratingOf(id, verdicts)));
  return !verdicts.has(foodId) && trouble.length > 0 && t('reason.ingredients', { foods: nameList(trouble, language) });
}

function journalSentence(foodId, { t, days, read }) {
  const names = (item) => [...read(item).foodIds, ...read(item).ownIds].includes(foodId);
  const count = days.filter(({ meals }) => meals.some(({ items }) => items.some(names))).length;
  return count > 0 && t('journal.eaten', { count });
}

function alternativeSentence(foodId, question, user) {
  if (isOwnId(foodId)) return null;
  const wanted = question.has('instead') || (question.has('more') && question.has('what'));
  const rating = ratingAsked(foodId, question, user);
  const helps = rating === 'avoid' || (rating === 'moderate' && question.has('what'));
  const hasSafeForm = foodById(foodId).forms.some((id) => ratingOf(id, user.verdicts) === 'safe');
  if (!wanted && (!helps || hasSafeForm)) return null;
  const others = alternativesTo(foodId, question, user, { closeOnly: !wanted });
  if (others.length > 0) return user.t('instead.some', { foods: nameList(others, user.language) });
  return wanted && !question.guarded && user.t('instead.none');
}

/** All that there is to say of one food: its rating, why, the journal's counts, and what to have instead. */
export const foodParagraph = (foodId, question, user) => [
  ...ratingSentences(foodId, question, user),
  ...(isOwnId(foodId) ? [ownReason(foodId, user)] : reasonSentences(foodById(foodId), question, user)),
  journalSentence(foodId, user),
  alternativeSentence(foodId, question, user),
];

/**
 * The foods of a guarded reply. It warns, and never reassures: none of its sentences holds the word for "safe".
 * @param {import('./conversation.js').Asked} asked
 */
export function guardedParagraphs(asked, foodIds, user) {
  const { t, language, ownFoods } = user;
  const isQuestion = asked.kind === 'foods';
  const isBody = asked.has('body');
  const lacksOneWord = asked.reading.stray.length === 1 && asked.unknown.length === 1;
  const told = isQuestion && lacksOneWord ? ['avoid', 'moderate'] : ['avoid'];
  const isWarnedOf = (id) => told.includes(ratingAsked(id, asked, user));
  const warnings = foodIds
    .filter(isWarnedOf)
    .map((id) => [
      ...shortRating(id, asked, user),
      isQuestion && asked.has('instead') && alternativeSentence(id, asked, user),
    ]);
  const others = foodIds.filter((id) => !isWarnedOf(id));
  if (!isQuestion || others.length === 0) return warnings;
  const unknown = lacksOneWord && t('guarded.unknown', { word: asked.unknown[0] });
  const askAgain = t('guarded.askAgain', { food: nameOfFood(others[0], language, ownFoods) });
  return [
    ...warnings,
    [isBody && t('caution.reaction'), ...others.map((id) => allergySentence(id, user))],
    [unknown, askAgain],
  ];
}

/** A near name is offered and never assumed, so that beer cannot become beef. */
export function unratedParagraph(name, { present }, { t, language }) {
  const near = present.length === 0 ? searchFoods(name, { locale: language, limit: 3 }) : [];
  return [
    t('unrated.food', { name }),
    near.length > 0 && t('unrated.near', { foods: near.map(({ id }) => nameInSentence(id, language)).join(', ') }),
    present.length === 0 && near.length === 0 && t('unrated.advice'),
  ];
}
