// What a menu's allergen marks stand for: by the key printed on the page, or else by custom.
import { allergensOf } from '../foods/index.js';
import { originsOf } from '../foods/relations.js';
import { CODE, ILLEGIBLE, SURE_OF_MARK } from './printedMarks.js';

/** @typedef {{code: string, foodIds: string[], sure: boolean}} KeyEntry */

// In the order of Annex II to the EU's Regulation 1169/2011. The 13th is lupin, which the food list lacks.
const EU_ALLERGENS = 'gluten seafood egg fish peanut soya milk nuts celery mustard sesame sulphites - seafood'.split(
  ' ',
);
const custom = (codes, ids) => new Map(codes.map((code, at) => [code, ids[at] === '-' ? [] : ids[at].split('+')]));
const CUSTOMS = [
  custom(
    EU_ALLERGENS.map((_, at) => String(at + 1)),
    EU_ALLERGENS,
  ),
  // Austria's letters, and the unbroken row that many German menus use.
  custom([...'ABCDEFGHLMNOPR'], EU_ALLERGENS),
  custom([...'ABCDEFGHIJKLMN'], EU_ALLERGENS),
];
// On an English menu a letter may as well be an initial: D for dairy.
const INITIALS = custom(
  [...'CDEFGMNPSW'],
  'celery+seafood milk egg fish gluten milk+mustard nuts peanut soya+sesame+seafood+sulphites gluten'.split(' '),
);

const KEY_CODE = new RegExp(`^[([]?(${CODE}|[A-Z]{2}(?=[)=:]))(?:[)\\].:=-]+(.*))?$`);
const FEWEST_IN_KEY = 3;

/** The allergens that a key's words name, as the EU groups them: almonds are nuts. */
export const allergensNamed = (text, language) => [
  ...new Set(
    allergensOf({ allergies: text }, language).flatMap(
      (food) => originsOf(food).find((id) => EU_ALLERGENS.includes(id)) ?? [],
    ),
  ),
];

function entriesOn({ words }, language) {
  const entries = [];
  for (const { text, confidence } of words) {
    const [, code, joined = ''] = KEY_CODE.exec(text) ?? [];
    // A bare small letter is a word: "latte e derivati".
    if (code && !/^[a-z]$/.test(text)) entries.push({ code: code.toUpperCase(), text, name: joined, confidence });
    else if (entries.length > 0) entries.at(-1).name += ` ${text}`;
  }
  return entries.map(({ code, text, name, confidence }) => ({
    code,
    foodIds: allergensNamed(name, language),
    sure: confidence >= SURE_OF_MARK,
    spelledOut: `${text}${name}`.includes('=') || (text === words[0].text && /^\([A-Z]+\)$/.test(text)),
  }));
}

/**
 * The page's own key, such as "1 Gluten, 2 Milk, 3 Eggs" or "N = nuts", and the lines that it takes up.
 * @param {import('./printedLines.js').PrintedLine[]} lines
 * @returns {{entries: KeyEntry[], lines: import('./printedLines.js').PrintedLine[]}}
 */
export function keyAmong(lines, language) {
  const namesAllergen = ({ foodIds }) => foodIds.length > 0;
  const read = lines
    .map((line) => ({ line, entries: entriesOn(line, language) }))
    // "With 2 eggs" is a description, and "2. Eggs 4.50" a dish.
    .filter(({ line, entries }) => {
      const count = entries.filter(namesAllergen).length;
      return line.priced ? count >= FEWEST_IN_KEY : count > 1 || KEY_CODE.test(line.words[0].text);
    });
  const entries = read.flatMap((one) => one.entries);
  const named = entries.filter(namesAllergen);
  const kinds = new Set(named.map(({ foodIds }) => foodIds[0]));
  if (kinds.size < FEWEST_IN_KEY && !named.some(({ spelledOut }) => spelledOut)) return { entries: [], lines: [] };
  return { entries, lines: read.filter((one) => one.entries.some(namesAllergen)).map(({ line }) => line) };
}

const isNumber = (code) => /^\d/.test(code);

/** From a code to its foods, or to undefined if that is not known. */
function meaningsUnder(key, language) {
  const named = key.filter(({ foodIds }) => foodIds.length > 0);
  const sure = named.filter((entry) => entry.sure);
  if (sure.length < named.length * 0.75) return () => undefined;
  // A custom fills the gaps in a key only if all that was read of the key agrees with it.
  const customs = [...CUSTOMS, ...(language === 'en' ? [INITIALS] : [])].filter((each) =>
    sure.every(({ code, foodIds }) => each.get(code)?.some((id) => foodIds.includes(id))),
  );
  // Where letters stand for the allergens, the key's numbers are additives, and the other way round.
  const isAdditive = (code) =>
    key.some((entry) => entry.code === code) && named.every((entry) => isNumber(entry.code) !== isNumber(code));

  return function meaningOf(code) {
    const own = sure.flatMap((entry) => (entry.code === code ? entry.foodIds : []));
    if (own.length > 0 || isAdditive(code)) return own;
    const usual = customs.flatMap((each) => each.get(code) ?? []);
    if (usual.length > 0) return usual;
    // "1a" is a kind of "1", and "A1" of "A".
    const [group] = /^\d+(?=[A-F]$)|^[A-Z](?=\d$)/.exec(code) ?? [];
    return group && meaningOf(group);
  };
}

/**
 * A function that gives a dish of this page its `marked` and `unreadMarks`.
 * @param {string[]} onPage Every mark on the page.
 * @param {KeyEntry[]} key
 */
export function markReader(onPage, key, language) {
  const meaningOf = meaningsUnder(key, language);
  const legible = onPage.filter((code) => code !== ILLEGIBLE);
  const illegible = onPage.length - legible.length;
  const usesMarks = key.length + legible.length > 0 || illegible >= FEWEST_IN_KEY;
  // A 17 shows that the house has a numbering of its own, in which 7 need not be milk.
  const isOwnSystem =
    key.length === 0 && legible.some((code) => !meaningOf(code) && !CUSTOMS.some((each) => each.has(code)));

  /** @param {boolean} mayLackSome Part of the dish's text may have been missed, or given to another dish. */
  return (marks, mayLackSome) => ({
    marked: [...new Set(marks.flatMap((code) => meaningOf(code) ?? []))],
    unreadMarks:
      marks.some((code) => isOwnSystem || !meaningOf(code)) ||
      (usesMarks && (mayLackSome || (marks.length === 0 && illegible > 0))),
  });
}
