import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  changeToChoose,
  changesToConfirm,
  doctorCsv,
  gatherFacts,
  stepsToCheck,
  summaryDocument,
  wordsToReview,
} from '#core/doctor/index.js';
import { assembleJournal } from '#core/journal/days.js';
import { dayAt, firstDays, offsets } from '../support/doctor/handwritten.js';
import { patient } from './support.js';

const range = firstDays(28);
const NO_ALCOHOL = { alcohol: false };
const texts = (words) => words.map(({ text }) => text).sort();

function sharing(p, switches, options = { dayByDay: true, dietitian: true }) {
  const whole = assembleJournal(p.records);
  const include = { ...switches, wordChoices: p.records.WordChoice };
  const facts = gatherFacts(whole, { range, today: range.to, include });
  const { html } = summaryDocument(facts, p.agenda(), { locale: 'en', ...options });
  const csv = doctorCsv(facts, 'en');
  const words = wordsToReview(whole, facts, { html, agenda: p.agenda() });
  const named = (wanted) => words.find(({ text }) => text === wanted);
  return {
    html,
    csv,
    words,
    both: html.slice(html.indexOf('<body')) + csv,
    csvWords: wordsToReview(whole, facts, { csv }),
    steps: stepsToCheck(words, facts.read),
    where: (flag) => texts(words.filter((word) => word[flag])),
    choose: (text, leftOut) => p.apply([changeToChoose(named(text), leftOut, include)]),
    confirm: () =>
      p.apply(
        changesToConfirm(
          words.filter(({ unseen }) => unseen),
          include,
        ),
      ),
  };
}

function drinker() {
  const p = patient();
  for (const freeText of ['G&T', 'Malbec', 'Hugo', 'sake', '🍷', 'the usual at Joe’s', 'stew']) {
    p.meal(3, '19:00', ['rice', { freeText }]);
  }
  return p;
}

test('likely drinks are marked, each word can be changed, and the choice holds under its switch only', () => {
  const p = drinker();
  const first = sharing(p, NO_ALCOHOL);
  assert.deepEqual(first.where('leftOut'), ['G&T', 'Hugo', 'Malbec', 'sake', '🍷']);
  assert.doesNotMatch(first.both, /G&(amp;)?T|Malbec|Hugo|sake|🍷/);
  first.choose('Hugo', false);
  first.choose('the usual at Joe’s', true);
  p.meal(9, '19:00', [{ freeText: 'The  usual at JOE’S' }]);

  const { both } = sharing(p, NO_ALCOHOL);
  assert.match(both, /Hugo/);
  assert.doesNotMatch(both, /Joe/i);
  assert.match(sharing(p, { cycle: false }).csv, /Malbec.*Joe/s);
});

test('words that were logged after a check, or checked under another switch, have to be seen', () => {
  const p = drinker();
  assert.deepEqual(sharing(p, {}).steps, []);
  sharing(p, NO_ALCOHOL).confirm();
  assert.deepEqual(sharing(p, NO_ALCOHOL).steps, []);
  p.meal(20, '19:00', [{ freeText: 'Stew' }, { freeText: 'nightcap' }]);
  assert.deepEqual(sharing(p, NO_ALCOHOL).where('unseen'), ['nightcap']);
  assert.deepEqual(sharing(p, { ...NO_ALCOHOL, cycle: false }).where('unseen'), [
    'nightcap',
    'stew',
    'the usual at Joe’s',
  ]);
});

test('allergies and emergency signs always print, and medical words are not marked', () => {
  const p = patient({ allergies: 'wine' });
  p.meal(1, '19:00', ['rice', { freeText: 'wine' }], { note: 'Fainted after the beer' });
  for (const label of ['Umflături ale buzelor', 'Swollen throat from wine'])
    p.symptom(1, 'other', 4, '20:00', { label });
  p.add('Appointment', { date: dayAt(30), reason: 'Bloated for long periods after meals' });
  const shared = sharing(p, { alcohol: false, cycle: false });
  assert.deepEqual(shared.where('locked'), ['Swollen throat from wine', 'Umflături ale buzelor', 'wine']);
  assert.deepEqual([shared.where('leftOut'), shared.where('urgent')], [['wine'], ['Fainted after the beer']]);
  for (const kept of [/Umflături ale buzelor/, /throat from wine/, /long periods/, /Fainted/])
    assert.match(shared.html, kept);
});

test('the name is marked wherever it was typed, and a note that goes with its drink is listed', () => {
  const p = patient({ name: 'Zelda Popescu' });
  p.meal(1, '12:00', ['rice', { freeText: 'Zelda’s soup' }]);
  p.meal(1, '21:00', ['red-wine'], { note: 'Itchy afterwards' });
  const shared = sharing(p, { name: false, alcohol: false });
  assert.deepEqual([shared.where('leftOut'), shared.where('withEntry')], [['Zelda’s soup'], ['Itchy afterwards']]);
  assert.doesNotMatch(shared.both, /Zelda|Itchy/);
});

