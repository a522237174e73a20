import { fireEvent, screen } from '@testing-library/react-native';
import { localDate, shiftDate } from '#core/basics/dates.js';
import { catalogueFactor } from '#core/factors/index.js';
import { generateJournal } from '../support/generateJournal.js';
import { find, openApp, openLink, press } from './support/openApp';
import { pick } from './support/pickers';

test('a personal tolerance replaces the rating in search', async () => {
  await openApp();
  await openLink('foods');
  fireEvent.changeText(await screen.findByLabelText('Search the food list'), 'tomato');
  const row = await find('button', 'Tomato');
  expect(row).toHaveTextContent(/Avoid/);
  fireEvent.press(row);
  await press('radio', 'Tolerated');
  await screen.findByText(/^Set manually/);
  await press('button', 'Back');
  expect(await find('button', 'Tomato')).toHaveTextContent(/Safe · personal/);
});

test('a reintroduction is started, checked in and abandoned', async () => {
  await openApp();
  await openLink('food/tomato');
  await press('button', 'Start a reintroduction');
  await press('button', 'Start the test');
  await press('radio', 'Yes');
  await press('radio', 'Reaction: 1 of 5');
  await press('button', 'Save check-in');
  await screen.findAllByText('Eaten, reaction 1 of 5');
  await press('button', 'Abandon this test');
  await press('button', 'Abandon test');
  expect(await screen.findByText('Mark Tomato as a reaction?')).toBeOnTheScreen();
});

test('a reintroduction that has run its days ends on the tolerance map', async () => {
  const startDate = shiftDate(localDate(), -5);
  await openApp({ Reintroduction: [{ id: 'test', foodId: 'tomato', startDate, days: 3, status: 'active' }] });
  await openLink('reintroductions');
  await press('radio', /^Moderate/);
  await press('button', 'Save verdict');
  await press('button', /^Tolerance map/);
  expect(await find('button', /^From a reintroduction/)).toHaveTextContent(/^Tomato/);
});

test('factors are made, tapped and counted', async () => {
  await openApp({ Factor: [catalogueFactor('coffee')] });
  await press('button', 'Add factor');
  fireEvent.changeText(await screen.findByLabelText('Name your own'), 'Sauna');
  await press('radio', 'Count');
  await press('button', 'Save');
  await press('button', 'Sauna: Not recorded');
  await find('button', 'Sauna: 1×');
  await press('button', 'None of the others');
  await find('button', 'Coffee: No');
  await openLink('factors/coffee');
  expect(await screen.findByText('0 of 1 recorded day')).toBeOnTheScreen();
});

test('Insights draws its charts, with their values for a screen reader', async () => {
  await openApp(generateJournal({ days: 7 }));
  await openLink('insights');
  expect(await find('img', /^Symptom trend\. /)).toBeOnTheScreen();
  await press('radio', 'Monthly');
  await press('radio', 'Weekly');
  expect(await find('button', 'Previous week')).toBeOnTheScreen();
});

test('a birth date before 1970 can be picked', async () => {
  await openApp();
  await openLink('doctor/background');
  const born = new Date('1958-03-09T12:00');
  const { minimumDate } = await pick(/^Birth date, /, born);
  expect(minimumDate < born).toBe(true);
  expect(await find('button', 'Birth date, 9 Mar 1958')).toBeOnTheScreen();
});
