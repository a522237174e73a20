import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { TABLES } from '#core/schema/tables.js';
import { mealOn, openTestStore } from '../../../test/support/device.js';
import { createSqlite } from '../../../test/support/sqliteAdapter.js';
import { MIGRATIONS } from './index.js';

test('the migrations give each table in core a column for each of its fields', async () => {
  const store = await openTestStore();
  for (const [table, { fields }] of Object.entries(TABLES)) {
    const columns = await store.query('SELECT name FROM pragma_table_xinfo(?) ORDER BY name', [table]);
    assert.deepEqual(
      columns.map(({ name }) => name),
      ['id', 'payload', 'stamps', 'marks', ...Object.keys(fields)].sort(),
      table,
    );
  }
});

test('the first schema is frozen', () => {
  const digest = createHash('sha256').update(MIGRATIONS[0]).digest('hex').slice(0, 16);
  assert.equal(digest, '44ae7a8ab1adb14e', 'Devices already hold this schema. Add a migration instead.');
});

async function fileWithMeal() {
  const sqlite = createSqlite();
  const open = async (...later) =>
    openTestStore({ connection: await sqlite.openDatabaseAsync('journal'), migrations: [...MIGRATIONS, ...later] });
  const store = await open();
  await store.commit(mealOn('2026-03-01'));
  await store.sync.savePulled({ rows: [], since: 'held', more: false, serverTime: Date.now() });
  await store.close();
  return open;
}

const ADD_FIELD = `ALTER TABLE Meal ADD COLUMN place AS (payload ->> '$.place');`;

test('an upgrade keeps the journal, its queue and its cursor, and an older app leaves the file alone', async () => {
  const open = await fileWithMeal();
  const upgraded = await open(ADD_FIELD);
  assert.deepEqual(await upgraded.query('SELECT type, place FROM Meal'), [{ type: 'lunch', place: null }]);
  assert.equal(await upgraded.sync.since(), 'held');
  assert.deepEqual(await upgraded.outbox.count(), { pending: 1, failed: 0 });
  await upgraded.close();
  await assert.rejects(open(), /newer version/);
});

test('an upgrade that fails halfway changes nothing', async () => {
  const open = await fileWithMeal();
  await assert.rejects(open(ADD_FIELD, 'DROP TABLE missing'), /no such table/);
  const store = await open();
  assert.equal(await store.sync.since(), 'held');
  await assert.rejects(store.query('SELECT place FROM Meal'), /no such column/);
});

test('drafts left by release 1.0 are found under their editors', async () => {
  const editor = (name, params) => `draft:editor/${JSON.stringify({ name, params })}`;
  const date = '2026-03-01';
  const moves = [
    [editor('MealEditor', { date }), editor('MealEditor', { date, begun: '0' })],
    [editor('SymptomEditor', { date }), editor('SymptomEditor', { date, begun: '0' })],
    [editor('MealEditor', { date, mealId: 'm' }), editor('MealEditor', { date, mealId: 'm' })],
    ['draft:doctor.background', editor('DoctorBackground', {})],
    ['draft:doctor.question.new', editor('DoctorQuestion', { begun: '0' })],
    ['draft:doctor.question.q', editor('DoctorQuestion', { questionId: 'q' })],
    ['draft:doctor.appointment.new', editor('DoctorAppointment', { begun: '0' })],
    ['draft:doctor.appointment.a', editor('DoctorAppointment', { appointmentId: 'a' })],
    ['draft:factor/coffee', editor('FactorSettings', { factorId: 'coffee' })],
    ['draft:newFactor', editor('NewFactor', { begun: '0' })],
  ];
  const connection = await createSqlite().openDatabaseAsync('journal');
  await connection.execAsync(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);
  for (const [key] of moves) await connection.runAsync('INSERT INTO local VALUES (?, json_quote(?))', [key, key]);
  const store = await openTestStore({ connection });
  for (const [before, after] of moves) assert.equal(await store.local.get(after), before);
});
