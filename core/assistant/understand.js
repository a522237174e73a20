import { foodById } from '../foods/index.js';
import { isTreatment } from '../foods/reader/lexicon.js';
import { foodsOf } from '../foods/reader/mentions.js';
import { grammarOf, isLink } from '../language/grammar.js';
import { medicineClassesIn } from '../language/medicines.js';
import { hasUnreadSigns } from './accounting.js';
import { soundsLikeEmergency } from './emergency.js';
import { readMessage } from './readMessage.js';

/**
 * @typedef {object} Question
 * @property {boolean} emergency It holds a clear sign of one.
 * @property {boolean} understood Every word is accounted for as part of a harmless question.
 * @property {boolean} isQuestion
 * @property {(...names: string[]) => boolean} has Whether it has a phrase from one of these lists of the pack.
 * @property {(group: string) => string[]} named The lists of a group that it has phrases from.
 * @property {string[]} present The listed foods asked about.
 * @property {string[]} ownIds The user's own foods asked about.
 * @property {string[]} absent The foods to do without.
 * @property {string[]} unwanted The foods to keep out of suggestions.
 * @property {string[]} unwantedCategories
 * @property {string[]} unrated What seems to be a food and is not on the list, as it was written.
 * @property {string[]} unknown Other words that no list has.
 * @property {boolean} cured A food is said to be smoked, pickled or the like, and the list has no such form of it.
 * @property {boolean} namesMedicine
 * @property {string} [meal]
 * @property {string} [category]
 * @property {import('./readMessage.js').MessageReading} reading
 */

// "Which fruit can I eat?" asks about a category, and not about the food of that name.
const CATEGORY_FOODS = ['fruit', 'vegetables', 'spices', 'sweets'];
const LONGEST_UNKNOWN_NAME = 2;

const isCued = (word, name) => word.cues.some((cue) => cue.name === name);
// "A bad idea" asks for none.
const counts = (cue, _, cues) =>
  cue.name !== 'ideas' || !cues.some(({ name, start, end }) => name === 'good' && start <= cue.start && cue.end <= end);
const textOf = (words) => words.map(({ text }) => text).join(' ');

/** The unknown name in "Can I eat durian?": all that is stray, and the plain object of a lone question about eating. */
function unknownFood({ words, stray, unknown, mentions, language }) {
  const [first, last] = [unknown[0], unknown.at(-1)];
  const isOneName = stray.length === unknown.length && last - first < LONGEST_UNKNOWN_NAME;
  if (!isOneName || first === 0 || mentions.length > 0 || words.some(({ pause }) => pause)) return [];
  const opens = words[0].cues.some(({ group }) => group === 'asking') && !isCued(words[0], 'what');
  const isObject = !isLink(words[first - 1].key, language);
  return opens && isObject && words.some((word) => isCued(word, 'ofFood')) ? stray : [];
}

/** A food with the words beside it that may add anything to it: "spicy chicken". */
function openNames({ words, mentions }) {
  const isVague = (word) =>
    word?.role === 'vague' && word.cues.every(({ name, group }) => name === 'anyFood' || group === 'hints');
  return mentions.flatMap(({ start, end, foodId, excluded }) => {
    let [from, to] = [start, end];
    while (!words[from].pause && isVague(words[from - 1])) from -= 1;
    while (isVague(words[to]) && !words[to].pause) to += 1;
    const name = words.slice(from, to);
    return name.some(isVague) && !excluded && foodById(foodId).listRating !== 'avoid' ? textOf(name) : [];
  });
}

/** For each word, whether it is in the list after "without", "except" or "I don't like". */
function turnedDown({ words, language }) {
  const { without, and, or, articles } = grammarOf(language);
  let isOpen = false;
  return words.map((word, at) => {
    const isListed = word.inName || word.cues.some(({ group }) => group === 'categories');
    const goesOn = isListed || [and, or, articles].some((kind) => kind.has(word.key));
    isOpen = without.has(word.key) || isCued(word, 'refuses') || (isOpen && goesOn && word.pause !== '.');
    return isOpen || words[at + 1]?.role === 'free' || isCued(word, 'dairyFree') || isCued(word, 'vegetarian');
  });
}

/** @param {object} [own] The user's own words for foods. @returns {Question} */
export function understand(message, language, own) {
  const read = readMessage(message, language, own);
  const { words, cues } = read;
  const mentions = read.mentions.filter(
    ({ foodId, ownId }) => !ownId && foodById(foodId) && !CATEGORY_FOODS.includes(foodId),
  );
  const names = new Set(cues.filter(counts).map(({ name }) => name));
  const has = (...wanted) => wanted.some((name) => names.has(name));
  const inGroup = (wanted) => cues.filter(({ group }) => group === wanted);
  const isDown = turnedDown(read);
  const isInLongerName = ({ start, end }) =>
    mentions.some((food) => food.start <= start && end <= food.end && food.end - food.start > end - start);
  const categories = inGroup('categories').filter((cue) => !isInLongerName(cue));
  const newName = unknownFood(read);
  const emergency = soundsLikeEmergency(message);
  // DAO is also the body's own enzyme, so it counts only where it is taken.
  const namesMedicine = medicineClassesIn(message).some((kind) => kind !== 'dao' || has('take', 'worked'));

  return {
    emergency,
    understood: !emergency && read.stray.length === newName.length && !hasUnreadSigns(words, message),
    isQuestion:
      message.includes('?') ||
      isLink(words[0]?.key, read.language) ||
      cues.some(({ group }) => group === 'asking' || group === 'intents'),
    has,
    named: (group) => inGroup(group).map(({ name }) => name),
    ...foodsOf(mentions),
    ownIds: [...new Set(words.flatMap(({ ownId }) => ownId ?? []))],
    unwanted: mentions.flatMap(({ foodId, start, excluded }) => (excluded || isDown[start] ? foodId : [])),
    unwantedCategories: categories.flatMap(({ name, start }) => (isDown[start] ? name : [])),
    unrated: newName.length > 0 ? [textOf(newName)] : [...new Set(openNames({ words, mentions }))],
    unknown: read.unknown.map((at) => words[at].text),
    cured: mentions.some(({ start, end }) =>
      [start - 1, end, end + 1].some(
        (at) => isTreatment(words[at]?.role) && !mentions.some((other) => other.start <= at && at < other.end),
      ),
    ),
    namesMedicine,
    meal: inGroup('meals').at(-1)?.name,
    category: categories.find(({ start }) => !isDown[start])?.name,
    reading: read,
  };
}
