// The one text matcher. Foods, symptoms, medicines and the user's own words are each an index of phrases for it.
import { dictionaryForms, grammarOf } from './grammar.js';
import { foldWords } from './words.js';

/**
 * @typedef {object} Phrase
 * @property {string} form Folded, with one space between its words.
 * @property {any} meaning Whatever the index was given for it.
 *
 * @typedef {object} Match
 * @property {any} meaning
 * @property {number} length In words.
 * @property {boolean} inflected
 * @property {boolean} joined The text has spaces where the phrase has none: "blue berries".
 */

/** Folded, with punctuation as spaces: "Goat’s-milk" and "goats milk" are one phrase. */
export const phraseForm = (text) =>
  foldWords(text)
    .replace(/\d+|&/g, ' $& ')
    .replace(/[-–,.;:!?()/+"'’ ]{2,}|[-–,.;:!?()/+"'’]/g, ' ')
    .trim();

/**
 * Phrases by their letters alone, so that spaces and hyphens do not matter. Of two with the same letters the first wins.
 * @param {[string, any][]} entries A phrase and its meaning. A * at either end of a word stands for any letters.
 */
export function phraseIndex(entries, language) {
  const texts = entries.map((entry) => entry[0].toLowerCase());
  const meanings = entries.map((entry) => entry[1]);
  for (const [letters, respelled] of grammarOf(language).respellings) {
    texts.forEach((text, at) => {
      if (!text.includes(letters)) return;
      texts.push(text.replaceAll(letters, respelled));
      meanings.push(meanings[at]);
    });
  }

  const index = { language, phrases: new Map(), openings: new Set(), stems: [], byInitial: new Map() };
  // Folding one long text is several times quicker than folding each phrase.
  const forms = texts.length > 0 ? phraseForm(texts.join('|')).split('|') : [];
  forms.forEach((padded, at) => {
    const phrase = { form: padded.trim(), meaning: meanings[at] };
    if (padded.includes('*')) {
      index.stems.push({ ...phrase, pattern: new RegExp(`^${phrase.form.replaceAll('*', '.*')}$`) });
      return;
    }
    let letters = '';
    for (const word of phrase.form.split(' ')) {
      if (letters) index.openings.add(letters);
      letters += word;
    }
    if (index.phrases.has(letters)) return;
    index.phrases.set(letters, phrase);
    if (!index.byInitial.has(letters[0])) index.byInitial.set(letters[0], []);
    index.byInitial.get(letters[0]).push(letters);
  });
  return index;
}

/** The phrase that is the whole of a text. @returns {Phrase | undefined} */
export const phraseNamed = ({ phrases }, text) => phrases.get(phraseForm(text).replace(/[ |*]/g, ''));

// The full stop of "Dr. Pepper" ends nothing.
const goesOn = (words, at) => !words[at].pause || (words[at].pause === '.' && /^[A-Z][a-z]$/.test(words[at - 1].text));

/** The phrases that start at `words[start]`: the longest first, and an exact one before an inflected. @returns {Match[]} */
export function phrasesAt({ language, phrases, openings, stems }, words, start) {
  const { agrees, and, small } = grammarOf(language);
  const matches = [];
  let open = [{ letters: '', inflected: false }];
  for (let at = start; open.length > 0 && at < words.length && (at === start || goesOn(words, at)); at++) {
    const { key, hyphenated } = words[at];
    const length = at - start + 1;
    const stillOpen = [];
    for (const form of dictionaryForms(key, language)) {
      for (const before of open) {
        const letters = before.letters + form;
        const inflected = before.inflected || (form !== key && !and.has(key));
        if (openings.has(letters) ? agrees || !inflected : length === 1 && !inflected)
          stillOpen.push({ letters, inflected });

        const phrase = phrases.get(letters);
        if (!phrase) continue;
        const joined = length > 1 && !hyphenated && phrase.form.split(' ').length < length;
        const byChance =
          joined && words.slice(start, at + 1).some((word) => word.key.length < 2 || small.has(word.key));
        if (!byChance) matches.push({ meaning: phrase.meaning, length, inflected, joined });
      }
    }
    open = stillOpen;
  }
  for (const { pattern, meaning } of stems) {
    if (pattern.test(words[start].key)) matches.push({ meaning, length: 1, inflected: true, joined: false });
  }
  return matches.sort((a, b) => b.length - a.length || a.inflected - b.inflected);
}

/** The longest phrase at each place in turn. A word that starts none gives `{word}` with no meaning. */
export function phrasesIn(index, words) {
  const found = [];
  for (let at = 0; at < words.length;) {
    const [match] = phrasesAt(index, words, at);
    found.push({ word: words[at], meaning: match?.meaning });
    at += match?.length ?? 1;
  }
  return found;
}
