import assert from 'node:assert/strict';
import { it } from 'node:test';
import { pageRows } from '../../test/support/menuCards.js';
import { contextSchema } from '../assistant/context.js';
import { rateAgain, rateDishes } from './rateDishes.js';
import { readMenu } from './readMenu.js';
import { readTranscribed } from './transcribed.js';

const allergicTo = (allergies) => contextSchema.parse({ profile: { allergies } });
const menuOf = (lines) => readMenu(pageRows(lines.map((line) => [line].flat())), 'en');
const leadsOf = (cards) => cards.flatMap(({ lead, original }) => (lead ? original.split(' ')[0] : [])).sort();
const leads = (lines, allergies = 'milk') => leadsOf(rateDishes(menuOf(lines), allergicTo(allergies)));
const TROUT = 'Trout with potatoes (4) 14.00';

it('reads marks wherever and however they are printed', () => {
  for (const lamb of [
    ...['(1, 7)', '(7)', '[1/7]', '(1a,7', '1,3,7', '1,7', '7', '7,10', 'A, C, G', 'a,g', 'G', '(A1, G)', '(D)'].map(
      (marks) => [`Lamb with rice ${marks} 12.50`],
    ),
    ['Lamb with rice¹,⁷ 12.50'],
    ['Lamb (1,7) with rice 12.50'],
    ['Lamb with rice 12.50 1,7'],
    ['Lamb with rice 1,7         12.50'],
    ['Lamb with rice         7         12.50'],
    ['Lamb 12.50', ['with rice (1, 7)', 30]],
    ['Lamb with rice 12.50', ['(1, 7)', 30]],
    ['Lamb with rice 12.50', ['7', 24, 12]],
    ['Lamb with rice 12.50', ['Allergens: 7', 30]],
    ['Lamb with rice 12.50', ['Allergens: 1, 7', 30]],
  ]) {
    const cards = rateDishes(menuOf([...lamb, TROUT]), allergicTo('milk'));
    assert.deepEqual(leadsOf(cards), ['Trout'], String(lamb));
    assert.match(cards[1].reason, /allergy to: milk/, String(lamb));
    assert.deepEqual(leads([...lamb, TROUT], 'sesame'), ['Lamb', 'Trout'], String(lamb));
  }
});

it('neither rates nor logs a mark, and heeds an allergy that is stated after the scan', () => {
  const dishes = rateDishes(menuOf(['Lamb with rice (3, 7) 12.50', TROUT]), allergicTo(''));
  const [{ original, verdict, foodIds }] = dishes;
  assert.deepEqual([original, verdict, foodIds], ['Lamb with rice', 'safe', ['lamb', 'rice']]);
  assert.deepEqual(leadsOf(rateAgain({ dishes, language: 'en' }, allergicTo('eggs'))), ['Trout']);
});

it('takes no price, weight, count or diet label for a mark', () => {
  for (const rest of ['7', '8.5', '7,40 9,40', '(50 g) 7.00', '(0,3 l) 7.00', '(GF) 7.00', '(7 pieces) 9.00'])
    assert.deepEqual(leads([`7. Lamb with rice ${rest}`, 'Trout with potatoes 14.00']), ['Lamb', 'Trout'], rest);
});

it('follows the page’s own key, and no custom that disagrees with it', () => {
  const dishes = ['Lamb with rice (2) 12.50', 'Duck with rice (7) 13.50', 'Turkey with rice (9) 11.50'];
  for (const key of [
    ['Allergens: 1 Gluten, 2 Milk, 3 Molluscs, 7 Mustard'],
    ['1. Gluten', '2. Milk', '3. Molluscs', '7. Mustard'],
    ['2=milk 7=mustard'],
  ]) {
    assert.deepEqual(leads([...dishes, ...key]), ['Duck'], String(key));
    assert.equal(menuOf([...dishes, ...key]).dishes.length, 3);
  }
  assert.deepEqual(leads([...dishes, '1 Gluten, 2 Crustaceans, 3 Eggs']), ['Lamb', 'Turkey']);
  assert.deepEqual(leads([...dishes, '1~ Gluten, 2~ Crustaceans, 3 Eggs']), []);
  const withAdditives = ['Lamb with rice (A, 2) 12.50', 'A Gluten, B Milk, C Eggs, 1 Colouring, 2 Preservative'];
  assert.deepEqual(leads(withAdditives), ['Lamb']);
});

it('does not lead a user with an allergy to marks that it cannot work out', () => {
  for (const marks of [' (1,4)~', '®9', ' (13)']) {
    const page = [`Lamb with rice${marks} 12.50`, TROUT];
    const cards = rateDishes(menuOf(page), allergicTo('milk'));
    assert.deepEqual([leadsOf(cards), cards[1].verdict], [['Trout'], 'unknown'], marks);
    assert.match(cards[1].reason, /allergen marks could not be worked out/);
    assert.deepEqual(leads(page, ''), ['Lamb', 'Trout']);
  }
  assert.deepEqual(leads(['Lamb with rice (1, 17) 12.50', TROUT, 'Duck with rice 9.00']), ['Duck']);
  assert.deepEqual(leads(['Lamb with rice (1,4)~ 12.50', TROUT, 'Duck with rice 9.00']), ['Trout']);
});

it('decodes the marks that a model copied', () => {
  const dish = (name, ...allergenMarks) => ({
    printedName: name,
    translatedName: name,
    englishName: name,
    printedDescription: '',
    englishDescription: '',
    englishIngredients: [name],
    allergenMarks,
  });
  const leadsWith = (allergenKey, ...dishes) =>
    leadsOf(
      rateDishes(
        { language: 'en', dishes: readTranscribed({ language: 'en', dishes, allergenKey }) },
        allergicTo('milk'),
      ),
    );
  const dishes = [dish('Lamb', '1, 7'), dish('Duck', '2'), dish('Turkey', '?')];
  assert.deepEqual(leadsWith([], ...dishes), ['Duck']);
  assert.deepEqual(leadsWith([{ mark: '2', english: 'Dairy' }], ...dishes.slice(0, 2), dish('Trout')), ['Trout']);
});

it('calls no dish safe whose title was not fully read', () => {
  const verdictOn = (title) => rateDishes(menuOf([`${title} 12.50`]), allergicTo(''))[0].verdictAsOrdered;
  assert.equal(verdictOn('Lamb with rice and carrots'), 'safe');
  for (const title of ['[8]~ 1 Lamb with rice', 'Lamb ©~ with rice', 'T Lamb with rice', 'Lamb with rice and'])
    assert.equal(verdictOn(title), 'unknown', title);
});
