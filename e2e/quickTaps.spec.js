import { randomUUID } from 'node:crypto';
import { changesForChoices } from '#core/factors/index.js';
import { expect, expectAccessible, onServer, seed, test, untilSynced } from './support/fixtures.js';
import { card, scaleStep } from './support/journal.js';

const NOON = { now: '2026-05-27T12:00Z', timezoneId: 'UTC' };
const button = (scope, name) => scope.getByRole('button', { name });
const testingTomato = (account, startDate) =>
  seed(account, { Reintroduction: [{ id: randomUUID(), foodId: 'tomato', startDate, days: 3, status: 'active' }] });

test('condition chips all count when each is tapped before the last is saved', async ({ server, openDevice }) => {
  const account = await server.signUp({ profile: { conditions: [] } });
  const page = await openDevice(account, { path: '/settings' });
  const chips = page.getByRole('checkbox');
  await chips.first().waitFor();
  await chips.evaluateAll(async ([first, second, third]) => {
    // React draws between the clicks, but the database has no turn to answer.
    for (const chip of [first, second, third, first]) await chip.click();
  });
  await expect.poll(async () => (await onServer(account, 'Profile'))[0].conditions).toHaveLength(2);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expect(chips.first()).not.toBeChecked();
});

test('a tap on a neighbour counts, though the browser takes it for a double tap', async ({ account, openDevice }) => {
  const page = await openDevice(account, NOON);
  await scaleStep(page, 'Stress', 2).click();
  await scaleStep(page, 'Stress', 3).dispatchEvent('click', { detail: 2 });
  await expect.poll(() => onServer(account, 'DayLog')).toMatchObject([{ stress: 3 }]);
});

test('a double tap on a medicine or a yes-or-no tile records it once', async ({ account, openDevice }) => {
  const factors = changesForChoices([
    { name: 'Cetirizine', kind: 'medicine' },
    { name: 'Sauna', kind: 'yesNo' },
  ]);
  await seed(account, { Factor: factors.map(({ rowId, fields }) => ({ id: rowId, ...fields })) });
  const page = await openDevice(account, NOON);
  await button(page, 'Cetirizine: Not recorded').dblclick({ delay: 40 });
  await button(page, 'Sauna: Not recorded').dblclick({ delay: 40 });
  await expect(button(page, 'Sauna: Yes')).toBeVisible();
  await untilSynced(page);
  await expect.poll(() => onServer(account, 'FactorValue')).toContainEqual(expect.objectContaining({ present: true }));
  expect(await onServer(account, 'Dose')).toHaveLength(1);
});

test('Undo takes back a verdict that was saved with a double tap', async ({ account, openDevice }) => {
  await testingTomato(account, '2026-05-20');
  const page = await openDevice(account, { ...NOON, path: '/reintroductions' });
  await page.getByRole('radio', { name: 'Moderate' }).click();
  await button(page, 'Save verdict').dblclick();
  await expect(card(page, 'Past tests')).toContainText('Tomato');
  await button(page, 'Undo').click();
  await expect(button(page, 'Save verdict')).toBeVisible();
});

test('a question outlasts the double tap that asks it, and Escape or a tap beside it cancels', async ({
  account,
  openDevice,
}) => {
  await testingTomato(account, '2026-05-27');
  const page = await openDevice(account, { ...NOON, path: '/reintroductions' });
  const question = page.getByRole('dialog');
  const stop = button(page, 'Abandon this test');
  await stop.dblclick({ delay: 40 });
  await expect(button(question, /^Keep/)).toBeVisible();
  await expectAccessible(page);
  await page.mouse.click(5, 5);
  await expect(question).toBeHidden();

  await stop.press('Enter');
  await expect(button(question, /^Keep/)).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(question).toBeHidden();
  await expect(stop).toBeFocused();
});
