import { sum } from '../../basics/arithmetic.js';
import { briefly, keep, linesAtMost, without } from './cuts.js';
import { textOf } from './shorten.js';

/** With the letterhead, the chart, the headings and the footer, this makes the 480 or so that are read in 90 seconds. */
const MOST_WORDS = 340;

/** However much room there is. @type {import('./fit.js').Cut[]} */
const LIMITS = [
  ['days', keep(6, 'bands')],
  ['tests', keep(6, 'rows')],
  ['findings', keep(4, 'paragraphs')],
];

/**
 * What moves overleaf from a wordy page, in this order. Current medicines, allergies, emergency signs and the worst
 * flare never do.
 * @type {import('./fit.js').Cut[]}
 */
const DETAILS = [
  ['flares', keep(2, 'rows')],
  ['questions', without('aside')],
  ['flares', keep(1, 'rows')],
  ['medicines', briefly],
  ['days', keep(3, 'bands')],
  ['tests', keep(3, 'rows')],
  ['diet', linesAtMost(1)],
  ['medicines', without('stopped')],
  ['response', keep(3, 'rows')],
  ['findings', keep(3, 'paragraphs')],
];

function wordCount({ paragraphs = [], rows = [], notes = [] }) {
  const all = [...paragraphs, ...rows.flatMap(({ cells }) => cells.flat()), ...notes];
  return sum(all.map((one) => `${one.lead ?? ''} ${textOf(one)}`.match(/[\p{L}\d]\S*/gu)?.length ?? 0));
}

const withCut = (page, [name, shorter]) => ({ ...page, [name]: page[name] && shorter(page[name]) });
const isWordy = (page) => sum(Object.values(page).filter(Boolean).map(wordCount)) > MOST_WORDS;

/** Page one's sections, less what would take over a minute and a half to read. */
export const forQuickReading = (whole) =>
  DETAILS.reduce((page, cut) => (isWordy(page) ? withCut(page, cut) : page), LIMITS.reduce(withCut, whole));
