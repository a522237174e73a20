import { emergencySigns, systemFigures } from '../figures.js';
import { TOP_QUESTIONS } from '../questions/suggestions.js';
import { treatmentBands } from './bands.js';
import { calendarFigure } from './calendar.js';
import { joinedUp, keep, linesAtMost, runIn, without } from './cuts.js';
import { dietSection } from './dietSections.js';
import { episodesSection } from './episodesSection.js';
import { findingsSection } from './findingsSection.js';
import { medicinesSection } from './medicinesSection.js';
import { cellOf, columnsOf, list, ofAllDays, sharesAll, textSection, withNote } from './paragraphs.js';
import { responseSection } from './responseSection.js';
import { testsSection } from './testsSection.js';

/**
 * What gives way on a crowded page, in this order. Medicines, allergies and emergency signs are the last.
 * @type {import('./fit.js').Cut[]}
 */
export const PAGE_ONE_CUTS = [
  ['flares', keep(2, 'rows')],
  ['questions', without('aside')],
  ['tests', keep(4, 'rows')],
  ['flares', keep(1, 'rows')],
  ['systems', linesAtMost(1)],
  ['medicines', without('stopped')],
  ['days', keep(4, 'bands')],
  ['diet', joinedUp(2)],
  ['findings', keep(3, 'paragraphs')],
  ['response', keep(3, 'rows')],
  ['flares', keep(0, 'rows')],
  ['tests', keep(3, 'rows')],
  ['days', keep(3, 'bands')],
  ['response', keep(2, 'rows')],
  ['diet', linesAtMost(1)],
  ['days', keep(2, 'bands')],
  ['tests', keep(2, 'rows')],
  ['background', linesAtMost(2)],
  ['response', keep(1, 'rows')],
  ['findings', keep(2, 'paragraphs')],
  ['medicines', runIn(({ lead, text }) => list([lead, text], ' '), 12)],
  ['tests', linesAtMost(1)],
  ['questions', linesAtMost(1)],
  ['medicines', runIn(({ lead }) => lead, 6)],
  ['emergency', keep(6, 'paragraphs')],
  ['days', keep(0, 'bands')],
  ...['response', 'flares', 'findings', 'background'].map((name) => [name, linesAtMost(1)]),
];

function background({ profile, privacy }, appointment, { t, date }) {
  const conditions = list((profile.conditions ?? []).map((key) => t([`condition.${key}`, `terms:condition.${key}`])));
  const since = profile.symptomsSince && t('background.since', { date: date(profile.symptomsSince, 'monthYear') });
  const reason = privacy.text(appointment?.reason);
  return textSection(t('background.title'), [
    reason && { lead: t('background.reason'), text: reason, lines: 2 },
    { lead: t('background.conditions'), text: list([conditions || t('notGiven'), since], '; '), lines: 2 },
    profile.diagnoses?.trim() && { lead: t('background.diagnoses'), text: profile.diagnoses, lines: 3 },
    { lead: t('background.allergies'), text: profile.allergies?.trim() || t('notGiven'), lines: 4 },
  ]);
}

export const questionParagraphs = (questions, first) =>
  questions.flatMap(({ text, evidence }, index) => [
    { number: first + index, lead: text, lines: 2 },
    ...(evidence ? [{ aside: true, text: evidence, lines: 2 }] : []),
  ]);

function emergencies({ days }, { t, date, symptom }) {
  const paragraphs = emergencySigns(days).map((sign) => ({
    lead: `${symptom(sign)}, ${t('days', { count: sign.dates.length })}:`,
    items: sign.dates.map((day) => date(day)),
  }));
  return paragraphs.length > 0 && { title: t('emergency.title'), urgent: true, paragraphs };
}

function systems(facts, words) {
  const { t, number, symptomInSentence } = words;
  const title = t('systems.title');
  const figures = systemFigures(facts.days);
  if (figures.every((system) => system.days === 0)) {
    return textSection(title, [], sharesAll(facts, ofAllDays('symptoms')) && t('systems.none'));
  }
  const shares = { system: 0.2, days: 0.07, usual: 0.07, worst: 0.08, symptoms: 0.58 };
  const withDays = ({ example, worstByDate }) => withNote(symptomInSentence(example), worstByDate.size);
  const rows = figures.map(({ system, symptoms, ...spread }) => ({
    cells: [
      [{ lead: t(`system.${system}`) }],
      ...[spread.days, spread.usual, spread.worst].map((value) => cellOf(value === null ? '–' : number(value))),
      [{ items: symptoms.map(withDays), lines: 3 }],
    ],
  }));
  return { title, columns: columnsOf('systems', shares, words, ['days', 'usual', 'worst']), rows };
}

/** Page one's sections at their full length. @returns {Record<string, import('./fit.js').Section | false>} */
export function pageOneSections(facts, { appointment, questions, withheld, turns, changes }, words) {
  const { t } = words;
  const asked = questionParagraphs(questions.slice(0, TOP_QUESTIONS), 1);
  return {
    background: background(facts, appointment, words),
    questions: textSection(t('questions.title'), asked, !withheld && t('questions.none')),
    emergency: emergencies(facts, words),
    days: {
      title: t('calendar.title'),
      figure: calendarFigure(facts, words),
      bands: treatmentBands(facts, turns, words),
    },
    response: responseSection(changes, words),
    systems: systems(facts, words),
    flares: episodesSection(facts, words),
    medicines: medicinesSection(facts, words),
    tests: testsSection(facts, words),
    diet: dietSection(facts, words),
    findings: findingsSection(facts.patterns, words),
  };
}
