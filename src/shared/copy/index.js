import '../platform/pluralRules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES, languageOf } from '#core/schema/choices.js';
import { reportMissingWording } from '#core/wording/missingWording.js';
import { declarePageLanguage } from '../platform/pageLanguage';

// Each is fetched by itself, so that nobody waits for a language that they do not read.
const LOADERS = { en: () => import('./en.js'), ro: () => import('./ro.js'), de: () => import('./de.js') };

const wording = createInstance();
wording.use(initReactI18next).init({
  resources: {},
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  parseMissingKeyHandler: reportMissingWording,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

let latestRequest;

export async function setLanguage(locale) {
  const language = languageOf(locale);
  latestRequest = language;
  if (!wording.hasResourceBundle(language, 'common')) {
    const { default: namespaces } = await LOADERS[language]();
    for (const [name, words] of Object.entries(namespaces)) wording.addResourceBundle(language, name, words);
  }
  // Another language may have been asked for while this one was loading.
  if (latestRequest !== language) return;
  await wording.changeLanguage(language);
  declarePageLanguage(language);
}

/** The first of the device's preferred languages that the app speaks. */
export const deviceLanguage = () =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => LANGUAGES.includes(code)) ?? 'en';
