// What the assistant may suggest, by food id. Each suggestion is checked against the user's ratings first,
// so foods that the list rates worse are offered only to those who tolerate them.

const ids = (list) => list.split(' ');

export const MEALS = {
  breakfast: [
    'porridge blueberry maple-syrup',
    'rice-cakes cream-cheese cucumber',
    'millet apple cinnamon',
    'cottage-cheese peach honey',
    'oats coconut-milk apricot',
    'egg bread butter',
    'quinoa blackberry chia',
    'cornflakes milk',
  ].map(ids),
  main: [
    'chicken rice zucchini',
    'quinoa pumpkin broccoli',
    'spelt-pasta bell-pepper ricotta',
    'polenta cottage-cheese kale',
    'salmon potato asparagus',
    'lamb roast-potatoes fennel',
    'rice-noodles pak-choi carrot',
    'millet cauliflower olive-oil',
    'turkey sweet-potato broccoli',
    'trout potato carrot',
    'beef rice bell-pepper',
  ].map(ids),
  snack: [
    'apple macadamia',
    'rice-cakes cream-cheese',
    'carrot cucumber',
    'blueberry coconut',
    'melon mozzarella',
    'grapes pumpkin-seeds',
    'banana almond',
  ].map(ids),
};

/** Ways of eating, with the categories and foods that each leaves out of suggestions. */
export const DIETS = {
  vegan: { categories: ['meat', 'fish', 'dairy'], foods: ['honey'] },
  vegetarian: { categories: ['meat', 'fish'], foods: [] },
  dairyFree: { categories: [], foods: ['milk'] },
  glutenFree: { categories: [], foods: ['gluten'] },
};

/** Foods that do the same job in a kitchen. */
export const SWAPS = [
  ['tomato dried-tomatoes tomato-sauce tomato-paste ketchup salsa', 'bell-pepper pumpkin beetroot carrot'],
  ['spinach rocket chard nettles', 'lambs-lettuce kale pak-choi lettuce'],
  ['aubergine mushrooms button-mushrooms porcini', 'zucchini bell-pepper artichoke'],
  ['avocado guacamole hummus mayonnaise aioli', 'cream-cheese ricotta olive-oil'],
  ['sauerkraut kimchi gherkins pickles', 'cabbage red-cabbage cucumber radish'],
  ['onion garlic leek shallot spring-onion', 'white-onion fennel celery'],
  ['beans white-beans kidney-beans chickpeas lentils soya tofu', 'quinoa millet pumpkin-seeds chicken'],
  ['strawberry raspberry berries', 'blueberry blackberry cherry redcurrant'],
  ['banana kiwi pineapple papaya mango pear plum', 'apple peach melon apricot'],
  ['orange mandarin clementine grapefruit citrus', 'peach nectarine pomegranate apple'],
  ['lemon lime vinegar wine-vinegar balsamic-vinegar cider-vinegar', 'spirit-vinegar cranberry-juice pomegranate'],
  [
    'cheese aged-cheese parmesan cheddar kashkaval blue-cheese mould-cheese feta',
    'mozzarella ricotta young-gouda cream-cheese',
  ],
  ['yoghurt greek-yoghurt fruit-yoghurt kefir sour-cream', 'curd-cheese cottage-cheese cream'],
  ['ham cured-ham cooked-ham bacon salami chorizo sausage cold-cuts smoked-meat', 'turkey chicken fresh-mince'],
  ['pork minced-meat packed-mince aged-beef liver offal', 'chicken turkey lamb fresh-mince'],
  ['fish counter-fish smoked-fish canned-fish tuna salmon seafood prawns', 'fresh-fish frozen-salmon frozen-cod trout'],
  ['egg egg-white', 'egg-yolk quail-egg chia'],
  ['wheat pasta egg-pasta couscous buckwheat', 'spelt-pasta rice-noodles rice millet'],
  ['bread bread-roll baguette sourdough crackers', 'rice-cakes corn-cakes spelt'],
  ['nuts walnut peanut cashew hazelnut almond sunflower-seeds', 'macadamia pistachio pumpkin-seeds brazil-nut'],
  ['chocolate cocoa chocolate-spread cake biscuits ice-cream', 'rice-pudding toffee dates coconut'],
  ['jam strawberry-jam marmalade', 'apricot-jam blueberry-jam honey'],
  [
    'pepper black-pepper chilli cayenne curry-powder mustard soy-sauce stock-cube',
    'sweet-paprika turmeric thyme basil',
  ],
  ['coffee espresso tea black-tea green-tea energy-drink hot-chocolate', 'rooibos peppermint-tea chamomile-tea'],
  [
    'alcohol wine red-wine white-wine beer cider spirits cola orange-juice',
    'grape-juice elderflower-cordial apple-juice',
  ],
  ['soya-milk oat-milk almond-milk rice-milk', 'coconut-milk milk'],
].map(([foods, instead]) => ({ foods: ids(foods), instead: ids(instead) }));
