import { isBadDay, isLoggedDay } from '../journal/days.js';
import { FOODS, RATING_OF_VERDICT, foodById } from '../foods/index.js';
import { dateText } from '../wording/format.js';
import { ratingOf } from '../foods/judge.js';
import { nameList } from '../foods/sentences.js';
import { foodsToAvoidIn, mealIdeas, safeFoodsIn } from './suggestions.js';

const MOST_LISTED = 15;

const bullets = (lines) => lines.map((line) => `• ${line}`).join('\n');
const capitalised = (line) => line[0].toUpperCase() + line.slice(1);

const countAvoided = ({ t, verdicts }) =>
  t('tolerances.list', { avoided: FOODS.filter(({ id }) => ratingOf(id, verdicts) === 'avoid').length });

function recentBadDays({ t, language, days }) {
  const count = days.filter(isLoggedDay).length;
  if (count === 0) return [t('badDays.nothingLogged')];
  const dates = days.filter(isBadDay).map(({ date }) => dateText(date, language, 'dayMonth'));
  const bad =
    dates.length > 0 ? t('badDays.some', { count: dates.length, dates: dates.join(', ') }) : t('badDays.none');
  return [t('badDays.logged', { count }), bad];
}

/** Only what stands out, in counts. What could be chance is never named. */
export function badDayParagraphs(user) {
  const { t, language, days, standingOut } = user;
  const { since, findings } = standingOut;
  if (findings.length === 0) return [[...recentBadDays(user), days.some(isLoggedDay) && t('badDays.noPattern')]];
  const heading = t('badDays.standingOut', { date: dateText(since, language) });
  return [
    [`${heading}\n${bullets(findings.map(({ sentence }) => sentence))}`],
    [t('badDays.noProof')],
    recentBadDays(user),
  ];
}

export function toleranceParagraphs(user) {
  const { t, language, verdicts } = user;
  const own = Object.entries(RATING_OF_VERDICT)
    .reverse()
    .map(([verdict, rating]) => [
      rating,
      [...verdicts.keys()].filter((id) => foodById(id) && verdicts.get(id) === verdict),
    ])
    .filter(([, ids]) => ids.length > 0)
    .map(([rating, ids]) => t(`group.${rating}`, { foods: nameList(ids.slice(0, MOST_LISTED), language) }));
  const more = verdicts.size > MOST_LISTED && t('tolerances.more');
  return [own.length > 0 ? [t('tolerances.own'), ...own, more] : [t('tolerances.none')], [countAvoided(user)]];
}

/** The count says that the named foods are not all of them. */
export function avoidParagraphs({ category }, user) {
  const foods = foodsToAvoidIn(category, user);
  return [[foods.length > 0 && user.t('group.avoid', { foods: nameList(foods, user.language) })], [countAvoided(user)]];
}

export function ideaParagraphs(question, user) {
  const { t, language } = user;
  if (question.category) {
    const foods = safeFoodsIn(question.category, question, user);
    return [[foods.length > 0 ? t('group.safe', { foods: nameList(foods, language) }) : t('ideas.none')]];
  }
  const ideas = mealIdeas(question, user).map((idea) => capitalised(nameList(idea, language)));
  if (ideas.length === 0) return [[t('ideas.none')]];
  return [[`${t(`ideas.${question.meal ?? 'any'}`)}\n${bullets(ideas)}`], [t('ideas.fresh')]];
}
