import { createInstance } from 'i18next';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';
import { reportMissingWording } from './missingWording.js';
import { LANGUAGES, languageOf } from '../schema/choices.js';

const TERMS = { en, ro, de };

/**
 * Wording for text that is made away from the screens, in any language at any time.
 * The words that all parts share are under `terms:`. Nothing is escaped, so a page must escape the result.
 * @param {Record<'en' | 'ro' | 'de', object>} wording
 * @returns {(locale: string) => import('i18next').TFunction}
 */
export function createTranslator(wording) {
  const translator = createInstance();
  translator.init({
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: wording[language], terms: TERMS[language] }]),
    ),
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    parseMissingKeyHandler: reportMissingWording,
    interpolation: { escapeValue: false },
  });
  return (locale) => translator.getFixedT(languageOf(locale));
}

/** The user's own name for an "other" symptom, or the list's name. */
export const symptomName = ({ type, label }, t) => (type === 'other' && label?.trim()) || t(`terms:symptom.${type}`);
