import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spellingsMeant } from './typos.js';

const SPELLINGS = ['broccoli', 'chicken', 'chowder', 'guacamole', 'turkey', 'tomato', 'butter'];

for (const [typed, forgiven, meant] of [
  ['brocolli', { doubled: 5 }, ['broccoli']],
  ['chikcen', { swapped: 5 }, ['chicken']],
  ['turky', { gap: 5 }, ['turkey']],
  ['tomat', { gap: 5 }, []],
  ['tomat', { unfinished: 5 }, ['tomato']],
  ['guacomole', { likely: 7 }, ['guacamole']],
  ['chivken', { likely: 7 }, ['chicken']],
  ['crowder', { likely: 7 }, []],
  ['crowder', { one: 7 }, ['chowder']],
  ['bitter', { one: 7 }, []],
]) {
  test(`${typed}, forgiving ${Object.keys(forgiven)}, is ${meant[0] ?? 'no known word'}`, () =>
    assert.deepEqual(spellingsMeant(typed, SPELLINGS, forgiven), meant));
}
