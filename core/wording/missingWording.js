export const MISSING_WORDING = 'Missing wording';

/** For i18next's `parseMissingKeyHandler`. The key stands in for the words, and the console is told, which tests watch. */
export function reportMissingWording(key, defaultValue) {
  if (defaultValue === undefined) console.error(`${MISSING_WORDING}: ${key}`);
  return defaultValue ?? key;
}
