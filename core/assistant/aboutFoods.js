import { allergensIn, effectiveRating, foodById, foodName, searchFoods } from '../foods/index.js';
import { foodNotes } from '../foods/wording.js';
import { holds, leavingOut, ratingOf, troubleIn } from '../foods/judge.js';
import { nameInSentence, nameList } from '../foods/sentences.js';
import { dateText } from '../wording/format.js';
import { findingAbout } from './findings.js';
import { alternativesTo } from './suggestions.js';

const MOST_NAMED = 5;

/** A dish is rated without what the question takes out of it. */
export const ratingAsked = (foodId, { absent }, { verdicts }) => ratingOf(foodId, leavingOut(absent, verdicts));

/** The sentence that gives a food's rating. It is the code's in every reply, also in one that a model words. */
export function ratingSentences(foodId, question, user) {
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
  const allergens = allergensIn([foodId], user.allergens);
  return [
    t(`rating.${rating}`, { name }),
    source,
    allergens.length > 0 && t('allergy', { foods: nameList(allergens, language) }),
  ];
}

function formSentences({ forms }, { t, language, verdicts }) {
  const rated = (rating) => forms.filter((id) => ratingOf(id, verdicts) === rating).slice(0, MOST_NAMED);
  return ['safe', 'moderate', 'avoid']
    .filter((rating) => rated(rating).length > 0)
    .map((rating) => t(`group.${rating}`, { foods: nameList(rated(rating), language) }));
}

function reasonSentences(food, question, user) {
  const { t, language, verdicts } = user;
  if (verdicts.has(food.id) && !question.asks('why')) return [];
  const trouble = troubleIn(food.id, leavingOut(question.absent, verdicts)).slice(0, MOST_NAMED);
  const reasons = [
    ...foodNotes(food, language),
    ...formSentences(food, user),
    trouble.length > 0 && t('reason.ingredients', { foods: nameList(trouble, language) }),
  ].filter(Boolean);
  if (!question.asks('why') || food.basis === 'none') return reasons;
  const basis = food.like && t('reason.like', { food: nameInSentence(food.like, language) });
  return basis || reasons.length > 0
    ? [...reasons, basis]
    : [t(food.listRating === 'safe' ? 'reason.none' : 'reason.unknown')];
}

function journalSentence(foodId, { t, language, days, standingOut }) {
  const finding = findingAbout(foodId, standingOut);
  if (finding) return t('journal.finding', { date: dateText(standingOut.since, language), finding: finding.sentence });
  const count = days.filter(({ meals }) =>
    meals.some(({ items }) => items.some((item) => item.foodId === foodId)),
  ).length;
  return count > 0 && t('journal.eaten', { count });
}

function alternativeSentence(foodId, question, user) {
  const wanted = question.asks('instead');
  const rating = ratingAsked(foodId, question, user);
  const helps = rating === 'avoid' || (rating === 'moderate' && question.asks('whichKind'));
  const hasSafeForm = foodById(foodId).forms.some((id) => ratingOf(id, user.verdicts) === 'safe');
  if (!wanted && (!helps || hasSafeForm)) return null;
  const others = alternativesTo(foodId, question, user, { closeOnly: !wanted });
  if (others.length > 0) return user.t('instead.some', { foods: nameList(others, user.language) });
  return wanted && user.t('instead.none');
}

/** All that there is to say of one food: its rating, why, the journal's counts, and what to have instead. */
export const foodParagraph = (foodId, question, user) => [
  ...ratingSentences(foodId, question, user),
  ...reasonSentences(foodById(foodId), question, user),
  journalSentence(foodId, user),
  alternativeSentence(foodId, question, user),
];

/** A near name is offered and never assumed, so that beer cannot become beef. */
export function unratedParagraph(name, { present }, { t, language }) {
  const near = present.length === 0 ? searchFoods(name, { locale: language, limit: 3 }) : [];
  return [
    t('unrated.food', { name }),
    near.length > 0 && t('unrated.near', { foods: near.map(({ id }) => nameInSentence(id, language)).join(', ') }),
    present.length === 0 && near.length === 0 && t('unrated.advice'),
  ];
}
