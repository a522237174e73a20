// A food's name can stand in a meal's text without the food. Its word then counts as unread, so the text is never safe.
// Menus and the assistant only warn, and keep such foods. The journal would blame them for a symptom.
import { grammarOf } from '../../language/grammar.js';
import { foodById } from '../catalogue.js';

// A flavouring of nuts, milk, fish or cocoa tends to hold the real thing.
const IMITATED = ['fruit', 'meat', 'dishes', 'alcohol'];
// Other foods follow a dish's name as often as a maker's: "Beef Rendang rice".
const BRANDED = ['dairy', 'sweets', 'drinks', 'alcohol'];

const categoryOf = ({ foodId }) => foodById(foodId).category;
const following = (words, at) => (words[at] && !words[at].pause ? words[at] : undefined);
const hasCapital = (word) => /^[A-ZÀ-Þ][a-zß-ɏ]/.test(word?.text ?? '');

/** "Chicken flavour crisps", "Erdbeergeschmack", "aromă de rom" */
function isFlavour(mention, _, { words, language }) {
  const { headFirst, of } = grammarOf(language);
  const { start, end } = mention;
  const beside = headFirst ? words[start - (of.has(words[start - 1]?.key) ? 2 : 1)] : following(words, end);
  return (words[start].isFlavour || (beside?.isFlavour && !beside.inName)) && IMITATED.includes(categoryOf(mention));
}

/** A dish that says what something is for: "Suppengemüse", "taco seasoning". */
function isPurpose(mention, next, { words }) {
  if (categoryOf(mention) !== 'dishes' || !next) return false;
  if (next.start === mention.end) return next.foodId === 'spices' && !words[next.start].pause;
  return next.start === mention.start && words[next.start].isCompound && categoryOf(next) !== 'dishes';
}

/** Capitals set a maker's name apart from the food after it: "Turkey Hill ice cream". */
function isInProperName({ start, end }, next, { words, unknown, language }) {
  const rest = following(words, end);
  return (
    !grammarOf(language).nounsHaveCapitals &&
    next?.start === end + 1 &&
    BRANDED.includes(categoryOf(next)) &&
    [words[start], rest].every(hasCapital) &&
    unknown.includes(end) &&
    !rest.role &&
    Boolean(following(words, next.start)) &&
    !hasCapital(words[next.start])
  );
}

/** What `findMentions` found in a meal's text, with its `language`, less the foods that only lend their name. */
export function withoutNamesakes(found) {
  const { words, mentions, unknown } = found;
  const lent = mentions.filter(
    (mention, at) =>
      !mention.personal &&
      !mention.excluded &&
      [isFlavour, isPurpose, isInProperName].some((test) => test(mention, mentions[at + 1], found)),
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
