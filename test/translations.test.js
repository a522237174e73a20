import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { LANGUAGES } from '#core/schema/choices.js';

const ROOT = new URL('..', import.meta.url);
const PLURAL_SUFFIX = /_(one|few|other)$/;
const PLURAL_FORMS = { en: ['one', 'other'], de: ['one', 'other'], ro: ['one', 'few', 'other'] };

const wordingFolders = ['core', 'server', 'src']
  .flatMap((top) =>
    readdirSync(new URL(top, ROOT), { recursive: true }).map((file) => `${top}/${file.replaceAll('\\', '/')}`),
  )
  .filter((file) => /\/copy\/(.+\/)?en\.js$/.test(file) && file !== 'src/shared/copy/en.js')
  .map((file) => file.slice(0, -'en.js'.length));

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** The values that each phrase shows, by key. A plural may spell its count out. */
function placeholdersByPhrase(entries) {
  const phrases = new Map();
  for (const [key, text] of entries) {
    const phrase = key.replace(PLURAL_SUFFIX, '');
    const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name).filter((name) => name !== 'count');
    phrases.set(phrase, [...new Set([...(phrases.get(phrase) ?? []), ...names])].sort());
  }
  return Object.fromEntries(phrases);
}

for (const folder of wordingFolders) {
  test(`${folder} says everything in every language`, async () => {
    const read = async (language) => flatten((await import(new URL(`${folder}${language}.js`, ROOT))).default);
    const english = placeholdersByPhrase(await read('en'));
    for (const language of LANGUAGES) {
      const entries = await read(language);
      assert.deepEqual(placeholdersByPhrase(entries), english, language);

      const keys = entries.map(([key]) => key);
      const wanted = keys
        .filter((key) => PLURAL_SUFFIX.test(key))
        .flatMap((key) => PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));
      assert.deepEqual(
        wanted.filter((key) => !keys.includes(key)),
        [],
        `${language} lacks plural forms`,
      );
    }
  });
}
