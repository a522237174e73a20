import { grammarOf } from './grammar.js';

const SHORTEST_PART = 3;
// Among unknown letters a short name is mostly chance: the Eis in Gleis, the Aal in Saal.
const SHORTEST_LONE_PART = 4;
const LONGEST_WORD = 40;
// A part may lack the ending that it is listed with: Kirsch-saft, Nudel-auflauf.
const DROPPED_ENDINGS = ['e', 'n', 'en'];

/**
 * The phrases that a compound is made of, by the reading with the fewest parts. Where letters are left over, `whole` is
 * false and `meanings` has what can be told at its two ends.
 * @returns {{meanings: any[], whole: boolean, parts?: {meaning: any, from: number, to: number}[]}} A whole one has `parts`.
 */
export function compoundParts({ language, phrases }, key) {
  const { joints, shortWords } = grammarOf(language);
  if (joints.length === 0 || key.length > LONGEST_WORD) return { meanings: [], whole: false };

  const starts = [];
  function partsFrom(from) {
    if (starts[from]) return starts[from];
    const parts = [];
    for (let to = key.length; to > from + 1; to--) {
      const letters = key.slice(from, to);
      if (letters.length < SHORTEST_PART && !(to === key.length && shortWords.includes(letters))) continue;
      let phrase = phrases.get(letters);
      if (letters.length > SHORTEST_PART) {
        for (let at = 0; !phrase && at < DROPPED_ENDINGS.length; at++)
          phrase = phrases.get(letters + DROPPED_ENDINGS[at]);
      }
      if (phrase) parts.push({ meaning: phrase.meaning, from, to });
    }
    return (starts[from] = parts);
  }

  const readings = { [key.length]: [] };
  function readingFrom(from) {
    if (from in readings) return readings[from];
    let best = null;
    for (const part of partsFrom(from)) {
      for (const joint of ['', ...joints]) {
        const rest = key.startsWith(joint, part.to) && readingFrom(part.to + joint.length);
        if (rest && (!best || rest.length + 1 < best.length)) best = [part, ...rest];
      }
    }
    return (readings[from] = best);
  }

  const meaningsOf = (parts) => parts.map(({ meaning }) => meaning);
  if (readingFrom(0)) return { meanings: meaningsOf(readingFrom(0)), whole: true, parts: readingFrom(0) };

  const isLong = (part) => part?.to - part?.from >= SHORTEST_LONE_PART;
  const [first] = partsFrom(0);
  const head = isLong(first) && key.length - first.to >= SHORTEST_PART ? [first] : [];
  let from = head[0]?.to ?? SHORTEST_PART;
  // After unknown letters, a vowel more likely starts an ending than a name: the Enten of Komponenten.
  const mayStart = (at) => at === head[0]?.to || !'aeiou'.includes(key[at]);
  while (from < key.length && !(mayStart(from) && isLong(readingFrom(from)?.[0]))) from++;
  return { meanings: meaningsOf([...head, ...(readings[from] ?? [])]), whole: false };
}
