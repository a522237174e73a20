// Words beside a food that make it another food: smoked lamb, vegan cheese, eggs scrambled.
import { grammarOf, isLink } from '../../language/grammar.js';
import { phrasesAt } from '../../language/matcher.js';
import { foodById } from '../catalogue.js';
import { isKindOf, partsWithin } from '../relations.js';
import { lexiconOf } from './lexicon.js';
import { ANIMALS } from './pairTables.js';
import { isAmong } from './pairs.js';

// The list rates whole classes by these treatments.
const CLASSES = {
  smoked: { meat: 'smoked-meat', fish: 'smoked-fish' },
  dried: { meat: 'dried-meat' },
  pickled: { vegetables: 'pickles' },
  canned: { fish: 'canned-fish' },
};
// Without one thing, these are another food of the list.
const FREE_OF = {
  lactose: { milk: 'lactose-free-milk' },
  gluten: { bread: 'gluten-free-bread', 'bread-roll': 'gluten-free-bread', pasta: 'gluten-free-pasta' },
};
const LEFT_OUT = { vegan: ['meat', 'fish', 'dairy'], meatless: ['meat', 'fish'], alcoholFree: ['alcohol'] };
const IMITATIONS = {
  cheese: 'vegan-cheese',
  yoghurt: 'plant-yoghurt',
  milk: 'plant-milk',
  meat: 'meat-substitute',
  beer: 'alcohol-free-beer',
};

/** The indexes of the words that describe a mention: its own if it is a compound, those before it, and one after. */
function describing({ start, end }, words) {
  const describes = (word) => word?.role && !word.inName;
  const indexes = words[start].role ? [start] : [];
  for (let at = start; !words[at].pause && describes(words[at - 1]); at--) indexes.push(at - 1);
  // Between two foods, as where a line break stood for a comma, the word is taken for the second.
  let beyond = end + 1;
  while (words[beyond]?.role in LEFT_OUT && !words[beyond].pause) beyond++;
  const leadsOn = words[beyond] && !words[beyond].pause && (words[beyond].inName || words[end].pause);
  if (describes(words[end]) && !leadsOn) indexes.push(end);
  return indexes;
}

/** Diaries and labels put the adjective last: "rice, brown". */
function withAdjectiveAfter(mention, { words, language, unknown }) {
  const { start, end } = mention;
  const [next, beyond] = [words[end], words[end + 1]];
  if (!mention.exact || !next?.role || next.inName || (beyond?.inName && !beyond.pause)) return mention;
  if (next.pause && grammarOf(language).headFirst) return mention;
  const turned = [next, { ...words[start], pause: '' }, ...words.slice(start + 1, end)];
  const [match] = phrasesAt(lexiconOf(language), turned, 0);
  if (match?.length !== turned.length || match.joined || !match.meaning.listed) return mention;
  Object.assign(next, { role: undefined, inName: true });
  unknown.delete(end);
  return { ...mention, foodId: match.meaning.foodIds[0], end: end + 1, exact: false };
}

function imitation(mention, categories, { unknown }) {
  const isReplaced = (id) => categories.includes(foodById(id).category);
  if (!isReplaced(mention.foodId)) {
    const lacks = partsWithin(mention.foodId).filter(isReplaced);
    if (lacks.length > 0) unknown.add(mention.start);
    return [{ ...mention, lacks: [...mention.lacks, ...lacks] }];
  }
  const kind = Object.keys(IMITATIONS).find((id) => isKindOf(mention.foodId, id));
  if (!kind) unknown.add(mention.start);
  return kind ? [{ ...mention, foodId: IMITATIONS[kind], exact: false }] : [];
}

/** "Soya yoghurt" and "șnițel de soia" say vegan in other words. */
function isOfSoya({ foodId, start, end }, [before, after], { words, language }) {
  const { headFirst, of } = grammarOf(language);
  if (after?.foodId === 'soya' && after.start === end + 1 && of.has(words[end].key)) return true;
  // Soy chicken is chicken in soy sauce.
  if (isAmong(foodId, ANIMALS)) return false;
  return !headFirst && before?.foodId === 'soya' && before.end >= start && !words[before.end]?.pause;
}

const isMeat = ({ foodId }) => foodById(foodId).category === 'meat';

/** The key of LEFT_OUT that the words beside a mention amount to. */
function dietOf(mention, beside, neighbours, context) {
  const { words, language } = context;
  if (isOfSoya(mention, neighbours, context)) return 'vegan';
  const isApart = ({ start }) =>
    words
      .slice(Math.min(start, mention.start) + 1, Math.max(start, mention.start) + 1)
      .some(({ key, pause }) => pause === ',' || isLink(key, language));
  if (neighbours.some((other) => other?.excluded && other.foodId === 'alcohol' && !isApart(other)))
    return 'alcoholFree';
  return beside.map((at) => words[at].role).find((role) => role in LEFT_OUT);
}

/** The mentions as the words beside them change them. "Smoked" beside lamb adds a mention of smoked meat. */
export function applyQualifiers(mentions, context) {
  const { words } = context;
  let dietBefore;
  return mentions.flatMap((found, position) => {
    if (found.excluded || found.personal) return found;
    const neighbours = [mentions[position - 1], mentions[position + 1]];
    const freeForm = neighbours.map((other) => other?.excluded && FREE_OF[other.foodId]?.[found.foodId]).find(Boolean);
    if (freeForm) return { ...found, foodId: freeForm, exact: false };
    const mention = withAdjectiveAfter(found, context);
    const beside = describing(mention, words);
    if (beside.some((at) => words[at].role === 'glutenFree')) mention.lacks.push('gluten');
    // "Vegan chicken sausage" is one food, so the word reaches both names.
    const goesOn = dietBefore?.end === mention.start && !words[mention.start].pause && isMeat(neighbours[0]);
    const diet = dietOf(mention, beside, neighbours, context) ?? (goesOn ? dietBefore.diet : undefined);
    dietBefore = { diet, end: mention.end };
    if (diet) return imitation(mention, LEFT_OUT[diet], context);

    const { category, listRating } = foodById(mention.foodId);
    const classes = beside.flatMap((at) => {
      const foodId = listRating !== 'avoid' && CLASSES[words[at].role]?.[category];
      return foodId ? { ...mention, foodId, start: at, end: at + 1, exact: false } : [];
    });
    return [...classes, mention];
  });
}
