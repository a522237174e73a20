import Papa from 'papaparse';
import { languageOf } from '../schema/choices.js';

/** Without it Excel reads the file in the system's old encoding. */
export const BYTE_ORDER_MARK = '\ufeff';

// papaparse's own guard misses text with a line break, and would also catch a negative number with a decimal comma.
const READS_AS_FORMULA = /^(\s*[=+\-@]|[\t\r])/;

// A spreadsheet converts a cell unless it holds a word that cannot be part of a number, a date, a time or a price.
const MONTH = 'jan|ian|jän|feb|m[aä]r|mrz|apr|ma[iy]|[ij]u[nl]|aug|sep|o[ck]t|no[vi]|de[cz]';
const WEEKDAY = 'mon|tue|wed|thu|fri|sat|sun';
const VALUE_WORD = new RegExp(`^((${MONTH}|${WEEKDAY}).*|[ap]m?|[emtz]|eur|ron|lei|usd)$`);
const TRUTH_OR_ERROR = /^ *(true|false?|wahr|falsch|adev[aă]rat|#[a-z0/]+[!?]?) *$/i;
const LONGEST_VALUE = 50;

// What a spreadsheet set to the language expects on a double click, and the numbers that it shows as they were typed.
const POINT_STYLE = { separator: ',', decimalMark: '.', plainNumber: /^(0|[1-9]\d{0,5})(\.\d{0,3}[1-9])?$/ };
const COMMA_STYLE = { separator: ';', decimalMark: ',', plainNumber: /^(0|[1-9]\d{0,5})(,\d{0,3}[1-9])?$/ };
const STYLES = { en: POINT_STYLE, ro: COMMA_STYLE, de: COMMA_STYLE };

// LibreOffice can split at all of these at once.
const ANY_SEPARATOR = /[,;\t]/;

/** @typedef {string | number | boolean | null | undefined} Cell A string stays text, a number a number, null is empty. */

function wouldBeConverted(text, { plainNumber }) {
  if (text.length > LONGEST_VALUE || plainNumber.test(text)) return false;
  if (!/\d/.test(text)) return TRUTH_OR_ERROR.test(text);
  return (text.toLowerCase().match(/[a-zµà-ț<>≤≥]+/g) ?? []).every((word) => VALUE_WORD.test(word));
}

function cellText(cell, style, mayConvert) {
  if (typeof cell === 'number') return String(cell).replace('.', style.decimalMark);
  if (typeof cell !== 'string') return String(cell ?? '');
  return READS_AS_FORMULA.test(cell) || (!mayConvert && wouldBeConverted(cell, style)) ? `'${cell}` : cell;
}

/**
 * Whole lines, for a file that is written in parts after its byte order mark.
 * @param {Cell[][]} rows
 * @param {number[]} [appColumns] Those whose strings the app wrote, such as dates, which a spreadsheet may read as it likes.
 */
export function csvLines(rows, locale, appColumns = []) {
  if (rows.length === 0) return '';
  const style = STYLES[languageOf(locale)];
  const cells = rows.map((row) => row.map((cell, column) => cellText(cell, style, appColumns.includes(column))));
  return `${Papa.unparse(cells, { delimiter: style.separator, quotes: (text) => ANY_SEPARATOR.test(text) })}\r\n`;
}

/** A whole file, with the header as its first row. @param {Cell[][]} rows */
export const csvDocument = (rows, locale, appColumns) => BYTE_ORDER_MARK + csvLines(rows, locale, appColumns);
