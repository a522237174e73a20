import { hasAccent, splitWords } from '../../language/words.js';
import { markExcluded } from './negation.js';
import { settlePairs } from './pairs.js';
import { applyQualifiers } from './qualifiers.js';
import { termsAt } from './terms.js';

/**
 * @typedef {object} Mention
 * @property {string} foodId
 * @property {number} start The index of its first word.
 * @property {number} end The index after its last word.
 * @property {boolean} guessed Taken from a misspelt word or from part of a word, so the word may mean more.
 * @property {boolean} exact Its words are a name of this very food on the list.
 * @property {boolean} excluded The text says "without" it.
 * @property {string[]} lacks Usual ingredients that it does not have here, as the ham of a "jam sandwich".
 * @property {string} [company] That of its Term.
 * @property {boolean} [personal] The user said what its words mean, so no rule changes it.
 * @property {string} [ownId] The user's own food that it is an ingredient of.
 *
 * A word also has its `role`, if it has one, and `inName` if it is part of a food's name.
 * @typedef {import('../../language/words.js').Word & {role?: string, inName?: boolean, borrows?: string,
 *   isCompound?: boolean, ownId?: string}} ReadWord
 */

const SAYS_LITTLE = ['number', 'unit', 'plain', 'vague'];

/** In a compound, the part that says most about the food gives the word its role. */
function roleOf(terms) {
  if (terms.length < 2) return terms[0]?.role;
  const roles = terms.flatMap((term) => term.role ?? []);
  return roles.find((role) => !SAYS_LITTLE.includes(role)) ?? (roles.includes('vague') ? 'vague' : 'plain');
}

function scan(words, reading) {
  const found = [];
  const unknown = new Set();
  for (let start = 0; start < words.length;) {
    const { terms, length, unsure = false, meant } = termsAt(words, start, reading);
    const end = start + length;
    if (meant) Object.assign(words[start], { key: meant, misspelt: true });
    const guessed = unsure || words.slice(start, end).some((word) => word.misspelt);
    const role = roleOf(terms);
    const inName = terms.some((term) => term.foodIds);
    const borrows = terms.at(-1)?.borrows;
    for (const { foodIds = [], listed, company, ownId, personal } of terms) {
      const exact = Boolean(listed) && terms.length === 1 && !guessed;
      for (const foodId of foodIds)
        found.push({ foodId, start, end, guessed, exact, excluded: false, lacks: [], company, ownId, personal });
    }
    for (let at = start; at < end; at++) {
      Object.assign(words[at], { role, inName, borrows, isCompound: terms.length > 1, ownId: terms[0]?.ownId });
      if (guessed || (role === 'vague' && !reading.isOrdinary?.(words[at].key))) unknown.add(at);
    }
    start = end;
  }
  return { found, unknown };
}

/**
 * Finds the foods in running text: whole words, longest name first, in the text's own language before the others.
 * @param {string} text
 * @param {string} language One of FOOD_LANGUAGES.
 * @param {object} [options]
 * @param {(key: string) => boolean} [options.isOrdinary] More words that are no food, and are not reported as unknown.
 * @param {(words: ReadWord[], index: number) => boolean} [options.takesAway] Other words that count as "without".
 * @param {(key: string, language: string) => import('../../language/matcher.js').Phrase} [options.guess] What an unknown word may be.
 * @param {boolean} [options.printed] The text is from a menu.
 * @param {boolean} [options.listsFoods] A comma after "without onion" goes on with what the meal has.
 * @param {object} [options.own] From `personalWords`.
 * @returns {{words: ReadWord[], mentions: Mention[], unknown: number[]}} `unknown` indexes the words that may stand for
 *   food that was not found.
 */
export function findMentions(text, language, options = {}) {
  const words = splitWords(text);
  const reading = { ...options, language, accented: words.some(hasAccent) };
  const asWritten = scan(words, reading);
  // With its spelling put right, a word may complete a longer name: "peanut buttter".
  const { found, unknown } =
    words.length > 1 && words.some((word) => word.misspelt) ? scan(words, { ...reading, guess: undefined }) : asWritten;
  const context = { ...reading, words, unknown };
  markExcluded(found, context);
  const mentions = applyQualifiers(settlePairs(found, context), context).sort((a, b) => a.start - b.start);
  return { words, mentions, unknown: [...unknown].sort((a, b) => a - b) };
}

/** The distinct foods that the mentions put in, and those that they only take away. */
export function foodsOf(mentions) {
  const ids = (excluded) => new Set(mentions.filter((m) => m.excluded === excluded).map(({ foodId }) => foodId));
  const present = ids(false);
  return { present: [...present], absent: [...ids(true)].filter((id) => !present.has(id)) };
}
