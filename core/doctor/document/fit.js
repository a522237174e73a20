import { sum } from '../../basics/arithmetic.js';
import { lineStarts } from './measure.js';
import { LINE_HEIGHT, PAGE } from './paper.js';

/**
 * @typedef {object} Paragraph
 * @property {string} [lead] Set in bold before the text.
 * @property {string} [text]
 * @property {string[]} [items] In place of `text`, joined by `separator` or a comma.
 * @property {string} [separator]
 * @property {number} [lines] The most that it may take on page one; 1 if not given.
 * @property {boolean} [essential] It keeps its lines on a crowded page.
 * @property {number} [number] Its place in a numbered list.
 * @property {boolean} [aside] It belongs to the numbered paragraph above it.
 * @property {boolean} [quiet]
 */

/**
 * @typedef {object} Section
 * @property {string} title
 * @property {Paragraph[]} [paragraphs]
 * @property {{label: string, share: number, numeric?: boolean}[]} [columns]
 * @property {Paragraph[][][]} [rows] The paragraphs of each cell of each row.
 * @property {object} [figure] Markup, as high as `PAGE.calendar`.
 * @property {boolean} [urgent]
 * @property {boolean} [shortened] Some of its text did not fit.
 */

const MM_PER_POINT = 25.4 / 72;
const TEXT_WIDTH = PAGE.width - PAGE.gutter;
const RULE = 0.3;
const TITLE_LINES = 2;

// A paragraph's `lines` hold at this size, so larger type never costs words.
const CUTTING_POINTS = 8;

// The first that fits is used. The last always does, because every paragraph has a limit.
const LAYOUTS = [
  ...[9, 8.75, 8.5, 8.25, 8, 7.5].map((points) => ({ points, fewerLines: 0 })),
  ...[7.5, 7].map((points) => ({ points, fewerLines: 1 })),
];

// Allergies or reasons typed one to a line must not run together.
const oneLine = (text = '') =>
  text
    .trim()
    .replace(/([^\s.,;:!?])\s*\n/g, '$1; ')
    .replace(/[^\S\u00a0]+/g, ' ');

function startsOf({ lead, text, number, aside }, millimetres, points, most) {
  const width = millimetres - (number || aside ? PAGE.indent : 0);
  return lineStarts(`${lead} ${text}`.trim(), width / (points * MM_PER_POINT), lead.length, most);
}

/** Where the words end that fit the paragraph's lines, or undefined if they all do. */
function overflowAt(paragraph, millimetres, { points, fewerLines }) {
  const { lines = 1, essential } = paragraph;
  const allowed = Math.max(1, lines - (essential ? 0 : fewerLines));
  return startsOf(paragraph, millimetres, Math.min(points, CUTTING_POINTS), allowed + 1)[allowed];
}

// A list loses whole items, so that no date, dose or "did not help" is cut in half.
function shorten({ items, separator = ', ', ...whole }, millimetres, layout) {
  const lead = oneLine(whole.lead);
  const withText = (text) => ({ ...whole, lead, text: oneLine(text) });
  const fits = (paragraph) => overflowAt(paragraph, millimetres, layout) === undefined;
  const full = withText(items?.join(separator) ?? whole.text);
  if (fits(full)) return full;

  const firstItems = (count) => withText([...items.slice(0, count), '…'].join(separator));
  let count = 0;
  while (count < items?.length && fits(firstItems(count + 1))) count += 1;
  if (count > 0) return { ...firstItems(count), shortened: true };

  // The last word makes room for the ellipsis.
  const kept = `${lead} ${full.text}`.trim().slice(0, overflowAt(full, millimetres, layout));
  const cut = `${kept.trimEnd().replace(/[,;:]? [^ ]{2,24}$|.{3}$/u, '')}…`;
  return { ...full, lead: cut.slice(0, lead.length), text: cut.slice(lead.length).trim(), shortened: true };
}

const cellWidth = ({ share }) => share * TEXT_WIDTH - PAGE.cellGap;

function shortenSection(section, layout) {
  const paragraphs = section.paragraphs?.map((paragraph) => shorten(paragraph, TEXT_WIDTH, layout));
  const rows = section.rows?.map((cells) =>
    cells.map((cell, index) => cell.map((paragraph) => shorten(paragraph, cellWidth(section.columns[index]), layout))),
  );
  const shortened = [paragraphs ?? [], rows ?? []].flat(3).some((paragraph) => paragraph.shortened);
  return { ...section, paragraphs, rows, shortened };
}

function heightOf({ paragraphs = [], columns, rows, figure, shortened }, { points }) {
  const line = points * MM_PER_POINT * LINE_HEIGHT;
  const stack = (some, width) => line * sum(some.map((paragraph) => startsOf(paragraph, width, points).length));
  const row = (cells) => Math.max(...cells.map((cell, index) => stack(cell, cellWidth(columns[index]))));
  const table = rows ? sum([line, ...rows.map(row)].map((height) => height + 2 * PAGE.cellPadding + RULE)) : 0;
  const text = stack(paragraphs, TEXT_WIDTH) + PAGE.paragraphGap * Math.max(0, paragraphs.length - 1);
  const title = line * (TITLE_LINES + (shortened ? 1 : 0));
  return Math.max(title, text + table + (figure ? PAGE.calendar : 0)) + 2 * PAGE.sectionPadding + RULE;
}

/**
 * The largest type at which the sections fit page one, and the sections with their long text cut short.
 * @param {Section[]} sections
 * @param {number} letterhead Its height.
 * @returns {{points: number, sections: Section[]}}
 */
export function fitPageOne(sections, letterhead) {
  let fitted;
  for (const layout of LAYOUTS) {
    const shortened = sections.map((section) => shortenSection(section, layout));
    const spare = PAGE.height - letterhead - PAGE.footer - sum(shortened.map((one) => heightOf(one, layout)));
    fitted = { points: layout.points, sections: shortened };
    if (spare >= 0) break;
  }
  return fitted;
}
