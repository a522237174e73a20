import { FIRST_SCHEMA } from './firstSchema.js';

/** SQL scripts, oldest first. A file's `user_version` is how many of them it has had. Only ever append. */
export const MIGRATIONS = [FIRST_SCHEMA];

/** Runs inside the caller's transaction. Resolves true when an existing file was upgraded. */
export async function migrate(sql, migrations) {
  const [{ user_version: version }] = await sql.all('PRAGMA user_version');
  if (version > migrations.length) throw new Error('This journal was saved by a newer version of the app');
  if (version === migrations.length) return false;
  for (const script of migrations.slice(version)) await sql.exec(script);
  await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  return version > 0;
}
