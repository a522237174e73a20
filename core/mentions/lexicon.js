import { distance } from 'fastest-levenshtein';
import { namesOf } from '../foods/allNames.js';
import { FOODS } from '../foods/index.js';
import { spellingsOf } from '../foods/nameIndex.js';
import { GRAMMAR } from './grammar.js';
import { splitWords } from './words.js';

const SHORTEST_STEM = 2;
const SHORTEST_MISREAD = 6;
const LONG_WORD = 10;

// Names that hold another food's name. As aliases, they would make a search for beer find soft drinks.
const MISLEADING_NAMES = {
  en: { 'soft-drink': ['ginger beer', 'root beer'], chicken: ['corn-fed chicken'], tomato: ['beef tomato'] },
  de: { chicken: ['Maishähnchen', 'Maispoularde'], tomato: ['Fleischtomate'] },
};

/** @typedef {{foodId: string, keys: string[], spelling: string}} Name */

const spellingOf = (words) => words.map((word) => word.text.toLowerCase()).join(' ');

function buildLexicon(language) {
  const byFirstWord = new Map();
  const singleWords = new Map();
  const spellings = new Map();
  for (const { id } of FOODS) {
    const names = [...namesOf(id, language), ...(MISLEADING_NAMES[language]?.[id] ?? [])];
    for (const name of names.flatMap((listed) => spellingsOf(listed, language))) {
      const words = splitWords(name);
      const keys = words.map((word) => word.key);
      if (!byFirstWord.has(keys[0])) byFirstWord.set(keys[0], []);
      byFirstWord.get(keys[0]).push({ foodId: id, keys, spelling: spellingOf(words) });
      if (keys.length === 1) singleWords.set(keys[0], id);
      for (const word of words) spellings.set(word.key, word.text);
    }
  }
  return { byFirstWord, singleWords, spellings };
}

const lexicons = {};
const lexiconOf = (language) => (lexicons[language] ??= buildLexicon(language));

/** The word itself, then the dictionary forms that it may be a plural or a case of. */
export function dictionaryForms(key, language) {
  const forms = GRAMMAR[language].endings
    .filter(([ending]) => key.endsWith(ending) && key.length - ending.length >= SHORTEST_STEM)
    .map(([ending, base]) => key.slice(0, -ending.length) + base);
  return [key, ...forms.filter((form) => form.length > SHORTEST_STEM || form === 'ou' || form === 'ei')];
}

/**
 * The longest food name that starts at `words[start]`. Of equally long ones, that which is spelled most alike.
 * @returns {{foodId: string, length: number, inflected: boolean} | null}
 */
export function nameAt(words, start, language) {
  const { byFirstWord } = lexiconOf(language);
  let best = null;
  for (const first of dictionaryForms(words[start].key, language)) {
    for (const { foodId, keys, spelling } of byFirstWord.get(first) ?? []) {
      const written = words.slice(start, start + keys.length);
      const fits = (word, at) => at === 0 || (!word.pause && dictionaryForms(word.key, language).includes(keys[at]));
      if (written.length < keys.length || !written.every(fits)) continue;
      const inflected = written.some((word, at) => word.key !== keys[at]);
      const score = 3 * keys.length + !inflected + (spellingOf(written) === spelling);
      if (!best || score > best.score) best = { foodId, length: keys.length, inflected, score };
    }
  }
  return best;
}

export const foodNamed = (key, language) => lexiconOf(language).singleWords.get(key);

/** The value under the key that a long word most likely was before OCR misread a letter or two of it. */
function nearestIn(dictionary, key) {
  if (key.length < SHORTEST_MISREAD) return undefined;
  let allowed = key.length >= LONG_WORD ? 2 : 1;
  let found;
  for (const [known, value] of dictionary) {
    if (known.length < SHORTEST_MISREAD || Math.abs(known.length - key.length) > allowed) continue;
    const errors = distance(key, known);
    if (errors <= allowed) [found, allowed] = [value, errors - 1];
  }
  return found;
}

export const misreadFood = (key, language) => nearestIn(lexiconOf(language).singleWords, key);

/** The word of a food's name that a misread word most likely was. A word that the list knows is left alone. */
export function intendedWord(key, language) {
  const { spellings } = lexiconOf(language);
  if (dictionaryForms(key, language).some((form) => spellings.has(form))) return undefined;
  const word = nearestIn(spellings, key);
  // OCR mistakes one letter for another. A word that is much longer or shorter is another word.
  return Math.abs(word?.length - key.length) <= 1 ? word : undefined;
}
