import { daysBetween } from '../../basics/dates.js';
import { phaseName, phasesOf, restrictedSince } from '../../phases/index.js';
import { checkInsOf } from '../../reintroductions/checkIns.js';
import { tallyOf } from '../../reintroductions/index.js';
import { phasesIn } from './bands.js';
import { cellOf, columnsOf, list, listing, sharesAll, textSection, withNote } from './paragraphs.js';

// The app offers to stop after a strong reaction, so the tests that matter most often have no verdict.
const testsWithResult = ({ reintroductions }) =>
  reintroductions.filter((trial) => trial.verdict || tallyOf(trial).daysEaten > 0);

const verdictText = ({ verdict }, { t, inSentence }) =>
  verdict ? inSentence(t(`terms:verdict.${verdict}`)) : t('diet.noVerdict');

function restriction({ journal, range }, { t, date }) {
  const since = restrictedSince(phasesOf(journal), range.to);
  if (!since) return false;
  const days = daysBetween(since, range.to) + 1;
  const length = days < 14 ? t('days', { count: days }) : t('weeks', { count: Math.floor(days / 7) });
  return { lead: t('diet.restricted'), text: t('diet.since', { date: date(since), length }) };
}

function phaseList(facts, { t, day, span, language }) {
  const isOver = ({ to }) => Boolean(to) && to <= facts.range.to;
  const dates = (phase) => (isOver(phase) ? span(phase) : t('medicines.since', { from: day(phase.from) }));
  // A running diet of which only the start is known is the line above.
  const phases = phasesIn(facts).filter((phase) => phase.kind !== 'restricted' || isOver(phase));
  return listing(
    t('diet.phases'),
    phases.map((phase) => withNote(phaseName(phase, language), dates(phase))),
  );
}

export const reactionList = ({ reactionFoodIds: ids }, { t, food }) =>
  listing(t('diet.reactions', { count: ids.length }), ids.map((id) => food(id)).sort());

/** Page one's lines on the diet. @returns {import('./fit.js').Section} */
export function dietSection(facts, words) {
  const { t, day, food } = words;
  const results = testsWithResult(facts).map((trial) => {
    const { worstReaction } = tallyOf(trial);
    const details = [day(trial.startDate), worstReaction > 0 && t('diet.worst', { worstReaction })];
    return withNote(`${food(trial.foodId)}: ${verdictText(trial, words)}`, list(details));
  });
  const paragraphs = [
    restriction(facts, words),
    phaseList(facts, words),
    reactionList(facts, words),
    listing(t('diet.reintroductions'), results.reverse(), { separator: '; ' }),
  ];
  const hasNone = sharesAll(facts, (journal) => [
    ...journal.tolerances,
    ...journal.reintroductions,
    ...phasesOf(journal),
  ]);
  return textSection(t('diet.title'), paragraphs, hasNone && t('diet.none'));
}

function checkInText({ dayIndex, ate, reaction, note }, { t }) {
  const answers = [!ate && t('trials.notEaten'), reaction != null && `${reaction}/5`];
  const text = t('trials.checkIn', { day: dayIndex + 1, answer: list(answers) || t('trials.eaten') });
  return list([text, note && t('quoted', { text: note })], ' ');
}

/** Each reintroduction with its check-ins. @returns {import('./fit.js').Section | false} */
export function trialsSection(facts, words) {
  const rows = testsWithResult(facts).map((trial, index) => ({
    rank: -index,
    cells: [
      [{ lead: words.food(trial.foodId), lines: 2 }],
      cellOf(words.date(trial.startDate), 2),
      [{ items: checkInsOf(trial).map((checkIn) => checkInText(checkIn, words)), separator: '; ', lines: 3 }],
      cellOf(verdictText(trial, words), 2),
    ],
  }));
  const columns = columnsOf('trials', { food: 0.2, began: 0.15, checkIns: 0.47, verdict: 0.18 }, words);
  return rows.length > 0 && { title: words.t('trials.title'), columns, rows };
}
