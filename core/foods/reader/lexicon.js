import { phraseIndex, phraseNamed } from '../../language/matcher.js';
import brands from '../../language/packs/brands.js';
import de from '../../language/packs/de/meals.js';
import en from '../../language/packs/en/meals.js';
import es from '../../language/packs/es/meals.js';
import fr from '../../language/packs/fr/meals.js';
import it from '../../language/packs/it/meals.js';
import ro from '../../language/packs/ro/meals.js';
import { commaList, spacedList, wordSet } from '../../language/words.js';
import { namesOf } from '../allNames.js';
import { FOODS } from '../catalogue.js';

/**
 * What a phrase means to the reader: foods, or a role beside them.
 * @typedef {object} Term
 * @property {string[]} [foodIds]
 * @property {'shown' | 'alias'} [listed] It is a name from the list, and no brand or looser name from a pack.
 * @property {Role} [role]
 * @property {'flavour' | 'purpose'} [borrows] It says that the food beside it is only a taste, or what it is meant for.
 * @property {'general' | 'describing'} [company] The name means something else after a kind, or before another food.
 * @property {boolean} [personal] The user gave it its meaning.
 * @property {string} [ownId] It is the name of one of the user's own foods.
 *
 * `plain` words add nothing to a food, while `vague` ones may add anything, so they keep a text from being safe.
 * @typedef {'number' | 'unit' | 'plain' | 'vague' | 'idiom' | 'smoked' | 'dried' | 'pickled' | 'canned' | 'treated'
 *   | 'leftover' | 'vegan' | 'meatless' | 'glutenFree' | 'alcoholFree' | 'free' | 'instead'} Role
 */

export const MEAL_PACKS = { en, ro, de, it, fr, es };

function entriesOf({ names, roles, flavour, purpose }) {
  const entries = [];
  const add = (phrases, term) => phrases.forEach((phrase) => entries.push([phrase, term]));
  for (const [ids, list] of Object.entries(names)) add(commaList(list), { foodIds: ids.split(' ') });
  add(spacedList(flavour), { role: 'vague', borrows: 'flavour' });
  add(spacedList(purpose), { role: 'vague', borrows: 'purpose' });
  for (const [role, list] of Object.entries(roles)) add(spacedList(list), { role });
  return entries;
}

function buildLexicon(language) {
  const pack = MEAL_PACKS[language];
  const listed = FOODS.flatMap(({ id }) =>
    namesOf(id, language).map((name, at) => [name, { foodIds: [id], listed: at === 0 ? 'shown' : 'alias' }]),
  );
  const index = phraseIndex([...listed, ...entriesOf(pack), ...entriesOf(brands)], language);
  for (const company of ['general', 'describing']) {
    for (const phrase of spacedList(pack[company]).map((name) => phraseNamed(index, name)))
      phrase.meaning = { ...phrase.meaning, company };
  }
  return {
    ...index,
    rarelyFood: wordSet(pack.rarelyFood ?? ''),
    beforeFood: wordSet(pack.beforeFood ?? ''),
    unaccentedFood: wordSet(pack.unaccentedFood ?? ''),
  };
}

const lexicons = {};

/** The matcher's index of a language's Terms. It is built on first use, to keep it out of start-up. */
export const lexiconOf = (language) => (lexicons[language] ??= buildLexicon(language));

const TREATMENTS = ['smoked', 'dried', 'pickled', 'canned', 'treated'];

/** A treatment that tends to raise histamine, so that the plain food's rating no longer holds. */
export const isTreatment = (role) => TREATMENTS.includes(role);
