// A food's name can stand in a meal's text without the food. Its word then counts as unread, so the text is never safe.
// Menus and the assistant only warn, and keep such foods. The journal would blame them for a symptom.
import { grammarOf } from '../../language/grammar.js';
import { foodById } from '../catalogue.js';
import { identitiesOf, partsWithin } from '../relations.js';
import { SHAPES } from './pairTables.js';

const BORROWED = {
  // A flavouring of nuts, milk, fish or cocoa tends to hold the real thing.
  flavour: ['fruit', 'meat', 'dishes', 'alcohol'],
  purpose: ['dishes'],
};
const DISHES_THAT_ARE_SAUCES = ['bolognese', 'curry', 'thai-curry'];
// Other foods follow a dish's name as often as a maker's: "Beef Rendang rice".
const BRANDED = ['dairy', 'sweets', 'drinks', 'alcohol'];

const categoryOf = ({ foodId }) => foodById(foodId).category;
const following = (words, at) => (words[at] && !words[at].pause ? words[at] : undefined);
const isPossessive = ({ text }) => /^[A-Z].*['’]s$/.test(text);
const hasCapital = (word) => /^[A-ZÀ-Þ][a-zß-ɏ]/.test(word?.text ?? '');

/** The word beside it makes it a taste or a purpose: "chicken flavour crisps", "Erdbeergeschmack", "sos de pizza". */
function isBorrowed(mention, _, { words, language }) {
  const { headFirst, of } = grammarOf(language);
  const { start, end, foodId } = mention;
  const before = following(words, start) && words[start - (of.has(words[start - 1]?.key) ? 2 : 1)];
  const beside = headFirst ? before : following(words, end);
  const borrows = words[start].borrows ?? (!beside?.inName && beside?.borrows);
  return BORROWED[borrows]?.includes(categoryOf(mention)) && !DISHES_THAT_ARE_SAUCES.includes(foodId);
}

/** It only describes the food after it: "Suppengemüse", "cocktail sausages", "Hershey’s whey". */
function describesNext(mention, at, { words, mentions }) {
  const next = mentions[at + 1];
  if (next?.start === mention.start)
    return (
      words[next.start].isCompound &&
      (mention.company === 'describing' || (categoryOf(mention) === 'dishes' && categoryOf(next) !== 'dishes'))
    );
  const describes = mention.company === 'describing' || isPossessive(words[mention.end - 1]);
  return describes && following(words, mention.end)?.inName;
}

/** A general word is the list's food unless something else says what kind it is: "veggie chips", "Fingernudeln". */
function isOfAnotherKind({ foodId, start, end, guessed, company }, at, { words, mentions, unknown, language }) {
  const isGeneral = company === 'general';
  if (guessed && end === start + 1 && !words[start].misspelt) return isGeneral || foodId in SHAPES;
  if (!isGeneral) return false;
  const { headFirst, of } = grammarOf(language);
  const [before, next] = [mentions[at - 1], mentions[at + 1]];
  const afterOf = of.has(following(words, end)?.key);
  const isAfter = next?.start === end + afterOf && (afterOf || headFirst) && following(words, next.start)?.inName;
  const isBefore =
    !headFirst &&
    (before?.start === start || (before?.end === start && words[before.start].inName && following(words, start)));
  const kind = (isAfter && next) || (isBefore && before);
  if (!kind) return !headFirst && following(words, start) && unknown.includes(start - 1) && !words[start - 1].role;
  return categoryOf(kind) !== 'seasonings' && !identitiesOf(kind.foodId).some((id) => partsWithin(foodId).includes(id));
}

/** Capitals set a maker's name apart from the food after it: "Turkey Hill ice cream", "Taco John’s burrito". */
function isInProperName({ start, end }, at, { words, mentions, unknown, language }) {
  const [rest, next] = [following(words, end), mentions[at + 1]];
  if (grammarOf(language).nounsHaveCapitals || ![words[start], rest].every(hasCapital)) return false;
  if (!next || !unknown.includes(end) || rest.role) return false;
  const product = next.start === end + 1 && BRANDED.includes(categoryOf(next)) && following(words, next.start);
  return isPossessive(rest) || (product && !hasCapital(product));
}

/** What `findMentions` found in a meal's text, with its `language`, less the foods that only lend their name. */
export function withoutNamesakes(found) {
  const { words, mentions, unknown } = found;
  const lent = mentions.filter(
    (mention, at) =>
      !mention.personal &&
      !mention.excluded &&
      [isBorrowed, describesNext, isOfAnotherKind, isInProperName].some((test) => test(mention, at, found)),
  );
  if (lent.length === 0) return found;
  const kept = mentions.filter((mention) => !lent.includes(mention));
  const unread = new Set(unknown);
  for (const { start, end } of lent) {
    for (let at = start; at < end; at++) {
      unread.add(at);
      words[at].inName = kept.some((other) => other.start === start);
    }
  }
  return { ...found, mentions: kept, unknown: [...unread].sort((a, b) => a - b) };
}
