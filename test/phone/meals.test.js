import { fireEvent, screen } from '@testing-library/react-native';
import { find, openApp, press } from './support/openApp';

test('a wrong reading is corrected in one tap, and the words are kept as an own food', async () => {
  await openApp();
  await press('button', 'Add a meal');
  const search = await screen.findByLabelText('Search foods');
  fireEvent.changeText(search, 'zorblax tomato rice');
  fireEvent(search, 'submitEditing');
  expect(await screen.findByText('Rated avoid')).toBeOnTheScreen();
  await press('checkbox', 'Tomato');
  expect(await screen.findByText('Unrated')).toBeOnTheScreen();

  await press('button', /^Keep as my food/);
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('zorblax tomato rice');
  expect(await find('button', 'Remove Rice')).toBeOnTheScreen();
});
