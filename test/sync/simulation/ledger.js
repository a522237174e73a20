import assert from 'node:assert/strict';
import { NEWER_APP } from './releases.js';

const { TABLES } = NEWER_APP;

const nameOf = ({ table, rowId }) => `${table}/${rowId}`;

/**
 * What one user did, noted without stamps or the merge function, so that it can judge both.
 * A write may be missing from an entry only if a device held it, deleted the entry and did not undo that.
 */
export function createLedger() {
  const rows = new Map();
  let time = 0;

  const rowAt = ({ table, rowId }, name = nameOf({ table, rowId })) =>
    rows.get(name) ?? rows.set(name, { name, table, rowId, fields: {}, acts: [] }).get(name);

  function parentOf({ table, fields }) {
    const { parent } = TABLES[table];
    return parent && rowAt({ table: parent.table, rowId: fields[parent.field][0].value });
  }

  function noteAct(row, act) {
    row.acts.push({ ...act, time });
    parentOf(row)?.acts.push({ device: act.device, time });
  }

  function noteFields(change, seen = {}) {
    const { together = [] } = TABLES[change.table];
    const written = Object.entries(change.fields).filter(
      ([field, value]) => value !== (seen[field] ?? null) || together.includes(field),
    );
    for (const [field, value] of written) {
      (rowAt(change).fields[field] ??= []).push({ value, replaced: seen[field] ?? null, action: change.fields, time });
    }
    return written.length > 0;
  }

  const standingDeletes = (row) => row?.acts.filter(({ removed, undone }) => removed && !undone) ?? [];

  /** The row's content as each device held it that deleted it, or its parent, for good. */
  const givenUp = (row) =>
    [row, parentOf(row)].flatMap(standingDeletes).flatMap(({ removed }) => removed.get(row.name) ?? []);

  /** The writes of a field that no delete has given up. With wrong clocks nobody can say which came after one. */
  function owedWrites(row, field, rightClocks) {
    const writes = row.fields[field] ?? [];
    const lastGivenUp = writes.findLastIndex(({ value }) => givenUp(row).some((held) => held[field] === value));
    return rightClocks || lastGivenUp < 0 ? writes.slice(lastGivenUp + 1) : [];
  }

  /** Whether the row must be there at the end, or undefined where both are right. */
  function mustBeLive(row, records, rightClocks) {
    const parent = parentOf(row);
    if (parent && !records.has(parent.name)) return false;
    const isOrdered = rightClocks || row.acts.every(({ device }) => device === row.acts[0].device);
    if (standingDeletes(row).length > 0 && !isOrdered) return undefined;
    if (row.acts.at(-1)?.removed) return false;
    if (!standingDeletes(parent).some(({ removed }) => removed.has(row.name))) return true;

    const removedAt = row.acts.findLast(({ removed }) => removed)?.time ?? 0;
    const owed = Object.keys(row.fields).flatMap((field) => owedWrites(row, field, rightClocks));
    return (rightClocks && owed.some((write) => write.time > removedAt)) || undefined;
  }

  function checkField(row, field, record, rightClocks) {
    const [writes, value] = [row.fields[field] ?? [], record[field]];
    const owed = owedWrites(row, field, rightClocks);
    const where = `${row.name}.${field} holds ${value}`;
    if (owed.length === 0 && value === null) return;

    const sources = writes.filter((write) => write.value === value);
    assert.ok(sources.length > 0, `lost edit: ${where}, which this user never wrote`);
    // Only a value that was written once names its write.
    const overwritten = sources.length === 1 && value !== null && owed.some((write) => write.replaced === value);
    assert.ok(!overwritten, `lost edit: ${where}, which was knowingly overwritten`);
    if (rightClocks && owed.length > 0) assert.equal(value, owed.at(-1).value, `lost edit: ${where}, not the latest`);

    const { together = [] } = TABLES[row.table];
    const fromOneAction = ({ action }) => together.every((each) => (action[each] ?? null) === record[each]);
    assert.ok(!together.includes(field) || sources.some(fromOneAction), `${where}, apart from the fields it goes with`);
  }

  return {
    /** Row ids in the order of their making, which unlike the ids is the same in every run of a story. */
    idsOf: (table) => [...rows.values()].filter((row) => row.table === table).map((row) => row.rowId),

    /** @param {Map<string, object>} held The content that the device held when the user acted. */
    note(changes, held, device) {
      time += 1;
      for (const change of changes) {
        const row = rowAt(change);
        if (change.returns) row.acts.findLast((act) => act.removed && act.device === device).undone = true;
        if (change.fields && !noteFields(change, held.get(row.name))) continue;
        noteAct(row, { device, removed: change.remove && held });
        const date = change.fields?.dayLogId;
        if (date) noteFields({ table: 'DayLog', rowId: date, fields: { date } }, held.get(`DayLog/${date}`));
      }
    },

    /** @param {Map<string, object>} records What every side shows at the end. */
    check(records, rightClocks) {
      for (const name of records.keys()) assert.ok(rows.has(name), `${name} is not this user's`);
      for (const row of rows.values()) {
        const record = records.get(row.name);
        const verdict = record ? `the deleted ${row.name} returned` : `lost edit: ${row.name} is gone`;
        assert.notEqual(mustBeLive(row, records, rightClocks), !record, verdict);
        if (record)
          for (const field of Object.keys(TABLES[row.table].fields)) checkField(row, field, record, rightClocks);
      }
    },

    countOutlivedDeletes: (records) =>
      [...records.keys()].filter((name) => standingDeletes(rows.get(name)).length > 0).length,
  };
}
