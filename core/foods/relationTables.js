// How foods are related beyond their recipes. Each entry is a food and those directly below it.

/** Kinds of a food. The forms of a bare word, such as those of "vinegar", are its kinds without being repeated here. */
export const KINDS = {
  cheese: `cottage-cheese curd-cheese ricotta urda mascarpone burrata paneer butter-cheese gouda edam telemea halloumi
    goat-cheese fontina raclette mould-cheese raw-milk-cheese processed-cheese`,
  'aged-cheese': 'parmesan pecorino manchego emmental gruyere comte kashkaval provolone cheddar aged-gouda',
  'blue-cheese': 'gorgonzola roquefort',
  'mould-cheese': 'camembert brie',
  'goat-cheese': 'fresh-goat-cheese',
  milk: 'raw-milk lactose-free-milk goat-milk sheep-milk',
  yoghurt: 'greek-yoghurt fruit-yoghurt skyr',
  butter: 'cultured-butter',
  egg: 'quail-egg',
  fish: `tuna anchovies sardines mackerel herring trout salmon cod haddock hake pollock sea-bass sea-bream sole plaice turbot
    halibut monkfish swordfish red-mullet redfish carp zander perch pike catfish pangasius char eel tilapia`,
  'smoked-fish': 'smoked-trout smoked-salmon',
  seafood: 'prawns crab lobster crayfish mussels clams oysters scallops squid octopus',
  poultry: 'chicken turkey duck goose guinea-fowl quail ostrich',
  game: 'venison wild-boar pheasant pigeon partridge',
  offal: 'liver tripe',
  sausage: 'frankfurter mortadella leberkaese black-pudding liver-sausage head-cheese salami',
  salami: 'pepperoni chorizo',
  nuts: 'almond brazil-nut cashew hazelnut macadamia peanut pecan pine-nuts pistachio walnut',
  seeds: 'chia hemp-seeds pumpkin-seeds sunflower-seeds sesame poppy-seeds flaxseed',
  oil: 'coconut-oil pumpkin-seed-oil safflower-oil palm-oil nigella-oil walnut-oil sesame-oil flaxseed-oil mct-oil',
  berries: 'blackcurrant redcurrant cranberry lingonberry gooseberry goji-berry elderberry mulberry aronia acai',
  citrus: 'grapefruit pomelo lemon lime orange mandarin',
  mandarin: 'clementine',
  cherry: 'sour-cherry',
  plum: 'mirabelle',
  mushrooms: 'button-mushrooms porcini morels chanterelles oyster-mushrooms shiitake truffle',
  beans: 'white-beans kidney-beans black-beans borlotti-beans broad-beans',
  onion: 'white-onion spring-onion shallot',
  cabbage: 'red-cabbage savoy-cabbage chinese-cabbage',
  lettuce: 'iceberg-lettuce',
  chilli: 'jalapeno cayenne',
  pickles: 'gherkins',
  pumpkin: 'squash',
  radish: 'white-radish',
  herbs: 'coriander mint marjoram rosemary sage savory thyme tarragon lovage',
  bread: 'bread-roll baguette sourdough rye-bread spelt-bread gluten-free-bread flatbread focaccia bagel',
  pasta: 'egg-pasta spelt-pasta gluten-free-pasta',
  chocolate: 'white-chocolate',
  sweets: 'gummy-sweets liquorice marshmallow toffee nougat turkish-delight',
  syrup: 'maple-syrup agave-syrup golden-syrup',
  jam: 'marmalade',
  juice: 'cranberry-juice tomato-juice carrot-juice pineapple-juice',
  tea: 'white-tea mate fruit-tea matcha',
  'herbal-tea':
    'chamomile-tea peppermint-tea rooibos lime-blossom-tea sage-tea verbena-tea fennel-tea ginger-tea nettle-tea',
  water: 'still-water sparkling-water',
  'soft-drink': 'cola tonic-water',
  'plant-milk': 'oat-milk rice-milk soya-milk almond-milk',
  wine: 'red-wine white-wine rose-wine low-histamine-wine sparkling-wine fortified-wine mulled-wine',
  'sparkling-wine': 'champagne',
  spirits: 'vodka gin whisky tequila plum-brandy brandy rum',
  soup: `broth chicken-soup dumpling-soup vegetable-soup tomato-soup pumpkin-soup mushroom-soup potato-soup onion-soup
    garlic-soup lentil-soup pea-soup bean-soup minestrone fish-soup ciorba tripe-soup radauti-soup borscht gazpacho
    salmorejo miso-soup ramen pho`,
  'mixed-salad': `tomato-salad cucumber-salad coleslaw caesar-salad greek-salad caprese nicoise tuna-salad goat-cheese-salad
    tabbouleh`,
  ciorba: 'beef-ciorba chicken-ciorba meatball-ciorba',
};

/** Foods whose kinds are their whole category. */
export const WHOLE_CATEGORIES = ['meat', 'alcohol', 'fruit', 'vegetables'];

/** Words with several meanings, whose forms are no kinds of one food. */
export const AMBIGUOUS = ['pepper', 'steak', 'goat-cheese', 'stock'];

/** The same food cut, dried, frozen or pressed, where the list does not give it as an ingredient. */
export const PREPARED = {
  tomato: 'tomato-paste dried-tomatoes tomato-juice',
  orange: 'orange-juice',
  cranberry: 'cranberry-juice',
  grapes: 'raisins',
  plum: 'prunes',
  peas: 'split-peas',
  soya: 'tofu soya-milk',
  sweetcorn: 'cornmeal cornflakes',
  wheat: 'wheat-germ',
  cocoa: 'chocolate hot-chocolate',
  coffee: 'espresso decaf',
  egg: 'egg-white egg-yolk',
  milk: 'milk-powder',
  beef: 'steak',
  salmon: 'frozen-salmon smoked-salmon',
  cod: 'frozen-cod salt-cod',
  mint: 'peppermint-tea',
  nettles: 'nettle-tea',
};

/** Made from a food, but so changed that a reaction to the product says little of the food: wine is not grapes. */
export const PRODUCTS = {
  milk: `cheese yoghurt butter cream sour-cream creme-fraiche buttermilk kefir whey lactose white-chocolate hot-chocolate`,
  gluten: 'wheat spelt khorasan barley rye',
  barley: 'malt beer',
  soya: 'soy-sauce miso tempeh',
  pork: 'ham bacon salami lard',
  beef: 'aged-beef pastrami',
  trout: 'smoked-trout',
  fish: 'roe',
  cabbage: 'sauerkraut kimchi',
  cucumber: 'gherkins',
  grapes: 'wine',
  walnut: 'walnut-oil',
  almond: 'marzipan',
  coconut: 'coconut-oil',
  flaxseed: 'flaxseed-oil',
};

/** An allergy to one of a family, or to a kind or product of one, warns of them all. */
export const ALLERGY_FAMILIES = ['egg', 'milk', 'fish seafood', 'nuts', 'gluten oats', 'soya'];
