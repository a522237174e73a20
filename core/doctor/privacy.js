import { foodById } from '../foods/index.js';
import { mapJournal } from '../journal/mapJournal.js';
import { mapRecordWords } from '../journal/ownWords.js';
import { isOwnId } from '../meals/ownFoods.js';
import { TABLES, TABLE_NAMES } from '../schema/tables.js';
import { namesSubject } from './privateWords.js';

export const PRIVACY_SWITCHES = ['name', 'cycle', 'alcohol', 'notes'];

/** @typedef {Record<'name' | 'cycle' | 'alcohol' | 'notes', boolean>} Include A switch that is not given is on. */

/** For each table, its `[field, kind]` pairs whose kind passes the test. */
const fieldsWhere = (test) =>
  new Map(TABLE_NAMES.map((table) => [table, Object.entries(TABLES[table].fields).filter(([, kind]) => test(kind))]));

const REFERENCES = fieldsWhere((kind) => kind.refersTo);

/**
 * What the switches let through. Everything that is exported is made from the results of these functions,
 * so no part of a document has to know about a switch.
 * @param {Include} include
 * @param {object[]} factors
 */
export function privacyFilter(include, factors) {
  const isOff = (name) => include[name] === false;
  const subjects = ['cycle', 'alcohol'].filter(isOff);
  // A long journal has the same wordings many times.
  const allowed = new Map();
  const allowsText = (text) => allowed.get(text) ?? allowed.set(text, !namesSubject(text, subjects)).get(text);
  const text = (words) => (allowsText(words) ? words : null);
  const emptied = fieldsWhere((kind) => isOff(kind.hiddenBy));

  const isAlcohol = (table, id) =>
    table === 'Food' ? foodById(id)?.category === 'alcohol' : table === 'Factor' && id === 'alcohol';

  /** A record that refers to a hidden one is hidden too, so both questions are about one journal. */
  function within(journal) {
    const answers = new Map();
    function allowsId(table, id) {
      if (subjects.length === 0) return true;
      if (table === 'Food' && isOwnId(id)) return allowsId('OwnFood', id);
      if (isOff('alcohol') && isAlcohol(table, id)) return false;
      const listed = journal[TABLES[table]?.list];
      if (!listed) return true;
      const key = `${table}/${id}`;
      if (!answers.has(key)) {
        // Set first, in case records refer to each other.
        answers.set(key, true);
        const record = listed.find((each) => each.id === id);
        answers.set(key, !record || shared(table, record) !== null);
      }
      return answers.get(key);
    }

    function shared(table, record) {
      const refersToHidden = ([field, { refersTo }]) => record[field] && !allowsId(refersTo, record[field]);
      if ((isOff('alcohol') && isAlcohol(table, record.id)) || REFERENCES.get(table).some(refersToHidden)) return null;
      const kept = emptied.get(table).reduce((rest, [field]) => ({ ...rest, [field]: null }), record);
      return subjects.length > 0 ? mapRecordWords(table, kept, text) : kept;
    }
    return { allowsId, shared };
  }

  const { allowsId } = within({ factors });
  return {
    text,
    allowsText,
    allowsFood: ({ foodId, freeText }) => (foodId ? allowsId('Food', foodId) : allowsText(freeText)),
    allowsComparison: ({ kind, factorId }) => (kind === 'period' ? !isOff('cycle') : allowsId('Factor', factorId)),

    /** @param {import('../journal/days.js').Journal} journal */
    journal: (journal) => mapJournal(journal, within(journal).shared),
  };
}
