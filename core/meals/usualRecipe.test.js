import assert from 'node:assert/strict';
import { test } from 'node:test';
import { itemName } from '../foods/index.js';
import { personalRater } from './personalReader.js';
import { assumedIngredient } from './usualRecipe.js';

const WITHOUT = { en: 'without', de: 'ohne', ro: 'fără' };

function reworded(item, locale, tolerances = []) {
  const without = (food) => `${itemName(item, locale)} ${WITHOUT[locale]} ${food}`;
  return assumedIngredient(item, personalRater({ tolerances, profile: {} }, locale), locale, without)?.text;
}

test('a dish that warns only for one usual ingredient can be worded without it', () => {
  assert.equal(reworded({ foodId: 'pumpkin-soup' }, 'de'), 'Kürbissuppe ohne Brühwürfel');
  assert.equal(reworded({ foodId: 'croissant' }, 'en'), 'Croissant without egg');
  assert.equal(reworded({ foodId: 'croissant' }, 'ro'), 'Croasant fără ou');
  assert.equal(reworded({ freeText: 'Kürbissuppe selbstgemacht' }, 'de'), 'Kürbissuppe selbstgemacht ohne Brühwürfel');
});

test('nothing is assumed of a main ingredient, a named one, one of several, or one that is tolerated', () => {
  assert.equal(reworded({ foodId: 'scrambled-eggs' }, 'de'), undefined);
  assert.equal(reworded({ freeText: 'Croissant mit Ei' }, 'de'), undefined);
  assert.equal(reworded({ foodId: 'lasagne' }, 'de'), undefined);
  assert.equal(reworded({ foodId: 'croissant' }, 'de', [{ foodId: 'egg', verdict: 'tolerated' }]), undefined);
});
