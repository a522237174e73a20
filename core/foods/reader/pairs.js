// Two names side by side are often one food. Reading both would blame something that was not eaten.
import { grammarOf } from '../../language/grammar.js';
import { foodById } from '../catalogue.js';
import { identitiesOf, isKindOf } from '../relations.js';

const ANIMALS = 'poultry pork veal lamb game fish seafood';
const PLANTS = 'fruit vegetables nuts seeds';

// These only name a shape after one of the foods beside them: a tuna steak is no beef, and oat flour no wheat.
const SHAPES = {
  steak: `${ANIMALS} ham cauliflower soya`,
  'steak-tartare': ANIMALS,
  schnitzel: 'poultry veal soya celery kohlrabi',
  'minced-meat': 'soya',
  'chicken-wings': 'turkey duck cauliflower',
  'spare-ribs': 'lamb veal',
  juice: PLANTS,
  jam: PLANTS,
  oil: `${PLANTS} fish`,
  wheat: `${PLANTS} rice oats millet quinoa buckwheat rye barley chestnut potato tapioca cassava teff sorghum`,
  milk: 'nuts seeds coconut peas spelt tiger-nuts',
  butter: 'nuts seeds coconut apple',
  chips: 'fruit sweet-potato kale beetroot parsnip lentils',
  crisps: 'fruit sweet-potato kale beetroot parsnip lentils',
  'mashed-potato': 'sweet-potato cauliflower swede celeriac squash',
};

// Beside these, such a food is only a flavour: cherry cola, Milka Alpenmilch.
const FLAVOURED = {
  'soft-drink': 'fruit',
  'sports-drink': 'fruit',
  'energy-drink': 'fruit',
  cola: 'fruit vanilla',
  sweets: 'fruit',
  'gummy-sweets': 'fruit cola',
  'chewing-gum': 'fruit mint',
  chocolate: 'milk',
};

// Dishes that can be made of anything, with what is left of the usual recipe once the text says what that is.
const OPEN_DISHES = {
  sandwich: 'bread',
  smoothie: '',
  'mixed-salad': '',
  stew: '',
  skewers: '',
  carpaccio: '',
  sorbet: 'sugar',
  crumble: 'wheat butter sugar',
  tacos: 'cornmeal salsa',
  burrito: 'tortilla-wrap rice beans salsa',
  kebab: 'flatbread tomato onion yoghurt cumin',
  gyros: 'flatbread tzatziki tomato onion',
  fajitas: 'tortilla-wrap bell-pepper onion cumin chilli',
  goulash: 'onion paprika tomato',
  paella: 'rice tomato bell-pepper paprika',
  'chicken-fricassee': 'cream-sauce',
  geschnetzeltes: 'cream-sauce',
  'potato-gratin': 'cream cheese',
  croquettes: 'breading',
  empanada: 'pastry',
  quiche: 'pastry egg cream cheese',
  ravioli: 'egg-pasta',
  tortellini: 'egg-pasta',
  sushi: 'rice seaweed vinegar soy-sauce',
};
// A salad with chicken is still a salad, but a sandwich with jam is a jam sandwich.
const FILLED_BY_LIST = ['sandwich', 'smoothie'];

const isAmong = (foodId, kinds) => Boolean(kinds) && kinds.split(' ').some((kind) => isKindOf(foodId, kind));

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

/** The mentions without those that only name the kind, shape or flavour of their neighbour. */
export function settlePairs(mentions, context) {
  const { words, language, unknown, printed } = context;
  const dropped = new Set();
  for (let at = 1; at < mentions.length; at++) {
    const [first, second] = [mentions[at - 1], mentions[at]];
    if (first.personal || second.personal || first.excluded !== second.excluded) continue;
    const pair = pairOf([mentions[at - 2], first, second, mentions[at + 1]], context);
    if (!pair) {
      const goesOn = grammarOf(language).with.has(words[first.end].key) || words[first.end].pause === '.';
      if (goesOn && !printed && FILLED_BY_LIST.includes(first.foodId)) open(first, context);
      continue;
    }

    const { head, kind, listed } = pair;
    // Carrots with "vegetables" may well be more than carrots.
    if (foodById(head.foodId).basis === 'none' && isBareWordFor(head, kind)) unknown.add(head.start);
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
