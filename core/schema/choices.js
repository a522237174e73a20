export const LANGUAGES = ['en', 'ro', 'de'];
export const CONDITIONS = ['hit', 'dao', 'mcas', 'unsure'];

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'];
export const MEAL_SOURCES = ['manual', 'menuScan'];
export const FRESHNESS = ['fresh', 'leftover', 'frozen', 'restaurant'];
export const TRANSIT = ['normal', 'constipated', 'loose', 'none'];

export const EMERGENCY_SIGNS = [
  'breathingTrouble',
  'throatSwelling',
  'fainting',
  'faceSwelling',
  'wheezing',
  'chestPain',
];
export const SYMPTOM_TYPES = [
  'headache',
  'flushing',
  'itching',
  'hives',
  'bloating',
  'diarrhoea',
  'congestion',
  'palpitations',
  'fatigue',
  'nausea',
  'vomiting',
  'abdominalPain',
  'brainFog',
  'dizziness',
  'rash',
  'migraine',
  'reflux',
  'jointPain',
  'anxiety',
  'insomnia',
  'sneezing',
  'cough',
  ...EMERGENCY_SIGNS,
  'other',
];

export const FACTOR_KINDS = ['yesNo', 'count', 'scale', 'medicine'];

/** From mildest to worst. Any other food is `unrated`, which is none of these. */
export const RATINGS = ['safe', 'moderate', 'avoid'];
export const VERDICTS = ['tolerated', 'moderate', 'reaction'];

/** The app's language for a locale such as `de-AT`, or English where it has none. */
export function languageOf(locale) {
  const language = String(locale).slice(0, 2).toLowerCase();
  return LANGUAGES.includes(language) ? language : 'en';
}
