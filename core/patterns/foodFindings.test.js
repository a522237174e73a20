import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countsText,
  journalWithSymptoms,
  namedIn,
  patternsIn,
  plainDay,
  reactionAfter,
  spread,
} from '../../test/support/patternDays.js';
import { repeated } from '../../test/support/writtenJournal.js';
import { findPatterns, findPatternsAtPace, foodHistory } from './index.js';

const symptom = (type, intensity, onset, more) => ({ type, intensity, onset, ...more });
const having = (day, ...symptoms) => ({ ...day, symptoms });

test('a food stands out at any intensity of its reaction, however regularly it is eaten', () => {
  for (const intensity of [1, 2, 3, 5]) {
    for (const quietDays of [1, 2, 6]) {
      const days = repeated(
        25,
        having(plainDay('tomato'), symptom('headache', intensity, '14:00')),
        ...repeated(quietDays, plainDay()),
      );
      assert.deepEqual(namedIn(days), [['tomato']], `${intensity} with ${quietDays} quiet days`);
    }
  }
});

test('two occasions are too few, and a journal without symptoms or without days names nothing', () => {
  assert.deepEqual(namedIn([...spread(2, reactionAfter('tomato')), ...repeated(60, plainDay())]), []);
  assert.deepEqual(patternsIn(spread(9, plainDay('tomato'))).hints, ['fewSymptoms']);
  assert.deepEqual(findPatterns({ profile: {}, days: [] }, { from: '2026-03-02', to: '2026-03-08' }).findings, []);
});

test('ten avoid-rated foods, each twice before a headache, name the load and no food', () => {
  const foods = 'tomato spinach avocado salami parmesan strawberry tuna sauerkraut walnut aubergine'.split(' ');
  const { findings } = patternsIn(foods.flatMap((food) => spread(2, reactionAfter(food))));
  assert.deepEqual(
    findings.map((finding) => [finding.subjects, countsText(finding)]),
    [[['load'], '20/20 0/130']],
  );
});

test('the load says "no link" when reactions ignore it, and is not named beside a single food', () => {
  const harmless = [...spread(6, plainDay('spinach', 'salami')), ...spread(6, plainDay('avocado'))];
  const loadIn = (days) => patternsIn(days).comparisons.find(({ key }) => key === 'load').verdict;
  assert.equal(loadIn([...spread(3, reactionAfter()), ...harmless, ...spread(3, reactionAfter())]), 'noLink');
  const withTomato = [...spread(8, reactionAfter('tomato')), ...harmless, ...spread(8, reactionAfter('tomato'))];
  assert.deepEqual([namedIn(withTomato), loadIn(withTomato)], [[['tomato']], 'bystander']);
});

test('an ingredient is found inside dishes, base foods and typed words', () => {
  const items = ['pizza', 'goulash', 'tomato-paste', { freeText: 'Heinz Ketchup' }, { freeText: 'gehackte Tomaten' }];
  const [finding, ...others] = patternsIn(items.flatMap((item) => spread(2, reactionAfter(item)))).findings;
  assert.deepEqual([finding.subjects, countsText(finding), others], [['tomato'], '10/10 0/65', []]);
});

test('a kind of food is found across its members, and a typed food that is not on the list by its words', () => {
  const cheeses = ['mozzarella', 'ricotta', 'feta', 'cream-cheese', 'halloumi'];
  assert.deepEqual(namedIn(cheeses.flatMap((cheese) => spread(2, reactionAfter(cheese)))), [['cheese']]);
  assert.deepEqual(namedIn(spread(8, reactionAfter({ freeText: 'Zorblax' }))), [['text:zorblax']]);
});

test('an own dish is named with its ingredients, under any name that it has had', () => {
  const OwnFood = [
    {
      ownId: 'own:pot',
      name: 'Sunday pot',
      formerNames: ['Zorblax'],
      ingredients: [{ foodId: 'leek' }, { freeText: 'qwxz' }],
    },
  ];
  const days = ['Sunday pot', 'Zorblax'].flatMap((freeText) => spread(4, reactionAfter({ freeText })));
  const [finding] = patternsIn(days, { OwnFood }).findings;
  assert.deepEqual(
    [finding.subjects, finding.subject.food.freeText, finding.with.total],
    [['own:pot', 'leek'], 'Sunday pot', 8],
  );
});

test('a daily symptom hides nothing, and counts above its usual level', () => {
  const tired = (day, intensity = 4) => having(day, symptom('fatigue', intensity, '14:30'));
  const [byHeadache] = patternsIn(spread(8, tired(reactionAfter('tomato')), tired(plainDay()))).findings;
  assert.deepEqual([byHeadache.subjects, countsText(byHeadache)], [['tomato'], '8/8 0/61']);
  assert.deepEqual(namedIn(spread(8, [tired(plainDay('tomato'), 5), tired(plainDay())], tired(plainDay()))), [
    ['tomato'],
  ]);
});

