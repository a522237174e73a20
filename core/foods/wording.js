import { createTranslator } from '../wording/translator.js';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';

const translatorFor = createTranslator({ en, ro, de });

/** Short sentences on why a food has its rating and what to watch for. */
export const foodNotes = (food, locale) => food.notes.map((code) => translatorFor(locale)(`note.${code}`));

export const categoryName = (category, locale) => translatorFor(locale)(`category.${category}`);
