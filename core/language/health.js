import { LANGUAGES } from '../schema/choices.js';
import { compoundParts } from './compounds.js';
import { grammarOf } from './grammar.js';
import { phraseIndex, phrasesIn } from './matcher.js';
import de from './packs/de/health.js';
import en from './packs/en/health.js';
import ro from './packs/ro/health.js';
import { termsOf } from './termNames.js';
import { misspeltPhrase } from './typos.js';
import { spacedList, splitWords } from './words.js';

const PACKS = { en, ro, de };

// Most symptoms are a part of the body and a complaint, in either order: "stomach pain", "Magenschmerzen", "mă doare burta".
const SYMPTOM_OF = {
  head: { pain: 'headache', tight: 'headache', racing: 'headache', red: 'flushing' },
  belly: { pain: 'abdominalPain', swollen: 'bloating' },
  chest: { pain: 'chestPain', tight: 'chestPain' },
  throat: { swollen: 'throatSwelling', tight: 'throatSwelling', blocked: 'throatSwelling' },
  face: { swollen: 'faceSwelling', red: 'flushing' },
  lips: { swollen: 'faceSwelling' },
  tongue: { swollen: 'otherEmergency' },
  skin: { red: 'flushing' },
  limb: { pain: 'jointPain' },
  nose: { blocked: 'congestion', swollen: 'congestion' },
  heart: { racing: 'palpitations', pain: 'chestPain' },
  breath: { smelly: 'other', hard: 'breathingTrouble', tight: 'breathingTrouble', racing: 'breathingTrouble' },
};

const indexes = {};

/** Its meanings are `{group, name}`: a group of the pack, such as `symptoms`, and a list's name in it. */
export const healthIndex = (language) =>
  (indexes[language] ??= phraseIndex(
    [
      ...Object.entries(termsOf(language).symptom).map(([name, shown]) => [shown, { group: 'symptoms', name }]),
      ...Object.entries(PACKS[language]).flatMap(([group, lists]) =>
        Object.entries(lists).flatMap(([name, list]) => spacedList(list).map((word) => [word, { group, name }])),
      ),
    ],
    language,
  ));

function meaningsIn(words, language) {
  const index = healthIndex(language);
  const { small, without } = grammarOf(language);
  return phrasesIn(index, words).flatMap(({ word: { key }, meaning }) => {
    if (meaning) return meaning;
    if (small.has(key)) return without.has(key) ? {} : [];
    const compound = compoundParts(index, key);
    return compound.whole ? compound.meanings : (misspeltPhrase(index, key)?.meaning ?? {});
  });
}

function readIn(words, language) {
  const meanings = meaningsIn(words, language);
  const named = (group) => meanings.filter((meaning) => meaning.group === group).map(({ name }) => name);
  const pairs = named('parts').flatMap((part) =>
    named('complaints').flatMap((complaint) => (SYMPTOM_OF[part][complaint] ? [[part, complaint]] : [])),
  );
  // "Itchy skin" is itching, but "itchy throat" says more than the list does.
  const explained = ['skin', ...pairs.flat()];
  return {
    types: [...new Set([...named('symptoms'), ...pairs.map(([part, complaint]) => SYMPTOM_OF[part][complaint])])],
    whole: meanings.every(({ group, name }) => group === 'symptoms' || group === 'fillers' || explained.includes(name)),
  };
}

const LONGEST_NAME_WORDS = 30;

/**
 * The symptoms that a short text names, in any of the app's languages. `whole` says that it names nothing else.
 * Beside the listed types there are two for what the list lacks: `otherEmergency`, and `other` if it is harmless.
 * @returns {{types: string[], whole: boolean}}
 */
export function readSymptoms(text) {
  const words = splitWords(text).slice(0, LONGEST_NAME_WORDS);
  const types = [];
  for (const language of LANGUAGES) {
    const reading = readIn(words, language);
    if (reading.whole && reading.types.length > 0) return reading;
    types.push(...reading.types);
  }
  return { types: [...new Set(types)], whole: false };
}
