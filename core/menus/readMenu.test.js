import assert from 'node:assert/strict';
import { it } from 'node:test';
import { pageRows } from '../../test/support/menuCards.js';
import { readMenu } from './readMenu.js';

const dishesOn = (lines) =>
  readMenu(pageRows(lines), 'en').dishes.map(
    ({ original, parts }) => `${original}: ${parts.map(({ foodId }) => foodId)}`,
  );

it('lists no heading, description, drink or footnote as a dish', () => {
  const page = [
    ['Hearty Potatoes', 70, 32],
    ['small large'],
    ['Potato with lamb 8.50', 30],
    ['Carrots and peas', 30],
    ['Potato with tuna 9.50'],
    ['Coffee with cream 3.00'],
    ['Beers'],
    ['Old Badger 4.50'],
    ['Please tell us if you cannot eat nuts or fish'],
  ];
  assert.deepEqual(dishesOn(page), ['Potato with lamb: potato,lamb,carrot,peas', 'Potato with tuna: potato,tuna']);
});

it('reads a paragraph with one price as one dish, and an extra as none', () => {
  const page = [['Roast Lamb'], ['Rice | Carrots', 30], ['Feta 12.00', 30], ['Duck 9.00'], ['Add Bacon 1.50']];
  assert.deepEqual(dishesOn(page), ['Roast Lamb: lamb,rice,carrot,feta', 'Duck: duck']);
});

it('takes no food from a table of nutrition, but keeps the allergens after it', () => {
  const page = [
    ['ROAST LAMB 18.00'],
    ['rice, carrots', 30],
    ['energy 210 kcal, protein 9', 30],
    ['sugar 2, salt 1', 30],
    ['allergens: milk', 30],
  ];
  assert.deepEqual(dishesOn(page), ['ROAST LAMB: lamb,rice,carrot,milk']);
});
