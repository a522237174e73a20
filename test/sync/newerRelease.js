import { appendFileSync, cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const DECLARATIONS = `
  MEAL_TABLES.Meal.fields.place = shortWords;
  MEAL_TABLES.Meal.fields.freshness = oneOf([...FRESHNESS, 'reheated']);
  MEAL_TABLES.MealPhoto = {
    parent: { table: 'Meal', field: 'mealId' },
    list: 'photos',
    required: ['mealId'],
    fields: { mealId: idOf('Meal'), caption: shortWords },
  };`;

let folder;

function makeCopy() {
  const copy = mkdtempSync(join(tmpdir(), 'journal-newer-'));
  process.on('exit', () => rmSync(copy, { recursive: true }));
  for (const part of ['package.json', 'core', 'server', 'src/storage', 'src/sync']) {
    cpSync(join(ROOT, part), join(copy, part), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  appendFileSync(join(copy, 'core/schema/meals.js'), DECLARATIONS);
  return copy;
}

/** A module of a later release: this very code, with one more field, option and table declared and nothing else. */
export const importNewer = (path) => import(pathToFileURL(join((folder ??= makeCopy()), path)));

export const newerApp = async () => ({
  ...(await importNewer('core/schema/tables.js')),
  ...(await importNewer('src/storage/store.js')),
  ...(await importNewer('src/sync/engine.js')),
});
