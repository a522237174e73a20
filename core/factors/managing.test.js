import assert from 'node:assert/strict';
import { test } from 'node:test';
import { payloadProblem } from '../schema/validate.js';
import { createTranslator } from '../wording/translator.js';
import { FACTOR_CATALOGUE } from './catalogue.js';
import {
  catalogueFactor,
  changesForChoices,
  changesToArchive,
  changesToMove,
  factorName,
  planNewFactor,
  planRename,
  trackedFactors,
} from './index.js';

const termsIn = createTranslator({ en: {}, ro: {}, de: {} });

function applied(factors, changes) {
  const byId = new Map(factors.map((factor) => [factor.id, factor]));
  for (const { rowId, fields } of changes) byId.set(rowId, { id: rowId, ...byId.get(rowId), ...fields });
  return [...byId.values()];
}
const picked = (...chosen) => applied([], changesForChoices(chosen));
const yesNo = (name) => ({ name, kind: 'yesNo' });

test('every built-in is valid and has a name in each language', () => {
  const changes = changesForChoices(Object.keys(FACTOR_CATALOGUE));
  assert.equal(changes.length, 13);
  for (const { rowId, fields } of changes) {
    assert.equal(payloadProblem('Factor', fields), null);
    for (const language of ['en', 'ro', 'de']) {
      assert.doesNotMatch(factorName({ id: rowId, ...fields }, termsIn(language)), /factor\./);
    }
  }
  assert.equal(factorName(catalogueFactor('heat'), termsIn('ro')), 'Căldură');
});

test('a name has 1 to 30 characters in any script', () => {
  for (const name of ['x', '花粉', 'Сауна', '🌙'.repeat(30), `  ${'a'.repeat(30)} `, 'a\u0306'.repeat(30)]) {
    assert.equal(planNewFactor(yesNo(name), []).outcome, 'added');
  }
  assert.equal(planNewFactor(yesNo('  '), []).problem.code, 'empty');
  assert.deepEqual(planNewFactor(yesNo('a'.repeat(31)), []).problem, { code: 'too_long', field: 'name', limit: 30 });
});

test('a duplicate in any case, accent or language leads to the existing factor', () => {
  const factors = picked(yesNo('Saună caldă'), 'cold');
  for (const [typed, index] of Object.entries({ 'SAUNA  calda ': 0, cold: 1, KALTE: 1, frig: 1 })) {
    assert.deepEqual(planNewFactor({ name: typed, kind: 'count' }, factors), {
      outcome: 'tracked',
      factor: factors[index],
      changes: [],
    });
  }
});

test('the name of an archived factor brings it back', () => {
  const [sauna] = picked(yesNo('Sauna'));
  const archived = applied([sauna], changesToArchive(sauna));
  assert.deepEqual(applied(archived, planNewFactor(yesNo('sauna'), archived).changes), [sauna]);
});

test('typing the name of a built-in picks the built-in', () => {
  const { factor } = planNewFactor(yesNo('kaffee'), []);
  assert.deepEqual([factor.id, factor.kind, factor.builtIn], ['coffee', 'count', true]);
});

test("a built-in's name keeps the kind that the user chose for it", () => {
  const made = (name, kind) => planNewFactor({ name, kind }, []).factor;
  assert.deepEqual([made('Pollen', 'scale').kind, made('Pollen', 'scale').builtIn], ['scale', false]);
  assert.equal(made('Kaffee', 'count').id, 'coffee');
});

test('two devices derive the same id from the same name, and this release fixes it', () => {
  const idOf = (name) => planNewFactor(yesNo(name), []).factor.id;
  assert.equal(idOf('Saună'), '1e566305-3854-5344-9284-8dc41c8f2459');
  assert.equal(idOf(' SAUNA'), idOf('Saună'));
});

test('a new factor never takes over the history of a renamed one', () => {
  let factors = picked(yesNo('Sauna'), 'coffee');
  factors = applied(factors, planRename(factors[0], 'Hot bath', factors).changes);
  factors = applied(factors, planRename(factors[1], 'Espresso', factors).changes);
  assert.equal(planNewFactor(yesNo('Sauna'), factors).factor.id, `${factors[0].id}-2`);
  assert.notEqual(planNewFactor(yesNo('Coffee'), factors).factor.id, 'coffee');
});

test('a rename keeps the id, refuses a taken name, and may change only the case', () => {
  const factors = picked(yesNo('sauna'), 'coffee');
  assert.equal(planRename(factors[0], 'CAFEA', factors).problem.code, 'name_taken');
  assert.equal(planRename(factors[0], '', factors).problem.code, 'empty');
  assert.deepEqual(planRename(factors[0], 'Sauna', factors).changes, [
    { table: 'Factor', rowId: factors[0].id, fields: { name: 'Sauna' } },
  ]);
});

test('a renamed built-in keeps its new name in every language until it gets its own back', () => {
  const rename = (factors, name) => applied(factors, planRename(factors[0], name, factors).changes);
  const renamed = rename(picked('antihistamine'), 'Cetirizin');
  assert.equal(factorName(renamed[0], termsIn('ro')), 'Cetirizin');
  assert.equal(factorName(rename(renamed, 'Antihistaminikum')[0], termsIn('ro')), 'Antihistaminic');
});

test('moving swaps neighbours, also when two devices gave them one position', () => {
  const tied = picked('alcohol', 'coffee', 'heat').map((factor) => ({ ...factor, position: 0 }));
  const order = trackedFactors(applied(tied, changesToMove(tied[2], -1, tied))).map(({ id }) => id);
  assert.deepEqual(order, ['alcohol', 'heat', 'coffee']);
  assert.deepEqual(changesToMove(tied[0], -1, tied), []);
});
