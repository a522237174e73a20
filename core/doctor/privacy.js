import { hasCatalogueName } from '../factors/catalogue.js';
import { mapJournal } from '../journal/mapJournal.js';
import { mapRecordWords } from '../journal/ownWords.js';
import { isOwnId } from '../meals/ownFoods.js';
import { TABLES, TABLE_NAMES } from '../schema/tables.js';
import { isDrink } from './privateWords.js';
import { switchesOff, wordJudge } from './wordChoices.js';

/**
 * A switch that is not given is on. `wordChoices` are the rows of WordChoice.
 * @typedef {Partial<Record<'name' | 'cycle' | 'alcohol' | 'notes', boolean>> & {wordChoices?: object[]}} Include
 */

/** For each table, its `[field, kind]` pairs whose kind passes the test. */
const fieldsWhere = (test) =>
  new Map(TABLE_NAMES.map((table) => [table, Object.entries(TABLES[table].fields).filter(([, kind]) => test(kind))]));

const REFERENCES = fieldsWhere((kind) => kind.refersTo);

const isAlcohol = (table, id) => (table === 'Food' ? isDrink(id) : table === 'Factor' && id === 'alcohol');

/**
 * What the switches and the user's choices let through. Everything that is exported is made from the results of these
 * functions, so no part of a document has to know about a switch.
 * @param {Include} include
 * @param {import('../journal/days.js').Journal} whole
 */
export function privacyFilter(include, whole) {
  const off = switchesOff(include);
  const hidesNothing = off.length === 0 && !include.wordChoices?.some(({ always }) => always);
  const judge = wordJudge(include, whole);
  const text = (words, place) => (hidesNothing || !words || !judge(words, place).leftOut ? words : null);
  // The user's own words are judged one by one, also those under a switch.
  const emptied = fieldsWhere((kind) => !kind.ownWords && off.includes(kind.hiddenBy));
  const isHiddenDrink = (table, id) => off.includes('alcohol') && isAlcohol(table, id);

  const answers = new Map();
  function allowsId(table, id) {
    if (table === 'Food' && isOwnId(id)) return allowsId('OwnFood', id);
    if (isHiddenDrink(table, id)) return false;
    const listed = whole[TABLES[table]?.list];
    if (!listed) return true;
    const key = `${table}/${id}`;
    if (!answers.has(key)) {
      // Set first, in case records refer to each other.
      answers.set(key, true);
      const found = listed.find((each) => each.id === id);
      answers.set(key, !found || record(table, found) !== null);
    }
    return answers.get(key);
  }

  /** The record as it is shared, or null. One that refers to a hidden record is hidden too. */
  function record(table, stored) {
    if (hidesNothing) return stored;
    const refersToHidden = ([field, { refersTo }]) => stored[field] && !allowsId(refersTo, stored[field]);
    if (isHiddenDrink(table, stored.id) || REFERENCES.get(table).some(refersToHidden)) return null;
    const kept = emptied.get(table).reduce((rest, [field]) => ({ ...rest, [field]: null }), stored);
    return mapRecordWords(table, kept, (words, place) => (isAppsName(stored, place) ? words : text(words, place)));
  }

  const allowsText = (words) => !words || text(words) !== null;
  return {
    judge,
    record,
    text: (words) => text(words),
    allowsText,
    allowsFood: ({ foodId, freeText }) => (foodId ? allowsId('Food', foodId) : allowsText(freeText)),
    allowsComparison: ({ kind, factorId }) =>
      kind === 'period' ? !off.includes('cycle') : allowsId('Factor', factorId),

    /** @param {import('../journal/days.js').Journal} journal */
    journal: (journal) => mapJournal(journal, record),
  };
}

/** A built-in factor's name is stored like an own one's, but the user did not type it. */
export const isAppsName = (record, { table, field }) =>
  table === 'Factor' && field === 'name' && hasCatalogueName(record);
