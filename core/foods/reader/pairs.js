// Two names side by side are often one food. Reading both would blame something that was not eaten.
import { grammarOf, isLink } from '../../language/grammar.js';
import { isNumeral } from '../../language/words.js';
import { foodById } from '../catalogue.js';
import { identitiesOf, isKindOf, partsWithin } from '../relations.js';
import {
  ANIMALS,
  COOKED_IN_MILK,
  FILLED_BY_LIST,
  FLAVOURED,
  MAIN_FOODS,
  NAMED_FOR_FILLING,
  OPEN_DISHES,
  SHAPES,
  STAND_INS,
  STAND_INS_AFTER_WITH,
  STAND_INS_FOR_DRINKS,
} from './pairTables.js';

export const isAmong = (foodId, kinds) => Boolean(kinds) && kinds.split(' ').some((kind) => isKindOf(foodId, kind));

const touch = (first, second, words) =>
  Boolean(first && second) &&
  (first.start === second.start || (first.end === second.start && !words[second.start].pause));

/** Which of two neighbours is the food and which says what kind it is, or null if they are not tied together. */
function pairOf([before, first, second, after], { words, language }) {
  const grammar = grammarOf(language);
  if (second.start === first.end + 1 && grammar.of.has(words[first.end].key)) return { head: first, kind: second };
  if (!touch(first, second, words)) return null;
  const isOneWord = first.start === second.start || words[second.start].hyphenated;
  const inRow = (a, b) => touch(a, b, words) && a.start !== b.start;
  // Three foods in a row are a list with no commas.
  const listed = !isOneWord && (inRow(before, first) || inRow(second, after));
  return grammar.headFirst ? { head: first, kind: second, listed } : { head: second, kind: first, listed };
}

/** In "mozzarella cheese" the bare word adds nothing, and would bring the rating of its worst form. */
function isBareWordFor({ foodId: general }, { foodId: particular }) {
  if (identitiesOf(general).includes(particular)) return false;
  return [general, ...foodById(general).forms].some((id) => identitiesOf(particular).includes(id));
}

function open(dish, { unknown }) {
  const kept = OPEN_DISHES[dish.foodId].split(' ');
  dish.lacks = foodById(dish.foodId).ingredients.filter((id) => !kept.includes(id));
  unknown.add(dish.start);
}

function replaceIn(dish, { foodId }, standIns) {
  const isReplaced = (usual) => standIns[usual]?.split(' ').includes(foodId);
  dish.lacks.push(...partsWithin(dish.foodId).slice(1).filter(isReplaced));
}

function replaceMeatIn(dish, { foodId }) {
  if (!(foodId === 'vegetables' || isAmong(foodId, MAIN_FOODS) || isAmong(dish.foodId, NAMED_FOR_FILLING))) return;
  const parts = partsWithin(dish.foodId).slice(1);
  // Beans are in a chilli con carne anyway, and mince can be of any meat.
  if (parts.some((id) => isKindOf(id, foodId)) && foodId !== 'vegetables') return;
  const isUsual = (id) => isAmong(id, ANIMALS) || (['meat', 'minced-meat'].includes(id) && !isKindOf(foodId, 'meat'));
  dish.lacks.push(...parts.filter((id) => isUsual(id) && !isKindOf(foodId, id)));
}

/** The mentions without those that only name the kind, shape or flavour of their neighbour. */
export function settlePairs(mentions, context) {
  const { words, language, unknown, printed } = context;
  const dropped = new Set();
  for (let at = 1; at < mentions.length; at++) {
    const [first, second] = [mentions[at - 1], mentions[at]];
    if (first.personal || second.personal || first.excluded !== second.excluded) continue;
    const pair = pairOf([mentions[at - 2], first, second, mentions[at + 1]], context);
    if (!pair) {
      const between = words.slice(first.end, second.start + 1);
      const isOneProduct =
        mentions.length === 2 && !between.some(({ key, pause }) => pause === ',' || isLink(key, language));
      if (isOneProduct && isAmong(second.foodId, FLAVOURED[first.foodId]) && !between.some(isNumeral))
        dropped.add(second);
      const goesOn = grammarOf(language).with.has(words[first.end].key) || words[first.end].pause === '.';
      if (goesOn && !printed && FILLED_BY_LIST.includes(first.foodId)) open(first, context);
      if (goesOn && COOKED_IN_MILK.includes(first.foodId)) replaceIn(first, second, STAND_INS_AFTER_WITH);
      continue;
    }

    const { head, kind, listed } = pair;
    if (!listed) replaceIn(head, kind, foodById(head.foodId).category === 'drinks' ? STAND_INS_FOR_DRINKS : STAND_INS);
    if (!listed && foodById(head.foodId).category === 'dishes') replaceMeatIn(head, kind);
    // Vegetables beside tofu are more than the tofu.
    if (head.foodId === 'vegetables') continue;
    if (isBareWordFor(head, kind)) dropped.add(head);
    else if (isBareWordFor(kind, head) && !listed) dropped.add(kind);
    else if (head.foodId in OPEN_DISHES && !printed) open(head, context);
    else if (listed) continue;
    else if (isAmong(kind.foodId, FLAVOURED[head.foodId])) dropped.add(kind);
    else if (isAmong(head.foodId, FLAVOURED[kind.foodId])) dropped.add(head);
    else if (head.end - head.start === 1 && isAmong(kind.foodId, SHAPES[head.foodId])) {
      dropped.add(head);
      // A steak is the plain food, but a tartare or a jam is made with something.
      if (head.foodId !== 'steak') unknown.add(head.start);
    }
  }
  return mentions.filter((mention) => !dropped.has(mention));
}
