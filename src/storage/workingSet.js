import { goneWithParent, isLive, mergeRows } from '#core/sync/merge.js';
import { TABLES, childTablesOf, declarationOf } from '#core/schema/tables.js';
import { IN_LIST, batchesByTable, idList, loadRows, parentOf, selectRows, storeRows } from './rows.js';

/**
 * The rows that one transaction works on, before and after it. User actions, pulled pages and restores
 * all change rows through this, so they merge and cascade alike. Only `save` writes.
 */
export function createWorkingSet(sql) {
  // By table and then by id, since a long sync would spend much of its time joining the two into one key.
  const tables = new Map();
  const changed = new Set();

  const slotsOf = (table) => tables.get(table) ?? tables.set(table, new Map()).get(table);
  const slotOf = ({ table, rowId }) => tables.get(table)?.get(rowId);
  const addSlot = ({ table, rowId }, row) => slotsOf(table).set(rowId, { before: row, current: row });

  const before = (address) => slotOf(address)?.before;
  const current = (address) => slotOf(address)?.current;
  const isDeleted = (address) => address !== undefined && current(address)?.op === 'delete';
  const changedRows = () => Array.from(changed, (slot) => slot.current);

  async function load(addresses) {
    const missing = addresses.filter((address) => address && !slotOf(address) && addSlot(address, undefined));
    for (const row of await loadRows(sql, missing)) addSlot(row, row);
  }

  /** For both, the row's address must have been loaded. */
  function replace(row) {
    const slot = slotOf(row);
    if (slot.current !== row) changed.add(slot);
    slot.current = row;
  }
  const merge = (incoming) => replace(mergeRows(current(incoming), incoming));

  /** The stored children of these rows, as they now stand. */
  async function childrenOf(parents) {
    const children = [];
    for (const [parentTable, batch] of batchesByTable(parents)) {
      for (const table of childTablesOf(parentTable)) {
        for (const child of await selectRows(sql, table, `${TABLES[table].parent.field} ${IN_LIST}`, [idList(batch)])) {
          if (!slotOf(child)) addSlot(child, child);
          children.push(current(child));
        }
      }
    }
    return children;
  }

  /** Deletes the children of deleted parents, and gives every row that now differs from the stored one. */
  async function finish() {
    const rows = changedRows();
    await load(rows.map(parentOf));
    for (const row of rows.concat(await childrenOf(rows.filter((each) => !isLive(each))))) {
      const parent = parentOf(row);
      if (isDeleted(parent)) replace(goneWithParent(row, parent.rowId));
    }
    return changedRows();
  }

  /** Undefined for a row that belongs to no day, or whose meal has not been loaded. */
  function dateOf(row) {
    const parent = parentOf(row);
    const dated = parent ? (isLive(before(parent)) ? before(parent) : current(parent)) : row;
    return dated?.payload?.[declarationOf(dated.table).dated];
  }

  async function save() {
    const returned = [];
    for (const slot of changed) {
      if (isLive(slot.before)) sql.touch(slot.before.table, dateOf(slot.before));
      if (isLive(slot.current)) sql.touch(slot.current.table, dateOf(slot.current));
      if (isLive(slot.current) && slot.before?.op === 'delete') returned.push(slot.current);
    }
    await storeRows(sql, changedRows(), returned);
  }

  return { load, before, current, isDeleted, childrenOf, merge, replace, finish, save };
}

/** Merges rows that already carry their stamps. */
export async function planMerge(sql, rows) {
  const working = createWorkingSet(sql);
  await working.load(rows);
  for (const row of rows) working.merge(row);
  return { working, changed: await working.finish() };
}
