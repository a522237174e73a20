import { DEVICE_TABLES, TABLES } from '#core/schema/tables.js';
import { putRow } from '#core/sync/changes.js';

const SAMPLES = {
  text: ({ ownWords }) => (ownWords ? '007' : 'one'),
  choice: ({ options }) => options[0],
  boolean: () => true,
  decimal: () => 1.5,
  integer: ({ max }) => max,
  date: () => '2026-05-27',
  time: () => '08:00',
  instant: () => '2026-05-27T08:00:00.000Z',
  id: () => 'one',
  list: ({ item }) => [sampleOf(item)],
  group: ({ fields }) => Object.fromEntries(Object.entries(fields).map(([name, kind]) => [name, sampleOf(kind)])),
};

export const sampleOf = (kind) => SAMPLES[kind.type](kind);

/** Saves one row in each table that a device writes, with every field filled in. */
export async function fillEveryField(store) {
  for (const table of DEVICE_TABLES) {
    const fields = SAMPLES.group(TABLES[table]);
    await store.commit([putRow(table, fields, TABLES[table].idFrom?.(fields) ?? 'one')]);
  }
}
