// Apart from the rest of the wording, since Today needs only this.
import { languageOf } from '../schema/choices.js';
import de from './copy/kinds/de.js';
import en from './copy/kinds/en.js';
import ro from './copy/kinds/ro.js';

export const phaseName = ({ kind, name }, locale) => name ?? { en, de, ro }[languageOf(locale)][kind];
