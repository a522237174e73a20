import { phraseForm, phraseIndex } from './matcher.js';
import { spacedList } from './words.js';

/** @typedef {{group: string, name: string, size: number}} Listing A phrase's group and list, and its length in words. */

/** "can|may i" is "can i" and "may i". */
const spelledOut = (phrase) =>
  phrase
    .split(' ')
    .map((word) => word.split('|'))
    .reduce((starts, choices) => starts.flatMap((start) => choices.map((choice) => `${start} ${choice}`)));

/** The matcher's index of a pack's groups of lists. A phrase's meaning is every Listing that it has. */
export function packIndex(pack, language) {
  const byLetters = new Map();
  for (const [group, lists] of Object.entries(pack)) {
    for (const [name, list] of Object.entries(lists)) {
      const phrases = spacedList(list).flatMap(spelledOut);
      const letters = phraseForm(phrases.join('|')).replaceAll(' ', '').split('|');
      phrases.forEach((phrase, at) => {
        if (!byLetters.has(letters[at])) byLetters.set(letters[at], [phrase, []]);
        byLetters.get(letters[at])[1].push({ group, name, size: phrase.split(' ').length });
      });
    }
  }
  return phraseIndex([...byLetters.values()], language);
}
