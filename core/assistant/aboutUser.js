import { isBadDay, isLoggedDay } from '../journal/days.js';
import { FOODS, RATING_OF_VERDICT, foodById } from '../foods/index.js';
import { ownFoodById } from '../meals/ownFoods.js';
import { dateText } from '../wording/format.js';
import { ratingOf } from '../foods/judge.js';
import { joinWords, nameInSentence, nameList } from '../foods/sentences.js';
import { foodsToAvoidIn, mealIdeas, safeFoodsIn } from './suggestions.js';
import { listed } from './wording.js';

const MOST_LISTED = 15;

const capitalised = (line) => line[0].toUpperCase() + line.slice(1);

const countAvoided = ({ t, verdicts }) =>
  t('tolerances.list', { avoided: FOODS.filter(({ id }) => ratingOf(id, verdicts) === 'avoid').length });

export function recentBadDays({ t, language, days }) {
  const count = days.filter(isLoggedDay).length;
  if (count === 0) return [t('badDays.nothingLogged')];
  const dates = days.filter(isBadDay).map(({ date }) => dateText(date, language, 'dayMonth'));
  const bad =
    dates.length > 0 ? t('badDays.some', { count: dates.length, dates: dates.join(', ') }) : t('badDays.none');
  return [t('badDays.logged', { count }), bad];
}

export function toleranceParagraphs(user) {
  const { t, language, verdicts } = user;
  const nameOf = (id) => (foodById(id) ? nameInSentence(id, language) : ownFoodById(id, user.ownFoods)?.name);
  const own = Object.entries(RATING_OF_VERDICT)
    .reverse()
    .map(([verdict, rating]) => [
      rating,
      [...verdicts.keys()].filter((id) => nameOf(id) && verdicts.get(id) === verdict),
    ])
    .filter(([, ids]) => ids.length > 0)
    .map(([rating, ids]) =>
      t(`group.${rating}`, { foods: joinWords(ids.slice(0, MOST_LISTED).map(nameOf), language) }),
    );
  const more = verdicts.size > MOST_LISTED && t('tolerances.more');
  return [own.length > 0 ? [t('tolerances.own'), ...own, more] : [t('tolerances.none')], [countAvoided(user)]];
}

/** The count says that the named foods are not all of them. */
export function avoidParagraphs({ category }, user) {
  const foods = foodsToAvoidIn(category, user);
  return [[foods.length > 0 && user.t('group.avoid', { foods: nameList(foods, user.language) })], [countAvoided(user)]];
}

/** A guarded reply offers the same foods, without calling them safe. */
export function ideaParagraphs(question, user) {
  const { t, language } = user;
  const { category, meal = 'any', guarded, round } = question;
  const ideas = category ? safeFoodsIn(category, question, user) : mealIdeas(question, user);
  if (ideas.length === 0) return [[t(round > 0 ? 'ideas.noMore' : 'ideas.none')]];
  if (category) return [[t(guarded ? 'guarded.foods' : 'group.safe', { foods: nameList(ideas, language) })]];
  const lines = ideas.map((idea) => capitalised(nameList(idea, language)));
  return [[listed(t(guarded ? 'guarded.ideas' : `ideas.${meal}`), lines)], [t('ideas.fresh')]];
}
