import { grammarOf } from '../../language/grammar.js';
import { isNumeral } from '../../language/words.js';

// A percentage is part of a name, as in "milk 1,5%".
const isNumber = (word) => !word.inName && (word.role === 'number' || (isNumeral(word) && !word.key.endsWith('%')));
const isUnit = (word) => word?.role === 'unit';
const MOST_WORDS = 6;
const MOST_WORDS_BEFORE_UNIT = 2;

/** The index after the amount that starts at `start`: "2", "half an", "a large glass", "200 de grame", "x2". */
function amountEnd(words, start, { articles, of }) {
  const goesOn = (at) => at < Math.min(words.length, start + MOST_WORDS) && (at === start || !words[at].pause);
  if (words[start].key === 'x' && goesOn(start + 1) && isNumber(words[start + 1])) return start + 2;

  let [at, end] = [start, start];
  for (; goesOn(at) && (isNumber(words[at]) || articles.has(words[at].key)); at++) {
    if (end > start || isNumber(words[at])) end = at + 1;
  }
  const mayPrecedeUnit = ({ key, role, inName }) => of.has(key) || (role === 'plain' && !inName);
  const limit = at > start ? at + MOST_WORDS_BEFORE_UNIT : at;
  while (at < limit && goesOn(at) && mayPrecedeUnit(words[at])) at++;
  return goesOn(at) && isUnit(words[at]) ? at + 1 : end;
}

/**
 * The amounts in a text, as ranges of words. `of` is where the name that an amount belongs to starts, if it has one.
 * @returns {{start: number, end: number, of?: number}[]}
 */
export function amountsIn(words, mentions, language) {
  const grammar = grammarOf(language);
  const amounts = [];
  for (let start = 0; start < words.length; start++) {
    const end = amountEnd(words, start, grammar);
    if (end === start) continue;
    amounts.push({ start, end });
    start = end - 1;
  }

  const startOfNameEndingAt = new Map(mentions.map(({ start, end }) => [end, start]));
  const taken = new Set();
  // A tin is no unit, since it changes a food's rating.
  const leadsToName = ({ key, role }) => grammar.of.has(key) || (role && role !== 'canned' && role !== 'unit');
  // From the end, so that in "rice 100 g chicken 150 g" the chicken has its amount before the first is placed.
  for (const amount of [...amounts].reverse()) {
    let next = amount.end;
    while (words[next] && !words[next].pause && !words[next].inName && leadsToName(words[next])) next++;
    // After a name, a bare number may be part of it, as in "flour 405".
    const hasUnit = isUnit(words[amount.end - 1]) || isUnit(words[amount.start]);
    if (words[next]?.inName && !words[next].pause && !taken.has(next)) amount.of = next;
    else if (hasUnit && amount.end - amount.start > 1) amount.of = startOfNameEndingAt.get(amount.start);
    taken.add(amount.of);
  }
  return amounts;
}
