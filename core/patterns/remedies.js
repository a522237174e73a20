import { isMedicine, isPainkiller } from '../factors/index.js';
import { foodById } from '../foods/index.js';
import { anyOfWords } from '../language/wordList.js';

// What people take or eat because of symptoms. It goes with bad days without being a trigger.

// Plain words, substances, and common brands where English, German and Romanian are spoken.
const namesRemedy = anyOfWords(`
  medicine* medication* meds *medikament* medicament* tablets *tablette* pills pastil* *capsule* *kapsel* eye_drops nose_drops
  nasal_drops allergy_drops *steroid* nasal_rinse
  *tropfen picaturi inhaler* inhalator* nasal_spray nose_spray *nasenspray spray_nazal asthmaspray ointment *salbe unguent
  antihist* allergy_pill allergy_tablet h1 h2 *tirizin* *loratadin* fexofenadin* bilastin* rupatadin* ebastin* azelastin*
  hydroxyzin* diphenhydramin* dimetinden* clemastin* chlorphen* promethazin* ketotifen* *cromo* montelukast quercetin*
  zyrtec xyzal xusal claritin* clarityn* lorano aerius allegra telfast benadryl piriton piriteze fenistil tavegil
  atarax allergoval nalcrom pentatop dao daosin daofood diaminoxidase naturdao histdao
  loperamid* imodium buscopan *meticon* *methicon* lefax espumisan iberogast smecta charcoal aktivkohle carbune
  antacid* antiacid* gaviscon rennie *tidin *tidine *tidina pepcid *prazol* vomex dimenhydrinat* ondansetron metoclopramid*
  *triptan* *cortison* *kortison* cortizon* predniso* salbutamol ventolin epipen adrenalin* otriv* olynth`);

const namesSickFood = anyOfWords('tea *tee ceai broth rusk toast pretzel porridge banana cola');

/** A medicine, also when it was made as a tick or a count. A painkiller can be a trigger too, so it is not one. */
export const isRemedy = (factor) => !isPainkiller(factor) && (isMedicine(factor) || namesRemedy(factor.name));

/** What people fall back on once they feel unwell. */
export const isBlandFood = ({ foodId, freeText }) =>
  foodById(foodId)?.listRating === 'safe' || namesSickFood(foodId || freeText);
