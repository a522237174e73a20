import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LANGUAGES } from '../schema/choices.js';
import {
  FOODS,
  exactFood,
  foodById,
  foodMatches,
  foodName,
  itemKey,
  itemName,
  matchedAlias,
  searchFoods,
} from './index.js';

const found = (query, locale = 'en', options) => searchFoods(query, { locale, ...options }).map(({ id }) => id);

test('case, accents and a stray letter do not matter, in any of the app’s languages', () => {
  for (const locale of LANGUAGES) {
    assert.equal(found('branza', locale)[0], 'cheese');
    assert.equal(found('KASE', locale)[0], 'cheese');
    assert.equal(found('tomatoe', locale)[0], 'tomato');
  }
});

test('other ways to type a name find the same food', () => {
  assert.equal(found('roşii', 'ro')[0], 'tomato');
  assert.equal(found('Kaese', 'de')[0], 'cheese');
  assert.equal(found('weisswein', 'de-AT')[0], 'white-wine');
  assert.equal(found("  goat's   MILK ")[0], 'goat-milk');
  assert.equal(found('lactose free milk')[0], 'lactose-free-milk');
  assert.equal(found('wine red')[0], 'red-wine');
});

test('foods are found as people call them, and as the right food', () => {
  for (const [locale, typed, id] of [
    ['en', 'cheddar cheese', 'cheddar'],
    ['en', 'whole wheat bread', 'bread'],
    ['en', 'hard boiled egg', 'egg'],
    ['en', 'apple cider', 'cider'],
    ['en', 'fresh fish', 'fish'],
    ['de', 'Hähnchenfilet', 'chicken'],
    ['de', 'Putenschnitzel', 'turkey-schnitzel'],
    ['de', 'Kroketten', 'potato-croquettes'],
    ['ro', 'ardei rosu', 'bell-pepper'],
  ]) {
    assert.deepEqual([found(typed, locale)[0], exactFood(typed, locale)?.id], [id, id], typed);
  }
});

test('every food comes first for its own name', () => {
  for (const locale of LANGUAGES) {
    assert.deepEqual(
      FOODS.filter(({ id }) => found(foodName(id, locale), locale)[0] !== id).map(({ id }) => id),
      [],
    );
  }
});

test('a German compound is found by its last part', () => {
  assert.ok(found('suppe', 'de').includes('tomato-soup'));
});

test('one wrong, missing, extra or swapped letter is forgiven anywhere in a name', () => {
  for (const [name, id] of [
    ['chicken', 'chicken'],
    ['asparagus', 'asparagus'],
    ['olive oil', 'olive-oil'],
  ]) {
    for (let at = 0; at < name.length - 1; at += 1) {
      const [before, after] = [name.slice(0, at), name.slice(at + 1)];
      const swapped = before + after[0] + name[at] + after.slice(1);
      for (const typed of [`${before}q${after}`, before + after, `${before}q${name[at]}${after}`, swapped]) {
        assert.ok(found(typed).includes(id), typed);
      }
    }
  }
});

test('a word that names a food is not taken for a typing error', () => {
  assert.ok(!found('beer').includes('beef'));
  assert.ok(!found('ham').includes('jam'));
});

test('frequent foods come first among clear matches, and never appear without matching', () => {
  const useCounts = new Map([
    ['rice-cakes', 9],
    ['rice-milk', 2],
    ['liquorice', 50],
    ['chicken', 99],
  ]);
  const results = found('rice', 'en', { useCounts });
  assert.deepEqual(results.slice(0, 3), ['rice-cakes', 'rice-milk', 'rice']);
  assert.ok(!results.includes('chicken'));
});

test('a bare word comes with its forms', () => {
  assert.equal(found('fish')[0], 'fish');
  assert.ok(['fresh-fish', 'smoked-fish'].every((id) => found('fish').includes(id)));
});

test('blank, unknown and oversized queries find nothing', () => {
  for (const query of ['', '   ', '...', 'xqzzv', 'rice '.repeat(500)]) assert.deepEqual(found(query), []);
});

test('any text gives distinct foods within the limit', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (query) => {
      const results = found(query, 'en', { limit: 5 });
      return results.length <= 5 && new Set(results).size === results.length;
    }),
    { seed: 1 },
  );
});

test('only an exact name resolves by itself', () => {
  assert.equal(exactFood(' TOMATOES ', 'en').id, 'tomato');
  assert.equal(exactFood('pui', 'en').id, 'chicken');
  for (const text of ['tomatoe', 'bee', 'grandma’s soup', '']) assert.equal(exactFood(text, 'en'), null);
});

test('the user’s language decides a false friend, and two other languages that disagree decide nothing', () => {
  assert.equal(exactFood('prune', 'en').id, 'prunes');
  assert.equal(exactFood('prune', 'ro').id, 'plum');
  assert.equal(exactFood('prune', 'de'), null);
});

test('a result says which alias found it', () => {
  assert.equal(matchedAlias(foodById('aubergine'), 'eggp', 'en'), 'eggplant');
  assert.equal(matchedAlias(foodById('cheese'), 'kase', 'en'), 'Käse');
  assert.equal(matchedAlias(foodById('aubergine'), 'auber', 'en'), null);
});

test('meal items have a name and a key, with or without a food', () => {
  assert.equal(itemName({ foodId: 'rice' }, 'ro'), 'Orez');
  assert.equal(itemName({ foodId: 'newer-food' }, 'en'), 'newer food');
  assert.equal(itemName({ foodId: null, freeText: 'Supă ' }, 'en'), 'Supă ');
  assert.equal(itemKey({ freeText: ' Supă  de casă' }), itemKey({ freeText: 'supa de CASA' }));
  assert.notEqual(itemKey({ freeText: 'rice' }), itemKey({ foodId: 'rice' }));
});

test('an everyday food with no rating is found as itself', () => {
  for (const id of ['salt', 'swede', 'okra', 'flaxseed', 'soup']) {
    const [{ food, guessed }] = foodMatches(id, { locale: 'en' });
    assert.deepEqual([food.id, food.listRating, guessed], [id, 'unrated', false]);
  }
});

test('the foods in a longer text are found, and a guess is marked as one', () => {
  const first = (query) => foodMatches(query, { locale: 'en' }).map(({ food, guessed }) => [food.id, guessed])[0];
  assert.deepEqual(['Heinz Ketchup', 'smoked bacon', 'chikcen'].map(first), [
    ['ketchup', false],
    ['bacon', false],
    ['chicken', true],
  ]);
});
