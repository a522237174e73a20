import { foodById } from '../foods/index.js';
import { isTreatment } from '../foods/reader/lexicon.js';
import { findMentions, foodsOf } from '../foods/reader/mentions.js';
import { detectLanguage } from '../foods/reader/terms.js';
import { grammarOf } from '../language/grammar.js';
import { splitWords } from '../language/words.js';
import { CAUTIONS, DIETS, REFERRALS } from './concerns.js';
import { EVERYDAY_WORDS } from './everydayWords.js';
import { CATEGORY_WORDS, INTENTS, MEAL_WORDS, NONE_OF, TURNS_DOWN } from './intents.js';

/**
 * @typedef {object} Question
 * @property {(intent: keyof typeof INTENTS) => boolean} asks
 * @property {string[]} present The foods asked about.
 * @property {string[]} absent The foods to do without.
 * @property {string[]} unrated What seems to be a food and is not on the list, as it was written.
 * @property {boolean} cured A food is said to be smoked, pickled or the like, and the list has no such form of it.
 * @property {keyof typeof REFERRALS} [referral]
 * @property {(keyof typeof CAUTIONS)[]} cautions
 * @property {typeof DIETS} diets
 * @property {string} [meal]
 * @property {string} [category]
 */

const CATEGORY_FOODS = ['fruit', 'vegetables', 'spices', 'sweets'];
const BARE_NAME_WORDS = 3;
const LONGEST_NAME_WORDS = 5;
const LONGEST_REFUSAL_WORDS = 4;
const UNWANTED = new RegExp(`\\b(?:${NONE_OF}\\w+|\\w+ free\\b|fleisch(?:los|frei))`, 'g');

const keysOf = (words) => words.map((word) => word.key).join(' ');
const turnsDown = (words, index) =>
  TURNS_DOWN.test(keysOf(words.slice(Math.max(0, index + 1 - LONGEST_REFUSAL_WORDS), index + 1)));

/** Whether the question asks what to eat, and not about a food that it names. */
export const wantsIdeas = ({ asks }) => asks('ideas') && !asks('instead') && !asks('why');

const firstMatch = (patterns, text) => Object.keys(patterns).find((name) => patterns[name].test(text));

/** Each unknown word together with the unknown words and foods that touch it: "chicken nuggets". */
function unknownPhrases({ words, mentions, unknown }) {
  const inFood = (index) => mentions.some(({ start, end }) => start <= index && index < end);
  const belongs = (index) => unknown.includes(index) || inFood(index);
  const phrases = [];
  for (const index of unknown) {
    if (phrases.at(-1)?.end > index) continue;
    let [start, end] = [index, index + 1];
    while (belongs(start - 1) && !words[start].pause) start -= 1;
    while (belongs(end) && !words[end].pause) end += 1;
    phrases.push({ start, end });
  }
  return phrases.filter(({ start, end }) => end - start <= LONGEST_NAME_WORDS);
}

/** Whether a phrase may be a food: it is listed with one, or it may turn a mild one into something else. */
function standsAmongFoods(phrase, { words, mentions }, language) {
  const inside = mentions.filter(({ start }) => phrase.start <= start && start < phrase.end);
  if (inside.length > 0) return inside.every(({ foodId }) => foodById(foodId).listRating !== 'avoid');
  const [plainWith] = grammarOf(language).with;
  const joins = (key) =>
    key === plainWith || ['and', 'or', 'of', 'articles'].some((kind) => grammarOf(language)[kind].has(key));
  const linked = (from, to) =>
    to - from <= 2 && words[to].pause !== '.' && words.slice(from, to).every(({ key }) => joins(key));
  return mentions.some((food) =>
    food.end <= phrase.start ? linked(food.end, phrase.start) : linked(phrase.end, food.start),
  );
}

/** @param {string} locale The language to assume where the words do not tell. @returns {Question} */
export function understand(message, locale) {
  const { language } = detectLanguage(message, locale);
  const text = keysOf(splitWords(message));
  const asks = (intent) => INTENTS[intent].test(text);
  const read = findMentions(message, language, {
    isOrdinary: (key) => EVERYDAY_WORDS.has(key),
    // "I can't eat tomato" keeps it out of ideas, but does not take it off a pizza that is asked about.
    takesAway: wantsIdeas({ asks }) ? turnsDown : undefined,
  });
  const { words } = read;
  // "Which fruit can I eat?" asks about a category, and not about the food of that name.
  const mentions = read.mentions.filter(({ foodId }) => !CATEGORY_FOODS.includes(foodId));
  const found = { ...read, mentions };

  const aboutFood = words.length <= BARE_NAME_WORDS || asks('aboutFood') || asks('instead');
  const unrated = unknownPhrases(found)
    .filter((phrase) => (mentions.length > 0 ? standsAmongFoods(phrase, found, language) : aboutFood))
    .filter(({ start }) => !grammarOf(language).without.has(words[start - 1]?.key))
    .map(({ start, end }) =>
      words
        .slice(start, end)
        .map((word) => word.text)
        .join(' '),
    );
  const isCured = (index) => isTreatment(words[index]?.role);
  const cured = mentions.some(({ start, end }) =>
    [start - 1, end, end + 1].some(
      (at) => isCured(at) && !mentions.some((other) => other.start <= at && at < other.end),
    ),
  );

  return {
    asks,
    ...foodsOf(mentions),
    unrated: [...new Set(unrated)],
    cured,
    referral: firstMatch(REFERRALS, text),
    cautions: Object.keys(CAUTIONS).filter((name) => CAUTIONS[name].test(text)),
    diets: DIETS.filter((diet) => diet.words.test(text)),
    meal: firstMatch(MEAL_WORDS, text),
    category: firstMatch(CATEGORY_WORDS, text.replace(UNWANTED, '')),
  };
}
