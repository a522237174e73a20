// A phone prints without running scripts, so the page cannot measure itself. These are Helvetica's widths
// in ems, rounded up. Arial has the same, and Roboto is narrower.
const WIDTH_CLASSES = [
  [/\u00ad/, 0],
  [/[ijl'’]/, 0.26],
  [/[ \u00a0ftIț.,:;!/]/, 0.3],
  [/[r()-]/, 0.36],
  [/[cksșvxyz]/, 0.5],
  [/[w&]/, 0.73],
  [/[mM]/, 0.84],
  [/[W%@Ææœ—…→]/, 1.02],
  [/[A-ZÀ-ÞĂȘȚ]/, 0.76],
  [/[ -ÿă–·“”„]/, 0.57],
];
const WIDTH_OF_ANY_OTHER = 1.3;
const BOLD = 1.1;

const widths = new Map();
function widthOf(character) {
  if (!widths.has(character)) {
    widths.set(character, WIDTH_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? WIDTH_OF_ANY_OTHER);
  }
  return widths.get(character);
}

/**
 * Breaks text into lines of `ems` as a browser would.
 * @param {number} boldLength How much of its start is bold.
 * @returns {number[]} Where each line starts; no more than `most` of them.
 */
export function lineStarts(text, ems, boldLength, most = Infinity) {
  const starts = [0];
  let [index, line, word, wordStart] = [0, 0, 0, 0];
  for (const character of text) {
    const width = widthOf(character) * (index < boldLength ? BOLD : 1);
    if (character !== ' ' && line + width > ems) {
      // A word that is longer than a line breaks anywhere.
      if (wordStart <= starts.at(-1)) [wordStart, word] = [index, 0];
      if (starts.push(wordStart) >= most) break;
      line = word;
    }
    index += character.length;
    line += width;
    [word, wordStart] = character === ' ' ? [0, index] : [word + width, wordStart];
  }
  return starts;
}
