import { distance } from 'fastest-levenshtein';

// In a shorter word, one wrong letter is another word: ham, jam, yam.
const SHORTEST_FORGIVEN = 4;

const withNeighboursSwapped = (typed) =>
  Array.from(
    { length: typed.length - 1 },
    (_, at) => typed.slice(0, at) + typed[at + 1] + typed[at] + typed.slice(at + 2),
  );

/**
 * A test for names with a word that starts as `typed` does, but for one wrong, missing, extra or swapped letter.
 * It takes the `text` of an IndexedName. Null where `typed` is too short to forgive.
 */
export function typoTest(typed) {
  if (typed.length < SHORTEST_FORGIVEN) return null;
  const middle = Math.floor(typed.length / 2);
  const [head, tail] = [` ${typed.slice(0, middle)}`, typed.slice(middle)];
  const swaps = withNeighboursSwapped(typed);
  const swappedInMiddle = ` ${swaps[middle - 1]}`;
  const lengths = [typed.length - 1, typed.length, typed.length + 1];

  const startsAlike = (rest) =>
    swaps.includes(rest.slice(0, typed.length)) ||
    lengths.some((length) => distance(typed, rest.slice(0, length)) <= 1);

  return (text) => {
    // One error leaves one half intact, which rules out most names without measuring them.
    if (!text.includes(head) && !text.includes(tail)) return text.includes(swappedInMiddle);
    for (let space = 0; space >= 0; space = text.indexOf(' ', space + 1)) {
      if (startsAlike(text.slice(space + 1))) return true;
    }
    return false;
  };
}
