// What the device adds to a reply. These figures need more than 14 days or name a medicine, so they are never sent.
import { daysBetween } from '../basics/dates.js';
import { factorEntry, factorName } from '../factors/index.js';
import { describeFinding, describeFoodToTest, describeHint, describeMethod } from '../patterns/index.js';
import { dateText } from '../wording/format.js';
import { dayParagraphs, mealsBefore, timeText } from './aboutDay.js';
import { findingsAbout } from './findings.js';
import { CONTEXT_DAYS } from './sharedFields.js';
import { userOf } from './user.js';
import { listed, textOf } from './wording.js';

const SUBJECT_OF_FACTOR = { stress: 'highStress', sleep: 'shortSleep', cycle: 'period' };

function counted(heading, comparisons, { t, language, range, patterns }) {
  const sentences = comparisons.map((one) => describeFinding(one, language).sentence);
  const title = t(`figures.${heading}`, { date: dateText(range.from, language) });
  return sentences.length > 0
    ? [[listed(title, sentences)], [describeMethod(patterns, language), t('figures.noProof')]]
    : [];
}

function standsOut(_, user) {
  const { t, language, range, patterns } = user;
  if (patterns.findings.length > 0) return counted('standingOut', patterns.findings, user);
  const hints = patterns.hints.map((hint) => describeHint(hint, language));
  return patterns.loggedDays > 0 ? [[t('figures.nothing', { date: dateText(range.from, language) }), ...hints]] : [];
}

function factor({ factors }, user) {
  const ids = factors.map((name) => SUBJECT_OF_FACTOR[name] ?? name);
  const named = user.patterns.comparisons.filter(({ subject }) => ids.includes(subject.id));
  return counted('compared', named, user);
}

function nextTest(_, { t, language, patterns: { nextToTest } }) {
  return [[nextToTest ? t('figures.toTest', describeFoodToTest(nextToTest, language)) : t('figures.nothingToTest')]];
}

function day({ date }, user) {
  const { t, days, journal, range, patterns, read } = user;
  const logged = days.find((one) => one.date === date);
  const recorded = logged ? journal.factors.filter(({ id }) => factorEntry(logged, id).present) : [];
  const lines = recorded.map((one) => {
    const { doses, time } = factorEntry(logged, one.id);
    const times = [...doses, { time }].flatMap((at) => (at.time ? timeText(at.time, at.approximate, user) : []));
    return times.length > 0 ? `${factorName(one, t)} (${times.join(', ')})` : factorName(one, t);
  });
  const eaten = mealsBefore(date, days).flatMap(({ items }) =>
    items.flatMap((item) => [...read(item).foodIds, ...read(item).ownIds]),
  );
  const known = [
    ...findingsAbout(eaten, patterns.findings),
    ...patterns.findings.filter(
      ({ subject }) => subject.kind === 'factor' && recorded.some(({ id }) => id === subject.id),
    ),
  ];
  return [
    ...(daysBetween(date, range.to) < CONTEXT_DAYS ? [] : dayParagraphs(date, user)),
    [lines.length > 0 && listed(t('figures.recorded'), lines)],
    ...counted('onDay', [...new Set(known)], user),
  ];
}

const foods = ({ foodIds }, user) => counted('amongFoods', findingsAbout(foodIds, user.patterns.findings), user);

const FIGURES = { standsOut, factor, nextTest, day, foods, ideas: foods, reintroduce: foods };

/** A server of release 1.0 names no topic. @param {import('./answer.js').Topic} [topic] */
export const hasFigures = (topic) => Object.hasOwn(FIGURES, topic?.kind);

/**
 * The text to add, which may be empty.
 * @param {import('./answer.js').Topic} topic
 * @param {{journal: object, range: {from: string, to: string}, patterns: object}} insights What Insights opens with.
 */
export function figuresText(topic, insights, locale) {
  const { journal } = insights;
  return textOf(FIGURES[topic.kind](topic, { ...userOf(journal, journal.days, locale), ...insights }));
}
