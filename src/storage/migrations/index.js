import { TABLES } from '#core/schema/tables.js';
import { readLocal, writeLocal } from '../localValues.js';
import { addDeclaredTables } from './declaredTables.js';
import { FIRST_SCHEMA } from './firstSchema.js';
import { SECOND_SCHEMA } from './secondSchema.js';

const DECLARED = 'schema.version';
// Kept whole, since hashing them would take longer than the rest of opening the file.
const DECLARATIONS = JSON.stringify(TABLES);

/** SQL scripts, oldest first. A file's `user_version` is how many of them it has had. Only ever append. */
export const MIGRATIONS = [FIRST_SCHEMA, SECOND_SCHEMA];

export async function isMigrated(sql, migrations) {
  const [version, declared] = await Promise.all([
    sql.value('SELECT user_version FROM pragma_user_version'),
    readLocal(sql, DECLARED),
  ]);
  return version === migrations.length && declared === DECLARATIONS;
}

/** Runs inside the caller's transaction. */
export async function migrate(sql, migrations) {
  const [{ user_version: version }] = await sql.all('PRAGMA user_version');
  if (version > migrations.length) throw new Error('This journal was saved by a newer version of the app');
  for (const script of migrations.slice(version)) await sql.exec(script);
  if (version < migrations.length) await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  if ((await readLocal(sql, DECLARED)) !== DECLARATIONS) {
    await addDeclaredTables(sql);
    await writeLocal(sql, DECLARED, DECLARATIONS);
  }
}
