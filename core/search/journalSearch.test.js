import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foodById } from '../foods/index.js';
import { assembleDays, emptyDay } from '../journal/days.js';
import { personalReader } from '../meals/personalReader.js';
import { createTranslator } from '../wording/translator.js';
import { journalSearcher } from './journalSearch.js';

const translatorFor = createTranslator({ en: {}, ro: {}, de: {} });
const searcher = (locale = 'en', user = {}) =>
  journalSearcher({ factors: [], ...user, ...personalReader(user, locale) }, locale, translatorFor(locale));

const itemFor = (name) => (foodById(name) ? { foodId: name } : { freeText: name });
const dayOf = (...items) => ({ ...emptyDay('2026-03-01'), meals: [{ items }] });
const on = (day) => `2026-03-0${day}`;
const daysFound = (query, records, locale) =>
  assembleDays(records)
    .filter((day) => searcher(locale, { factors: records.Factor ?? [] }).finderFor(query)(day).length > 0)
    .map(({ date }) => Number(date.slice(8)));

for (const [query, locale, wanted, unrelated] of [
  [
    'tomatoes',
    'en',
    'tomato,tomato-paste,pizza,spaghetti-bolognese,Heinz Ketchup',
    'pizza without tomato,jam sandwich',
  ],
  ['fish', 'en', 'trout,smoked-salmon,tuna-salad,sushi', 'chicken'],
  ['Käse', 'de', 'cheese,parmesan,mozzarella,pizza', 'Leberkäse'],
  ['brânza', 'ro', 'telemea,cheese-pie', 'bread'],
  ['Wein', 'de', 'red-wine,ein Glas Weißwein', 'pork,pork-roast,Schweinenacken,kernlose Weintrauben'],
  ['Ei', 'de', 'egg,Rührei mit Speck', 'rice,Eisbergsalat'],
  ['ham', 'en', 'ham,ham sandwich', 'chamomile-tea,burger,champagne'],
  ['butter', 'en', 'butter,toast with butter', 'peanut butter on rice cakes'],
  ['tea', 'en', 'chamomile-tea,mint tea', 'steak'],
  ['alcohol', 'en', 'beer,red-wine', 'alcohol-free-beer'],
  ['Kartoffel', 'en', 'potato', 'rice'],
  ['zucc', 'en', 'zucchini,fried courgettes', 'rice'],
  ['satsivi', 'en', 'Nino’s satsivi', 'rice'],
  ['Hives', 'en', '', 'chives'],
]) {
  test(`"${query}" finds its kinds, dishes and typed meals, and nothing that only sounds like it`, () => {
    const findsOn = searcher(locale).finderFor(query);
    const names = `${wanted},${unrelated}`.split(',').filter(Boolean);
    assert.equal(String(names.filter((name) => findsOn(dayOf(itemFor(name))).length > 0)), wanted);
  });
}

test('two foods find the meals that have both', () => {
  const findsOn = searcher().finderFor('chicken and carrots');
  const [chicken, carrot, rice] = ['chicken', 'carrot', 'rice'].map(itemFor);
  assert.deepEqual(findsOn(dayOf(chicken, rice, carrot))[0].record.items, [chicken, carrot]);
  assert.deepEqual(findsOn(dayOf(chicken, rice, { foodId: 'from-a-newer-list' })), []);
});

test('an own dish is found by its name, and by what it held when it was eaten', () => {
  const ownId = 'own:noon bowl.1';
  const { finderFor } = searcher('en', { ownFoods: [{ ownId, name: 'Noon bowl', ingredients: [itemFor('rice')] }] });
  const day = dayOf({ freeText: 'Noon bowl', recipes: [{ ownId, ingredients: [itemFor('tomato')] }] });
  assert.deepEqual(
    ['noon bowl', 'tomato', 'rice'].map((query) => finderFor(query)(day).length),
    [1, 1, 0],
  );
});

test('only a word that is nearly a food is respelt', () => {
  assert.deepEqual(['zuchini', 'pain', 'beer'].map(searcher().respelt), ['Courgette', null, null]);
});

test('a symptom is found in any words, on each day that it lasted', () => {
  const had = (day, type, more) => ({ id: `s${day}`, dayLogId: on(day), type, intensity: 3, onset: '18:00', ...more });
  const Symptom = [
    had(1, 'headache', { durationMinutes: 48 * 60 }),
    had(5, 'other', { label: 'pounding head' }),
    had(6, 'other', { label: 'Ringing ears' }),
    had(7, 'diarrhoea'),
    had(8, 'itching'),
    had(9, 'other', { label: 'tummy ache' }),
  ];
  for (const [query, locale, days] of [
    ['headaches', 'en', [1, 2, 3, 5]],
    ['Kopfweh', 'de', [1, 2, 3, 5]],
    ['dureri de cap', 'ro', [1, 2, 3, 5]],
    ['diarrhea', 'en', [7]],
    ['ear', 'en', [6]],
    ['pain', 'en', [9]],
    ['Ei', 'de', []],
  ])
    assert.deepEqual(daysFound(query, { Symptom }, locale), days, query);
});

test('a medicine or factor is found where it was taken or present, and not where it was skipped or denied', () => {
  const records = {
    Factor: [
      { id: 'a', name: 'Cetirizine 10 mg', kind: 'medicine' },
      { id: 'b', name: 'Sauna', kind: 'yesNo' },
    ],
    Dose: [
      { dayLogId: on(1), factorId: 'a', slot: 'morning' },
      { dayLogId: on(2), factorId: 'a', rescue: true },
    ],
    DoseMark: [{ dayLogId: on(3), factorId: 'a', slot: 'morning', skipped: true }],
    FactorValue: [true, false, null].map((present, at) => ({ dayLogId: on(4 + at), factorId: 'b', present })),
  };
  assert.deepEqual(
    ['cetiri', 'antihistamines', 'sauna'].map((query) => daysFound(query, records)),
    [[1, 2], [1, 2], [4]],
  );
});

test('every kind of note is searched, and a tested food is found where it was eaten', () => {
  const records = {
    Meal: [{ id: 'm', dayLogId: on(1), note: 'At Ana’s wedding in Birmingham' }],
    Symptom: [{ dayLogId: on(2), type: 'hives', onset: '09:00', laterDays: 1, note: 'After the wedding' }],
    FactorValue: [{ dayLogId: on(4), factorId: 'b', present: false, note: 'WEDDING, ham was off' }],
    Reintroduction: [{ id: 'r', foodId: 'spinach', startDate: on(5), days: 3 }],
    ReintroCheck: [
      { reintroductionId: 'r', dayIndex: 0, ate: true },
      { reintroductionId: 'r', dayIndex: 1, ate: false, note: 'wedding' },
    ],
  };
  assert.deepEqual(
    ['Weddings', 'ham', 'spinach'].map((query) => daysFound(query, records)),
    [[1, 2, 4, 6], [4], [5]],
  );
});
