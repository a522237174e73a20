/** The parts that there are, joined. */
export const list = (parts, separator = ', ') => parts.filter(Boolean).join(separator);

/** Says that there is nothing to tell. @returns {import('./fit.js').Paragraph} */
export const nothing = (text) => ({ text, quiet: true, lines: 2 });

/** With only a space, two of "Ibuprofen 400" would read as 400 2. */
export const medicineWithAmount = (name, amount) => list([name, amount], /\d$/.test(name) ? ', ' : ' ');

export const unbroken = (text) => text && text.replaceAll(' ', '\u00a0');

/** "Rice (12)", which never breaks before its bracket. */
export const withNote = (name, note) => (note ? `${name}\u00a0(${note})` : name);

/** A paragraph that lists items after a bold lead, or false if there are none. */
export const listing = (lead, items, more) => items.length > 0 && { lead, items, lines: 3, ...more };

/** A section of the paragraphs that there are, or one line saying that there are none. Without that line, no section. */
export function textSection(title, candidates, whenEmpty) {
  const paragraphs = candidates.filter(Boolean);
  if (paragraphs.length > 0) return { title, paragraphs };
  return Boolean(whenEmpty) && { title, paragraphs: [nothing(whenEmpty)] };
}

/** A table's columns from their shares of its width. Each key is worded under `prefix`. */
export const columnsOf = (prefix, shares, { t }, numeric = []) =>
  Object.entries(shares).map(([key, share]) => ({
    label: t(`${prefix}.${key}`),
    share,
    numeric: numeric.includes(key),
  }));

export const cellOf = (text, lines) => [{ text: String(text ?? ''), lines }];

/** Whether the user left out none of the records that `pick` takes from a journal. Only then may the page say "none". */
export const sharesAll = ({ journal, unfiltered }, pick) => pick(journal).length === pick(unfiltered).length;

export const ofAllDays = (part) => (journal) => journal.days.flatMap((day) => day[part]);
