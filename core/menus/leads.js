// Which dishes a scan leads with.
import { splitWords } from '../language/words.js';
import { dependsOnKind, isCondiment, isFilling, isFlavour, isMeatOrFish, isRecipe } from './dishKinds.js';

const MOST_LEADS = 3;

// What counts against a dish. A main course with a change or two still beats a side dish with none.
const COST = {
  verdict: { safe: 0, moderate: 2, unknown: 3, avoid: 3 },
  remaining: 8,
  remainingByKind: 4,
  noMainCourse: 5,
  // Among dishes with prices, it may be a stray line.
  noPrice: 3,
  strangeTitleWord: 3,
  titleFoodLeftOff: 3,
  change: 1,
  moderateFood: 1,
  strangeWord: 0.5,
};

const served = ({ kept }) => kept.filter(({ source }) => source !== 'possible').map(({ foodId }) => foodId);

const strangeInTitle = ({ original, unknownWords }) =>
  splitWords(original).filter(({ text }) => unknownWords.includes(text)).length;

/** The lower, the better a dish suits the user. @param {import('./orders.js').Order} order */
export function costOf(order, { verdicts }) {
  const { dish, parts, kept, leaveOff, remains, verdictAsOrdered } = order;
  const byKind = remains.filter((id) => dependsOnKind(id, verdicts)).length;
  return (
    COST.verdict[verdictAsOrdered] +
    COST.remaining * (remains.length - byKind) +
    COST.remainingByKind * byKind +
    COST.noMainCourse * Number(!served(order).some(isFilling)) +
    COST.noPrice * Number(!dish.priced) +
    COST.strangeTitleWord * strangeInTitle(dish) +
    COST.titleFoodLeftOff * parts.filter(({ foodId, inTitle }) => inTitle && leaveOff.includes(foodId)).length +
    COST.change * leaveOff.length +
    COST.moderateFood * kept.filter(({ rating }) => rating === 'moderate').length +
    COST.strangeWord * dish.unknownWords.length
  );
}

function mayLead(order, { verdicts, rate }) {
  const { dish, kept, leaveOff, remains, mayHoldAllergen } = order;
  const inHeading = dish.sectionFoods.filter((id) => !served(order).includes(id)).map((foodId) => rate({ foodId }));
  if (mayHoldAllergen || [...kept, ...inHeading].some(({ reactions }) => reactions.length > 0)) return false;
  // A plate of sardines holds only one food to avoid, but is nothing else.
  const isBulk = (id) => id === kept[0].foodId || isMeatOrFish(id);
  if (remains.some((id) => isBulk(id) && !dependsOnKind(id, verdicts))) return false;

  const substance = served(order).filter((id) => !isCondiment(id) && !isFlavour(id));
  // Toast with pâté, without the pâté, is nothing to order.
  const isHollow = leaveOff.length > 0 && kept.length === 1 && !isFilling(kept[0].foodId);
  // A garnish alone does not tell what a dish with a strange name is.
  const isKnown = strangeInTitle(dish) === 0 || substance.some((id) => isFilling(id) || isRecipe(id));
  return substance.length > 0 && isKnown && !isHollow && kept.some(({ rating }) => rating !== 'unrated');
}

/**
 * Up to three orders, best first. They are the `best` if no food to avoid remains in them. Only a menu with no such
 * dish leads with the `closest`.
 * @param {import('./orders.js').Order[]} orders From the lowest cost up.
 * @returns {{kind: 'best' | 'closest', leads: import('./orders.js').Order[]}}
 */
export function leadsAmong(orders, guest) {
  const candidates = orders.filter((order) => mayLead(order, guest));
  const fewest = Math.min(...candidates.map(({ remains }) => remains.length));
  const leads = candidates.filter(({ remains }) => remains.length === fewest).slice(0, MOST_LEADS);
  return { kind: fewest === 0 ? 'best' : 'closest', leads };
}
