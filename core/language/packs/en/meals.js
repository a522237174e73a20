export default {
  roles: {
    number: 'one two three four five six seven eight nine ten twelve dozen half quarter couple few several',
    unit: `x g gr gram gramme kg kilo ml cl dl l litre liter oz fl_oz ounce lb pound tbsp tbs tsp tablespoon teaspoon spoon
      spoonful cup mug glass bottle pint shot bowl plate slice piece pc portion serving helping handful handfull scoop pinch
      dash splash drizzle dollop knob sip bite bag pack packet pot tub carton square rasher sprig bunch stalk`,
    plain: `grilled chargrilled roast roasted baked boiled hardboiled steamed poached fried airfried sauteed seared broiled
      braised stewed blanched microwaved toasted cooked uncooked raw scrambled mashed pureed puree whipped melted blended
      sliced chopped diced cubed grated shredded minced ground crushed peeled pitted halved cut rolled puffed flaked milled
      soaked squeezed pressed brewed filtered drained rinsed shelled steel_cut slow air pan oven grill sunny_side_up
      over_easy rib_meat fresh freshly frozen thawed defrosted chilled iced ice warm warmed cold homemade home made organic local
      seasonal plain natural pure simple classic original regular normal ordinary standard traditional real ripe unripe
      young baby new mini tiny small medium large big jumbo extra double single whole thin thick long short size sized inch
      light lite lean skinless boneless seedless skin bone unsalted salted unsweetened sweetened lightly soft hard firm
      smooth crunchy tender juicy mild dark green white red yellow black brown purple pink golden wild farmed free_range
      grass_fed virgin refined low reduced full high semi skim skimmed fat lowfat nonfat fat_free low_sugar reduced_sugar
      zero_sugar low_salt sodium zero diet decaffeinated caffeine_free still sparkling mineral wholegrain wholemeal
      multigrain grain quick old_fashioned fillet filet breast leg thigh drumstick loin tenderloin shoulder shank chop
      cutlet joint strip chunk cube ring stick spear floret leaf leaves head heart kernel flake wedge zest root clove
      side served topped added only just approx about around total each more then also again mixed assorted
      breakfast brunch lunch dinner supper snack meal morning afternoon evening today ate eaten drank allergens
      atlantic pacific alaskan scottish irish english british`,
    vague: `sauce dip spread paste powder mix blend topping filling stuffing stuffed filled glazed coated seasoned spiced
      spicy hot sweet sour salty savoury creamy cheesy buttery fruity nutty meaty milky lemony minty peppery sugary
      chocolatey flavour flavoured style instant ready takeaway takeout restaurant canteen bar ball patty puff crisp chip
      crunch crust bake dish food drink shake dessert pudding treat platter special supreme deluxe protein fibre fiber energy
      bbq barbecue italian french greek mexican indian chinese thai asian american spanish turkish swiss mediterranean
      pulse spirit digestive kidney rind germ crap mere hack pain better bitter butcher butterfly mother father grandma gran friend kitchen market
      cooking shallow picked packed muscle current starter
      loaf own_juice in_juice out_of_date to_date date_night digestive_enzyme lemon_balm`,
    smoked: 'smoked',
    dried: 'dried cured dehydrated',
    pickled: 'pickled',
    canned: 'canned tinned tin can_of',
    treated: 'fermented aged matured mature marinated preserved crispy deep_fried candied',
    leftover: 'leftover reheated warmed_up yesterday’s from_yesterday last_night’s from_last_night day_old',
    vegan: 'vegan plant_based dairy_free non_dairy',
    meatless: 'vegetarian meatless meat_free mock',
    glutenFree: 'gf',
    free: 'free',
    instead: 'instead_of in_place_of not hold_the',
  },
  names: {
    'soft-drink': 'ginger beer, root beer, cream soda, orange squash, cordial',
    chicken: 'corn-fed chicken, rotisserie chicken, hen',
    'chicken bread-roll': 'chicken burger',
    'turkey bread-roll': 'turkey burger',
    'fish bread-roll': 'fish burger',
    'chicken-nuggets': 'chicken tenders, chicken fingers, chicken goujons, popcorn chicken',
    beef: 'brisket, pot roast, short ribs, beef ribs',
    steak: 'filet mignon, T-bone, prime rib',
    sausage: 'kielbasa, chipolata, bangers, brats',
    fish: 'butterfish, mahi mahi, flounder, grouper, whiting, hoki',
    tuna: 'albacore, ahi',
    'fish-and-chips': 'fish n chips',
    egg: 'deviled eggs, devilled eggs, chicken egg, hen’s egg, duck egg',
    cheese: 'pepper jack, Monterey Jack, Colby, Muenster, Asiago, string cheese, cheese curds, Red Leicester, queso',
    parmesan: 'parm, parmigiano reggiano',
    cream: 'half and half, clotted cream, whipping cream',
    tomato: 'beef tomato, plum tomato, grape tomato, Roma tomato, vine tomato',
    'tomato-sauce': 'pasta sauce, spaghetti sauce, pizza sauce',
    'bell-pepper': 'orange pepper, romano pepper, pointed pepper',
    chilli: 'habanero, chipotle pepper, poblano, banana pepper, chile',
    'salt black-pepper': 'salt and pepper, salt pepper',
    garlic: 'garlic cloves, cloves garlic, cloves of garlic',
    celery: 'celery ribs',
    cauliflower: 'cauliflower rice, riced cauliflower, cauli',
    zucchini: 'zucchini noodles, zoodles, courgetti',
    squash: 'spaghetti squash, kabocha',
    lettuce: 'greens, salad greens, spring mix, butter lettuce, cos, mesclun, lettuce wrap',
    'brussels-sprouts': 'Brussels',
    mushrooms: 'portobello, cremini, chestnut mushrooms, enoki',
    beans: 'lima beans, mung beans, black-eyed peas, adzuki beans, navy beans, haricot beans',
    chickpeas: 'garbanzo, gram flour, chana, chickpea pasta',
    lentils: 'lentil pasta',
    mangetout: 'snap peas, sugar snaps',
    vegetables: 'water chestnuts, crudités',
    potato: 'spuds, russet',
    chips: 'tater tots, home fries',
    apple: 'Granny Smith, Pink Lady, Braeburn, Honeycrisp',
    'orange-juice': 'OJ',
    coffee: 'coffee beans',
    vanilla: 'vanilla bean',
    espresso: 'macchiato, ristretto',
    'black-tea milk': 'chai latte, milk tea',
    'matcha milk': 'matcha latte',
    'turmeric milk': 'turmeric latte, golden milk',
    'black-tea': 'oolong, Darjeeling, Assam',
    'herbal-tea': 'hibiscus tea, lemon balm tea, tulsi tea',
    water: 'hot water',
    'hot-chocolate': 'hot cocoa',
    cocktail: 'mixed drink, margarita, mimosa, hard seltzer',
    pizza: 'margarita pizza, pizza margarita',
    'fruit-salad': 'fruit cocktail, fruit cup',
    whisky: 'scotch',
    'egg sausage breading': 'Scotch egg',
    beer: 'pale ale, porter, shandy',
    bread: 'English muffin, crumpet, whole wheat toast, wheat bread',
    'bread-roll': 'hamburger bun, burger bun, hot dog bun, bap',
    'gluten-free-bread': 'GF bread, GF toast, gluten-free toast',
    'gluten-free-pasta': 'GF pasta, gluten-free spaghetti',
    flatbread: 'roti, chapati, paratha, lavash',
    cornmeal: 'grits, corn tortilla, arepa',
    sandwich: 'sub, hoagie, sarnie, butty',
    'peanut-butter': 'PB',
    'bread peanut-butter jam': 'PB&J, PBJ',
    jam: 'jelly',
    sweets: 'jelly beans, lollipop, candy corn, breath mint',
    'gummy-sweets': 'gummies, gummy, wine gums',
    chocolate: 'choc, choco, chocolate chips, chocolate truffles, chocolate egg, Easter egg',
    biscuits: 'graham crackers, ginger nuts, ginger snaps',
    cake: 'gateau, Swiss roll, coffee cake',
    pastry: 'pie, tart, Danish, turnover',
    'croissant chocolate': 'pain au chocolat',
    'chocolate custard': 'chocolate pudding',
    'rice-flour': 'rice paper, rice paper rolls',
    'pastry dried-fruit': 'mince pie',
    milk: 'semi skimmed',
    'chilli-con-carne': 'bowl of chilli, beef chilli',
    crisps: 'bag of chips',
    'baked-beans bread': 'beans on toast',
    crumble: 'apple crisp, cobbler',
    semolina: 'cream of wheat',
    oats: 'porridge oats',
    pasta: 'ziti, orzo, farfalle, rotini, orecchiette, vermicelli, angel hair, mac',
    'egg-pasta': 'udon',
    'fried-noodles': 'lo mein',
    'macaroni-cheese': 'macaroni and cheese, mac cheese',
    'spring-rolls': 'egg roll',
    sushi: 'California roll, sushi roll',
    kebab: 'kabob, donner',
    'vegetable-soup': 'veggie soup, veg soup',
    'meat-substitute': 'veggie sausage, veggie mince, vegan nuggets, vegan chicken nuggets, veggie nuggets',
    'plant-yoghurt': 'coconut yoghurt, oat yoghurt, almond yoghurt',
    'olive-oil': 'EVOO',
    guacamole: 'guac',
    avocado: 'avo',
    'fish-sauce': 'nam pla',
    'baking-powder': 'cream of tartar',
  },
  allergies: { milk: 'dairy casein', gluten: 'coeliac celiac', nuts: 'treenut' },
};
