// What a question asks for, in English, Romanian and German. Patterns are matched against folded
// words with single spaces between them, from the start of a word.

export const anyOf = (...patterns) => new RegExp(`\\b(?:${patterns.join('|')})`);

const REFUSAL = [
  '(?:don t|dont|do not|can t|cant|cannot) (?:like|eat|want|have|tolerate|stand)|hate|(?:sick|tired) of',
  'that (?:isn t|isnt|is not)|other than|except|apart from|besides',
  'nu (?:i?mi plac\\w*|mananc|vreau|pot manca|tolerez|suport)|in afara de',
  'keine lust auf|ausser',
].join('|');

/** Ends in words that turn down the food after them. */
export const TURNS_DOWN = anyOf(`(?:${REFUSAL})$`);

/** What stands before a kind of food that is not wanted, also in "no meat or dairy". */
export const NONE_OF = `(?:no|without|fara|ohne|kein\\w*|${REFUSAL}) (?:\\w+ (?:or|and|sau|si|oder|und) )?`;

export const INTENTS = {
  badDays: anyOf(
    'bad days?|trigger|flare|pattern|suspect|(?:caus|behind|before) (?:\\w+ ){0,2}(?:symptom|headache|hives|reaction)|fe(?:el|lt) (?:\\w+ )?(?:bad|worse|ill|sick|awful)|my (?:journal|week|symptoms)|why do i (?:keep )?get|makes? (?:it|me|them|things) worse',
    'zil\\w+ (?:\\w+ )?(?:proast|rele|rea\\b|grele)|zi (?:proasta|rea)|declans|tipar|(?:cauz|provoac|inaint)\\w* (?:\\w+ ){0,2}(?:simptom|durer)|sim[t]\\w* (?:\\w+ )?rau|fost rau|jurnal',
    'schlechte\\w* tag|auslos|lost (?:\\w+ ){0,3}aus|muster|schub|verdachtig|(?:verursacht|vor) (?:\\w+ )?(?:symptom|beschwerd|kopfschmerz)|(?:geht|ging) es mir (?:\\w+ ){0,2}schlecht|tagebuch|meine beschwerden',
  ),
  eatNow: anyOf(
    'what(?: \\w+)? (?:(?:can|should|could) i|to) (?:eat|have|cook|drink)',
    'ce (?:pot |sa )+(?:manc|manan)',
    'was (?:(?:kann|darf|soll) ich (?:\\w+ ){0,5}essen|esse ich (?!vor))',
  ),
  instead: anyOf(
    'instead|alternative|substitut|replac|swap|in place of|what else$',
    'in loc(?:ul)?\\b|in schimb|alternativ|inlocu',
    '(?:an)?statt|anstelle|ersatz|ersetz',
  ),
  whichKind: anyOf('which|what (?:kind|type|sort)|ce (?:fel|tip) de|welche'),
  why: anyOf('why\\b|reason|what makes|what s wrong|whats wrong', 'de ce\\b|motiv', 'warum|wieso|weshalb|grund\\b'),
  leftovers: anyOf(
    'leftover|left over|reheat|freez|fridge|(?<!the |grocery )stor(?:e|ing|age)\\b(?! bought)|meal prep|yesterday s|yesterdays|from yesterday|days? old',
    'resturi|reincalz|congel(?!at)|frigider|pastr(?:a\\b|at|are|e[az])|de (?:ieri|alaltaieri|aseara)|de acum \\w+ zile|ramas',
    'reste\\b|aufwarm|aufgewarmt|einfrier|kuhlschrank|aufbewahr|vortag|von (?:vor)?gestern|tage alt',
  ),
  restaurant: anyOf(
    'restaurant|eat(?:ing)? out|menu\\b|waiter',
    'in oras|meniu|chelner|ospatar',
    'auswarts|essen gehen|speisekarte|kellner',
  ),
  reintroduce: anyOf('reintroduc|wiedereinfuhr|wieder einfuhr'),
  lookUp: anyOf('what did i (?:eat|have|log)', 'ce am (?:mancat|notat)', 'was habe ich (?:\\w+ ){0,3}gegessen'),
  histamine: anyOf(
    'what(?: i)?s (?:histamin|dao|mcas)',
    'ce (?:este|e|inseamna) (?:histamin|dao|mcas|intoleranta)',
    'was (?:ist|bedeutet) (?:eine )?(?:histamin|dao|mcas)',
  ),
  myList: anyOf(
    'my toleranc|(?:what|which)(?: \\w+){0,4} (?:avoid|tolerate|react to|not eat|high\\b)|what (?:can t|cant|shouldn t) i',
    'tolerantele|ce(?: \\w+){0,4} (?:evit|tolerez|multa histamin|bogate in histamin)|ce nu (?:pot|am voie)',
    'meine vertraglich|(?:was|welche)(?: \\w+){0,4} (?:meiden|vermeiden|vertrage|nicht essen|viel histamin|histaminreich)',
  ),
  toAvoid: anyOf(
    '(?:what|which)(?: \\w+){0,4} (?:avoid|not (?:eat|drink|safe)|unsafe|bad for|high\\b|(?:can t|cant|shouldn t) i)',
    '(?:ce|care)(?: \\w+){0,4} (?:evit|nu (?:pot|am voie))',
    '(?:was|welche\\w?)(?: \\w+){0,4} (?:(?:ver)?meiden|unvertraglich|nicht(?: essen| trinken| vertraglich|$))',
  ),
  ideas: anyOf(
    '(?:whats?|which)(?: \\w+){0,4} (?:eat|have|cook|make|drink|safe|ok|okay|good|best|low)\\b|ideas?\\b|snack$|suggest|recipe|recommend|hungry',
    '(?:ce|care)(?: \\w+){0,4} (?:manc|manan|gat|bea\\b|beau\\b|sigur)|idee|idei|sugest|suger|retet|recoman|foame',
    '(?:was|welche\\w?)(?: \\w+){0,6} (?:essen|esse|kochen|koche|trinken|fruhstucken|sicher|vertraglich|histaminarm)|ideen?\\b|vorschl|rezept|empfehl|hunger',
  ),
  goesWith: anyOf(
    '(?:cook|make|eat|have|goes?) with \\w',
    '(?:gati|face|manca|merge) cu',
    'was (?:\\w+ ){1,3}(?:mit|zu)\\b',
  ),
  // Whether something may be eaten, so that the question's unknown words are probably a food.
  aboutFood: anyOf(
    '(?:can|may|should|could) i (?:\\w+ )?(?:eat|have|drink|try)|safe|ok\\b|okay|(?:what|how) about|histamine|tolerat|allowed',
    'pot (?:sa )?(?:manc|manan|bea|consum)|am voie|sigur|in regula|histamin|permis|dar\\b',
    '(?:kann|darf|soll) ich|vertrag|sicher|in ordnung|erlaubt|was ist mit|wie (?:ist|steht) es mit|geht\\b',
  ),
  afterEating: anyOf('after\\b|ate\\b|drank', 'dupa\\b|mancat|baut\\b', 'nach(?:dem)?\\b|gegessen|getrunken'),
  thanks: anyOf('thank|multum|mersi|danke'),
};

