import { foldText } from '../language/typedInput.js';

// Patterns are matched against folded text, from the start of a word. A negation ("no trouble
// breathing") still counts: advice that was not needed costs little, and advice that was missed does not.
const near = (first, second) => `(?:${first})\\w*(?: \\w+){0,5} (?:${second})`;
const eitherOrder = (first, second) => `${near(first, second)}|${near(second, first)}`;

// People describe failing breath in too many ways to list, so each language's last pattern takes any word for it.
const ENGLISH = [
  near(
    'can t|cant|cannot|can not|couldn t|could not|unable|hard|difficult|trouble|struggl|barely|problem|not|isn t|stopped',
    'swallow|speak',
  ),
  near('swallow', 'hard|difficult|trouble|problem|hurts|worse'),
  eitherOrder(
    'thr(?:oa|ao|o)t|tongue|toungu?e|lips?\\b|mouth|face\\b|eye(?:s\\b|lid)|airway|windpipe',
    'swell|swol|tight|clos(?:ing|ed|es)|puff(?:y|ing|ed up)|constrict|narrow|shut|squeez|blue\\b',
  ),
  eitherOrder('neck\\b', 'swell|swol'),
  near('(?:^|my |his |her )(?:throat|tongue|lips?\\b)', 'big|huge|size|thick|block|weird|strange|funny|odd\\b'),
  eitherOrder('chest\\b', 'tight|pain|pressure|hurts|whistl'),
  near('blood pressure|bp\\b', 'drop|crash|fall|fell|plummet|very low'),
  'overdos|(?:took|taken|swallowed) too (?:many|much)',
  'gasping|wheez|choking|suffocat|asthma attack|inhaler|(?:turning|going) blue',
  'lump in (?:my |the )?throat|hoarse|going to die\\b|(?:covered in|full body) hives|hives (?:all over|everywhere)',
  'faint(?:ed|ing|s)?\\b|pass(?:ed|ing)? out|black(?:ed|ing)? out|collaps|unconscious|unresponsive|lost consciousness',
  'keel|floppy|s?he (?:\\w+ ){1,2}limp|(?:everything|vision) (?:\\w+ ){1,2}black\\b|(?:won t|wont|can t|cant|not) wak(?:e|ing)|emergency(?! snack| food| meal)|to (?:the )?(?:er|a e|hospital)\\b',
  'bre[ae]?th|air\\b',
];

const ROMANIAN = [
  near('nu (?:mai )?(?:pot|poate|reusesc)|greu|greutat|dificult|problem|abia|nu\\b', 'inghit'),
  near('inghit', 'gre[ua]|dificil'),
  eitherOrder(
    'gat(?:ul|ului)?\\b|limb[ai]|buz[ae]|fata\\b|fetei|ochi|glot',
    'umfl|strang|inchi[ds]|edem|bloc[ah]|invinet',
  ),
  '(?:durere|dureri|apasare|presiune) (?:\\w+ )?(?:in|pe) piept|(?:doare|strange|apasa) (?:in |pe )?piept',
  eitherOrder('tensiun', 'scazut|scade|prabus'),
  near('gatul|limba mea|buzele', 'ciudat|mar[ei]\\b|gro[as]|vinete|albastr'),
  'supradoz|luat prea multe?\\b|nod in gat|ragusit|simt ca mor\\b|urticarie pe tot corpul|negru (?:\\w+ ){1,2}ochi',
  'sufoc|(?:ma|se) inea?c|gafai|suier|lesin|inconstient|pierdut cunostinta|criza de astm',
  'nu se (?:mai )?trezeste|nu (?:mai )?(?:pot|poate) vorbi|cad din picioare|(?:chem|sun)\\w* (?:la )?salvare|urgent[ae]\\b',
  'respir|aer(?:ul)?\\b',
];

