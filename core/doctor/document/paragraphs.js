/** The parts that there are, joined. */
export const list = (parts, separator = ', ') => parts.filter(Boolean).join(separator);

/** Says that there is nothing to tell. @returns {import('./fit.js').Paragraph} */
export const nothing = (text) => ({ text, quiet: true, lines: 2 });

/** With only a space, two of "Ibuprofen 400" would read as 400 2. */
export const medicineWithAmount = (name, amount) => list([name, amount], /\d$/.test(name) ? ', ' : ' ');
