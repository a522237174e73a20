// What a field may hold, as plain descriptions. Only checking a value needs Zod, in values.js.
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits.js';

/**
 * @typedef {object} Kind
 * @property {string} type
 * @property {boolean} [ownWords] The user typed it, so it passes the doctor's privacy switches word by word.
 * @property {'name' | 'cycle' | 'alcohol' | 'notes'} [hiddenBy] The privacy switch that empties the field when off.
 * @property {boolean} [essential] If these words are held back, so is the whole record.
 * @property {boolean} [alwaysShared] No privacy switch holds these words back.
 * @property {string} [refersTo] The table that this is an id of, or `Food` for the food list.
 */

/** The user's own words, of at most `max` characters. */
export const words = (max, more) => ({ type: 'text', max, ownWords: true, ...more });
export const shortWords = words(MAX_NAME_LENGTH);
export const longWords = words(MAX_NOTE_LENGTH);
export const privateNote = words(MAX_NOTE_LENGTH, { hiddenBy: 'notes' });

/** What the user calls a record. It cannot be blank. */
export const ownName = (max = MAX_NAME_LENGTH) => words(max, { filled: true, essential: true });

/** Text that the app wrote, such as a key or a time zone. */
export const appText = (max, more) => ({ type: 'text', max, ...more });
export const appKey = (max) => appText(max, { filled: true });

/**
 * @param {{unknownAs?: string, terms?: string}} [more] An option from a newer app reads as `unknownAs`, or else as
 *   null, so a required field needs one. `terms` is the group of wording that names the options.
 */
export const oneOf = (options, more) => ({ type: 'choice', options, ...more });

export const yesOrNo = { type: 'boolean' };
export const decimal = (min, max) => ({ type: 'decimal', min, max });
export const integer = (min, max) => ({ type: 'integer', min, max });
export const fivePoints = integer(1, 5);
export const sortPosition = decimal();

export const isoDate = { type: 'date' };
export const hourAndMinute = { type: 'time' };
export const isoInstant = { type: 'instant' };

export const idOf = (refersTo) => ({ type: 'id', refersTo });

/** A list or a group is one value: of two devices' edits, the later replaces the whole. */
export const listOf = (max, item) => ({ type: 'list', max, item });
export const groupOf = (fields, required = []) => ({ type: 'group', fields, required });

/** Unchecked, and so only for tables that the server writes. */
export const anyObject = { type: 'object' };