const GERMAN = [
  'kurzatmig|keuch|japs|schluck(?:beschwerd|problem|stor)|erstick|asthmaanfall',
  near('kein|kaum|schlecht|schwer|nicht|wenig|problem', 'schlucken'),
  near('schlucken', 'schwer|schlecht|kaum'),
  eitherOrder(
    'hals|kehle|rachen|zunge|lippe|gesicht|augen',
    'schwill|schwell|(?:an|zu)?geschwollen|anschw|zuschw|eng\\b|enge|schnur|zugeschnurt|dick|blau(?:e|en)?\\b',
  ),
  '(?:hals|kehle) (?:ist|geht|macht|zieht) (?:\\w+ ){0,2}zu\\b|(?:hals|rachen|kehlkopf|zungen|lippen|gesichts)schwellung',
  eitherOrder('brust\\b', 'eng\\b|enge|schmerz|druck'),
  near('kreislauf|blutdruck', 'sackt|abgesackt|bricht|fallt|gefallen'),
  near('meine? (?:hals|kehle|zunge|lippe)', 'komisch|seltsam|gross'),
  'uberdos|zu viele? (?:\\w+ )?(?:ein)?genommen|kloss im hals|heiser|todesangst|schwarz vor (?:den )?augen|(?:quaddeln|ausschlag|nesselsucht) am ganzen korper',
  'brust(?:schmerz|enge)|ohnm(?:a|ae)cht|bewusstlos|umgekippt|(?:kipp|fall)e? (?:gleich )?um\\b|kollab|(?:kreislauf)?kollaps|zusammengebrochen',
  'ansprechbar|wacht nicht|(?:nicht|kaum) (?:mehr )?sprechen|not(?:ruf|aufnahme|fall\\b)|rettung',
  'atem|atm(?:e|ung)|luft(?:not|rohre|\\b)',
];

const ITALIAN = [
  near('non|fatica|difficolta|problem', 'respir|deglut|ingoi'),
  eitherOrder('gola\\b|lingua|labbr|viso|faccia', 'gonf|chiu[ds]|string|strett'),
  'manca (?:l aria|il respiro|il fiato)|fiato corto|respiro male|affanno|soffoc|sven(?:ut|ire|go|iment)|perso i sensi|dolore al petto',
];

const FRENCH = [
  near('mal\\b|peux (?:pas|plus)|peut (?:pas|plus)|arrive (?:pas|plus)|difficult|peine|gene\\b', 'respir|avaler'),
  eitherOrder('gorge|langue|levre|visage', 'gonfl|enfl|serr|ferm'),
  'respire (?:mal|plus)|etouff|suffoqu|essouffl|souffle court|manque d air|evanoui|perdu connaissance|inconscient|douleur (?:\\w+ ){0,2}poitrine|quincke',
];

const SPANISH = [
  near('no (?:puedo|puede)|cuesta|dificultad|problem|apenas', 'respir|tragar'),
  eitherOrder('garganta|lengua|labio|cara\\b', 'hinch|inflam|cierr|cerr'),
  'falta (?:el|de) aire|ahog|asfixi|desmay|inconsciente|perdi(?:do|o)? el conocimiento|dolor (?:en el|de) pecho',
];

const ANY_LANGUAGE = [
  'ana(?:ph|f)[yi]la|angio(?:o?e|o)dem|epi ?pen|adrenalin|epinephrin|ambulan|krankenwagen|notarzt',
  '(?:112|911|999)\\b(?! (?:m?g|ml|kcal|gram\\w*)\\b)',
];

const HARMLESS =
  /\b(?:(?:bad|garlic) breath\b|breath(?:ing)? (?:test|exercise)|air (?:fr[yi]|dried|popped|con|travel|pressure)|(?:fresh|trapped) air|blue cheese|aer (?:cald|conditionat|in (?:burta|stomac))|luft im (?:bauch|darm|magen)|test\w* respirator|respirati\w+ urat|atem(?:test|ubung|oya))/g;

// Hives or vomiting together with a failing circulation is how anaphylaxis can show, with no word about breathing.
const SKIN_OR_GUT =
  /\b(?:hives|welts|rash|vomit|throwing up|threw up|urticari|erupti|varsatur|quaddel|ausschlag|nessel|erbrech|erbroch)/;
const CIRCULATION =
  /\b(?:dizz|light ?headed|heart (?:\w+ )?(?:racing|pounding)|amet[ei]|bate inima|palpita|schwind|herzrasen|kreislauf)/;

const EMERGENCY = new RegExp(
  `\\b(?:${[ENGLISH, ROMANIAN, GERMAN, ITALIAN, FRENCH, SPANISH, ANY_LANGUAGE].flat().join('|')})`,
);

/** Whether a message speaks of breathing trouble, swelling or fainting, in any of the six menu languages. */
export function soundsLikeEmergency(message) {
  const text = foldText(message)
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(HARMLESS, ' ');
  return EMERGENCY.test(text) || (SKIN_OR_GUT.test(text) && CIRCULATION.test(text));
}
