export const card = (page, name) => page.getByRole('group', { name, exact: true }).first();
export const sheet = (page) => page.getByRole('dialog');
export const scaleStep = (scope, label, value) => scope.getByRole('radio', { name: `${label}: ${value} of 5` });

export async function openMealEditor(page) {
  await page.getByRole('button', { name: 'Add a meal' }).click();
  return sheet(page);
}

export async function addFoods(editor, typed) {
  const search = editor.getByRole('textbox', { name: 'Search foods' });
  await search.fill(typed);
  await search.press('Enter');
}

export async function saveSheet(page) {
  await sheet(page).getByRole('button', { name: 'Save' }).click();
  await sheet(page).waitFor({ state: 'hidden' });
}

/** Logs a meal on the day that Today shows. `typed` may name several foods, with commas. */
export async function logMeal(page, typed) {
  await addFoods(await openMealEditor(page), typed);
  await saveSheet(page);
}

export async function openSymptomEditor(page) {
  await page.getByRole('button', { name: 'Add a symptom' }).click();
  return sheet(page);
}
