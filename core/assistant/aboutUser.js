import { isBadDay } from '../journal/days.js';
import { FOODS, RATING_OF_VERDICT, foodById } from '../foods/index.js';
import { dateText } from '../wording/format.js';
import { ratingOf } from '../foods/judge.js';
import { nameList } from '../foods/sentences.js';
import { describeComparison, describeSuspect, strongestComparisons } from '../patterns/index.js';
import { foodsToAvoidIn, mealIdeas, safeFoodsIn } from './suggestions.js';

const MOST_FINDINGS = 3;
const MOST_LISTED = 15;

const bullets = (lines) => lines.map((line) => `• ${line}`).join('\n');
const capitalised = (line) => line[0].toUpperCase() + line.slice(1);

const countAvoided = ({ t, verdicts }) =>
  t('tolerances.list', { avoided: FOODS.filter(({ id }) => ratingOf(id, verdicts) === 'avoid').length });

/** Counts from the pattern rules, and never a cause. With too little data, no food is named at all. */
export function badDayParagraphs({ t, language, days, patterns }) {
  const { loggedDays, badDays, suspects, comparisons } = patterns;
  if (loggedDays === 0) return [[t('badDays.nothingLogged')]];
  const logged = t('badDays.logged', { count: loggedDays });
  if (badDays === 0) return [[logged, t('badDays.none')]];

  const dates = days.filter(isBadDay).map(({ date }) => dateText(date, language, 'dayMonth'));
  const counts = [logged, t('badDays.some', { count: badDays, dates: dates.join(', ') })];
  const findings = [
    ...suspects.slice(0, MOST_FINDINGS).map((suspect) => describeSuspect(suspect, language)),
    ...strongestComparisons(comparisons)
      .filter((comparison) => comparison.standsOut)
      .map((comparison) => describeComparison(comparison, language)),
  ];
  if (findings.length === 0) return [[...counts, t('badDays.noPattern')]];
  return [counts, [bullets(findings.map((finding) => finding.sentence))], [t('badDays.noProof')]];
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