test('with Notes off, only a note about an emergency asks for a look, and any note can be kept', () => {
  const p = patient();
  for (const note of ['Quarrel', 'Could not breathe']) p.meal(1, '12:00', ['rice'], { note });
  const first = sharing(p, { notes: false });
  assert.deepEqual([first.where('leftOut').length, first.where('unseen')], [2, ['Could not breathe']]);
  first.choose('Could not breathe', false);
  assert.deepEqual(sharing(p, { notes: false }).csv.match(/Quarrel|Could not breathe/g), ['Could not breathe']);
});

/** A different made-up word in every field that takes the user's own. */
function wordyPatient() {
  let count = 0;
  const word = () => `zq${String.fromCharCode(97 + (count % 26), 97 + Math.floor(count++ / 26))}`;
  const p = patient({ diagnoses: word() });
  p.records.Factor.push({ id: 'pill', name: word(), kind: 'medicine' }, { id: 'own', name: word(), kind: 'yesNo' });
  offsets(10, 1, -10).forEach((day) => p.dose(day, 'pill', { amount: 'zqearlier', rescue: false }));
  p.add('MedicinePlan', {
    factorId: 'pill',
    startsOn: dayAt(0),
    kind: 'scheduled',
    slots: [{ key: 'a', time: '08:00', amount: word() }],
  });
  for (const day of offsets(8, 3)) {
    p.meal(day, '12:00', [{ freeText: `${word()} & <rice>`, amount: word() }], { note: word() });
    p.symptom(day, 'other', 1 + (day % 5), '13:00', { label: word(), note: word() });
    p.factor(day, 'own', true, { note: word() });
  }
  p.add('Phase', { kind: 'own', name: word(), startsOn: dayAt(2) });
  p.add('TestResult', { date: dayAt(-200), name: word(), value: word(), unit: word(), range: word() });
  p.add('Appointment', { date: dayAt(30), reason: word(), with: word() });
  p.add('Question', { text: word(), position: 1 });
  return p;
}

test('the list holds exactly the own words that a file prints', () => {
  const madeUp = (text) => [...new Set(text.match(/zq[a-z]+/g))].sort();
  for (const options of [{}, { dietitian: true }, { dayByDay: true }]) {
    const { html, csv, words, csvWords } = sharing(wordyPatient(), NO_ALCOHOL, options);
    assert.ok(words.length > 15);
    assert.deepEqual(madeUp(texts(words).join()), madeUp(html));
    assert.deepEqual(madeUp(texts(csvWords).join()), madeUp(csv));
  }
});

test('leaving out every listed word leaves none in the files, and all can still be changed back', () => {
  const p = wordyPatient();
  const first = sharing(p, {});
  first.words.forEach(({ text }) => first.choose(text, true));
  const second = sharing(p, {});
  assert.doesNotMatch(second.both, /zq|undefined|null/);
  assert.deepEqual(second.where('leftOut'), texts(first.words));
});

test('hundreds of typed meals are checked as one screen of their words', () => {
  const p = patient();
  const foods = ['rice', 'chicken', 'carrots', 'quinoa', 'cod', 'broccoli', 'potatoes', 'butter', 'apple', 'oats'];
  offsets(300).forEach((n) => {
    const freeText = `${foods[n % 10]} with ${foods[Math.floor(n / 10) % 10]} and ${['salt', 'pepper', 'Zwirbelix'][Math.floor(n / 100)]}`;
    p.meal(n % 28, '12:00', [{ freeText }]);
  });
  const [{ folded, terms }, ...more] = sharing(p, NO_ALCOHOL).steps;
  assert.deepEqual([folded.length, terms.length, more], [300, 15, []]);
  assert.deepEqual(
    terms.flatMap(({ known, text, words }) => (known ? [] : [text, words.length])),
    ['Zwirbelix', 100],
  );
});

test('a hidden finding leaves no claim that nothing stands out, and no counts of its own as the load', () => {
  const p = patient();
  for (const day of offsets(28)) {
    p.meal(day, '13:00', day % 4 ? ['rice'] : ['rice', 'beer']);
    if (day % 4) p.log(day, { noSymptoms: true });
    else p.symptom(day, 'headache', 4);
  }
  assert.match(sharing(p, {}).html, /7 of 7 meals with beer/);
  assert.doesNotMatch(sharing(p, NO_ALCOHOL).html, /beer|stands out|7 of 7 meals/i);
});
