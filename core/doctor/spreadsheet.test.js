import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { dayAt, firstDays, handwritten, offsets } from '../../test/support/doctor/handwritten.js';
import { factsOf } from '../../test/support/doctor/summaries.js';
import { doctorCsv } from './spreadsheet.js';

function csvOf(write, locale = 'en', range = firstDays(14)) {
  const journal = handwritten();
  write(journal);
  return doctorCsv(factsOf(journal.records, { range }), locale);
}
const rowsOf = (write, ...rest) => Papa.parse(csvOf(write, ...rest), { header: true, skipEmptyLines: true }).data;

test('one table in time order, with names instead of ids', () => {
  const csv = csvOf((j) => {
    j.symptom(1, 'hives', 4, '02:00', { durationMinutes: 90 });
    j.dose(1, 'antihistamine', { time: '02:10', amount: '10 mg', rescue: true, helped: false });
    j.meal(0, '19:00', [{ foodId: 'tomato', amount: '2' }, { freeText: 'stew' }], { freshness: 'leftover' });
    j.log(0, { sleepHours: 7.5, transit: 'loose' });
    j.factor(0, 'coffee', true, { amount: 2, time: '08:00' });
    const { id } = j.add('Reintroduction', { foodId: 'avocado', startDate: dayAt(-1) });
    for (const dayIndex of [0, 2]) j.add('ReintroCheck', { reintroductionId: id, dayIndex, ate: true, reaction: 0 });
  });
  assert.deepEqual(csv.split('\r\n'), [
    '\ufeffDate,Time,Kind,Entry,Value,Unit,Details,Note',
    '2026-03-02,,Day,Hours of sleep,7.5,hours,,',
    '2026-03-02,,Day,Bowel transit,,,Loose,',
    '2026-03-02,08:00,Factor,Coffee,2,,Yes,',
    '2026-03-02,19:00,Meal,Lunch,,,"Tomato (2), stew; Leftover",',
    '2026-03-03,,Reintroduction,Avocado,0,reaction 0 to 5,eaten as a test,',
    '2026-03-03,02:00,Symptom,Hives,4,scale 1 to 5,lasted 1 h 30 min,',
    '2026-03-03,02:10,Medicine,Antihistamine,,,"Taken; 10 mg; rescue dose; did not help",',
    '',
  ]);
});

test('German and Romanian spreadsheets get semicolons, a decimal comma and a byte order mark', () => {
  const write = (j) => j.log(0, { sleepHours: 7.5 });
  assert.match(csvOf(write, 'de'), /^\ufeffDatum;Uhrzeit;.*\r\n2026-03-02;;Tag;Schlafstunden;"?7,5"?;Stunden;;\r\n$/);
  assert.match(csvOf(write, 'ro'), /^\ufeffData;Ora;.*\r\n2026-03-02;;Zi;Ore de somn;"?7,5"?;ore;;\r\n$/);
});

test('both ends of the range are included, and nothing beyond them', () => {
  const rows = rowsOf((j) => [-1, 0, 13, 14].forEach((day) => j.symptom(day, 'headache', 2, day ? '07:00' : '00:00')));
  assert.deepEqual(
    rows.map((row) => row.Date),
    [dayAt(0), dayAt(13)],
  );
});

test('a note stays whole in one cell, and one that looks like a formula stays text', () => {
  const notes = ['Käse, brânză, 50 µg', 'a, "b";\nc', '<b>x</b>', '=1+1', '- itchy'];
  for (const [locale, column] of [
    ['en', 'Note'],
    ['de', 'Notiz'],
  ]) {
    const rows = rowsOf((j) => notes.forEach((note, day) => j.meal(day, '12:00', ['rice'], { note })), locale);
    assert.deepEqual(
      rows.map((row) => row[column]),
      [...notes.slice(0, 3), "'=1+1", "'- itchy"],
    );
  }
});

test('a dose never stands alone in a cell, where a spreadsheet would read 1/2 as a date', () => {
  const rows = rowsOf((j) => [j.dose(0, 'antihistamine', { amount: '1/2' }), j.dose(1, 'antihistamine')]);
  assert.deepEqual(
    rows.map((row) => row.Details),
    ['Taken; 1/2', 'Taken'],
  );
});

test('no, zero and not recorded stay three different things, also for an archived factor', () => {
  const rows = rowsOf((j) => {
    j.factor(0, 'coffee', false);
    j.factor(1, 'coffee', false, { amount: 0 });
    j.factor(2, 'coffee', null);
    j.records.Factor[0].archived = true;
  });
  assert.deepEqual(
    rows.map(({ Entry, Value, Details }) => [Entry, Value, Details]),
    [
      ['Coffee', '', 'No'],
      ['Coffee', '0', 'No'],
    ],
  );
});

test('625 entries are 625 rows', () => {
  const write = (j) =>
    offsets(625).forEach((n) => (n % 2 ? j.symptom(n % 14, 'itching') : j.meal(n % 14, '12:00', ['rice', 'tomato'])));
  assert.equal(rowsOf(write).length, 625);
});
