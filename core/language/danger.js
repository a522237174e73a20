// Words for the body and what may be wrong with it. A pack's danger.js adds what people say in a fright to its health.js.
import { LANGUAGES } from '../schema/choices.js';
import { compoundParts } from './compounds.js';
import { healthIndex } from './health.js';
import { phrasesAt } from './matcher.js';
import { packIndex } from './packIndex.js';
import de from './packs/de/danger.js';
import en from './packs/en/danger.js';
import es from './packs/es/danger.js';
import fr from './packs/fr/danger.js';
import it from './packs/it/danger.js';
import ro from './packs/ro/danger.js';
import { misspeltPhrase } from './typos.js';

const PACKS = { en, ro, de, it, fr, es };
const OF_THE_BODY = ['signs', 'symptoms', 'parts', 'complaints'];

export const DANGER_LANGUAGES = Object.keys(PACKS);

const built = {};

const indexesOf = (language) =>
  (built[language] ??= [
    packIndex(PACKS[language], language),
    ...(LANGUAGES.includes(language) ? [healthIndex(language)] : []),
  ]);

function meaningAt(words, at, language) {
  const indexes = indexesOf(language);
  const [match] = indexes
    .flatMap((index) => phrasesAt(index, words, at))
    .sort((a, b) => b.length - a.length || a.inflected - b.inflected);
  if (match || !LANGUAGES.includes(language)) return match ?? { meaning: [], length: 1 };
  const { key } = words[at];
  const compound = compoundParts(healthIndex(language), key);
  const misspelt = () => indexes.flatMap((index) => misspeltPhrase(index, key)?.meaning ?? []);
  return { meaning: compound.whole ? compound.meanings : misspelt(), length: 1 };
}

/** @returns {(import('./packIndex.js').Listing & {start: number, end: number})[]} */
export function bodyWordsIn(words, language) {
  const found = [];
  for (let start = 0; start < words.length;) {
    const { meaning, length } = meaningAt(words, start, language);
    const end = start + length;
    for (const listing of [meaning].flat())
      if (OF_THE_BODY.includes(listing.group)) found.push({ ...listing, start, end });
    start = end;
  }
  return found;
}
