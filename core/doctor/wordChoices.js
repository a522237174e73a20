import { needsUrgentCare } from '../journal/symptomChoices.js';
import { foldText } from '../language/typedInput.js';
import { PRIVACY_SWITCHES } from '../schema/doctor.js';
import { derivedRowId, putRow } from '../sync/changes.js';
import { subjectGuesses } from './privateWords.js';

/**
 * What becomes of one text of the user's, wherever it stands. A note is judged apart from the same words elsewhere.
 * @typedef {object} Word
 * @property {string} key
 * @property {string} text
 * @property {boolean} leftOut
 * @property {string[]} about The switches that are off, and that it seems to fall under.
 * @property {string[]} unseenFor The switches that are off, and under which the user has not seen it yet.
 * @property {boolean} [urgent] It seems to fall under a switch, but also to tell of an emergency.
 * @property {boolean} [locked] An allergy or an emergency sign, which always prints.
 */

export const switchesOff = (include) => PRIVACY_SWITCHES.filter((name) => include[name] === false);

const choiceIdOf = (key) => derivedRowId(`word/${key}`);

export function remembered(answer) {
  const known = new Map();
  return (text) => known.get(text) ?? known.set(text, answer(text)).get(text);
}

/** Reading and hashing a text is the slow part, so it is kept for as long as its journal is. */
const readings = new WeakMap();

function readerOf(journal) {
  if (!readings.has(journal)) {
    const guesses = Object.entries(subjectGuesses(journal)).map(([name, guess]) => [name, remembered(guess)]);
    readings.set(journal, {
      seemsAbout: Object.fromEntries(guesses),
      soundsUrgent: remembered((label) => needsUrgentCare({ type: 'other', label })),
      idOf: remembered(choiceIdOf),
    });
  }
  return readings.get(journal);
}

/**
 * The user's choice decides. Where there is none yet, a guess stands in for it until the user has seen the text.
 * @param {import('./privacy.js').Include} include
 * @param {import('../journal/days.js').Journal} whole
 * @returns {(text: string, place?: Partial<import('../journal/ownWords.js').Place>) => Word}
 */
export function wordJudge(include, whole) {
  const off = switchesOff(include);
  const choices = new Map((include.wordChoices ?? []).map((choice) => [choice.id, choice]));
  const { seemsAbout, soundsUrgent, idOf } = readerOf(whole);

  function judge(text, sort) {
    if (sort === 'allergy' || (sort === 'symptom' && soundsUrgent(text))) {
      return { key: `locked/${foldText(text)}`, text, leftOut: false, about: [], unseenFor: [], locked: true };
    }
    const key = `${sort === 'note' ? 'note' : 'text'}/${foldText(text)}`;
    const chosen = (choices.size > 0 && choices.get(idOf(key))) || {};
    const about = off.filter((name) => (name === 'notes' ? sort === 'note' : seemsAbout[name](text)));
    const urgent = about.length > 0 && soundsUrgent(text);
    if (['always', ...off].some((name) => chosen[name]))
      return { key, text, about, urgent, leftOut: true, unseenFor: [] };

    const unseenFor = off.filter((name) => chosen[name] == null);
    // A guess never takes out a sentence that tells of an emergency.
    const leftOut = about.some((name) => unseenFor.includes(name) && (name === 'notes' || !urgent));
    return { key, text, about, urgent, leftOut, unseenFor };
  }

  const judges = {};
  return (text, place = {}) => {
    const sort = sortOf(place);
    return (judges[sort] ??= remembered((each) => judge(each, sort)))(text);
  };
}

function sortOf({ table, kind = {} }) {
  if (kind.alwaysShared) return 'allergy';
  if (kind.hiddenBy === 'notes') return 'note';
  return table === 'Symptom' ? 'symptom' : 'other';
}

/**
 * A choice is kept under the switches that are off, so a drink that was left out returns with Alcohol.
 * With all of them on, it holds always.
 * @param {Word} word
 */
export function changeToChoose({ key, about }, leftOut, include) {
  const off = switchesOff(include);
  const names = leftOut ? [about, off, ['always']].find((some) => some.length > 0) : [...off, 'always'];
  return putRow('WordChoice', Object.fromEntries(names.map((name) => [name, leftOut])), choiceIdOf(key));
}

/** The user has seen these as they stand. A choice made meanwhile on another device wins. @param {Word[]} words */
export const changesToConfirm = (words, include) =>
  words.map((word) => ({ ...changeToChoose(word, word.leftOut, include), yields: true }));
