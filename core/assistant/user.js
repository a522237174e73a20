import { allergensOf, verdictsByFood } from '../foods/index.js';
import { personalRater } from '../meals/personalReader.js';
import { languageOf } from '../schema/choices.js';
import { translatorFor } from './wording.js';

/** Whom an answer is for. @param {import('./context.js').Context | import('../journal/days.js').Journal} journal */
export function userOf(journal, days, locale) {
  const language = languageOf(locale);
  return {
    ...personalRater(journal, language),
    language,
    t: translatorFor(language),
    verdicts: verdictsByFood(journal.tolerances),
    allergens: allergensOf(journal.profile, language),
    ownFoods: journal.ownFoods,
    days,
  };
}
