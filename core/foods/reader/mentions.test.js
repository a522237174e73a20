import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { FOOD_LANGUAGES, namesOf } from '../allNames.js';
import { FOODS } from '../index.js';
import { findMentions, foodsOf } from './mentions.js';
import { detectLanguage, typedByMistake } from './terms.js';

function found(language, text, options) {
  const { present, absent } = foodsOf(findMentions(text, language, options).mentions);
  return [...present, ...absent.map((id) => `-${id}`)].join(' ');
}

const check = (cases, options) => {
  for (const [language, text, expected] of cases) {
    it(`${language}: ${text}`, () => assert.equal(found(language, text, options), expected));
  }
};

it('finds every name of every food as that food', () => {
  const wrong = FOOD_LANGUAGES.flatMap((language) =>
    FOODS.flatMap(({ id }) =>
      namesOf(id, language)
        .filter((name) => found(language, name) !== id)
        .map((name) => `${language} ${name}`),
    ),
  );
  assert.deepEqual(wrong, []);
});

describe('a name inside another is no match', () =>
  check([
    ['en', 'pineapple, eggplant, buckwheat and nutmeg', 'pineapple aubergine buckwheat nutmeg'],
    ['en', 'peppermint tea', 'peppermint-tea'],
    ['fr', 'pommes de terre et une pomme', 'potato apple'],
    ['de', 'Schwein zum Tagespreis', 'pork'],
    ['it', 'melanzane e mele', 'aubergine apple'],
    ['en', 'mozzarella cheese', 'mozzarella'],
    ['en', 'mozzarella, cheese', 'mozzarella cheese'],
  ]));

describe('a treatment that the list rates', () =>
  check([
    ['en', 'smoked lamb with pickled beetroot', 'smoked-meat lamb pickles beetroot'],
    ['ro', 'carne de porc afumată', 'pork smoked-meat'],
    ['de', 'eingelegte Paprika', 'pickles bell-pepper'],
    ['fr', 'magret séché', 'duck dried-meat'],
    ['en', 'chicken, smoked mozzarella', 'chicken mozzarella'],
    ['en', 'chicken smoked mozzarella', 'chicken mozzarella'],
    ['en', 'canned sweetcorn', 'sweetcorn'],
  ]));

describe('false friends', () =>
  check([
    ['it', 'peperoni', 'bell-pepper'],
    ['en', 'pepperoni', 'pepperoni'],
    ['es', 'pimientos y pimienta', 'bell-pepper black-pepper'],
    ['fr', 'raisins et prunes', 'grapes plum'],
    ['en', 'raisins and prunes', 'raisins prunes'],
    ['ro', 'chimen și chimion', 'caraway cumin'],
    ['ro', 'pește cu orez', 'fish rice'],
    ['ro', 'miere peste orez și brânză', 'honey rice cheese'],
    ['ro', 'pot manca peste si orez', 'fish rice'],
    ['ro', 'orez lasat peste noapte', 'rice'],
    ['ro', 'mă doare burta și nu am somn după roșii', 'tomato'],
    ['es', 'helado con salsa de chocolate', 'ice-cream chocolate'],
    ['it', 'pesca e pesce', 'peach fish'],
    ['fr', 'du riz mais aussi du maïs', 'rice sweetcorn'],
  ]));

describe('plurals, cases and compounds', () =>
  check([
    ['en', 'STRAWBERRIES and peaches', 'strawberry peach'],
    ['ro', 'roșiile, laptele și cafeaua', 'tomato milk coffee'],
    ['ro', 'branza şi ceapa', 'cheese onion'],
    ['de', 'Kaese mit Aepfeln', 'cheese apple'],
    ['de', 'Spinatstreifen und Kürbisspalten', 'spinach pumpkin'],
    ['de', 'Sardellenschaum', 'anchovies'],
    ['de', 'tomatenfreies Brot', 'bread -tomato'],
  ]));

describe('"without"', () => {
  check([
    ['es', 'sin gluten con jamón', 'ham -gluten'],
    ['en', 'rice without tomato, onion and cheese', 'rice -tomato -onion -cheese'],
    ['en', 'no onion. Tomato is fine', 'tomato -onion'],
    ['en', 'tomato-free lasagne', 'lasagne -tomato'],
    ['ro', 'pui fără roșii sau ceapă, cu orez', 'chicken rice -tomato -onion'],
    ['de', 'mit Schinken oder ohne Schinken', 'ham'],
    ['fr', 'sans ail ni oignon', '-garlic -onion'],
  ]);
  check(
    [
      ['it', 'senza aglio, pomodoro e tonno', 'tomato tuna -garlic'],
      ['it', 'senza aglio e cipolla', '-garlic -onion'],
    ],
    { listsFoods: true },
  );
});

it('guesses at a word only where it is asked to, and still reports the word', () => {
  assert.equal(found('de', 'Schimken'), '');
  const { mentions, unknown } = findMentions('Schimken', 'de', { guess: typedByMistake });
  assert.deepEqual([mentions[0].foodId, mentions[0].guessed, unknown], ['ham', true, [0]]);
});

it('tells the language from a few words, and keeps the preferred one where they do not tell', () => {
  assert.equal(detectLanguage('pollo con patate e zucchine', 'en').language, 'it');
  assert.equal(detectLanguage('pollo con patatas y calabacín', 'en').language, 'es');
  assert.equal(detectLanguage('pizza', 'ro').language, 'ro');
});
