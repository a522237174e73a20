import assert from 'node:assert/strict';
import { test } from 'node:test';
import syncWording from '../../src/shared/copy/syncStatus/en.js';
import exportWording from '../backup/copy/en.js';
import { TABLES, TABLE_NAMES } from './tables.js';

for (const [name, table] of Object.entries(TABLES)) {
  test(`${name} is declared in full`, () => {
    const { fields, required, parent, together, fixed, indexes, dated, orderBy, assistant, namedBy } = table;
    const named = [required, together, fixed, indexes, dated, orderBy, assistant, namedBy, parent?.field].flat(2);
    for (const field of named.filter(Boolean)) assert.ok(field === 'id' || fields[field], `no field ${field}`);
    for (const column of ['id', 'payload', 'stamps', 'marks']) assert.ok(!fields[column], `${column} is reserved`);
    for (const field of required.filter((each) => fields[each].options)) {
      assert.ok(fields[field].options.includes(fields[field].unknownAs), `${field} needs unknownAs`);
    }
    if (parent) {
      assert.ok(TABLE_NAMES.indexOf(parent.table) < TABLE_NAMES.indexOf(name), 'its parent comes first');
      assert.ok(table.list && !dated && !TABLES[parent.table].parent, 'a child is listed in an entry');
    }
    if (dated) assert.ok(table.list ?? table.single, 'it needs a name in its day');
    assert.ok(exportWording.table[name], 'it needs a title in core/backup/copy');
    assert.ok(table.serverOwned || syncWording.table[name], 'it needs a name in src/shared/copy/syncStatus');
  });
}
