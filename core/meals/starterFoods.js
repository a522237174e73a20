// What a new user is offered before the journal knows their own foods: everyday ones that the list does not rate avoid.
const STARTERS = {
  en: {
    breakfast: 'porridge bread butter cornflakes milk oat-milk coffee herbal-tea apple blueberry honey cream-cheese',
    cooked: 'chicken beef rice potato pasta bread broccoli carrot zucchini lettuce cucumber olive-oil',
    snack: 'apple blueberry grapes rice-cakes crackers crisps almond yoghurt carrot coffee herbal-tea water',
  },
  de: {
    breakfast: 'bread bread-roll butter cream-cheese curd-cheese young-gouda oats milk honey apple coffee herbal-tea',
    cooked: 'potato pasta rice bread butter chicken beef carrot zucchini broccoli cucumber lettuce',
    snack: 'apple blueberry grapes rice-cakes crispbread curd-cheese yoghurt almond carrot coffee herbal-tea water',
  },
  ro: {
    breakfast: 'bread butter telemea urda milk yoghurt oats honey cucumber apple coffee herbal-tea',
    cooked: 'soup chicken pork polenta potato rice pasta bread cabbage carrot cucumber sour-cream',
    snack: 'apple pear grapes blueberry crackers yoghurt pumpkin-seeds almond bread coffee herbal-tea water',
  },
};

export function starterFoods(type, language) {
  const { cooked, [type]: ids = cooked } = STARTERS[language];
  return ids.split(' ').map((foodId) => ({ foodId, freeText: null }));
}
