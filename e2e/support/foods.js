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

/** Presses the button that opens the camera or the library, and hands it this photo. */
export async function choosePhoto(page, button, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles({ name: 'menu.jpg', mimeType: 'image/jpeg', buffer });
}
