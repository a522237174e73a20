import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isRemedy } from '../factors/index.js';
import { medicineClassOf, medicineClassesIn, readsLikeMedicine } from './medicines.js';

test('a medicine’s class is known from its substance or brand, with or without a dose', () => {
  const classes = {
    'Levocetirizină 5mg': 'antihistamine',
    Daosin: 'dao',
    Ibu400: 'painkiller',
    Kopfschmerztabletten: 'painkiller',
    Famotidine: 'h2Blocker',
    'Voltaren gel': 'other',
    Sauna: null,
  };
  for (const [name, expected] of Object.entries(classes)) assert.equal(medicineClassOf({ name }), expected, name);
  assert.equal(medicineClassOf({ id: 'antihistamine', name: 'Morning one' }), 'antihistamine');
  assert.deepEqual(medicineClassesIn('Is Advil safe with cream?'), ['painkiller']);
});

test('a tick whose name only mentions a medicine is no remedy, but is worth a question', () => {
  for (const name of ['Forgot DAO', 'Coffee capsules', 'Sweetener tablets', 'Kaffeekapseln'])
    assert.deepEqual([isRemedy({ name, kind: 'yesNo' }), readsLikeMedicine(name)], [false, true], name);
  for (const name of ['Cetirizine 10 mg', 'DAO capsules', 'Tabletten'])
    assert.ok(isRemedy({ name, kind: 'yesNo' }), name);
  for (const name of ['Sauna', '10000', 'Cream']) assert.equal(isRemedy({ name, kind: 'count' }), false, name);
});
