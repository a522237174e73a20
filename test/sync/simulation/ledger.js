import assert from 'node:assert/strict';
import { TABLES } from '#core/schema/tables.js';

const nameOf = ({ table, rowId }) => `${table}/${rowId}`;

/** What one user did, noted without stamps or the merge function, so that it can judge both. */
export function createLedger() {
  const rows = new Map();
  const removed = new Set();

  function isGone(name) {
    const { table, fields } = rows.get(name);
    const { parent } = TABLES[table];
    return (
      removed.has(name) || (parent !== undefined && removed.has(`${parent.table}/${fields[parent.field][0].value}`))
    );
  }

  function noteFields({ table, rowId, fields }, seen = {}) {
    const name = nameOf({ table, rowId });
    if (!rows.has(name)) rows.set(name, { table, rowId, fields: {} });
    const { together = [] } = TABLES[table];
    for (const [field, value] of Object.entries(fields)) {
      const replaced = seen[field] ?? null;
      if (value === replaced && !together.includes(field)) continue;
      (rows.get(name).fields[field] ??= []).push({ value, replaced, action: fields });
    }
  }

  function checkField(name, field, record, rightClocks) {
    const { table, fields } = rows.get(name);
    const [writes, value] = [fields[field] ?? [], record[field]];
    const where = `${name}.${field} holds ${value}`;
    if (writes.length === 0) return assert.equal(value, null, `${where}, which this user never wrote`);

    const sources = writes.filter((write) => write.value === value);
    assert.ok(sources.length > 0, `lost edit: ${where}, which this user never wrote`);
    // Only a value that was written once names its write.
    const overwritten = sources.length === 1 && value !== null && writes.some((write) => write.replaced === value);
    assert.ok(!overwritten, `lost edit: ${where}, which was knowingly overwritten`);
    if (rightClocks) assert.equal(value, writes.at(-1).value, `lost edit: ${where}, which is not the latest`);

    const { together = [] } = TABLES[table];
    const fromOneAction = ({ action }) => together.every((each) => (action[each] ?? null) === record[each]);
    assert.ok(!together.includes(field) || sources.some(fromOneAction), `${where}, apart from the fields it goes with`);
  }

  return {
    /** Row ids in the order of their making, which unlike the ids is the same in every run of a story. */
    idsOf: (table) => [...rows.values()].filter((row) => row.table === table).map((row) => row.rowId),

    /** @param {Map<string, object>} seen The records that the device showed when the user acted. */
    note(changes, seen) {
      for (const change of changes) {
        if (change.remove) removed.add(nameOf(change));
        else noteFields(change, seen.get(nameOf(change)));
        const date = change.fields?.dayLogId;
        if (date) noteFields({ table: 'DayLog', rowId: date, fields: { date } }, seen.get(`DayLog/${date}`));
      }
    },

    /** @param {Map<string, object>} records What every side shows at the end. */
    check(records, rightClocks) {
      const expected = [...rows.keys()].filter((name) => !isGone(name));
      assert.deepEqual([...records.keys()].sort(), expected.sort(), 'a row was lost, or a deleted one returned');
      const fields = expected.flatMap((name) =>
        Object.keys(TABLES[rows.get(name).table].fields).map((field) => [name, field]),
      );
      for (const [name, field] of fields) checkField(name, field, records.get(name), rightClocks);
    },
  };
}
