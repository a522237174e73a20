export const foodSearch = (page) => page.getByRole('textbox', { name: 'Search the food list' });

export async function searchFor(page, typed) {
  await page.getByRole('tab', { name: 'Foods' }).click();
  await foodSearch(page).fill(typed);
  return page.getByRole('group', { name: 'Search results' }).getByRole('button');
}

export async function openFood(page, name) {
  await (
    await searchFor(page, name)
  )
    .filter({ hasText: new RegExp(`^${name}`) })
    .first()
    .click();
  await page.getByRole('heading', { name, exact: true }).waitFor();
}

export const goBack = (page) => page.getByRole('button', { name: 'Back', exact: true }).click();
