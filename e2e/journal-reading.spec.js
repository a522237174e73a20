import { upsertOp } from '../test/support/apiClient.js';
import { expect, onServer, test } from './support/fixtures.js';
import { addFoods, openMealEditor, saveSheet } from './support/journal.js';

test('a meal in the user’s own words keeps them, and warns of what they hold', async ({ account, openDevice }) => {
  await account.push([upsertOp('Tolerance', 'cheese', { foodId: 'cheese', verdict: 'reaction' })]);
  const page = await openDevice(account);
  const editor = await openMealEditor(page);
  const search = editor.getByRole('textbox', { name: 'Search foods' });

  await addFoods(editor, 'Heinz Ketchup, grated mozzarella, leftover rice, salt');
  await search.fill('200 g chick');
  await editor
    .getByRole('button', { name: /^Chicken/ })
    .first()
    .click();
  await expect(editor.getByRole('listitem')).toHaveText([
    /Heinz Ketchup.*Rated avoid/,
    /grated mozzarella.*You reacted/,
    /Rice.*Safe/,
    /Salt.*Unrated/,
    /Chicken.*Safe/,
  ]);
  await search.fill('tomat');
  await saveSheet(page);

  await expect.poll(() => onServer(account, 'Meal')).toMatchObject([{ freshness: 'leftover' }]);
  const items = (await onServer(account, 'MealItem')).sort((a, b) => a.position - b.position);
  expect(items.map(({ amount, foodId, freeText }) => `${amount ?? ''} ${foodId ?? freeText}`.trim())).toEqual([
    'Heinz Ketchup',
    'grated mozzarella',
    'rice',
    'salt',
    '200 g chicken',
    'tomato',
  ]);
});
