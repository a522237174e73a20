import { GRAMMAR, isSmallWord } from './grammar.js';
import { hasAccent, wordSet } from './words.js';

// Tripe, catfish, millet and mici, but far more often a belly, sleep, "my" and "small".
const MOSTLY_NOT_FOOD = wordSet('burtă somn mei mici');
const BEFORE_FOOD = wordSet('mânca mănânc mâncat consuma consum cu și sau fără despre');
// Typed without accents, pește (fish) is peste (over), and only the next word tells them apart.
const AFTER_PESTE = wordSet('noapte zi tot un o două trei câteva weekend care');

/**
 * Whether a word that is spelled like a food stands for something else here.
 * @param {{language: string, accented: boolean, printed: boolean}} reading `accented` says that the text has accents.
 */
export function onlyLooksLikeFood(words, index, { language, accented, printed }) {
  const [before, word, next] = [words[index - 1], words[index], words[index + 1]];
  // A lump in the throat is no dumpling.
  if (word.key === 'kloss' && next?.key === 'im') return true;
  const romanian = language === 'ro';
  if (romanian && BEFORE_FOOD.has(before?.key)) return false;
  if (romanian && MOSTLY_NOT_FOOD.has(word.key)) return !printed && index > 0 && !word.pause;

  // Pește, maïs and té are foods; peste, mais and te are not.
  if (!isSmallWord(word.key, language) || hasAccent(word)) return false;
  if (!next || next.pause || GRAMMAR[language].with.has(before?.key)) return false;
  return accented || !romanian || AFTER_PESTE.has(next.key) || /^\d/.test(next.key);
}
