/** The rows of a text table: one a line, with `|` between its cells. */
export const readTable = (text) =>
  text
    .trim()
    .split('\n')
    .map((line) => line.split('|').map((cell) => cell.trim()));

/** A cell of names: the one to show, then its aliases. */
export const readNames = (cell) => cell.split(', ');
