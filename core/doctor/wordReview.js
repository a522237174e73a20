import { shiftDate } from '../basics/dates.js';
import { listOwnWords } from '../journal/ownWords.js';
import { foldText } from '../language/typedInput.js';
import { nextVisit } from './appointments.js';
import { isAppsName } from './privacy.js';
import { openQuestions } from './questions/list.js';
import { subjectOf } from './questions/subjects.js';
import { isInRange } from './range.js';
import { remembered } from './wordChoices.js';

/**
 * One line of the list of own words.
 * @typedef {import('./wordChoices.js').Word & ListedWordParts} ListedWord
 * @typedef {object} ListedWordParts
 * @property {import('../journal/ownWords.js').Place} place The first in which it stands.
 * @property {string} source What the user knows that place as.
 * @property {boolean} withEntry It is left out only because its entry is, as the note on a glass of wine.
 * @property {boolean} unseen The file must not be shared before the user has seen it.
 */

const SOURCE_OF_FIELD = {
  allergies: 'allergies',
  diagnoses: 'diagnoses',
  note: 'note',
  ingredients: 'meal',
  ...Object.fromEntries(['amount', 'usualDose', 'slots', 'unit', 'range'].map((field) => [field, 'amount'])),
};
const SOURCE_OF_TABLE = {
  Appointment: 'visit',
  Question: 'question',
  Symptom: 'symptom',
  TestResult: 'result',
  Factor: 'factor',
  Phase: 'phase',
  OwnFood: 'meal',
  MealItem: 'meal',
};

const WORD = /[^\s!-/:-@[-`{-~«»·\u2000-\u206f]+/g;
const WORDS_COMPARED = 6;

const wordsIn = (text) => foldText(text).match(WORD) ?? [];
const pairsOf = (words) => words.slice(1).map((word, index) => `${words[index]} ${word}`);

/** Looks texts up by their pairs of words, since searching a long file for each of thousands would take minutes. */
function finderIn(printed) {
  const words = wordsIn(printed);
  const held = new Set(words.concat(pairsOf(words)));
  return remembered((text) => {
    const first = wordsIn(text).slice(0, WORDS_COMPARED);
    return [...first, ...pairsOf(first)].every((part) => held.has(part));
  });
}

const isPlainNumber = ({ field, text }) => field !== 'freeText' && field !== 'note' && /^[\d\s.,<>≤≥/–-]*$/.test(text);

/** Without what only teaches the food reader, and what the app wrote. */
function typedIn(journal) {
  const factors = new Map(journal.factors.map((factor) => [factor.id, factor]));
  return listOwnWords({ ...journal, corrections: [] }).filter(
    (place) => place.field !== 'formerNames' && !isPlainNumber(place) && !isAppsName(factors.get(place.id), place),
  );
}

function typedForVisit(agenda, today) {
  const visit = nextVisit(agenda, today);
  return [
    ...[visit?.reason, visit?.with].map((text) => ({ table: 'Appointment', text })),
    ...openQuestions(agenda).flatMap(({ topic, text }) => [
      { table: 'Question', text, topic },
      { table: 'MealItem', text: topic && subjectOf(topic).food?.freeText },
    ]),
  ].filter(({ text }) => text);
}

/**
 * The user's own words that one file prints or leaves out, each once. Asking the finished file, and not the journal,
 * keeps the list short: a summary without its day-by-day pages holds few of the typed meals.
 * @param {import('../journal/days.js').Journal} whole
 * @param {import('./facts.js').Facts} facts
 * @param {{csv: string} | {html: string, agenda: import('./questions/list.js').Agenda}} file
 * @returns {ListedWord[]}
 */
export function wordsToReview(whole, { privacy, range, today }, { csv, html, agenda }) {
  const isPrinted = finderIn(csv ?? html.slice(html.indexOf('<body')).replace(/<[^>]*>|&#?\w+;/g, ' '));
  // The evening before holds the meal before the first night's symptoms.
  const near = { from: shiftDate(range.from, -1), to: range.to };
  const days = whole.days.filter(({ date }) => isInRange(date, near));
  const covered = { ...whole, days, profile: csv ? {} : whole.profile };
  const keyOf = (place) => privacy.judge(place.text, place).key;
  const kept = new Set(typedIn(privacy.journal(covered)).map(keyOf));

  const listed = new Map();
  function list(place, isDropped) {
    const word = privacy.judge(place.text, place);
    if (listed.has(word.key)) return;
    const source = SOURCE_OF_FIELD[place.field] ?? SOURCE_OF_TABLE[place.table] ?? 'other';
    const printed = !word.leftOut && isPrinted(place.text);
    const withEntry = !word.leftOut && !printed && isDropped && source !== 'amount';
    if (printed || withEntry || word.leftOut) {
      listed.set(word.key, { ...word, place, source, withEntry, unseen: mustBeSeen(word) });
    }
  }
  for (const place of typedIn(covered)) list(place, !kept.has(keyOf(place)));
  for (const place of agenda ? typedForVisit(agenda, today) : []) list(place, Boolean(place.topic));
  // Of earlier days little can print, such as the dose that a medicine was changed from.
  for (const place of typedIn({ ...whole, profile: {} })) {
    if (isPrinted(place.text) || place.table === 'Dose') list(place, false);
  }
  return [...listed.values()];
}

/** The Notes switch is exact, so it asks for a look only at a note that tells of an emergency. */
function mustBeSeen({ about, unseenFor, urgent }) {
  const goesWithNotes = about.includes('notes') && unseenFor.includes('notes');
  return goesWithNotes ? urgent : unseenFor.some((name) => name !== 'notes');
}
