// Brands and other names that are the same in every language.
export default {
  roles: {
    // Shops, and makers whose name adds nothing to the food after it.
    plain: `aldi lidl tesco sainsbury’s asda waitrose morrisons m&s costco kirkland walmart kroger trader_joe’s whole_foods
      rewe edeka netto kaufland penny spar billa hofer migros coop alnatura demeter dm carrefour auchan mega_image profi
      heinz quaker kölln barilla de_cecco kerrygold lurpak arla weihenstephan landliebe milbona pilos napolact zuzu
      covalact galbani iglo frosta bonduelle birds_eye tilda chiquita dole hellmann’s thomy lavazza tchibo jacobs
      twinings teekanne`,
    // These say too little of what was eaten, or only look like a food.
    vague: `mcdonald’s burger_king taco_bell pizza_hut olive_garden red_lobster dairy_queen
      panda_express papa_john’s kfc subway starbucks dunkin domino’s nando’s greggs chick_fil_a
      cheesecake_factory kellogg’s nestlé kraft knorr maggi müller danone dr_oetker ben_&_jerry’s
      dunkin_donuts pita_pit pizza_express panera_bread krispy_kreme hamburger_helper noodles_&_company
      buffalo_wild_wings`,
    vegan: 'alpro violife daiya beyond impossible simply_v',
  },
  names: {
    chocolate: `Milka, Lindt, Lindor, Cadbury, Dairy Milk, Hershey, Toblerone, Ritter Sport, KitKat, Twix, Mars, Milky Way,
      Maltesers, Smarties, M&M, M&Ms, Kinder Bueno, Kinderriegel, Kinderschokolade, Duplo, Ghirardelli, Godiva, Yogurette`,
    'chocolate peanut': 'Snickers, Reese’s, Butterfinger, Baby Ruth',
    'chocolate hazelnut': 'Ferrero Rocher, Toffifee',
    'chocolate coconut': 'Bounty',
    'biscuits cocoa': 'Oreo, Oreos, Prinzenrolle',
    biscuits: 'Hobnobs, Biscoff, Belvita, Leibniz, McVitie’s, biscotti, cantuccini, petit beurre',
    wafers: 'Hanuta, Knoppers, Loacker',
    'gummy-sweets': 'Haribo, Katjes',
    sweets: 'Skittles, Starburst, Mentos, Tic Tac, Lifesavers, Jolly Rancher, Tootsie Roll, Maoam',
    crisps: 'Pringles, Lay’s, Lay’s chips, Ruffles, Kettle chips, Chio',
    'tortilla-chips': 'Doritos, Tostitos, Fritos, Sun Chips',
    'corn-cakes cheese': 'Cheetos, Wotsits',
    crackers: 'Ritz, Tuc, Triscuit, Wheat Thins, Cheez-It, Saltines',
    crispbread: 'Ryvita, Wasa',
    cereal: 'Cheerios, Weetabix, Special K, Shreddies, Chex, Kashi, Froot Loops, Lucky Charms, Coco Pops, Cini Minis',
    cornflakes: 'Frosties, Frosted Flakes',
    'puffed-rice': 'Rice Krispies',
    'cereal-bar': 'Nutrigrain, Nature Valley, Kind bar, Clif bar, Larabar, Corny',
    'cream-cheese': 'Philadelphia, Almette, Exquisa, Boursin',
    cheese: 'Babybel, Leerdammer, Maasdam, Havarti, Tilsiter, Jarlsberg',
    yoghurt: 'Activia, Actimel, Yakult, Chobani, Yoplait, Fage, Oikos',
    'ice-cream': 'Magnum, Cornetto, Häagen-Dazs, McFlurry',
    'oat-milk': 'Oatly',
    'meat-substitute': 'Quorn',
    cheeseburger: 'Big Mac, Quarter Pounder',
    burger: 'Whopper',
    'chicken-nuggets': 'McNuggets',
    sweetener: 'Splenda, Canderel, sucralose',
    coffee: 'Nescafé, Nespresso, cold brew',
    latte: 'latte macchiato, cortado, frappé, Frappuccino, café au lait, caffè latte',
    water: 'Evian, Volvic, Vittel, Dasani',
    'sparkling-water': 'Perrier, San Pellegrino, LaCroix, Gerolsteiner',
    cola: 'Dr Pepper, Spezi, Mezzo Mix',
    'soft-drink': 'Fanta, Sprite, 7 Up, Mountain Dew, Mello Yello, Mirinda, Irn-Bru, Almdudler, Bionade, Rivella',
    'sports-drink': 'Gatorade, Powerade, Lucozade, Isostar',
    'energy-drink': 'Red Bull, Monster Energy',
    juice: 'Capri-Sun, Tropicana, Cappy, Prigat, Santal',
    beer: `Heineken, Guinness, Carlsberg, Budweiser, Bud Light, Coors, Corona, Stella Artois, Beck’s, Peroni, Tuborg, Leffe,
      Staropramen, Paulaner, Erdinger, Krombacher, Augustiner, IPA, pilsner, pilsener`,
    'red-wine': `Merlot, Malbec, Cabernet, Cabernet Sauvignon, Shiraz, Syrah, Pinot Noir, Rioja, Chianti, Primitivo, Barolo,
      Tempranillo, Zinfandel, Lambrusco`,
    'white-wine': 'Chardonnay, Riesling, Sauvignon, Sauvignon Blanc, Pinot Grigio, Pinot Gris, Chablis, Moscato',
    wine: 'Pinot, Bordeaux',
    cocktail: `Hugo, Aperol, Aperol Spritz, Negroni, martini, caipirinha, daiquiri, piña colada, Cuba Libre, Bloody Mary,
      Moscow Mule, Lillet`,
    gin: 'G&T, gin tonic',
    vodka: 'Grey Goose, Smirnoff, Absolut Vodka, Finlandia',
    whisky:
      'Jack Daniel’s, Jameson, Wild Turkey, Famous Grouse, Red Label, Black Label, Johnnie Walker, Ballantine’s, Chivas, Jim Beam, Glenfiddich, J&B',
    rum: 'Bacardi, Captain Morgan, Havana Club',
    brandy: 'Metaxa, Hennessy, Courvoisier, Martell, calvados, armagnac',
    spirits: 'grappa, ouzo, raki, mezcal, soju',
    liqueur: 'Baileys, Jägermeister, Campari, Cointreau, Kahlúa, sambuca, Ramazzotti, Disaronno, Fernet',
    'fortified-wine': 'Cinzano',
    'wheat yeast mozzarella': 'pizza bianca',
    'cooked-ham': 'prosciutto cotto',
    'cured-ham': 'prosciutto crudo',
    bacon: 'guanciale',
    mozzarella: 'fior di latte, bocconcini',
    parmesan: 'grana',
  },
};
