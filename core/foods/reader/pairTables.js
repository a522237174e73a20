// What one food's name does to that of its neighbour.

const NOT_BEEF = 'poultry pork veal lamb goat rabbit game fish seafood';
export const ANIMALS = `beef ${NOT_BEEF}`;
const ROOTS = 'sweet-potato beetroot parsnip carrot swede celeriac cassava';
const PLANTS = 'fruit vegetables nuts seeds';

// These only name a shape after one of the foods beside them: a tuna steak is no beef, and oat flour no wheat.
export const SHAPES = {
  steak: `${NOT_BEEF} ham cooked-ham minced-meat cauliflower cabbage celery soya tofu`,
  'steak-tartare': NOT_BEEF,
  'minced-meat': 'soya',
  juice: PLANTS,
  jam: PLANTS,
  tea: 'herbs berries caraway anise turmeric cinnamon lemongrass liquorice rose-hip sea-buckthorn apple',
  oil: `${PLANTS} fish`,
  wheat: `${PLANTS} rice oats millet quinoa buckwheat rye barley chestnut potato tapioca cassava teff sorghum`,
  milk: 'nuts seeds coconut peas spelt tiger-nuts',
  butter: 'nuts seeds coconut apple',
  cream: 'cashew oats',
  'creme-fraiche': 'cashew oats',
  cheese: 'cashew',
  chips: `${ROOTS} fruit zucchini halloumi polenta`,
  crisps: `${ROOTS} fruit kale lentils`,
  'mashed-potato': `${ROOTS} fruit cauliflower pumpkin broccoli spinach peas chestnut`,
  pasta: 'sweet-potato seaweed',
  burger: 'fish seafood beans halloumi falafel',
  cake: 'meat fish seafood leek onion bell-pepper potato',
  biscuits: 'meat leek spinach',
  crumble: 'meat cheese tofu',
  stew: 'fruit',
  sandwich: 'ice-cream biscuits',
};

const BAKES = 'cake cheesecake brownie biscuits pastry apple-pie banana-bread cinnamon-roll ice-cream';

// Beside these, such a food is only a flavour: cherry cola, Milka Alpenmilch.
export const FLAVOURED = {
  'soft-drink': 'fruit',
  'sports-drink': 'fruit',
  'energy-drink': 'fruit',
  cola: 'fruit vanilla',
  sweets: 'fruit',
  'gummy-sweets': 'fruit cola',
  'chewing-gum': 'fruit mint',
  chocolate: 'milk',
  'protein-powder': BAKES,
  whey: BAKES,
  'protein-bar': BAKES,
  'cereal-bar': BAKES,
  yoghurt: 'cheesecake apple-pie tiramisu',
  crisps: 'prawn-cocktail',
};

// Dishes that can be made of anything, with what is left of the usual recipe once the text says what that is.
export const OPEN_DISHES = {
  sandwich: 'bread',
  smoothie: '',
  'mixed-salad': '',
  stew: '',
  skewers: '',
  carpaccio: '',
  sorbet: 'sugar',
  crumble: 'wheat butter sugar',
  'four-cheese-pizza': 'mozzarella gorgonzola parmesan fontina',
  croquettes: 'breading',
  empanada: 'pastry',
  quiche: 'pastry egg cream cheese',
  ravioli: 'egg-pasta',
  tortellini: 'egg-pasta',
};
// Any dish loses its usual meat or fish to one of these: lentil lasagne, Wiener Schnitzel vom Schwein.
export const MAIN_FOODS = `${ANIMALS} soya tofu seitan beans lentils chickpeas spinach celery kohlrabi halloumi paneer`;
// These lose it to whatever they are named for.
export const NAMED_FOR_FILLING =
  'tacos burrito enchiladas fajitas kebab gyros shawarma goulash paella geschnetzeltes sushi';
// A salad with chicken is still a salad, but a sandwich with jam is a jam sandwich.
export const FILLED_BY_LIST = ['sandwich', 'smoothie'];

const PLANT_MILKS = 'plant-milk oat-milk rice-milk soya-milk almond-milk coconut-milk';
const GRAINS = 'spelt buckwheat millet quinoa rice brown-rice amaranth teff';

// A usual ingredient, and the foods that take its place in a dish named for them: spelt pancakes, oat latte.
export const STAND_INS = {
  wheat: `${GRAINS} rye oats sweetcorn cornmeal lentils chickpeas`,
  oats: `${GRAINS} semolina`,
  milk: PLANT_MILKS,
  egg: 'quail-egg egg-yolk egg-white tofu',
};
// In these, the milk is also replaced after "with": porridge with water.
export const COOKED_IN_MILK = ['porridge', 'rice-pudding', 'semolina-pudding', 'latte', 'cappuccino'];
export const STAND_INS_AFTER_WITH = { milk: `${PLANT_MILKS} water` };
// A drink is named for its milk by the plant alone.
export const STAND_INS_FOR_DRINKS = { milk: `${PLANT_MILKS} oats almond soya coconut rice` };
