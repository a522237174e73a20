import { dictionaryForms, foodNamed } from './lexicon.js';
import { wordSet } from './words.js';

// Parts that name a cut, a shape or a way of cooking, and so add no food. Salz- may be a brine, and Back- a batter.
const PLAIN_PARTS = wordSet(`filet brust keule schenkel rücken steak streifen würfel scheiben stücke spalten spieß püree
  stampf brei mus flocken mehl blatt blätter röschen brat grill ofen dampf pell haus bio land jung baby mini
  preis teller portion`);
const SHORTEST_PART = 3;
// Among unknown letters a short name is mostly chance: the Eis in Fleisch, the Aal in Saal.
const SHORTEST_LONE_PART = 4;
const LONGEST_WORD = 40;

function partNamed(letters) {
  // The first part of a compound may also drop its final e: Kirsch-saft.
  for (const form of [...dictionaryForms(letters, 'de'), `${letters}e`]) {
    const foodId = foodNamed(form, 'de');
    if (foodId || PLAIN_PARTS.has(form)) return { foodId, length: letters.length };
  }
  return null;
}

function longestPart(letters, cut) {
  for (let length = letters.length; length >= SHORTEST_PART; length--) {
    const part = partNamed(cut(letters, length));
    if (part) return part;
  }
  return null;
}

/** A linking s may as well begin the next part: Puten-steak is not Putens-teak. */
function longestHead(letters) {
  const head = longestPart(letters, (all, length) => all.slice(0, length));
  if (!head || letters[head.length - 1] !== 's' || !partNamed(letters.slice(head.length - 1))) return head;
  return partNamed(letters.slice(0, head.length - 1)) ?? head;
}

/**
 * The foods in a German compound, read from both of its ends. `whole` says that no letters were left over.
 * @returns {{foodIds: string[], whole: boolean}}
 */
export function compoundParts(key) {
  const [heads, tails] = [[], []];
  // Tomatenfrei names a food only to say that it is absent.
  let rest = key.length > LONGEST_WORD || /frei(e[mnrs]?)?$/.test(key) ? null : key;
  while (rest) {
    const head = longestHead(rest);
    const tail = longestPart(rest, (letters, length) => letters.slice(-length));
    if (!head && !tail) break;
    if (tail && tail.length >= (head?.length ?? 0)) {
      tails.unshift(tail);
      rest = rest.slice(0, -tail.length);
    } else {
      heads.push(head);
      rest = rest.slice(head.length);
    }
  }
  const whole = rest === '';
  const trusted = (part) => whole || (part.length >= SHORTEST_LONE_PART && key.length - part.length >= SHORTEST_PART);
  const foodIds = [...heads, ...tails].filter((part) => part.foodId && trusted(part)).map((part) => part.foodId);
  return { foodIds, whole };
}
