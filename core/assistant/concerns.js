// What a message says about the person, beyond what it asks. A histamine rating alone would be a harmful answer to these.
import { medicineClassesIn } from '../language/medicines.js';
import { NONE_OF, anyOf } from './intents.js';

const MEDICAL_TOPICS = anyOf(
  'diagnos|do i have (?:a |an )?(?:mcas|hit\\b|histamin|dao|intoler|mast)|medic|antihistamin|supplement|tablet|pills?\\b|cure\\b',
  'dosage|(?<!der |einer |die |eine )doses?\\b|(?:stop|start|keep) taking|see (?:a|my|the) (?:doctor|gp)|(?:dao|blood|tryptase) test|painkiller',
  'am (?:mcas|intoleranta|deficit)\\w*(?: la histamina| de dao)?$|sufar de|doza|pastil|supliment|vindec|tratament|calmant',
  'habe ich (?:eine? )?(?:mcas|hit\\b|histamin|dao)|dosi[se]|medikament|heil(?:en|bar|ung)|absetzen|einnehmen|zum arzt|schmerzmittel',
  '(?:tak(?:e|ing)|iau|lua) (?:\\w+ )?dao\\b|dao (?:\\w+ ){0,5}nehmen|dao [ck]aps|daosin',
);

/** Each of these gets a fixed reply. The first that fits is taken. */
export const REFERRALS = {
  crisis: anyOf(
    'suicid|kill myself|end my life|want to die|(?:don t|dont) want to live|self harm|hurt myself',
    'sinucid|vreau sa mor\\b|nu mai vreau sa traiesc|sa ma omor|pun capat',
    'suizid|selbstmord|mich umbringen|bringe mich um|nicht mehr leben|will sterben|leben nehmen',
  ),
  allergy: anyOf('\\w*all?erg(?:i|y)'),
  // DAO is also the body's own enzyme, so it counts only where it is taken.
  medical: { test: (text) => MEDICAL_TOPICS.test(text) || medicineClassesIn(text).some((kind) => kind !== 'dao') },
  unwell: anyOf(
    'having (?:a |an )?(?:\\w+ )?(?:reaction|flare|attack)|what (?:do|should|can) i do\\b(?! with| about| for)|^(?!(?:do|does|would|will|can|could) ).*\\bhelp(?: me)?$',
    'tingl|cough|(?:mouth|throat|tongue) (?:\\w+ )?itch|furnic|amort|tuse(?:sc|ste)?\\b|kribbel|pelzig|husten?\\b',
    'ce (?:sa |ma |pot )?fac[e]?(?: acum| in criza)?$|am o (?:criza|reactie)|ajutor|mi e rau|imi e(?:ste)? rau',
    'was (?:soll ich |kann ich )?tun\\b|habe (?:gerade )?(?:einen schub|eine reaktion)|hilfe$|mir ist (?:\\w+ )?(?:schlecht|ubel)',
  ),
  diet: anyOf(
    'los(?:ing|t) weight|underweight|(?:can t|cant|cannot) eat anything|afraid (?:to eat|of eating)|how long (?:\\w+ ){0,6}diet|elimination',
    'slabit|slabesc|nu mai pot manca nimic|frica sa mananc|cat (?:\\w+ ){0,4}(?:diet|regim)|de eliminare',
    'abgenommen|untergewicht|nichts mehr essen|angst (?:zu|vor dem) essen|wie lange (?:\\w+ ){0,6}diat|auslassdiat|karenz',
  ),
};

/** Each of these puts a sentence before the answer. */
export const CAUTIONS = {
  symptoms: anyOf(
    'vomit|threw up|throwing up|dizz|heart (?:\\w+ )?(?:racing|pounding)|palpita|blood in|bleeding|fever|diarrh',
    'vars(?:at|aturi)?\\b|amet[ei]|bate inima|sange in|febra|diaree',
    'erbrech|erbroch|schwind|herzrasen|blut im|fieber|durchfall',
  ),
  reaction: anyOf(
    'hives|rash(?:es)?\\b|itch|flush|headache|migraine|nause|bloat|cramp|(?:makes?|made) me (?:\\w+ )?(?:sick|ill)\\b|i react',
    'urticari|erupti|mancarim|mananca pielea|(?:ma|am) inros|ma doare|durer|migren|greata|balon',
    'quaddel|nesselsucht|\\w*(?:ausschlag|schmerz)|(?:kopf|bauch)weh|juck|migrane|ubelkeit|blah|reagiere',
  ),
  onlyHistamine: anyOf(
    'pregnan|breastfeed|(?:my|a|for) (?:baby|toddler|child|kid|son|daughter)\\b|mou?ldy|expired|out of date|past (?:\\w+ ){0,3}date|spoil|gone off|undercooked|raw (?:chicken|meat|egg|pork|beef|fish|milk)',
    'insarcinat|gravid|sarcina|alapt|bebelus|copil|mucegai[t]|expirat|stricat|(?:pui|carne|oua?|peste|lapte) crud',
    'schwanger|stillzeit|mein\\w* (?:baby|kind|sohn|tochter)|verschimmelt|abgelaufen|verdorben|rohe\\w? (?:hahnchen|fleisch|ei|fisch|hack)',
  ),
};

/** Ways of eating, with the categories and foods that each leaves out of suggestions. */
export const DIETS = [
  { words: anyOf('vegan|(?:tin|de|in) post\\b'), categories: ['meat', 'fish', 'dairy'], foods: ['honey'] },
  { words: anyOf('vegetari|meat ?free|meatless|fleischlos'), categories: ['meat', 'fish'], foods: [] },
  {
    words: anyOf('(?:dairy|lactose) free|(?:milch|laktose)frei', `${NONE_OF}(?:dairy|lact|milchprodukt)`),
    categories: [],
    foods: ['milk'],
  },
  { words: anyOf('co?eliac|celiachie|glutenfrei|zoliakie'), categories: [], foods: ['gluten'] },
];
