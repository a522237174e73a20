import { foodById } from '../foods/index.js';
import { isTreatment } from '../foods/reader/lexicon.js';
import { findMentions, foodsOf } from '../foods/reader/mentions.js';
import { grammarOf } from '../language/grammar.js';
import { declaredMentions, offeredMentions } from './choices.js';
import { isRecipe } from './dishKinds.js';
import { misreadName, respelled } from './misreadings.js';
import { removableMentions } from './removable.js';
import { hidesIngredients, hidesStock } from './vocabulary.js';

/**
 * @typedef {object} Part One food of a dish.
 * @property {string} foodId
 * @property {'printed' | 'likely' | 'offered' | 'possible'} source `likely` comes from a misread word or the heading,
 *   `offered` is a choice or an extra, and `possible` is a trace, or what a model expects of such a dish.
 * @property {boolean} inTitle
 * @property {boolean} removable The kitchen can leave it off.
 * @property {string} [phrase] The first food of the words that it belongs to. Mango chutney comes off as one.
 * @property {string[]} without Usual ingredients that it lacks here.
 *
 * @typedef {object} ReadDish A dish before any user's ratings. Scans store it, so its fields must stay readable.
 * @property {string} original Its title as printed.
 * @property {string} description
 * @property {string} [translation] The title in the user's language, where a model gave one.
 * @property {boolean} literal The title says no more than "this food, with those".
 * @property {Part[]} parts
 * @property {string[]} unknownWords
 * @property {string[]} sectionFoods Foods named in the heading above it, which it may hold too.
 * @property {boolean} [priced] A price was read beside it.
 * @property {boolean} doubtful It may hold more than was read.
 * @property {string[]} [marked] The foods that its allergen marks stand for. They are not rated or logged.
 * @property {boolean} [unreadMarks] It has, or may have, allergen marks beyond those.
 */

const MAX_TITLE_LENGTH = 120;
const SUREST_FIRST = ['printed', 'likely', 'offered', 'possible'];

/** One Part for each food. A food that is named twice comes off only if it does both times. */
function distinctParts(parts) {
  const ids = [...new Set(parts.map(({ foodId }) => foodId))];
  // A description that calls a beef ciorbă a ciorbă, or a soup, names no second dish.
  const isBaseOfAnother = (id) =>
    foodById(id).category === 'dishes' &&
    ids.some((other) => foodById(other).ingredients.includes(id) || (id === 'soup' && /-soup|ciorba/.test(other)));
  return ids
    .filter((id) => !isBaseOfAnother(id))
    .map((id) => {
      const same = parts.filter(({ foodId }) => foodId === id);
      const source = SUREST_FIRST.find((surest) => same.some((part) => part.source === surest));
      return { ...same[0], source, removable: same.every(({ removable }) => removable) };
    });
}

const unknownIn = ({ words, unknown, mentions }) =>
  words.filter(({ role }, at) => {
    const inName = mentions.some(({ start, end }) => start <= at && at < end);
    return unknown.includes(at) || (isTreatment(role) && !inName);
  });

function phraseOf(mention, text, language) {
  const { words, mentions } = text;
  const before = mentions[mentions.indexOf(mention) - 1];
  const goesOn =
    before &&
    (before.start === mention.start || !words[mention.start].pause) &&
    words.slice(before.end, mention.start).every(({ key }) => grammarOf(language).of.has(key));
  return goesOn ? phraseOf(before, text, language) : mention.foodId;
}

/** "Lamb with potatoes" can be said food by food. "Mussel soup" is no soup with mussels beside it. */
function isLiteral(title, language) {
  const { words, mentions } = title;
  const grammar = grammarOf(language);
  const [plainWith] = grammar.with;
  const firstWith = words.findIndex(({ key }) => key === plainWith);
  const adds = ({ key, pause, from }) =>
    key === plainWith || grammar.and.has(key) || (pause && from > words[firstWith]?.from);
  const isAdded = ({ start }, before) => words.slice(before.end, start + 1).some(adds);
  return (
    mentions.length > 0 &&
    unknownIn(title).length === 0 &&
    mentions.every((m, at) => !m.excluded && m.lacks.length === 0 && (at === 0 || isAdded(m, mentions[at - 1])))
  );
}

/**
 * @param {{title: string, description?: string, heading?: string}} texts
 * @param {{unsure?: Set<string>, doubtful?: boolean}} [scan] The words that OCR was unsure of, and whether it may have missed some.
 * @returns {ReadDish}
 */
export function readDish({ title, description = '', heading = '' }, language, { unsure, doubtful = false } = {}) {
  const guess = (key) => (unsure?.has(key) ? misreadName(key, language) : undefined);
  const [name, details, section] = [title, description, heading].map((text) =>
    findMentions(text, language, { printed: true, listsFoods: true, guess }),
  );
  const mentions = [...name.mentions, ...details.mentions];
  const { absent } = foodsOf(mentions);
  const sectionFoods = foodsOf(section.mentions).present.filter((id) => foodById(id).basis !== 'none');
  // "Rustica" under "Pizzas" is a pizza.
  const namesOwnKind = name.mentions.some(({ foodId }) => isRecipe(foodId));
  const sectionDish = section.mentions.length === 1 && !namesOwnKind ? sectionFoods.find(isRecipe) : undefined;

  const removable = removableMentions(name, details, language, sectionDish);
  const [offered, declared] = [offeredMentions(details, language), declaredMentions(details)];
  function partOf(mention) {
    const part = {
      foodId: mention.foodId,
      inTitle: name.mentions.includes(mention),
      without: [...mention.lacks, ...absent],
    };
    if (declared.includes(mention)) return { ...part, source: 'possible', removable: false };
    if (offered.includes(mention)) return { ...part, source: 'offered', removable: true };
    const phrase = phraseOf(mention, part.inTitle ? name : details, language);
    return { ...part, source: mention.guessed ? 'likely' : 'printed', removable: removable.has(mention), phrase };
  }
  const parts = mentions.filter(({ excluded }) => !excluded).map(partOf);
  if (sectionDish)
    parts.unshift({ foodId: sectionDish, inTitle: false, without: absent, source: 'likely', removable: false });

  return {
    original: [...respelled(title, language, unsure).replace(/[\s,/*|:&-]+$/, '')].slice(0, MAX_TITLE_LENGTH).join(''),
    description,
    literal: isLiteral(name, language),
    parts: distinctParts(parts),
    unknownWords: [...new Set([name, details].flatMap(unknownIn).map((word) => word.text))],
    sectionFoods,
    doubtful: doubtful || hidesIngredients(heading) || hidesStock(title),
  };
}
