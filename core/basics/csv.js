import Papa from 'papaparse';
import { languageOf } from '../schema/choices.js';

/** Without it Excel reads the file in the system's old encoding. */
export const BYTE_ORDER_MARK = '\ufeff';

// papaparse's own guard misses text with a line break, and would also catch a negative number with a decimal comma.
const READS_AS_FORMULA = /^(\s*[=+\-@]|[\t\r])/;

// An amount of (2) would become minus two, and a ratio of 2:1 a time of day.
const READS_AS_OTHER_NUMBER = /^\(\d[\d.,]*\)$|^(?!\d\d:\d\d$)\d+(:\d+)+$/;

// What a spreadsheet set to the language expects on a double click. It would turn a dose of 1/2 or 1-0-1 into a date.
const POINT_STYLE = { separator: ',', decimalMark: '.', readsAsDate: /^\d{1,2}([/-]\d{1,2}){1,2}$/ };
const COMMA_STYLE = { separator: ';', decimalMark: ',', readsAsDate: /^\d{1,2}([./-]\d{1,2}){1,2}\.?$/ };
const STYLES = { en: POINT_STYLE, ro: COMMA_STYLE, de: COMMA_STYLE };

// LibreOffice can split at all of these at once.
const ANY_SEPARATOR = /[,;\t]/;

/** @typedef {string | number | boolean | null | undefined} Cell A string stays text, a number a number, null is empty. */

function cellText(cell, { decimalMark, readsAsDate }) {
  if (typeof cell === 'number') return String(cell).replace('.', decimalMark);
  const text = String(cell ?? '');
  return [READS_AS_FORMULA, READS_AS_OTHER_NUMBER, readsAsDate].some((form) => form.test(text)) ? `'${text}` : text;
}

/** Whole lines, for a file that is written in parts after its byte order mark. @param {Cell[][]} rows */
export function csvLines(rows, locale) {
  if (rows.length === 0) return '';
  const style = STYLES[languageOf(locale)];
  const cells = rows.map((row) => row.map((cell) => cellText(cell, style)));
  return `${Papa.unparse(cells, { delimiter: style.separator, quotes: (text) => ANY_SEPARATOR.test(text) })}\r\n`;
}

/** A whole file, with the header as its first row. @param {Cell[][]} rows */
export const csvDocument = (rows, locale) => BYTE_ORDER_MARK + csvLines(rows, locale);
