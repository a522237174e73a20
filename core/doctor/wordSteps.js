import { isNumeral, splitWords } from '../language/words.js';

/** @typedef {import('./wordReview.js').ListedWord} ListedWord */

/**
 * One screenful of the check. Confirming it confirms its `rows` and its `folded` texts.
 * @typedef {object} Step
 * @property {ListedWord[]} rows Shown whole.
 * @property {ListedWord[]} folded Shown as the terms that they are made of.
 * @property {{text: string, known: boolean, words: ListedWord[]}[]} terms Those that no earlier step showed, each with
 *   every folded text that holds it. A `known` one was read as a food, an amount or a small word wherever it stands.
 */

export const ROWS_A_STEP = 25;
const TERMS_A_STEP = 200;
const MOST_UNFOLDED = 12;

const SOURCES = [
  'visit',
  'diagnoses',
  'question',
  'symptom',
  'result',
  'factor',
  'phase',
  'other',
  'meal',
  'note',
  'amount',
];

const standsOut = ({ leftOut, about, withEntry }) => leftOut || about.length > 0 || withEntry;
const rankOf = (word) => (word.urgent ? -2 : standsOut(word) ? -1 : SOURCES.indexOf(word.source));

/** What needs a decision comes first. @param {ListedWord[]} words */
export const inReadingOrder = (words) => [...words].sort((a, b) => rankOf(a) - rankOf(b));

const termsOf = ({ text }) => splitWords(text).filter((term) => !isNumeral(term));

function foldedSteps(words, read) {
  const steps = [];
  const terms = new Map();
  for (const word of words) {
    if (!(steps.at(-1)?.terms.length < TERMS_A_STEP)) steps.push({ rows: [], folded: [], terms: [] });
    const step = steps.at(-1);
    step.folded.push(word);
    const { unread = [], foods = [] } = word.source === 'meal' ? read({ freeText: word.text }) : {};
    const doubts = [...unread, ...foods.filter(({ guessed, ownId }) => guessed || ownId)];
    for (const { key, text, from } of termsOf(word)) {
      if (!terms.has(key)) step.terms.push(terms.set(key, { text, known: true, words: [] }).get(key));
      const term = terms.get(key);
      if (term.words.at(-1) !== word) term.words.push(word);
      if (doubts.some((doubt) => doubt.from <= from && from < doubt.to)) term.known = false;
    }
  }
  return steps;
}

/**
 * Hundreds of typed meals are made of far fewer different words, so those are shown in their place.
 * @param {ListedWord[]} words
 * @param {(item: {freeText: string}) => object} read Gives a Reading.
 * @returns {Step[]} None if the user has seen everything.
 */
export function stepsToCheck(words, read) {
  const unseen = inReadingOrder(words.filter((word) => word.unseen));
  const canFold = (word) => ['meal', 'amount'].includes(word.source) && !standsOut(word) && termsOf(word).length > 0;
  const foldable = unseen.filter(canFold);
  const folded = new Set(foldable.length > MOST_UNFOLDED ? foldable : []);
  const rows = unseen.filter((word) => !folded.has(word));
  const rowSteps = Array.from({ length: Math.ceil(rows.length / ROWS_A_STEP) }, (_, index) => ({
    rows: rows.slice(index * ROWS_A_STEP, (index + 1) * ROWS_A_STEP),
    folded: [],
    terms: [],
  }));
  return [...rowSteps, ...foldedSteps(folded, read)];
}
