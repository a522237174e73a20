import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foldText, parseDecimal, parseHours } from './typedInput.js';

test('hours are read with a comma, a point or as a clock', () => {
  for (const typed of ['7,5', '7.5', '7:30', ' 7h30 ', '7.5 h', '07:30']) assert.equal(parseHours(typed), 7.5, typed);
  assert.equal(parseHours('7:20'), 7.33);
  assert.equal(parseHours('8h'), 8);
});

test('what is not one number is not guessed at', () => {
  for (const typed of ['7,5,1', '7:75', '7:3', 'seven', '', '1e1', '7 5'])
    assert.ok(Number.isNaN(parseHours(typed)), typed);
  assert.equal(parseDecimal('0,5'), 0.5);
  assert.equal(parseDecimal('-1'), -1);
});

test('case, accents and spaces do not make another word', () => {
  assert.equal(foldText('  BRÂNZĂ   de  vaci '), 'branza de vaci');
  assert.equal(foldText('pește'), foldText('peşte'));
  assert.equal(foldText('Soße'), foldText('SOSSE'));
});
