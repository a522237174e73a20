export default {
  roles: {
    number: 'eins zwei drei vier fünf sechs sieben acht zehn halb viertel anderthalb paar einige',
    unit: `x g gr gramm kg kilo ml cl dl l liter el tl löffel esslöffel teelöffel glas gläser tasse becher flasche kanne
      teller schale schälchen schüssel scheibe stück stk st portion handvoll prise schuss schluck klecks kugel packung
      päckchen tüte tafel rippe bund zehe stange`,
    plain: `gegrillt gebraten angebraten gekocht gedämpft gedünstet gegart geschmort geröstet getoastet pochiert blanchiert
      püriert gestampft gehackt geschnitten gewürfelt gerieben geraspelt gehobelt gemahlen geschrotet geschält gepresst
      geschmolzen geschlagen gepufft eingeweicht aufgetaut gefroren tiefgekühlt tiefgefroren tiefkühl tk roh frisch
      hausgemacht selbstgemacht selbst gemacht bio regional natur pur klassisch einfach normal original warm lauwarm kalt
      heiß knusprig knackig zart saftig weich hart fein grob mild jung neu reif hell dunkel dunkle grün weiß rot gelb
      schwarz braun bunt klein mittel mittelgroß groß ganz dünn dick doppel doppelt extra mini baby riesen leicht light
      zero mager fettarm fett ungesüßt gesüßt gesalzen ungesalzen still nativ kaltgepresst koffeinfrei gemischt
      verschieden wilde wilder wildes wilden wenig viel bisschen ca circa je nur dann danach täglich heute
      filet brust keule schenkel rücken nacken hüfte lende schulter medaillon streifen würfel stücke stückchen spalten
      ringe stifte sticks raspel hälfte spieß püree stampf brei mus flocken blatt blätter röschen schote knolle kerne korn
      körner vollkorn mehrkorn schrot spitzen herzen brat braten grill ofen dampf pell koch haus land alpen weide freiland
      garten wald berg feld strauch rispen voll früh sommer winter herbst frühlings saison tages preis beilage serviert
      frühstück mittag mittagessen abend abendessen abendbrot snack morgens mittags abends gegessen getrunken allergene
      alaska`,
    vague: `soße dip creme crème schaum sud fond paste pulver aufstrich belag füllung gefüllt kruste mantel teig tasche
      schnitte pfanne topf auflauf platte bowl mix mischung variation spezialität sorte art gericht menü dessert nachtisch
      kompott grütze riegel drink getränk shake topping bratling puffer taler bällchen klößchen nocken rolle röllchen
      ecken nest flips knusper back wok schicht überbacken gratiniert glasiert karamellisiert gewürzt würzig pikant scharf
      feurig süß sauer saure herzhaft cremig fruchtig protein asia asiatisch italienisch griechisch indisch
      mediterran orientalisch thailändisch mexikanisch französisch türkisch ungarisch bayrisch bayerisch schwäbisch
      thüringer nürnberger wiener schweizer bauern jäger gärtner hirten schlemmer kinder oma mama mensa kantine restaurant
      bäcker bäckerei molkerei käserei metzger metzgerei fleischerei fischerei rinde reise kreis rosen mente weinen
      eichen eigenen_saft hamburger_art berliner_art frankfurter_art kloß_im_hals zitronenmelisse`,
    smoked: 'geräuchert räucher rauch',
    dried: 'getrocknet gepökelt luftgetrocknet trocken dörr',
    pickled: 'eingelegt',
    canned: 'dose konserve',
    treated: 'fermentiert gereift mariniert gebacken frittiert gebeizt kandiert',
    leftover: 'rest reste aufgewärmt übrig von_gestern vom_vortag',
    vegan: 'vegan pflanzlich ersatz',
    meatless: 'vegetarisch veggie fleischlos',
    free: 'frei',
    instead: 'statt anstatt anstelle',
  },
  flavour: 'aroma geschmack',
  names: {
    chicken: 'Maishähnchen, Maispoularde, Poularde, Hühner, Hahn',
    'chicken bread-roll': 'Hähnchenburger, Chickenburger',
    'fish bread-roll': 'Fischburger',
    veal: 'Kalbskotelett',
    'young-gouda': 'Gouda jung',
    'aged-gouda': 'Gouda alt',
    crispbread: 'Knäcke',
    carrot: 'Möhrchen',
    zucchini: 'Zucchininudeln, Zoodles',
    'sunflower-seeds': 'Sonnenblumen',
    'alcohol-free-beer': 'alkoholfreies Weizen, Weizen alkoholfrei, Bier alkoholfrei',
    'fruit-salad': 'Fruchtcocktail',
    wheat: 'Ebly',
    sarmale: 'Krautroulade, Weißkrautroulade, Wirsingroulade',
    'tomato mozzarella': 'Tomaten-Mozzarella, Tomaten-Mozzarella-Salat',
    goose: 'Gänse',
    pork: 'Schweinelachs, Spanferkel, Schweins',
    'minced-meat': 'Hacksteak, gemischtes Hack',
    meatballs: 'Fleischklößchen, Köttbullar, Hackbällchen, Klopse, Bifteki, Köfte, Fleischküchle, Bouletten',
    sausage: 'Cabanossi, Krakauer, Landjäger, Knacker, Bierwurst, Jagdwurst, Rostbratwurst, Würstel, Würstl',
    ham: 'Lachsschinken, Nussschinken, Bierschinken',
    'smoked-salmon': 'Rauchlachs, Stremellachs',
    salmon: 'Wildlachs, Lachskotelett',
    trout: 'Lachsforelle',
    fish: 'Hoki, Butterfisch, Schlemmerfilet',
    cheese: 'Harzer, Limburger, Handkäse, Schnittkäse, Reibekäse',
    buttermilk: 'Dickmilch, Sauermilch',
    'plant-yoghurt': 'Kokosjoghurt, Haferjoghurt, Mandeljoghurt',
    'oat-milk': 'Hafersahne, Hafercuisine',
    bread: 'Stulle, Eiweißbrot',
    'bread butter': 'Butterbrot',
    'bread-roll': 'Weck, Wecken, Weckle',
    pretzel: 'Brezn, Laugenbrezel, Laugengebäck, Laugenbrötchen',
    pasta: 'Fusilli, Farfalle, Rigatoni, Spirelli, Maccheroni, Hörnchennudeln, Muschelnudeln',
    starch: 'Glasnudeln',
    lentils: 'Linsennudeln',
    'rice-cakes': 'Reiscracker',
    spelt: 'Grünkern, Dinkelwaffeln',
    potato: 'Drillinge, Erdapfel',
    chips: 'Wedges, Kartoffelecken',
    brioche: 'Germknödel, Dampfnudel, Hefekloß, Milchbrötchen',
    cake: 'Gugelhupf, Biskuit, Frankfurter Kranz, Bienenstich',
    biscuits: 'Spekulatius',
    tomato: 'Fleischtomate, Datteltomate, Cocktailtomate, Eiertomate, Romatomate',
    cabbage: 'Kraut',
    'green-beans': 'Brechbohnen, Schnittbohnen, Buschbohnen, Stangenbohnen',
    lettuce: 'Eichblattsalat, Lollo rosso, Romanasalat, Pflücksalat, Salatblätter, Salatherzen',
    'iceberg-lettuce': 'Eissalat',
    vegetables: 'Rohkost, Weinblätter',
    fruit: 'Fruchtfleisch',
    herbs: 'Wildkräuter',
    grapes: 'Weinbeeren',
    peach: 'Weinbergpfirsich',
    sugar: 'Kokosblütenzucker, Kandis',
    'gummy-sweets': 'Weingummi',
    chocolate: 'Zartbitter, Bitterschokolade, Stracciatella, Kuvertüre, Überraschungsei',
    'baking-powder': 'Weinsteinbackpulver, Weinstein',
    mayonnaise: 'Majonäse, Majo',
    water: 'Eiswasser, Eiswürfel',
    'juice sparkling-water': 'Schorle, Saftschorle',
    coffee: 'Bohnenkaffee, Kaffeebohnen, Café Crema',
    malt: 'Malzkaffee, Getreidekaffee',
    'herbal-tea': 'Melissentee, Hibiskustee',
    beer: 'ein Helles, Kölsch, Altbier',
    'red-wine': 'Spätburgunder, Dornfelder, Zweigelt, Trollinger',
    'white-wine': 'Weißweinschorle, Grauburgunder, Weißburgunder, Silvaner, Veltliner',
    'chilli kidney-beans tomato': 'Chili sin Carne',
    pizza: 'Pizza Margarita, Pizzen',
  },
  allergies: {
    milk: 'kasein milcheiweiß* milchprodukt* kuhmilch*',
    gluten: 'zöliak*',
    egg: 'eiallergie hühnerei*',
    nuts: 'schalenfr* schalenobst',
    seafood: 'krebstier* weichtier*',
    sulphites: 'geschwefelt',
  },
};
