import { BYTE_ORDER_MARK } from '../basics/csv.js';
import { createTranslator } from '../wording/translator.js';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';

const translatorFor = createTranslator({ en, ro, de });

/** What a table holds, in the user's words. */
export const tableTitle = (table, locale) => translatorFor(locale)([`table.${table}`, 'newerTable'], { table });

/** With a byte order mark and Windows line ends, which every text editor reads. */
export function readmeText(counts, locale, date) {
  const t = translatorFor(locale);
  const files = Object.entries(counts).map(([table, count]) => `${table}.csv (${count}): ${tableTitle(table, locale)}`);
  const text = t('readme', { app: t('terms:appName'), date, files: files.join('\n') });
  return BYTE_ORDER_MARK + text.replaceAll('\n', '\r\n');
}
