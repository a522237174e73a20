import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { csvDocument, csvLines } from './csv.js';

const cellsOf = (text, delimiter) => Papa.parse(text, { delimiter, skipEmptyLines: true }).data;
const oneCell = (cell, locale = 'en') => cellsOf(csvLines([[cell, 'end']], locale), locale === 'en' ? ',' : ';')[0][0];

test('a file starts with a byte order mark and keeps accents', () => {
  const bytes = Buffer.from(csvDocument([['Käse, brânză, 50 µg']], 'en'));
  assert.deepEqual([...bytes.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  assert.equal(bytes.subarray(3).toString(), '"Käse, brânză, 50 µg"\r\n');
});

test('the separator and the decimal mark follow the language', () => {
  assert.equal(csvLines([['a', 7.5, -2]], 'en'), 'a,7.5,-2\r\n');
  assert.equal(csvLines([['a', 7.5, -2]], 'de-AT'), 'a;"7,5";-2\r\n');
  assert.equal(csvLines([['a', -0.5]], 'ro'), 'a;"-0,5"\r\n');
});

test('a note with a comma, quotes and a line break is one cell', () => {
  const note = 'red, "very" itchy;\nthen fine';
  for (const locale of ['en', 'de']) assert.equal(oneCell(note, locale), note);
});

test('text that a spreadsheet would run or turn into a date or another number stays text', () => {
  for (const text of [
    '=1+1',
    '- itchy',
    '+49',
    '@home',
    '=A1\nmore',
    ' =1',
    '\t=1',
    '-5',
    '1/2',
    '1-0-1',
    '(2)',
    '2:1',
  ]) {
    assert.equal(oneCell(text), `'${text}`);
  }
  assert.equal(oneCell('1.5', 'de'), "'1.5");
  for (const text of ['<b>x</b>', '2', '1.5', '1/2 tablet', '10 mg', 'may']) assert.equal(oneCell(text), text);
});

test('so does whatever else reads as a number, a time, a date, a price or a truth value', () => {
  const numbers = [
    '007',
    '1e5',
    '50%',
    '1.50',
    '1,000',
    '.5',
    '1 1/2',
    '004917012345678',
    '123456789012',
    '€5',
    '5 lei',
  ];
  const moments = [
    '8pm',
    '8 a.m.',
    '08:00',
    '3 Jan',
    'March 2026',
    '3. März',
    '3 ian.',
    '2026-05-27',
    'Mon 3 Jan 2028',
  ];
  for (const text of [...numbers, ...moments, 'true', 'WAHR', '#N/A']) {
    for (const locale of ['en', 'de']) assert.equal(oneCell(text, locale), `'${text}`);
  }
});

test('the app’s own dates and times stay readable as such, but no column runs a formula', () => {
  assert.equal(csvLines([['2026-05-27', '-A1', '08:00']], 'en', [0, 1]), "2026-05-27,'-A1,'08:00\r\n");
});

test('not recorded, no and zero are three different cells', () => {
  assert.equal(csvLines([[null, false, 0]], 'en'), ',false,0\r\n');
});
