import { expect, onServer, test } from './support/fixtures.js';
import { addFoods, card, openMealEditor, saveSheet } from './support/journal.js';

const HABITS = [
  { locale: 'en-US', date: 'Tue, Jan 5', time: '7:05 PM', weekdays: 'SuMoTuWeThFrSa' },
  { locale: 'en-GB', date: 'Tue 5 Jan', time: '19:05', weekdays: 'MoTuWeThFrSaSu' },
];

for (const { locale, date, time, weekdays } of HABITS) {
  test(`dates, times and weeks follow an ${locale} phone`, async ({ account, openDevice }) => {
    const page = await openDevice(account, { locale, now: '2027-01-05T20:00Z', timezoneId: 'UTC' });
    const editor = await openMealEditor(page);
    await addFoods(editor, 'rice');
    await editor.getByLabel('Time', { exact: true }).fill('19:05');
    await saveSheet(page);
    await expect(card(page, 'Meals')).toContainText(time);
    await expect.poll(() => onServer(account, 'Meal')).toMatchObject([{ time: '19:05' }]);

    await page.getByRole('button', { name: `${date}. Open the calendar` }).click();
    await expect(page.getByText(weekdays)).toBeVisible();
  });
}
