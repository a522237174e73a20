import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rateReading } from '../foods/index.js';
import { lookUpFood } from './lookUp.js';
import { personalReader } from './personalReader.js';

function shown(query, corrections = []) {
  const personal = { ownFoods: [], ...personalReader({ corrections }, 'en') };
  const { matches, reading } = lookUpFood(query, personal, { locale: 'en' });
  return {
    ids: matches.map(({ food, guessed }) => food.id + (guessed ? '?' : '')),
    rating: reading && rateReading(reading).rating,
  };
}

test('a name, or the start of one, shows its food first and needs no rating of its own', () => {
  for (const query of ['salt', 'swede', 'okra', 'flaxseed', 'chick']) {
    const { ids, rating } = shown(query);
    assert.deepEqual([ids[0], rating], [query === 'chick' ? 'chicken' : query, null]);
  }
});

test('a longer text shows its foods, and is safe only if they are all of it', () => {
  assert.deepEqual(shown('Heinz Ketchup'), { ids: ['ketchup'], rating: 'avoid' });
  assert.deepEqual(shown('smoked bacon'), { ids: ['bacon'], rating: 'avoid' });
  assert.deepEqual(shown('rice with satsivi'), { ids: ['rice'], rating: 'unrated' });
});

test('a food that is only guessed at is unrated', () => {
  assert.deepEqual(shown('brocolli'), { ids: ['broccoli?'], rating: 'unrated' });
  const { ids, rating } = shown('taro');
  assert.deepEqual([ids.filter((id) => !id.endsWith('?')), rating], [[], 'unrated']);
});

test('a corrected reading replaces a name and a guess', () => {
  assert.equal(shown('chips', [{ text: 'chips', foodIds: ['banana'] }]).ids[0], 'banana');
  assert.deepEqual(shown('brocolli', [{ text: 'brocolli', foodIds: [] }]), { ids: [], rating: 'unrated' });
  assert.deepEqual(shown('rice with satsivi', [{ text: 'satsivi', foodIds: ['tomato'] }]), {
    ids: ['rice', 'tomato'],
    rating: 'avoid',
  });
});
