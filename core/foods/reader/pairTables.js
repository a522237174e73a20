// What one food's name does to that of its neighbour.

const ANIMALS = 'poultry pork veal lamb game fish seafood';
const PLANTS = 'fruit vegetables nuts seeds';

// These only name a shape after one of the foods beside them: a tuna steak is no beef, and oat flour no wheat.
export const SHAPES = {
  steak: `${ANIMALS} ham minced-meat cauliflower soya`,
  'steak-tartare': ANIMALS,
  'minced-meat': 'soya',
  'chicken-wings': 'turkey duck cauliflower',
  'spare-ribs': 'lamb veal',
  'beef-roulade': `${ANIMALS} vegetables cake`,
  juice: PLANTS,
  jam: PLANTS,
  tea: 'herbs berries caraway anise turmeric cinnamon lemongrass liquorice rose-hip sea-buckthorn apple',
  oil: `${PLANTS} fish`,
  wheat: `${PLANTS} rice oats millet quinoa buckwheat rye barley chestnut potato tapioca cassava teff sorghum`,
  milk: 'nuts seeds coconut peas spelt tiger-nuts',
  butter: 'nuts seeds coconut apple',
  chips: 'flatbread bagel fruit sweet-potato kale beetroot parsnip lentils',
  crisps: 'fruit sweet-potato kale beetroot parsnip lentils',
  'mashed-potato': 'sweet-potato cauliflower swede celeriac pumpkin carrot parsnip broccoli spinach chestnut fruit',
};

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
  tacos: 'cornmeal salsa',
  burrito: 'tortilla-wrap rice beans salsa',
  kebab: 'flatbread tomato onion yoghurt cumin',
  gyros: 'flatbread tzatziki tomato onion',
  fajitas: 'tortilla-wrap bell-pepper onion cumin chilli',
  goulash: 'onion paprika tomato',
  'four-cheese-pizza': 'mozzarella gorgonzola parmesan fontina',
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
export const FILLED_BY_LIST = ['sandwich', 'smoothie'];

const PLANT_MILKS = 'plant-milk oat-milk rice-milk soya-milk almond-milk coconut-milk';
const GRAINS = 'spelt buckwheat millet quinoa rice brown-rice amaranth teff';

// A usual ingredient, and the foods that take its place in a dish named for them: spelt pancakes, oat latte.
export const STAND_INS = {
  wheat: `${GRAINS} rye oats sweetcorn cornmeal lentils chickpeas`,
  oats: `${GRAINS} semolina`,
  milk: PLANT_MILKS,
  pork: 'poultry chicken turkey veal soya vegetables celery kohlrabi',
  'minced-meat': 'vegetables spinach beans black-beans lentils chickpeas soya tofu halloumi fish salmon tuna',
};
// In these, the milk is also replaced after "with": porridge with water.
export const COOKED_IN_MILK = ['porridge', 'rice-pudding', 'semolina-pudding', 'latte', 'cappuccino'];
export const STAND_INS_AFTER_WITH = { milk: `${PLANT_MILKS} water` };
// A drink is named for its milk by the plant alone.
export const STAND_INS_FOR_DRINKS = { milk: `${PLANT_MILKS} oats almond soya coconut rice` };
