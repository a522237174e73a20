import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import brands from '../../language/packs/brands.js';
import { commaList } from '../../language/words.js';
import { contentsOf, foodById, foodsIn, itemReader, personalWords, rateReading, readFoods } from '../index.js';
import { readTable } from '../table.js';
import { MEAL_PACKS } from './lexicon.js';

// Model-labelled: language | text | its foods | its rating
const CASES = {
  'preparation, brands and amounts': `
    en | smoked bacon | bacon | avoid
    en | non-fat yogurt | yoghurt | moderate
    en | frozen spinach | spinach | avoid
    en | Heinz Ketchup | ketchup | avoid
    en | 200g boiled rice | rice | safe
    en | rice chicken broccoli | rice chicken broccoli | safe
    en | eggs, scrambled | scrambled-eggs | avoid
    en | oats w/ blue berries | oats blueberry | safe
    en | oats milk banana | oats milk banana | avoid
    en | a glass of Malbec | red-wine | avoid
    de | gehackte Tomaten | tomato | avoid
    de | Pizza Tonno | pizza tuna | avoid
    de | Brot Butter Käse | bread butter cheese | avoid
    ro | spanac congelat | spinach | avoid`,
  'compounds, articles and diminutives': `
    de | Tomaten-Mozzarella-Salat | tomato mozzarella | avoid
    de | Hackfleischsauce | bolognese | avoid
    de | Hähnchenbrustfilet mit Kurkumareis | chicken turmeric rice | safe
    de | Erdbeereis | strawberry ice-cream | avoid
    de | Kartoffel Salat | potato-salad | avoid
    ro | cartofiori cu brânzica | potato curd-cheese | safe
    ro | o cafeluță și iaurtul | coffee yoghurt | moderate
    ro | sos rosii | tomato-sauce | avoid`,
  'nothing that was not eaten': `
    en | mac & cheese | macaroni-cheese | avoid
    en | grilled cheese | grilled-cheese | avoid
    en | candy | sweets | unrated
    en | chicken stock | stock | avoid
    en | vegan cheese | vegan-cheese | unrated
    en | dairy-free cheddar | vegan-cheese | unrated
    en | soy yogurt | soya plant-yoghurt | avoid
    en | coconut flour | coconut | unrated
    en | 2 cloves of garlic | garlic | moderate
    en | cherry coke | cola | moderate
    en | rice instead of pasta | rice | safe
    en | Gray Goose | vodka | avoid
    en | (Gatorade) Fierce Grape | sports-drink | unrated
    ro | Ursus (fara alcool) | alcohol-free-beer | avoid
    en | Burger King | | unrated
    en | pez mantequilla | fish | avoid
    es | pez mantequilla | fish | avoid
    de | Ofengemüse | vegetables | unrated
    de | Milka Alpenmilch | chocolate | avoid
    de | laktosefreier Quark | curd-cheese | safe
    ro | mere roșii | apple | safe
    ro | cartofi mici | potato | safe
    en | Acme Brewing Co., non-alcoholic IPA | alcohol-free-beer | avoid
    en | alcohol free gin, red wine | red-wine | avoid
    en | Beer, Non Alcoholic | alcohol-free-beer | avoid
    de | alkoholfreier Sekt | | unrated
    en | 12:20 done | | unrated
    ro | sosul special | | unrated
    de | Reis mit Komponenten | rice | unrated
    en | vegan chicken sausage | meat-substitute | unrated`,
  'no food that only lends its name': `
    en | roast chicken flavour crisps | crisps | moderate
    en | strawberry flavored water | water | unrated
    en | hazelnut flavoured coffee | hazelnut coffee | moderate
    de | Quark mit Erdbeergeschmack | curd-cheese | unrated
    ro | apă cu aromă de lămâie | water | unrated
    de | Suppengemüse | vegetables | unrated
    de | Schnitzel-Pommes | schnitzel chips | avoid
    en | taco seasoning | spices | unrated
    en | Turkey Hill butter | butter | unrated
    en | Turkey Satsivi rice | turkey rice | unrated`,
  'no food for a general word of another kind': `
    en | chips | chips | moderate
    en | veggie chips | vegetables | unrated
    en | dragon roll | | unrated
    en | pancake syrup | syrup | unrated
    en | enchilada sauce | | unrated
    en | Taco John’s rice | rice | unrated
    en | crowder peas | peas | moderate
    en | peanut buster | peanut | avoid
    en | malai rice | rice | unrated
    en | soy chicken | soya chicken | avoid
    de | Chia Pudding | chia | unrated
    de | Gaisburger Marsch | | unrated
    de | Putenschnitzel natur | turkey | safe
    ro | budincă de chia | chia | unrated`,
  'safe only when all was understood': `
    en | rice with Gran’s sauce | rice | unrated
    en | chicken satsivi | chicken | unrated
    en | canned peaches | peach | unrated
    en | rice 🍅 | rice | unrated
    en | brocolli | broccoli | unrated
    en | rice and okra | rice okra | unrated
    en | carrot soup | carrot soup | unrated
    en | peanut buttter | peanut-butter | avoid
    en | pizza without tomato | pizza | moderate
    en | turkey sandwich | turkey sandwich | moderate`,
  'another language than the app’s': `
    en | Kürbisspalten mit Ei | pumpkin egg | avoid
    de | pui cu orez | chicken rice | safe
    ro | smoked salmon | smoked-salmon | avoid
    en | pain | | unrated`,
};

