import { FOOD_LANGUAGES } from '../foods/allNames.js';
import { foodById } from '../foods/index.js';
import { cardFoods } from './cardFoods.js';
import { guestOf, withOwnFoods } from './guest.js';
import { costOf, leadsAmong } from './leads.js';
import { asPrinted, orderOf, requestFor } from './orders.js';
import { waiterRequest } from './waiterRequests.js';
import { dishName, dishReason } from './wording.js';

export const BEST_FIRST = ['safe', 'moderate', 'unknown', 'avoid'];

const severity = ({ verdict }) => BEST_FIRST.indexOf(verdict);

function cardOf(order, lead, guest, menuLanguage) {
  const request = { ...requestFor(order, guest, Boolean(lead)), allergies: guest.allergens };
  const foods = cardFoods(order, guest);
  return {
    name: dishName(order.dish, guest.language, menuLanguage),
    original: order.dish.original,
    verdict: order.verdict,
    reason: dishReason(order, guest),
    waiterAsk: waiterRequest(request, guest.language),
    waiterAskOriginal: waiterRequest(request, FOOD_LANGUAGES.includes(menuLanguage) ? menuLanguage : 'en'),
    // A 1.0 app logs these without showing them, so they must be certain.
    foodIds: foods.filter(({ expected, unsure }) => expected && !unsure).map(({ foodId }) => foodId),
    lead,
    verdictAsOrdered: order.verdictAsOrdered,
    leaveOff: order.leaveOff,
    remains: order.remains,
    foods,
  };
}

/**
 * Gives each dish the user's verdict and wording: first those to order, then the rest from safe to avoid. A dish that is
 * printed twice is listed once.
 * @param {{dishes: import('./readDish.js').ReadDish[], language: string}} menu
 * @param {import('../assistant/context.js').Context} context
 */
export function rateDishes({ dishes, language }, context) {
  const guest = guestOf(context);
  const distinct = new Map(dishes.map((dish) => [`${dish.original}|${dish.parts.map(({ foodId }) => foodId)}`, dish]));
  const orders = [...distinct.values()]
    .map((reading) => {
      const order = orderOf(withOwnFoods(reading, guest), guest);
      return { ...order, reading, cost: costOf(order, guest) };
    })
    .sort((a, b) => a.cost - b.cost);

  const { kind, leads } = leadsAmong(orders, guest);
  const others = orders
    .filter((order) => !leads.includes(order))
    .map((order) => (order.remains.length > 0 ? asPrinted(order) : order))
    .sort((a, b) => severity(a) - severity(b) || a.allergens.length - b.allergens.length);
  return [...leads, ...others].map((order) => ({
    ...cardOf(order, leads.includes(order) ? kind : null, guest, language),
    reading: order.reading,
  }));
}

/** 1.0 stored only a dish's certain foods. They can make its verdict worse, but are too little to make it better. */
function withoutReading(stored, guest, language) {
  const parts = (stored.foodIds ?? [])
    .filter(foodById)
    .map((foodId) => ({ foodId, source: 'printed', removable: false, without: [] }));
  const dish = { original: stored.original, translation: stored.name, parts, unknownWords: [], sectionFoods: [] };
  const today = cardOf(orderOf(dish, guest), null, guest, language);
  return parts.length > 0 && severity(today) > severity(stored) ? today : { ...today, ...stored };
}

/** A stored scan's dishes under the user's tolerances of today. `index` is each one's place in the stored scan. */
export function rateAgain({ dishes, language }, context) {
  // A later release may have read foods that this one's list lacks.
  const isReadable = ({ reading }) => reading?.parts.every(({ foodId }) => foodById(foodId));
  if (!dishes.every(isReadable)) {
    const guest = guestOf(context);
    return dishes.map((stored, index) => ({ ...withoutReading(stored, guest, language), lead: null, index }));
  }
  const readings = dishes.map(({ reading }) => reading);
  return rateDishes({ dishes: readings, language }, context).map((card) => {
    const index = readings.indexOf(card.reading);
    // A model's translation holds for as long as the request is the same.
    const { waiterAskOriginal } = card.waiterAsk === dishes[index].waiterAsk ? dishes[index] : card;
    return { ...card, waiterAskOriginal, index };
  });
}
