// The one typo matcher. Its callers differ only in the slips that they forgive.
import { distance } from 'fastest-levenshtein';

const MOST_ERRORS = 2;
const SOUNDS_ALIKE = /[aeiouy]{2}|[ckq]{2}|[csz]{2}|[dt]{2}|[bp]{2}|[fvw]{2}|[gj]{2}/;
const KEY_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';

export const swappedAt = (key, at) => key.slice(0, at) + key[at + 1] + key[at] + key.slice(at + 2);

function firstDifference(typed, meant) {
  let at = 0;
  while (at < typed.length && typed[at] === meant[at]) at++;
  return at;
}

const SLIPS = {
  doubled: (typed, meant) => typed === meant,
  swapped: (typed, meant, at) => swappedAt(typed, at) === meant,
  unfinished: (typed, meant) => meant.startsWith(typed),
  // An inner letter too few or too many, in a name that is not short.
  gap: (typed, meant, at) =>
    meant.length > 4 &&
    typed[at] &&
    meant[at] &&
    (typed.slice(at + 1) === meant.slice(at) || typed.slice(at) === meant.slice(at + 1)),
  // One error, but no wrong letter that neither the ear nor the thumb explains: a crowder is no chowder.
  likely: (typed, meant, at) =>
    distance(typed, meant) === 1 &&
    (typed.length !== meant.length ||
      [typed[at] + meant[at], meant[at] + typed[at]].some((two) => SOUNDS_ALIKE.test(two) || KEY_ROWS.includes(two))),
  one: (typed, meant) => distance(typed, meant) <= 1,
  two: () => true,
};

/**
 * The slips to forgive, likeliest first, each with the length that a word needs for it. In a short word one wrong
 * letter is another word: batter, butter, bitter.
 * @typedef {Partial<Record<keyof SLIPS, number>>} Forgiven
 */
export const TYPING_SLIPS = { doubled: 5, swapped: 5, one: 7 };

export const isOneSlipFrom = (typed, meant) =>
  SLIPS.one(typed, meant) || SLIPS.swapped(typed, meant, firstDifference(typed, meant));

const undoubled = (letters) => letters.replace(/(.)\1+/g, '$1');

/** The spellings that a word may have been meant for, by the likeliest slip that gives any. @param {Forgiven} forgiven */
export function spellingsMeant(key, spellings, forgiven) {
  const [shortest, longest, third, end] = [key.length - MOST_ERRORS, key.length + MOST_ERRORS, key[2], key.slice(-2)];
  const near = spellings.filter(
    (letters) =>
      letters.length >= shortest &&
      letters.length <= longest &&
      // So few errors leave the start or the end intact, which rules out most spellings without measuring them.
      (letters[2] === third || letters.endsWith(end) || key.length < 5) &&
      distance(key, letters) <= MOST_ERRORS,
  );
  const typed = undoubled(key);
  for (const slip in forgiven) {
    // A doubled letter makes a word no more distinct.
    if ((slip === 'one' || slip === 'likely' ? typed : key).length < forgiven[slip]) continue;
    const fitting = near.filter((letters) => {
      const meant = undoubled(letters);
      return SLIPS[slip](typed, meant, firstDifference(typed, meant));
    });
    if (fitting.length > 0) return fitting;
  }
  return [];
}

/**
 * The phrases of an index that a word may misspell. People rarely get the first letter wrong, and trusting it keeps
 * "pocket" from being rocket.
 * @returns {import('./matcher.js').Phrase[]}
 */
export function phrasesMeant({ phrases, byInitial }, key, forgiven = TYPING_SLIPS) {
  if (key.length < Math.min(...Object.values(forgiven))) return [];
  return spellingsMeant(key, byInitial.get(key[0]) ?? [], forgiven).map((letters) => phrases.get(letters));
}

export const misspeltPhrase = (index, key, forgiven) => phrasesMeant(index, key, forgiven)[0];
