import { deletedRow, isLive, mergeRows } from '#core/sync/merge.js';
import { TABLES } from '#core/schema/tables.js';
import { IN_LIST, idList, keyOf, loadRows, parentOf, selectRows, storeRows } from './rows.js';

const CHILD_TABLES = Object.keys(TABLES).filter((table) => TABLES[table].parent);

/**
 * The rows that one transaction works on, before and after it. User actions, pulled pages and restores
 * all change rows through this, so they merge and cascade alike. Only `save` writes.
 */
export function createWorkingSet(sql) {
  const stored = new Map();
  const changed = new Map();

  const before = (address) => stored.get(keyOf(address));
  const current = (address) => changed.get(keyOf(address)) ?? before(address);
  const isDeleted = (address) => address !== undefined && current(address)?.op === 'delete';

  async function load(addresses) {
    const missing = [];
    for (const address of addresses) {
      if (!address || stored.has(keyOf(address))) continue;
      stored.set(keyOf(address), undefined);
      missing.push(address);
    }
    for (const row of await loadRows(sql, missing)) stored.set(keyOf(row), row);
  }

  /** The row's address must have been loaded. */
  function merge(incoming) {
    const held = current(incoming);
    const merged = mergeRows(held, incoming);
    if (merged !== held) changed.set(keyOf(merged), merged);
  }

  async function deleteOrphans() {
    const rows = [...changed.values()];
    await load(rows.map(parentOf));
    for (const table of CHILD_TABLES) {
      const { parent } = TABLES[table];
      const gone = rows.filter((row) => row.table === parent.table && !isLive(row));
      if (gone.length === 0) continue;
      for (const child of await selectRows(sql, table, `${parent.field} ${IN_LIST}`, [idList(gone)])) {
        stored.set(keyOf(child), child);
        rows.push(current(child));
      }
    }
    for (const row of rows) if (isDeleted(parentOf(row))) merge(deletedRow(row));
  }

  /** Undefined for a row that belongs to no day, or whose meal has not been loaded. */
  function dateOf(row) {
    const parent = parentOf(row);
    const dated = parent ? (before(parent) ?? current(parent)) : row;
    return dated?.payload?.[TABLES[dated.table].dated];
  }

  async function save() {
    await storeRows(sql, [...changed.values()]);
    for (const row of changed.values()) {
      for (const version of [before(row), row]) if (isLive(version)) sql.touch(row.table, dateOf(version));
    }
  }

  return {
    save,
    load,
    before,
    current,
    isDeleted,
    merge,
    /** Deletes the children of deleted parents, and gives every row that now differs from the stored one. */
    async finish() {
      await deleteOrphans();
      return [...changed.values()];
    },
  };
}

/** Merges rows that already carry their stamps. */
export async function planMerge(sql, rows) {
  const working = createWorkingSet(sql);
  await working.load(rows);
  for (const row of rows) working.merge(row);
  return { working, changed: await working.finish() };
}
