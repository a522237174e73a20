import { createTranslator } from '../wording/translator.js';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';

export const translatorFor = createTranslator({ en, ro, de });

/** The help line, with which a guarded reply begins. */
export const whenToCall = (locale) => translatorFor(locale)('whenToCall');

/** @param {(string | false | null | undefined)[][]} paragraphs Each a list of sentences. What is empty is left out. */
export const textOf = (paragraphs) =>
  paragraphs
    .map((sentences) => sentences.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n\n');

export const listed = (heading, lines) => [heading, ...lines.map((line) => `• ${line}`)].join('\n');
