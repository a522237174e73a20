import { sum } from '../../basics/arithmetic.js';
import { LINE_HEIGHT, MM_PER_POINT, PAGE, SMALLEST_POINTS } from './paper.js';
import { shorten, startsOf } from './shorten.js';

/** @typedef {import('./shorten.js').Paragraph} Paragraph */

/**
 * A title in the margin and, beside it in this order, a figure, bands, paragraphs, a table and notes.
 * @typedef {object} Section
 * @property {string} title
 * @property {{html: object, height: number}} [figure]
 * @property {{html: object, rank: number}[]} [bands]
 * @property {Paragraph[]} [paragraphs]
 * @property {{label: string, share: number, numeric?: boolean}[]} [columns]
 * @property {{cells: Paragraph[][], remark?: Paragraph, rank?: number, pair?: string}[]} [rows] A remark runs below its
 *   row. Where not all rows fit, the lowest ranks or the first ones stay.
 * @property {boolean} [ruled] Its rows run to several lines, so they are set apart.
 * @property {Paragraph[]} [notes]
 * @property {boolean} [urgent]
 * @property {boolean} [shortened] Some of it did not fit.
 */

/** @typedef {[string, (section: Section) => Section]} Cut A section's name, and a way to make it shorter. */

const TEXT_WIDTH = PAGE.width - PAGE.gutter;
const RULE = 0.3;
const TYPE_SIZES = [9, 8.75, 8.5, 8.25, SMALLEST_POINTS];

const cellWidth = ({ share }) => share * TEXT_WIDTH - PAGE.cellGap;

function withinLimits(section) {
  let { shortened = false } = section;
  const limited = (paragraphs, width) =>
    paragraphs?.map((whole) => {
      const paragraph = shorten(whole, width);
      shortened ||= Boolean(paragraph.shortened);
      return paragraph;
    });
  const [paragraphs, notes] = [section.paragraphs, section.notes].map((some) => limited(some, TEXT_WIDTH));
  const rows = section.rows?.map(({ cells, remark }) => ({
    remark,
    cells: cells.map((cell, index) => limited(cell, cellWidth(section.columns[index]))),
  }));
  return { ...section, paragraphs, rows, notes, shortened };
}

/** In millimetres. @param {Section} section */
export function heightOf(section, points) {
  const { title, figure, bands = [], paragraphs = [], columns, rows = [], ruled, notes = [], shortened } = section;
  const stack = (some, width, size = points) =>
    size * MM_PER_POINT * LINE_HEIGHT * sum(some.map((paragraph) => startsOf(paragraph, width, size).length));
  const padding = 2 * (ruled ? PAGE.ruledCellPadding + RULE / 2 : PAGE.cellPadding);
  const row = (cells, size) =>
    padding + Math.max(...cells.map((cell, index) => stack(cell, cellWidth(columns[index]), size)));
  const headings = columns?.map(({ label }) => [{ text: label }]);
  const table = rows.length > 0 ? RULE + row(headings, SMALLEST_POINTS) + sum(rows.map(({ cells }) => row(cells))) : 0;

  const prose = [...paragraphs, ...rows.flatMap(({ remark }) => remark ?? []), ...notes];
  const text = stack(prose, TEXT_WIDTH) + PAGE.paragraphGap * prose.length;
  const drawn = (figure?.height ?? 0) + bands.length * PAGE.band;
  const margin = stack(
    [{ text: title.toUpperCase() }, ...(shortened ? [{ text: '…' }] : [])],
    PAGE.gutter,
    SMALLEST_POINTS,
  );
  return Math.max(margin, drawn + text + table) + 2 * PAGE.sectionPadding + RULE;
}

/**
 * Fits sections to one page. Cuts are made in their order, and only those that the page needs at its smallest type.
 * @param {Record<string, Section | false>} whole In the order of the page.
 * @param {Cut[]} cuts
 * @param {number} room Its height in millimetres.
 * @returns {{points: number, sections: Record<string, Section>}}
 */
export function fitPage(whole, cuts, room) {
  const names = Object.keys(whole).filter((name) => whole[name]);
  const [sections, heights, made] = [{}, {}, new Set()];
  function layOut(name) {
    const own = cuts.filter((cut) => cut[0] === name && made.has(cut));
    sections[name] = withinLimits(own.reduce((section, [, shorter]) => shorter(section), whole[name]));
    heights[name] = heightOf(sections[name], SMALLEST_POINTS);
  }
  function toggle(cut) {
    if (!made.delete(cut)) made.add(cut);
    layOut(cut[0]);
  }
  const fits = () => sum(Object.values(heights)) <= room;

  names.forEach(layOut);
  for (const cut of cuts) if (whole[cut[0]] && !fits()) toggle(cut);
  // The last cut can free enough room to take earlier ones back.
  for (const cut of [...made].reverse()) {
    toggle(cut);
    if (!fits()) toggle(cut);
  }
  const fitsAt = (size) => sum(names.map((name) => heightOf(sections[name], size))) <= room;
  return { points: TYPE_SIZES.find(fitsAt) ?? SMALLEST_POINTS, sections };
}
