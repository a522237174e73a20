import { grouped } from '../../basics/grouped.js';
import { describeMethod } from '../../patterns/index.js';
import { factorFigures } from '../figures.js';
import { TOP_QUESTIONS } from '../questions/suggestions.js';
import { rangeLength } from '../range.js';
import { chartSections } from './charts.js';
import { findingParagraph } from './findingsSection.js';
import { heightOf } from './fit.js';
import { markup } from './html.js';
import { questionParagraphs } from './pageOne.js';
import { PAGE } from './paper.js';
import { cellOf, list, nothing } from './paragraphs.js';
import { sectionHtml } from './section.js';

const MOST_NOTES = 12;
const POINTS = 9;
const LONG_SECTION = PAGE.height / 2;
const LEAST_ON_LAST_PAGE = PAGE.height / 6;

const listed = (title, paragraphs, notes) => paragraphs.length > 0 && { title, paragraphs, notes };

function factorTable({ days, factors, range }, { t, factor }) {
  const rows = factorFigures(days, factors).map(({ factor: { id }, yes, no }) => ({
    cells: [factor(id), yes, no, rangeLength(range) - yes - no].map((value) => cellOf(value)),
  }));
  const columns = [
    { label: t('kind.factor'), share: 0.4 },
    ...['yes', 'no', 'notRecorded'].map((key) => ({ label: t(`terms:${key}`), share: 0.2, numeric: true })),
  ];
  return rows.length > 0 && { title: t('factors.title'), columns, rows };
}

export function symptomNotes({ days }, { t, day, symptomInSentence }) {
  const withNotes = days.flatMap(({ symptoms }) => symptoms.filter(({ note }) => note?.trim()));
  // Symptoms that were saved together each hold the one note.
  const noted = [...grouped(withNotes, ({ dayLogId, note }) => `${dayLogId}/${note}`).values()];
  const named = (symptom) => `${symptomInSentence(symptom)} ${symptom.intensity}`;
  const paragraphs = noted.slice(-MOST_NOTES).map((together) => ({
    lead: `${list([day(together[0].dayLogId), ...together.map(named)])}:`,
    text: t('quoted', { text: together[0].note }),
  }));
  const cut = noted.length > MOST_NOTES && nothing(t('notes.latest', { shown: MOST_NOTES, total: noted.length }));
  return listed(t('notes.title'), paragraphs, cut ? [cut] : []);
}

export const furtherQuestions = (questions, { t }) =>
  listed(t('questions.further'), questionParagraphs(questions.slice(TOP_QUESTIONS), TOP_QUESTIONS + 1));

/** The charts and counts that no fitted page has. @returns {(import('./fit.js').Section | false)[]} */
export function countedDetails(facts, words) {
  const { t } = words;
  const { patterns } = facts;
  const byChance = patterns.byChance.map((finding) => findingParagraph(finding, words));
  return [
    ...chartSections(facts, words),
    factorTable(facts, words),
    listed(t('patterns.byChance'), byChance, [nothing(t('patterns.caution'))]),
    patterns.load &&
      facts.days.length > 0 &&
      listed(t('patterns.method'), [nothing(describeMethod(patterns, words.language))]),
  ];
}

/** Sections that flow over pages. A short one is never split, and the last few stay together, so no page is a stray line. */
export function flowingHtml(sections) {
  const heights = sections.map((section) => heightOf(section, POINTS));
  const drawn = sections.map((section, index) => sectionHtml(section, { long: heights[index] > LONG_SECTION }));
  let [first, height] = [sections.length, 0];
  while (first > 0 && height < LEAST_ON_LAST_PAGE && heights[first - 1] <= LONG_SECTION) height += heights[--first];
  return markup`${drawn.slice(0, first)}<div class="together">${drawn.slice(first)}</div>`;
}