test('a symptom that lasts, or is carried over from yesterday, is no new reaction', () => {
  const again = (more) => having(plainDay('tomato'), symptom('hives', 4, '14:00', more));
  const lasting = (more) => having(plainDay(), symptom('hives', 4, '07:00', more));
  const quiet = repeated(3, plainDay());
  assert.deepEqual(namedIn(spread(8, [again({ allDay: true }), ...quiet])), []);
  assert.deepEqual(namedIn(spread(8, [lasting({ durationMinutes: 2880 }), again(), ...quiet])), []);
  assert.deepEqual(namedIn(spread(8, [lasting({ ongoing: true }), again(), ...quiet])), []);
});

test('one mild symptom is found among stronger ones that come anyway', () => {
  const noisy = [reactionAfter(), having(plainDay(), symptom('bloating', 2, '15:00'))];
  const [finding] = patternsIn(
    spread(12, [having(plainDay('tomato'), symptom('flushing', 2, '13:30')), ...noisy]),
  ).findings;
  assert.deepEqual([finding.subjects, finding.counted], [['tomato'], { symptom: { type: 'flushing', label: null } }]);
});

test('a reaction on the next morning is found', () => {
  const days = spread(12, [plainDay('tomato'), { ...plainDay(), bad: '07:30' }]);
  assert.deepEqual(
    patternsIn(days).findings.map(({ subjects, window }) => [subjects, window]),
    [[['tomato'], 'nextMorning']],
  );
});

test('with rough times, a symptom in the same part of the day follows the meal', () => {
  const together = (approximate) =>
    spread(8, having(plainDay('tomato'), symptom('hives', 4, '13:00', { approximate })));
  assert.deepEqual([namedIn(together(true)), namedIn(together(false))], [[['tomato']], []]);
});

test('what is eaten because of a flare, or only at the meal that is always followed by one, is not named', () => {
  const flare = [reactionAfter(), reactionAfter('rusk'), reactionAfter('rusk'), ...repeated(4, plainDay())];
  assert.deepEqual(namedIn(spread(10, flare)), []);
  assert.deepEqual(namedIn(spread(10, { ...reactionAfter('chamomile-tea'), mild: '10:00' })), []);
  const teaAfterSymptom = having(plainDay('chamomile-tea'), symptom('nausea', 4, '12:40', { approximate: true }));
  assert.deepEqual(namedIn(spread(10, teaAfterSymptom)), []);
  assert.deepEqual(namedIn(spread(25, { ...plainDay(), bad: '20:00' })), []);
});

test('the usual side dish of a trigger is not named', () => {
  const days = spread(5, [
    reactionAfter('tomato', 'quinoa'),
    plainDay('quinoa'),
    reactionAfter('tomato', 'quinoa'),
    plainDay(),
    reactionAfter('tomato'),
  ]);
  assert.deepEqual(namedIn(days), [['tomato']]);
});

test('foods that were never apart are one finding, led by what the user logs', () => {
  assert.deepEqual(namedIn(spread(9, reactionAfter('tomato', 'basil'))), [['tomato', 'basil']]);
  assert.deepEqual(namedIn(spread(9, reactionAfter('bread'))), [['bread', 'wheat', 'yeast']]);
});

test('two triggers are two findings, also when they often share a meal', () => {
  const days = spread(6, [
    reactionAfter('pear', 'cashew'),
    plainDay(),
    reactionAfter('pear'),
    plainDay(),
    reactionAfter('cashew'),
  ]);
  assert.deepEqual(namedIn(days).sort(), [['cashew'], ['pear']]);
});

test('a food’s history lists the very meals that its finding counts', async () => {
  const days = [
    ...spread(8, reactionAfter('pizza')),
    having(plainDay('tomato'), symptom('itching', 1, '13:20')),
    ...spread(4, reactionAfter('tomato')),
  ];
  const { journal, range } = journalWithSymptoms(days);
  const { comparison, times } = await foodHistory(journal, range, 'tomato');
  assert.deepEqual(comparison, findPatterns(journal, range).findings[0]);
  assert.deepEqual([times.filter(({ isReaction }) => isReaction).length, times.length], [12, 13]);
  assert.deepEqual([times[4].symptoms, times[4].delay], [[{ type: 'itching', label: null, intensity: 1 }], 20]);
  assert.equal((await foodHistory(journal, range, 'pizza')).comparison.verdict, 'bystander');
  assert.deepEqual(await foodHistory(journal, range, 'kiwi'), { comparison: null, times: [] });
});

test('a screen gets the same result, with pauses for drawing', async () => {
  const { journal, range } = journalWithSymptoms(spread(9, reactionAfter('tomato')));
  let pauses = 0;
  const paced = await findPatternsAtPace(journal, range, async () => void (pauses += 1));
  assert.deepEqual(paced, findPatterns(journal, range));
  assert.ok(pauses > journal.days.length);
});