export const MEAL_WORDS = {
  breakfast: anyOf('breakfast|morning|mic(?:ul)? dejun|dimineata|fruhstuck|morgens'),
  lunch: anyOf('lunch|pranz|la pachet|mittag'),
  dinner: anyOf('dinner|supper|tonight|cina\\b|(?:di|de|asta ?)?seara|abend'),
  snack: anyOf('snack|gustar|zwischendurch|zwischenmahlzeit'),
};

export const CATEGORY_WORDS = {
  fruit: anyOf('fruits?\\b|fructe\\b(?! de mare)|obst|fruchte'),
  vegetables: anyOf('veg(?:etables?|gies?)?\\b|legume|gemuse'),
  meat: anyOf('meats?\\b|carne\\b|carnuri|fleisch'),
  drinks: anyOf('drink|beverage|bauturi|bea\\b|beau\\b|getrank|trinken'),
  grains: anyOf('grains|cereals|cereale|getreide'),
  dairy: anyOf('dairy|lactate|milchprodukt'),
  seasonings: anyOf('spices|herbs|seasoning|condimente|verdeturi|gewurze|krauter'),
  sweets: anyOf('sweets|(?:any|some)thing sweet|ceva dulce|desserts?|dulciuri|desert|sussigkeit|susses|nachtisch'),
};
