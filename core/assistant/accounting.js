// Danger can be told in endless ways, and a question about food in few. So the assistant does not look for danger to
// decide whether it may reassure: it looks for a harmless reason for every word, and one word without it is enough.
import { grammarOf, isLink, isSmallWord } from '../language/grammar.js';
import { HARMLESS_GROUPS } from '../language/questions.js';
import { isNumeral } from '../language/words.js';

/**
 * A word with all that was found on it.
 * @typedef {import('../foods/reader/mentions.js').ReadWord & {cues: import('../language/questions.js').Cue[]}} CuedWord
 */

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
  (holds(word, 'intents') && !holds(word, 'what', 'why', 'more'));
const asksOfFood = (word) => showsPurpose(word) || holds(word, 'asking', 'ofFood');
const isOfMeals = (word) =>
  isFood(word) || word.role || holds(word, 'eat', 'topic', 'diets', 'days', 'period', 'factors', 'worked');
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
    const asks =
      hasMark ||
      is(opener, 'opens') ||
      clause.some((word) => is(word, 'asks') || isIn(word, ['intents']) || holds(word, 'wants'));
    return { words: clause, asks, language, onlyNames: words.every(({ inName }) => inName) };
  });
}

/** Whether only other describing words, and small ones that `passes`, lie between a word and a food on one side of it. */
function reachesFood(words, from, step, passes) {
  for (let at = from + step; words[at] && Math.abs(at - from) <= LONGEST_DESCRIPTION; at += step) {
    if (isFood(words[at]) || holds(words[at], 'anything')) return true;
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
  const isPlainQuestion = asks && words.some(isFood) && words.some(showsPurpose);
  if (isPlainQuestion && !isNumeral(words[at]) && !holds(words[at], 'fitsBody', 'onlyHistamine')) return true;
  // "Red and white wine" is about wine. "Wine and red" may be about a face.
  return (
    reachesFood(words, at, 1, leadsOn) ||
    ((asks || headFirst) && reachesFood(words, at, -1, (key) => isSmall(key) && !and.has(key)))
  );
}

/** "I can't eat dairy" turns a food down, while "I can't eat or drink" does not. */
function refusesFood(at, { words, language }) {
  const next = words.slice(at).find((word) => !is(word, 'refuses') && !grammarOf(language).articles.has(word.key));
  return next ? next.inName || holds(next, 'categories', 'meals', 'same') : holds(words[0], 'what');
}

/**
 * Whether a "not" or "bad" belongs to the question about a food. After "if", or in a second sentence that runs on from the
 * question, it tells how things stand: "geht Reis wenn nichts mehr geht".
 */
function doubtsFood(at, { words, language }) {
  const before = words.slice(0, at);
  const isChoice = before.some(({ key }) => grammarOf(language).or.has(key));
  const isAsked = !isChoice && before.some(isFood) && before.some((word) => is(word, 'good'));
  const runsOn = isAsked && words.filter((word) => is(word, 'opens')).length > 1;
  if (runsOn || before.some((word) => holds(word, 'subordinate'))) return false;
  return words.some((word) => isFood(word) || holds(word, 'eat', 'ofFood'));
}

function isAccountedFor(word, at, clause, messageAsks) {
  const { words, asks, language } = clause;
  if (isIn(word, ['concerns'])) return false;
  // A word that was taken for a typing error may be a real one, so the question around it has to bear that out.
  if (
    word.misspelt &&
    !clause.onlyNames &&
    !(words.some(isFood) && words.some((other) => other !== word && asksOfFood(other)))
  )
    return false;
  if (word.inName) return true;
  // "If it is frozen" goes on about the food, and "since it started" about something else.
  if (holds(word, 'subordinate') && !words.slice(at + 1).some(isOfMeals)) return false;
  if (is(word, 'refuses')) return messageAsks && refusesFood(at, clause);
  // What was eaten is an event, unless it is the menu of a meal or the journal is being asked.
  if (is(word, 'ate')) return messageAsks && words.some((other) => holds(other, 'meals', 'lookUp'));
  // "Can an apple do this?" and "Is honey good for this?" point at something that the message does not name.
  const isAimedAt = at > 0 && holds(words[at - 1], 'circumstance') && !isLink(words[at - 1].key, language);
  if (is(word, 'pointing') && isAimedAt && !words.slice(at + 1).some(isOfMeals)) return false;
  if (is(word, 'pointing')) return words.some(showsPurpose) || (asks && words.some((other) => is(other, 'doubt')));
  if (isIn(word, HARMLESS_GROUPS) || isLink(word.key, language) || grammarOf(language).without.has(word.key))
    return true;
  if (is(word, 'speaker'))
    return words.some((other) => holds(other, 'eat', 'doing')) && !words.some((other) => is(other, 'doubt'));
  if (is(word, 'doubt') && asks && doubtsFood(at, clause)) return true;
  return describes(word) ? describesFood(at, clause) : Boolean(word.role);
}

/** A clause is there to tell of something else, unless it asks, leads up to a question about food, or only names one. */
function isRemark({ words, asks, language }, messageAsks) {
  if (asks || words.some(showsPurpose)) return false;
  if (messageAsks) return !words.some((word) => isFood(word) || holds(word, 'courtesy', 'doing'));
  const isOfName = (word) => isFood(word) || word.role || isNumeral(word) || isSmallWord(word.key, language);
  return !words.every((word) => isOfName(word) || holds(word, 'courtesy'));
}

/** The words of a message that have no harmless reason to be there. @param {CuedWord[]} words */
export function strayWords(words, message, language) {
  const clauses = clausesOf(words, message, language);
  const messageAsks = clauses.some(({ asks }) => asks);
  return clauses.flatMap((clause) =>
    isRemark(clause, messageAsks)
      ? clause.words
      : clause.words.filter((word, at) => !isAccountedFor(word, at, clause, messageAsks)),
  );
}

const PUNCTUATION = /^[\s.,;:!?¿¡()[\]/"'`´‘’“”„«»…*•·%–—\ufe0f-]*$/;

/** Whether something between the words is neither a word nor punctuation, and so was never read. */
export const hasUnreadSigns = (words, message) =>
  [...words, {}].some(({ from }, at) => !PUNCTUATION.test(message.slice(words[at - 1]?.to ?? 0, from)));
