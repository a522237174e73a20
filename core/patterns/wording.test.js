import assert from 'node:assert/strict';
import { test } from 'node:test';
import { patternsIn, plainDay, reactionAfter, spread } from '../../test/support/patternDays.js';
import { FACTOR_CAUSES, FOOD_CAUSES, OTHER_CAUSES, simulatedPerson } from '../../test/support/people/index.js';
import { catalogueFactor } from '../factors/index.js';
import { LANGUAGES } from '../schema/choices.js';
import { describeFinding, describeSuspect, findPatterns } from './index.js';

const firstText = (days, more, locale = 'en') => describeFinding(patternsIn(days, more).findings[0], locale);

test('a finding gives its counts, its usual symptom and its usual delay', () => {
  const days = [...spread(9, reactionAfter('tomato')), ...spread(3, plainDay('tomato')), reactionAfter()];
  assert.deepEqual(
    LANGUAGES.map((locale) => firstText(days, {}, locale).counts),
    [
      'A reaction followed 9 of 12 meals with tomato, and 1 of 99 without; mostly headache, after about an hour.',
      'O reacție a apărut după 9 din 12 mese cu roșii și după 1 din 99 fără; mai ales durere de cap, după aproximativ o oră.',
      'Eine Reaktion kam nach 9 von 12 Mahlzeiten mit „Tomate“ und nach 1 von 99 ohne; meist Kopfschmerzen, nach etwa einer Stunde.',
    ],
  );
});

test('a count or a scale says of what', () => {
  const textFor = (factor) =>
    firstText(spread(9, { factors: { [factor.id]: 3 }, bad: '15:00' }, { factors: { [factor.id]: 1 } }), {
      Factor: [factor],
    });
  assert.equal(textFor(catalogueFactor('coffee')).bars[0].label, 'Days with coffee 3 times or more');
  assert.equal(
    textFor({ id: 'own', name: 'Noise', kind: 'scale' }).bars[0].label,
    'Days with “Noise” at level 3 or more',
  );
});

test('companions are named, and what is too early says what it needs', () => {
  assert.equal(firstText(spread(9, reactionAfter('tomato', 'basil'))).title, 'Tomato (or Basil)');
  const sleep = patternsIn([{ sleepHours: 5 }, { sleepHours: 8 }]).comparisons.find(({ key }) => key === 'shortSleep');
  assert.equal(
    describeFinding(sleep, 'en').meaning,
    'A comparison needs 4 more days with short or poor sleep and 4 more days with better sleep.',
  );
});

test('for every kind of person and language, all texts are whole and claim no cause', () => {
  for (const [index, kind] of Object.values({ ...FOOD_CAUSES, ...FACTOR_CAUSES, ...OTHER_CAUSES }).entries()) {
    const { journal, range } = simulatedPerson(kind, { seed: index, dayCount: 90 });
    const { findings, comparisons, tolerated, suspects } = findPatterns(journal, range);
    const compared = [
      ...findings,
      ...comparisons,
      ...comparisons.flatMap(({ otherDay }) => otherDay ?? []),
      ...tolerated,
    ];
    for (const locale of LANGUAGES) {
      const texts = [
        ...compared.map((one) => describeFinding(one, locale)),
        ...suspects.map((one) => describeSuspect(one, locale)),
      ];
      for (const { sentence, meaning = '' } of texts) {
        assert.doesNotMatch(
          `${sentence} ${meaning}`,
          /\{\{|undefined|null|\bNaN|[a-z]\.[a-z]|caus|trigger|cauz|provoac|ursach|auslös/i,
        );
      }
    }
  }
});

test('a finding says so when its food was only inferred from recipes', () => {
  const sentenceAfter = (...foods) => {
    const days = spread(
      10,
      foods.flatMap((food) => [reactionAfter(food), plainDay()]),
    );
    return describeFinding(patternsIn(days).findings[0], 'en').sentence;
  };
  assert.match(sentenceAfter('pumpkin-soup', 'potato-soup'), /^Stock cube.*only inferred from recipes\./);
  assert.doesNotMatch(sentenceAfter('pumpkin-soup'), /inferred/);
});
