import { foldText } from '../language/typedInput.js';

// Folded words in English, German and Romanian. A tin is no unit here, since it changes a food's rating.
const ARTICLE = 'an?|some|eine?n?|etwas|un|o|niste';
const NUMBER = `\\d{1,4}(?:[.,/]\\d{1,2})?|\\d?[½¼¾]|one|two|three|four|half(?: an?)?|zwei|drei|vier|(?:eine?n? )?halbe[nrs]?|doi|doua|trei|patru|(?:o )?jumatate`;
const UNIT = [
  'x|k?g|gr|gram(?:s|m|e)?|[mc]?l|oz|tbsp|tsp',
  '(?:cup|mug|bowl|plate|slice|piece|portion|handful|pint|(?:tea|table)?spoon)s?|glass(?:es)?',
  'el|tl|glas|glaser|tassen?|becher|teller|schalen?|scheiben?|stucke?|portionen|handvoll|(?:ess|tee)?loffel',
  'pahare?|can[ai]|ceasca|cesti|bol|boluri|farfuri[ei]|feli[ei]|bucat[ai]|porti[ei]|lingur(?:a|i|ita|ite)',
].join('|');

const ONLY_ARTICLE = new RegExp(`^(?:${ARTICLE})$`);
const LEADING = new RegExp(`^(?:(?:${NUMBER})(?: de)? ?(?:${UNIT})?|(?:(?:${ARTICLE}) )?(?:${UNIT})|${ARTICLE})$`);
// After a name, a bare number may be part of it, as in "flour 405".
const TRAILING = new RegExp(`^(?:(?:${NUMBER}) ?(?:${UNIT})|x ?\\d{1,2})$`);
const MOST_WORDS = 4;

/**
 * Each way to read a text as an amount and a name, such as "2 slices of bread" or "rice (100 g)".
 * @returns {{amount: string | null, name: string}[]}
 */
export function amountReadings(text) {
  const words = text.split(/\s+/);
  const join = (from, to) => words.slice(from, to).join(' ');
  const readings = [];
  for (let count = 1; count < words.length && count <= MOST_WORDS; count += 1) {
    const [first, last] = [join(0, count), join(-count).replace(/^\((.*)\)$/, '$1')];
    if (LEADING.test(foldText(first))) {
      const amount = ONLY_ARTICLE.test(foldText(first)) ? null : first;
      readings.push({ amount, name: join(count).replace(/^(?:of|de) /i, '') });
    }
    if (TRAILING.test(foldText(last))) readings.push({ amount: last, name: join(0, -count) });
  }
  return readings;
}
