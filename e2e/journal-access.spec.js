import { generateJournal } from '../test/support/generateJournal.js';
import {
  expect,
  expectAccessible,
  expectNothingSpills,
  seed,
  shrinkScreenAndDoubleText,
  test,
} from './support/fixtures.js';
import { addFoods, card, openMealEditor, openSymptomEditor, sheet } from './support/journal.js';

for (const colorScheme of ['dark', 'light']) {
  test(`axe finds nothing on the journal's screens in the ${colorScheme} theme`, async ({ account, openDevice }) => {
    await seed(account, generateJournal({ days: 30 }));
    const page = await openDevice(account, { colorScheme });
    const checkAndClose = async () => {
      await sheet(page).waitFor();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
    };

    await expectAccessible(page);
    await addFoods(await openMealEditor(page), 'tomato, rice, something new');
    await checkAndClose();
    await (await openSymptomEditor(page)).getByRole('checkbox', { name: 'Fainting' }).click();
    await checkAndClose();
    for (const name of ['Sleep', 'Bowel transit', 'Cycle']) {
      await card(page, name).getByRole('button').first().click();
      await checkAndClose();
    }
    await page.getByRole('button', { name: 'Open the calendar' }).click();
    await checkAndClose();
    await page.getByRole('button', { name: 'Search the journal' }).click();
    await page.getByRole('searchbox').fill('rice');
    await page.getByRole('button', { name: /Rice/ }).first().waitFor();
    await expectAccessible(page);
  });
}

test('at 320 px, with doubled text and the keyboard open, the field and Save can be reached', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  await shrinkScreenAndDoubleText(page);
  await card(page, 'Meals').waitFor();
  await expectNothingSpills(page);

  const editor = await openMealEditor(page);
  await addFoods(editor, 'tomato');
  await page.setViewportSize({ width: 320, height: 320 });
  const note = editor.getByRole('textbox', { name: 'Note' });
  await note.fill('typed with the keyboard open');
  await note.scrollIntoViewIfNeeded();
  await expect(note).toBeInViewport({ ratio: 0.5 });
  await expect(editor.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  await expectNothingSpills(page);
  await editor.getByRole('button', { name: 'Save' }).click();
  await expect(card(page, 'Meals')).toContainText('typed with the keyboard open');
});

test('a meal can be logged with the keyboard alone, and Back closes an editor', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  const tabTo = async (control) => {
    await control.waitFor();
    for (
      let presses = 0;
      presses < 60 && !(await control.evaluate((element) => element === document.activeElement));
      presses += 1
    )
      await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
  };

  await tabTo(page.getByRole('button', { name: 'Add a meal' }));
  await page.keyboard.press('Enter');
  await tabTo(page.getByRole('textbox', { name: 'Search foods' }));
  await page.keyboard.type('rice\n');
  await tabTo(page.getByRole('button', { name: 'Save' }));
  await page.keyboard.press('Enter');
  await expect(card(page, 'Meals')).toContainText('Rice');

  await (await openSymptomEditor(page)).waitFor();
  await page.goBack();
  await expect(sheet(page)).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