for (const [title, table] of Object.entries(CASES)) {
  describe(title, () => {
    for (const [locale, text, foods, rating] of readTable(table)) {
      it(`${locale}: ${text}`, () =>
        assert.deepEqual(
          [foodsIn(text, locale).join(' '), rateReading(readFoods(text, locale)).rating],
          [foods, rating],
        ));
    }
  });
}

it('says where each food, amount and unread word stands', () => {
  const { foods, unread, leftover, complete } = readFoods('2 slices of leftover Zorbo pizza + 1 egg', 'en');
  assert.deepEqual(
    foods.map(({ text, from, amount }) => [text, from, amount]),
    [
      ['pizza', 27, null],
      ['egg', 37, '1'],
    ],
  );
  assert.deepEqual([unread, leftover, complete], [[{ text: 'Zorbo', from: 21, to: 26 }], true, false]);
});

it('opens a reading into ingredients and base foods, less what the text leaves out', () => {
  const contents = (freeText) => contentsOf(itemReader('en')({ foodId: null, freeText }));
  assert.deepEqual(contents('penne with tomato paste'), ['pasta', 'wheat', 'tomato-paste', 'tomato']);
  assert.deepEqual(contents('pizza, no cheese'), ['pizza', 'wheat', 'yeast', 'tomato']);
  assert.deepEqual(contents('honey sandwich'), ['honey', 'sandwich', 'bread', 'wheat', 'yeast']);
  for (const [text, replaced] of [
    ['spelt pancakes', 'wheat'],
    ['gluten-free pizza', 'wheat'],
    ['GF crackers', 'wheat'],
    ['oat latte', 'milk'],
    ['porridge with water', 'milk'],
    ['pumpkin soup without stock', 'stock-cube'],
    ['lentil lasagne', 'minced-meat'],
    ['mushroom shawarma', 'chicken'],
    ['lamb biryani', 'chicken'],
  ])
    assert.ok(!contents(text).includes(replaced), text);
  assert.deepEqual(contentsOf(itemReader('en')({ foodId: 'newer-food' })), ['newer-food']);
});

it('lays own foods and corrections over the list, also inside longer texts', () => {
  const own = personalWords(
    [
      { text: 'Gran’s stew', foodIds: ['lamb', 'carrot'], ownId: 'own-1' },
      { text: 'Green stuff', foodIds: [], ownId: 'own-2' },
      { text: 'chips', foodIds: ['crisps'] },
      { text: 'Tea (the blue box)', foodIds: ['rooibos'] },
      { text: 'Hugo', foodIds: [] },
    ],
    'en',
  );
  const rated = (text, verdicts = []) =>
    rateReading(readFoods(text, 'en', own), { verdicts: new Map(verdicts) }).rating;
  assert.deepEqual(foodsIn('grans stew and chips', 'en', own), ['lamb', 'carrot', 'crisps']);
  assert.deepEqual(foodsIn('fish and chips', 'en', own), ['fish-and-chips']);
  assert.deepEqual(foodsIn('tea (the blue box)', 'en', own), ['rooibos']);
  assert.deepEqual([foodsIn('Hugo', 'en', own), rated('Hugo')], [[], 'unrated']);
  assert.deepEqual([rated('Gran’s stew'), rated('Gran’s stew', [['own-1', 'reaction']])], ['safe', 'avoid']);
  assert.deepEqual(
    [rated('rice, green stuff'), rated('rice, green stuff', [['own-2', 'tolerated']])],
    ['unrated', 'safe'],
  );
});

it('reads every name of every pack as its foods', () => {
  const wrong = [...Object.entries(MEAL_PACKS), ['en', brands]].flatMap(([language, { names }]) =>
    Object.entries(names).flatMap(([ids, list]) =>
      commaList(list).filter((name) => foodsIn(name, language).join(' ') !== ids),
    ),
  );
  assert.deepEqual(wrong, []);
});

it('gives listed foods, with spans inside the text, for any text', () => {
  const word = fc.constantFrom(
    ...'rice vegan cheese no 2 g of with , ( - & soya smoked salad de ohne constructor'.split(' '),
  );
  const texts = fc.array(fc.oneof(word, fc.string({ unit: 'grapheme' }))).map((words) => words.join(' '));
  fc.assert(
    fc.property(texts, fc.constantFrom('en', 'de', 'ro'), (text, locale) =>
      readFoods(text, locale).foods.every(({ foodId, from, to }) => foodById(foodId) && from < to && to <= text.length),
    ),
    { seed: 1, numRuns: 1000 },
  );
});
