// Ways to make a Section shorter.
import { textOf } from './shorten.js';

/**
 * Keeps the `count` most important of a section's `rows`, `bands` or `paragraphs`, in their order.
 * Two with the same `pair` stay or go together.
 */
export const keep = (count, part) => (section) => {
  const all = section[part] ?? [];
  if (all.length <= count) return section;
  const ranked = [...all].sort((a, b) => (a.rank ?? 0) - (b.rank ?? 0));
  const kept = ranked.slice(0, count).filter(({ pair }) => !pair || pair !== ranked[count].pair);
  return { ...section, [part]: all.filter((one) => kept.includes(one)), shortened: true };
};

/** Leaves out the rows and paragraphs that have a flag. */
export const without = (flag) => (section) => {
  const { rows = [], paragraphs = [] } = section;
  const stays = (one) => !one[flag];
  if ([...rows, ...paragraphs].every(stays)) return section;
  return { ...section, rows: rows.filter(stays), paragraphs: paragraphs.filter(stays), shortened: true };
};

/** Lowers the limit of every paragraph, in the table too. */
export const linesAtMost = (most) => (section) => {
  const limit = (paragraphs) => paragraphs?.map((one) => ({ ...one, lines: Math.min(one.lines ?? 1, most) }));
  const rows = section.rows?.map((row) => ({ ...row, cells: row.cells.map(limit) }));
  return { ...section, paragraphs: limit(section.paragraphs), rows };
};

/** Gives each cell of a table its `brief` text, where it has one. */
export function briefly(section) {
  const hasBrief = ({ brief }) => brief !== undefined;
  if (!section.rows?.some(({ cells }) => cells.flat().some(hasBrief))) return section;
  const inBrief = (cell) => cell.map((one) => (hasBrief(one) ? { ...one, text: one.brief } : one));
  return { ...section, rows: section.rows.map((row) => ({ ...row, cells: row.cells.map(inBrief) })), shortened: true };
}

/** Runs a section's paragraphs together into one. */
export const joinedUp = (lines) => (section) => {
  const [first, ...rest] = section.paragraphs;
  const text = [textOf(first), ...rest.map((paragraph) => `${paragraph.lead} ${textOf(paragraph)}`)].join(' · ');
  return { ...section, paragraphs: [{ lead: first.lead, quiet: first.quiet, text, lines }] };
};

/** Turns a table into one paragraph, of what `itemOf` makes of each row's first paragraph. */
export const runIn = (itemOf, lines) => (section) => {
  const firsts = section.firsts ?? section.rows?.map(({ cells }) => cells[0][0]);
  if (!firsts?.length) return section;
  const paragraphs = [{ items: firsts.map(itemOf), separator: '; ', lines }];
  return { title: section.title, firsts, paragraphs, shortened: true };
};
