import de from '../wording/copy/de.js';
import en from '../wording/copy/en.js';
import ro from '../wording/copy/ro.js';
import { foldText } from './typedInput.js';

const TERMS = { en, ro, de };

export const termsOf = (language) => TERMS[language];

/** Whether the text is a built-in's name in any of the app's languages. @param {'factor' | 'symptom'} kind */
export const isNameOf = (kind, key, typed) =>
  Object.values(TERMS).some((terms) => foldText(terms[kind][key]) === foldText(typed));
