import { lineStarts } from './measure.js';
import { MM_PER_POINT, PAGE, SMALLEST_POINTS } from './paper.js';

/**
 * @typedef {object} Paragraph
 * @property {string} [lead] Set in bold before the text.
 * @property {string} [text]
 * @property {string} [brief] In place of `text`, where the page has too many words.
 * @property {string[]} [items] In place of `text`, joined by `separator` or a comma.
 * @property {string} [separator]
 * @property {number} [lines] The most that it may take on a fitted page; 1 if not given.
 * @property {number} [number] Its place in a numbered list.
 * @property {boolean} [aside] It belongs to the numbered paragraph above it.
 * @property {number} [rank] Where not all paragraphs fit, the lowest ranks stay.
 * @property {boolean} [quiet]
 */

// Allergies or reasons typed one to a line must not run together.
const oneLine = (text = '') =>
  text
    .trim()
    .replace(/([^\s.,;:!?])\s*\n/g, '$1; ')
    .replace(/[^\S\u00a0]+/g, ' ');

export const textOf = ({ items, separator = ', ', text = '' }) => items?.join(separator) ?? text;

export function startsOf(paragraph, millimetres, points, most) {
  const { lead = '', number, aside } = paragraph;
  const width = millimetres - (number || aside ? PAGE.indent : 0);
  return lineStarts(`${lead} ${textOf(paragraph)}`.trim(), width / (points * MM_PER_POINT), lead.length, most);
}

/** Where the words end that fit the paragraph's lines, or undefined if they all do. */
function overflowAt(paragraph, millimetres) {
  const { lines = 1 } = paragraph;
  // The limit holds at the smallest type, so larger type never costs words.
  return startsOf(paragraph, millimetres, SMALLEST_POINTS, lines + 1)[lines];
}

// A list loses whole items, so that no date, dose or "did not help" is cut in half.
export function shorten({ items, separator = ', ', ...whole }, millimetres) {
  const lead = oneLine(whole.lead);
  const withText = (text) => ({ ...whole, lead, text: oneLine(text) });
  const fits = (paragraph) => overflowAt(paragraph, millimetres) === undefined;
  const full = withText(items?.join(separator) ?? whole.text);
  if (fits(full)) return full;

  const firstItems = (count) => withText([...items.slice(0, count), '…'].join(separator));
  let count = 0;
  while (count < items?.length && fits(firstItems(count + 1))) count += 1;
  if (count > 0) return { ...firstItems(count), shortened: true };

  // The last word makes room for the ellipsis.
  const kept = `${lead} ${full.text}`.trim().slice(0, overflowAt(full, millimetres));
  const cut = `${kept.trimEnd().replace(/[,;:]? [^ ]{2,24}$|.{3}$/u, '')}…`;
  return { ...full, lead: cut.slice(0, lead.length), text: cut.slice(lead.length).trim(), shortened: true };
}
