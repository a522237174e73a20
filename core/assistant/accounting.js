// Danger can be told in endless ways, and a question about food in few. So the assistant does not look for danger to
// decide whether it may reassure: it looks for a harmless reason for every word, and one word without it is enough.
import { grammarOf, isLink } from '../language/grammar.js';
import { isNumeral } from '../language/words.js';

/**
 * A word with all that was found on it.
 * @typedef {import('../foods/reader/mentions.js').ReadWord & {cues: import('../language/questions.js').Cue[]}} CuedWord
 */

const HARMLESS_GROUPS = ['asking', 'harmless', 'intents', 'meals', 'categories', 'diets', 'days'];
// The reader's other roles, such as smoked or leftover, can only be said of food. These fit a body too: red, thick, heart.
const DESCRIBING_ROLES = ['plain', 'vague', 'number', 'unit', 'idiom'];
const LONGEST_DESCRIPTION = 6;

const standing = (word) => word?.cues.filter(({ nested }) => !nested) ?? [];
const is = (word, ...names) => standing(word).some(({ name }) => names.includes(name));
const isIn = (word, groups) => standing(word).some(({ group }) => groups.includes(group));
const holds = (word, ...kinds) => word.cues.some(({ name, group }) => kinds.includes(name) || kinds.includes(group));

const isFood = (word) => word.inName || holds(word, 'categories', 'meals', 'anyFood');
const showsPurpose = (word) =>
  holds(word, 'eat', 'good', 'topic', 'says', 'meals', 'diets') ||
  (holds(word, 'intents') && !holds(word, 'what', 'why'));
const isCount = (word) => isNumeral(word) || word.role === 'number';
const describes = (word) => DESCRIBING_ROLES.includes(word.role) || isNumeral(word) || is(word, 'describes');

function clausesOf(words, message, language) {
  const clauses = [];
  for (const word of words) {
    if (word.pause || clauses.length === 0) clauses.push([]);
    clauses.at(-1).push(word);
  }
  return clauses.map((clause, at) => {
    const opener = clause.find((word) => !is(word, 'courtesy') && !isLink(word.key, language));
    const hasMark = message.slice(clause.at(-1).to, clauses[at + 1]?.[0].from).includes('?');
    const asks = hasMark || is(opener, 'opens') || clause.some((word) => is(word, 'asks') || isIn(word, ['intents']));
    return { words: clause, asks, language };
  });
}

/** Whether only other describing words, and small ones that `passes`, lie between a word and a food on one side of it. */
function reachesFood(words, from, step, passes) {
  for (let at = from + step; words[at] && Math.abs(at - from) <= LONGEST_DESCRIPTION; at += step) {
    if (isFood(words[at])) return true;
    if (!words[at].role && !describes(words[at]) && !passes(words[at].key, words[at - 1])) return false;
  }
  return false;
}

function describesFood(at, { words, asks, language }) {
  const { and, or, articles, headFirst } = grammarOf(language);
  const isSmall = (key) => isLink(key, language) || articles.has(key);
  // "A big bowl of rice", but not "rot vom Apfel".
  const leadsOn = (key, before) =>
    [and, or, articles].some((kind) => kind.has(key)) ||
    (isSmall(key) && (headFirst || before.role === 'unit' || isCount(before)));
  const next = words[at + 1];
  if (isCount(words[at]) && next && (next.role === 'unit' || holds(next, 'period'))) return true;
  if (words[at].role === 'unit' && at > 0 && isCount(words[at - 1])) return true;
  // "Red and white wine" is about wine. "Wine and red" may be about a face.
  return (
    reachesFood(words, at, 1, leadsOn) ||
    ((asks || headFirst) && reachesFood(words, at, -1, (key) => isSmall(key) && !and.has(key)))
  );
}

/** "I can't eat dairy" turns a food down, while "I can't eat or drink" does not. */
function refusesFood(at, { words, language }) {
  const next = words.slice(at).find((word) => !is(word, 'refuses') && !grammarOf(language).articles.has(word.key));
  return next ? next.inName || holds(next, 'categories') : holds(words[0], 'what');
}

function isAccountedFor(word, at, clause, messageAsks) {
  const { words, asks } = clause;
  if (isIn(word, ['concerns'])) return false;
  if (word.inName) return true;
  if (is(word, 'refuses')) return messageAsks && refusesFood(at, clause);
  // What was eaten is an event, unless it is the menu of a meal or the journal is being asked.
  if (is(word, 'ate')) return messageAsks && words.some((other) => holds(other, 'meals', 'lookUp'));
  // "Can an apple do this?" points at something that the message does not name.
  if (is(word, 'pointing')) return words.some(showsPurpose) || (asks && words.some((other) => is(other, 'doubt')));
  if (isIn(word, HARMLESS_GROUPS)) return true;
  if (is(word, 'speaker'))
    return words.some((other) => holds(other, 'eat', 'doing')) && !words.some((other) => is(other, 'doubt'));
  if (is(word, 'doubt') && asks && words.some((other) => isFood(other) || holds(other, 'eat'))) return true;
  return describes(word) ? describesFood(at, clause) : Boolean(word.role);
}

/** The words of a message that have no harmless reason to be there. @param {CuedWord[]} words */
export function strayWords(words, message, language) {
  const clauses = clausesOf(words, message, language);
  const messageAsks = clauses.some(({ asks }) => asks);
  return clauses.flatMap((clause) => clause.words.filter((word, at) => !isAccountedFor(word, at, clause, messageAsks)));
}

const PUNCTUATION = /^[\s.,;:!?¿¡()[\]/"'`´‘’“”„«»…*•·%–—\ufe0f-]*$/;

/** Whether something between the words is neither a word nor punctuation, and so was never read. */
export const hasUnreadSigns = (words, message) =>
  [...words, {}].some(({ from }, at) => !PUNCTUATION.test(message.slice(words[at - 1]?.to ?? 0, from)));
