import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phraseForm } from '../language/matcher.js';
import { identifier } from '../schema/values.js';
import { LANGUAGES, RATINGS } from '../schema/choices.js';
import { FOOD_LANGUAGES, namesOf } from './allNames.js';
import wording from './copy/en.js';
import { FOODS, FOOD_CATEGORIES, exactFood, foodById, foodName, partsOf } from './index.js';
import { TABLES_BY_CATEGORY } from './list/index.js';
import { MENU_NAME_TABLES } from './menuNames/index.js';
import { readTable } from './table.js';

const idsWhere = (isWrong) => FOODS.filter(isWrong).map(({ id }) => id);
const ratingOf = (text, locale) => exactFood(text, locale)?.listRating;

test('the list has at least 500 foods and drinks, and 150 dishes with their ingredients', () => {
  const dishes = FOODS.filter(({ category }) => category === 'dishes');
  assert.ok(FOODS.length - dishes.length >= 500);
  assert.ok(dishes.length >= 150);
  assert.deepEqual(
    idsWhere((food) => food.category === 'dishes' && food.basis !== 'none' && food.ingredients.length < 2),
    [],
  );
});

test('every row has all of its cells', () => {
  const rowsWithout = (cells, tables) => tables.flatMap(readTable).filter((row) => row.length !== cells);
  assert.deepEqual(rowsWithout(6, Object.values(TABLES_BY_CATEGORY).flat()), []);
  assert.deepEqual(rowsWithout(4, MENU_NAME_TABLES), []);
});

test('ids are unique, kebab-case and storable', () => {
  assert.deepEqual(
    idsWhere((food) => foodById(food.id) !== food),
    [],
  );
  assert.deepEqual(
    idsWhere(({ id }) => !/^[a-z]+(-[a-z]+)*$/.test(id) || !identifier.safeParse(id).success),
    [],
  );
});

test('every rating has a basis', () => {
  assert.deepEqual(
    idsWhere(({ basis, listRating }) => (basis === 'none' ? listRating !== 'unrated' : !RATINGS.includes(listRating))),
    [],
  );
  assert.deepEqual(
    idsWhere((food) => food.basis === 'derived' && !food.like && partsOf(food).length === 0),
    [],
  );
});

test('ingredients never change a listed rating', () => {
  assert.deepEqual(
    idsWhere((food) => food.basis === 'listed' && food.listRating !== food.ownRating),
    [],
  );
});

test('every note and category is worded, and every worded note is used', () => {
  assert.deepEqual([...new Set(FOODS.flatMap(({ notes }) => notes))].sort(), Object.keys(wording.note).sort());
  assert.deepEqual(FOOD_CATEGORIES, Object.keys(wording.category));
});

test('the menu names are for exactly the foods of the list', () => {
  const named = MENU_NAME_TABLES.flatMap(readTable).map(([id]) => id);
  assert.deepEqual(named.sort(), FOODS.map(({ id }) => id).sort());
});

for (const language of FOOD_LANGUAGES) {
  test(`every food is named in ${language}, and no name belongs to two foods`, () => {
    const owners = new Map();
    const clashes = [];
    for (const { id } of FOODS) {
      assert.match(namesOf(id, language)[0] ?? '', /^\p{Lu}/u, id);
      for (const name of namesOf(id, language).map(phraseForm)) {
        if ((owners.get(name) ?? id) !== id) clashes.push(`${name}: ${owners.get(name)}, ${id}`);
        owners.set(name, id);
      }
    }
    assert.deepEqual(clashes, []);
  });
}

test('Romanian names use the comma below, not the cedilla', () => {
  assert.deepEqual(
    idsWhere(({ names }) => /[şţ]/i.test(names.ro.join())),
    [],
  );
});

test('a bare word that covers several forms has the worst of their ratings', () => {
  const bareWords = {
    en: ['fish', 'cheese', 'vinegar', 'egg', 'pepper', 'tea', 'mince', 'salmon', 'nuts', 'gouda'],
    ro: ['pește', 'brânză', 'oțet', 'ou', 'ceai', 'carne tocată', 'somon'],
    de: ['Fisch', 'Käse', 'Essig', 'Ei', 'Tee', 'Hackfleisch', 'Lachs'],
  };
  for (const language of LANGUAGES) {
    for (const word of bareWords[language]) assert.equal(ratingOf(word, language), 'avoid', word);
  }
});

test('forms of one food are rated apart', () => {
  const pairs = [
    ['frozen fish', 'smoked fish'],
    ['young gouda', 'aged gouda'],
    ['egg yolk', 'egg white'],
    ['spirit vinegar', 'wine vinegar'],
    ['bell pepper', 'black pepper'],
    ['cabbage', 'sauerkraut'],
    ['caraway', 'cumin'],
  ];
  for (const pair of pairs)
    assert.deepEqual(
      pair.map((name) => ratingOf(name, 'en')),
      ['safe', 'avoid'],
      pair.join(),
    );
});

test('false friends name the right food in each language', () => {
  const expected = [
    ['it', 'Peperoni', 'bell-pepper'],
    ['en', 'Pepperoni', 'pepperoni'],
    ['es', 'Pimiento', 'bell-pepper'],
    ['es', 'pimienta', 'black-pepper'],
    ['fr', 'Raisin', 'grapes'],
    ['en', 'raisin', 'raisins'],
    ['fr', 'Prune', 'plum'],
    ['en', 'prune', 'prunes'],
    ['ro', 'Chimen', 'caraway'],
    ['ro', 'Chimion', 'cumin'],
    ['it', 'Pesca', 'peach'],
    ['it', 'Pesce', 'fish'],
  ];
  for (const [language, name, id] of expected) assert.ok(namesOf(id, language).includes(name), `${name} is ${id}`);
});

test('the shown names are those of the list, as `node scripts/food-names.js` writes them', () => {
  assert.deepEqual(
    idsWhere(({ id, names }) => LANGUAGES.some((language) => foodName(id, language) !== names[language][0])),
    [],
  );
});
