import { copyFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createDatabase } from './postgres.js';

/**
 * Copies the database of a stopped server, and gives a function that puts the copy in its place.
 * The rest of the data folder is left alone, as in a real restore.
 */
export async function backUp(t, { env }) {
  if (env.DATABASE_URL) {
    const copy = await createDatabase(process.env.TEST_DATABASE_URL, { copyOf: env.DATABASE_URL });
    t.after(copy.drop);
    return async () => void (env.DATABASE_URL = copy.url);
  }
  const file = join(env.DATA_DIR, 'journal.sqlite');
  await copyFile(file, `${file}.backup`);
  return async () => {
    await copyFile(`${file}.backup`, file);
    await rm(`${file}.backup`);
  };
}
