import { median } from '../basics/arithmetic.js';

/**
 * A title with the lines printed under it.
 * @typedef {object} Entry
 * @property {import('./printedLines.js').PrintedLine[]} lines The first is the title.
 * @property {boolean} priced
 * @property {boolean} heading
 * @property {boolean} doubtful It may be only part of a dish: a line was taken for the next title, but may be a description.
 * @property {Entry} [section] The heading it stands under.
 */

const HEADING_SIZE = 1.45;
// A little more height can be chance, so the letters must then be as much wider.
const SMALL_HEADING_SIZE = 1.25;
const SMALLER_TYPE = 0.9;
const TIGHTER = 0.8;
const MAX_LINE_PITCH = 2.6;
const LONGEST_PARAGRAPH = 4;
const SAME_HEIGHT = 0.4;

const startsLow = ({ text }) => /^(?:\p{Ll}|\()/u.test(text);
const isCapitals = ({ text }) => text.replace(/\P{Lu}/gu, '').length > 2 * text.replace(/\P{Ll}/gu, '').length;
export const isList = ({ text }) => /\p{L}(?:,| [|•·]) ?\p{L}/u.test(text);
const overlap = (a, b) => a.left < b.right && b.left < a.right;
const level = (a, b) => Math.abs(a.baseline - b.baseline) < SAME_HEIGHT * a.size;
const adjoins = ({ pitch, size, above }) => pitch < MAX_LINE_PITCH * Math.max(size, above?.size);

/** Gives each line the one `above` it in its column, the `pitch` up to that one, and `pitchBelow` down to the next. */
function linkColumns(printed) {
  const lines = printed.map((line) => ({ ...line, pitch: Infinity, pitchBelow: Infinity }));
  lines.forEach((line, index) => {
    line.above = lines.findLast((other, at) => at < index && overlap(line, other) && !level(line, other));
    if (!line.above) return;
    line.pitch = line.baseline - line.above.baseline;
    line.above.pitchBelow = Math.min(line.above.pitchBelow, line.pitch);
  });
  return lines;
}

const startsParagraph = (line) => !adjoins(line) || TIGHTER * line.pitch > Math.min(line.above.pitch, line.pitchBelow);

/** A few lines with space around them and one price are one dish. Marks each line that `continues` such a paragraph. */
function markParagraphs(lines) {
  const paragraphOf = new Map();
  for (const line of lines) {
    paragraphOf.set(line, startsParagraph(line) ? [] : paragraphOf.get(line.above));
    paragraphOf.get(line).push(line);
  }
  for (const [line, paragraph] of paragraphOf) {
    const isOneDish = paragraph.length <= LONGEST_PARAGRAPH && paragraph.filter(({ priced }) => priced).length === 1;
    // A price in the middle stands beside the title, and what is above that is a caption.
    line.continues = isOneDish && line !== paragraph[0] && (!line.priced || line === paragraph.at(-1));
  }
  return lines;
}

/** The cues by which menus set a description apart from the next dish, strongest first. */
function describes(line, entry, { endsOpen, startsWithLink, listsAllergens }) {
  const [title] = entry.lines;
  const { above, pitch } = line;
  if (!adjoins(line)) return false;
  if (entry.heading) return !line.priced && startsLow(line);
  if (line.isNutrition || (startsLow(line) && !startsLow(title))) return true;
  if (line.priced && entry.priced) return false;
  if (endsOpen(above.text) || (!line.priced && (startsWithLink(line.text) || listsAllergens(line.text)))) return true;
  if (isCapitals(title) !== isCapitals(line)) return isCapitals(title);
  if (line.continues) return true;
  if (line.letterWidth < SMALLER_TYPE * title.letterWidth && line.size < SMALLER_TYPE * title.size) return true;
  if (isList(line) && !isList(title)) return true;
  if (above !== title) return TIGHTER * pitch < above.pitch && line.pitchBelow > TIGHTER * pitch;
  return pitch < TIGHTER * Math.min(title.pitch, line.pitchBelow);
}

/** In a menu set as a table, the description and the price stand to the right of the name. */
function titleBeside(line, entries) {
  if (!line.priced || !startsLow(line)) return undefined;
  const isBeside = ({ lines: [title], priced, heading }) => !priced && !heading && level(line, title);
  return entries.findLast((entry) => isBeside(entry) && entry.lines[0].right < line.left);
}

/**
 * @param {import('./printedLines.js').PrintedLine[]} printed
 * @param {ReturnType<import('./vocabulary.js').layoutWords>} words
 * @returns {Entry[]}
 */
export function groupEntries(printed, words) {
  const lines = markParagraphs(linkColumns(printed));
  const titles = lines.some((line) => line.priced) ? lines.filter((line) => line.priced) : lines;
  const usual = (measure) => median(titles.map((line) => line[measure]));
  const [size, letterWidth] = [usual('size'), usual('letterWidth')];
  const exceeds = (line, higher, wider) => line.size > higher * size && line.letterWidth > wider * letterWidth;
  const standsAlone = (line) => line.pitchBelow > HEADING_SIZE * line.size;
  const isLarge = (line) =>
    exceeds(line, HEADING_SIZE, 1) || (exceeds(line, SMALL_HEADING_SIZE, SMALL_HEADING_SIZE) && standsAlone(line));
  // Large type over a description is the name of a dish.
  const isDescribed = (line) =>
    lines.some((next) => next.above === line && next.priced && (startsLow(next) || isList(next)));
  const isHeading = (line) => !line.priced && (words.namesSection(line.text) || (isLarge(line) && !isDescribed(line)));

  const entries = [];
  const entryOf = new Map();
  for (const line of lines.sort((a, b) => (level(a, b) ? a.left - b.left : 0))) {
    const previous = entryOf.get(line.above);
    const heading = isHeading(line);
    const ownColumn = previous && overlap(previous.lines[0], line);
    let entry = ownColumn ? undefined : titleBeside(line, entries);
    if (!entry && previous && !heading && describes(line, previous, words)) entry = previous;
    if (!entry) {
      const section = previous?.heading ? previous : previous?.section;
      entry = { lines: [], priced: false, heading, doubtful: false, section };
      entries.push(entry);
      const mayDescribe = adjoins(line) || (startsLow(line) && !line.priced);
      if (previous && !heading && mayDescribe && !(previous.priced && line.priced)) {
        previous.doubtful = true;
        entry.doubtful = !previous.heading;
      }
    }
    entry.lines.push(line);
    entry.priced ||= line.priced;
    entryOf.set(line, entry);
  }
  return entries;
}
