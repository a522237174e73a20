import { phraseIndex, phrasesIn } from './matcher.js';
import { isNumeral, spacedList, splitWords } from './words.js';

// Plain words, substances, and common brands where English, German and Romanian are spoken.
const CLASSES = {
  antihistamine: `antihist* antiallergik* antialergic* allergy_pill allergy_tablet allergy_drops allergietablette* h1
    *tirizin* *loratadin* fexofenadin* bilastin* rupatadin* ebastin* azelastin* acrivastin* hydroxyzin* hidroxizin*
    diphenhydramin* dimetinden* clemastin* chlorphen* clorfenir* promethazin* doxylamin* cyproheptadin* zyrtec zirtek
    reactine xyzal xusal claritin* clarityn* clarinex lorano aerius allegra allevia telfast benadryl piriton piriteze
    fenistil tavegil atarax phenergan rupafin tamalis borenar bilaxten ebastel romergan`,
  h2Blocker: 'h2 h2_blocker *tidin *tidine *tidina pepcid zantac quamatel',
  dao: 'dao daosin daofood daozym daohist diaminoxidas* diaminooxidaz* diamine_oxidase naturdao histdao',
  mastCellStabiliser:
    'ketotifen* zaditen *cromogl* cromolyn gastrocrom allergoval nalcrom pentatop quercetin* luteolin*',
  painkiller: `painkiller* pain_relief pain_reliever analges* nsaid* *schmerzmittel *schmerztablette* analgezic*
    antinevralgic* paracetamol* acetaminophen *profen* ibu naproxen* diclo* *coxib meloxicam ketorol* nimesulid* mefenam*
    aspirin* acetylsalicyl* ass metamizol* novaminsulfon* codein* codamol tramadol* tilidin* nurofen brufen advil motrin
    aleve panadol tylenol anadin solpadein* excedrin voltar* arcoxia dolormin aktren ibuflam ibuhexal ibudolor
    thomapyrin neuralgin novalgin mexalen parkemed dafalgan algocalmin ibalgin paduden ketonal aulin nimesil efferalgan
    fasconal saridon`,
  triptan: '*triptan* imigran imitrex maxalt',
  steroid: '*steroid* *cortison* *kortison* *cortizon* *prednis* dexamet* budesonid* fluticason* mometason* medrol',
  adrenaline: 'epipen jext fastjekt emerade adrenalin* epinephrin*',
  airway: `inhaler* inhalator* asthmaspray salbutamol albuterol ventolin montelukast singulair nasal_spray nose_spray
    nasal_rinse nose_drops nasal_drops *nasenspray nasentropfen spray_nazal otriv* olynth sudafed`,
  gut: `loperamid* imodium buscopan no_spa *meticon* *methicon* lefax espumisan iberogast smecta activated_charcoal
    aktivkohle carbune_medicinal carbune_activ antacid* antiacid* gaviscon rennie tums *prazol* nexium vomex
    dimenhydrinat* ondansetron metoclopramid* laxativ* macrogol movicol`,
  supplement: 'supplement* supliment* nahrungserganzung* *vitamin* magnesium magneziu melatonin* probioti*',
  other: `medicine* medication* meds *medikament* medicament* antibioti* omalizumab xolair eye_drops augentropfen
    levothyrox* thyroxin* euthyrox naltrexon*`,
};

// These say how something is taken, and make no medicine of "Coffee capsules".
const FORMS = {
  rub: '*gel cream *creme crema *salbe unguent ointment',
  pill: 'tablet tablette tabletten tablete pill pastila pastile comprimat comprimate',
  dose: `*tablette* *capsul* *kapsel* drops *tropfen picaturi spray enzyme enzym
    enzima mg mcg g ml iu ie x forte extra akut retard`,
};

let index;

function meaningsIn(text) {
  index ??= phraseIndex(
    [
      // Or it would be the singular of ASS, which is aspirin.
      ['as', null],
      ...Object.entries({ ...CLASSES, ...FORMS }).flatMap(([kind, words]) =>
        spacedList(words).map((word) => [word, kind]),
      ),
    ],
    'en',
  );
  return phrasesIn(index, splitWords(text)).map(({ word, meaning }) => meaning ?? (isNumeral(word) ? 'number' : null));
}

const isClass = (meaning) => Object.hasOwn(CLASSES, meaning);

/** @returns {(keyof typeof CLASSES)[]} The classes of the medicines that a text names anywhere. */
export const medicineClassesIn = (text) => [...new Set(meaningsIn(text).filter(isClass))];

/** True of "Cetirizine 10 mg", and not of "Forgot DAO". */
export function namesOnlyMedicine(name) {
  const meanings = meaningsIn(name);
  return meanings.every(Boolean) && (meanings.some(isClass) || meanings.includes('pill'));
}

/** Whether it is worth asking if a factor of this name is a medicine. True of "Forgot DAO" and "Coffee capsules" too. */
export const readsLikeMedicine = (name) =>
  medicineClassesIn(name).length > 0 ||
  splitWords(name).some((word) => word.key.length > 3 && !isNumeral(word) && meaningsIn(word.key)[0]);

// A built-in factor keeps its id when it is renamed.
const CLASS_OF_BUILT_IN = new Map([
  ['painkiller', 'painkiller'],
  ['antihistamine', 'antihistamine'],
  ['daoSupplement', 'dao'],
]);

/** A factor's class, or null. What is rubbed on, such as a painkiller's gel, does not act like the pill. */
export function medicineClassOf({ id, name }) {
  if (CLASS_OF_BUILT_IN.has(id)) return CLASS_OF_BUILT_IN.get(id);
  const meanings = meaningsIn(name);
  const named = Object.keys(CLASSES).find((kind) => meanings.includes(kind)) ?? null;
  return named && meanings.includes('rub') ? 'other' : named;
}
