import {
  expect,
  expectAccessible,
  expectNothingSpills,
  goOffline,
  seed,
  shrinkScreenAndDoubleText,
  test,
} from './support/fixtures.js';
import { generateJournal } from '../test/support/generateJournal.js';
import { openFood } from './support/foods.js';

const field = (page) => page.getByRole('textbox', { name: 'Your question' });
const answers = (page) => page.getByRole('group', { name: 'Answer', exact: true });

const callButton = (page) => page.getByRole('button', { name: 'Emergency? Call 112' });

async function ask(page, question) {
  await field(page).fill(question);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('answers from the user’s own tolerances, as guidance only, in a thread that is kept', async ({
  account,
  openDevice,
}) => {
  const setAt = new Date().toISOString();
  await seed(account, {
    Tolerance: [{ id: 'tomato', foodId: 'tomato', verdict: 'tolerated', source: 'manual', setAt }],
  });
  const page = await openDevice(account, { path: '/assistant' });
  await field(page).waitFor();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'What can I have for dinner?' }).click();
  await expect(answers(page)).toContainText('For dinner');
  await ask(page, 'Can I eat tomatoes?');
  await expect(answers(page).nth(1)).toContainText('Tomato: rated safe for you. That is your personal tolerance');
  await expect(answers(page).getByText('Guidance only')).toHaveCount(2);
  await shrinkScreenAndDoubleText(page);
  await expectNothingSpills(page);
  await expectAccessible(page);

  const other = await openDevice(account);
  await openFood(other, 'Spinach');
  await other.getByRole('button', { name: 'Ask the assistant' }).click();
  await expect(answers(other)).toHaveText([/For dinner/, /Tomato/, /Spinach: rated avoid/]);
  await other.getByRole('button', { name: /^Scan a menu/ }).click();
  await expect(other.getByRole('button', { name: 'Take a photo' })).toBeVisible();
});

test('acceptance 8: Assistant offline', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await goOffline(page);
  await page.getByRole('tab', { name: 'Assistant' }).click();
  await expect(page.getByText('The assistant needs a connection')).toBeVisible();
  await expect(page.getByText(/Seek urgent care now/)).toBeVisible();
  await expect(field(page)).toBeDisabled();
  await expect(callButton(page)).toBeInViewport();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(field(page)).toBeEnabled();
});

test('an unanswered emergency gets its advice at once, times out after 30 seconds, and can be retried', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { path: '/assistant', serviceWorkers: 'block' });
  await field(page).waitFor();
  await page.route('**/assistant', () => {}, { times: 1 });
  await ask(page, 'my throat is swelling');
  await expect(page.getByText('The assistant is typing')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call 112', exact: true })).toBeVisible();

  await expect(page.getByText('The server took too long')).toBeVisible({ timeout: 45_000 });
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(answers(page)).toContainText('Seek urgent care now');
  await expect(page.getByRole('group', { name: 'Your question' })).toHaveCount(1);
});

test('a refusal for payment opens the paywall, with the urgent-care line', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: '/assistant' });
  await field(page).fill('Can I eat rice?');
  await page.route('**/assistant', async (route) => {
    await account.request('POST', '/billing/receipt', { store: 'local', receipt: 'expired' });
    await route.continue();
  });
  await field(page).press('Enter');
  await expect(page.getByRole('button', { name: /Restore/ })).toBeVisible();
  await expect(page.getByText(/Seek urgent care now/)).toBeVisible();
  await expect(field(page)).toBeHidden();
  await expect(callButton(page)).toBeInViewport();
});

test('a message that is not understood says when to call, also without the server', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: '/assistant', serviceWorkers: 'block' });
  await field(page).waitFor();
  await page.route('**/assistant', () => {});
  await ask(page, 'rice, and the room is sliding sideways');
  await expect(page.getByText('The assistant is typing')).toBeVisible();
  await expect(page.getByText(/getting worse, call 112/)).toBeVisible();
});

test('adds the figures of Insights on the device, and neither sends nor syncs them', async ({
  account,
  openDevice,
}) => {
  const journal = generateJournal({ days: 70, trigger: 'tomato' });
  for (const table of ['DayLog', 'Meal', 'MealItem', 'Symptom']) await seed(account, { [table]: journal[table] });
  const page = await openDevice(account, { path: '/assistant' });
  const sent = page.waitForRequest((request) => request.method() === 'POST' && request.url().endsWith('/assistant'));
  await ask(page, 'What is triggering me?');
  await expect(answers(page)).toContainText(/From your journal.*Tomato.* followed \d+ of/is);
  expect((await sent).postData()).not.toContain('followed');
  expect(JSON.stringify((await account.pull()).rows.filter(({ table }) => table === 'ChatMessage'))).not.toContain(
    'Tomato',
  );
  await expectAccessible(page);

  await page.reload();
  await expect(answers(page)).toContainText('Tomato');
});
