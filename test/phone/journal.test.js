import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { find, openApp, press, restartApp } from './support/openApp';
import { pick } from './support/pickers';

test('a meal is saved at the time picked, and is still there after a restart', async () => {
  await openApp();
  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
  await press('button', 'Add a meal');
  const search = await screen.findByLabelText('Search foods');
  fireEvent.changeText(search, 'rice, tomato');
  fireEvent(search, 'submitEditing');
  expect(await screen.findByText('Rated avoid')).toBeOnTheScreen();
  await press('radio', 'Breakfast');
  await pick(/^Time, /, new Date('2000-01-01T00:05Z'));
  await press('button', 'Save');
  expect(await screen.findByText('Rice, Tomato')).toBeOnTheScreen();
  expect(screen.getByText('00:05')).toBeOnTheScreen();

  screen.unmount();
  await restartApp();
  expect(screen.getByText('Rice, Tomato')).toBeOnTheScreen();
  expect(await screen.findByText(/Pending/)).toBeOnTheScreen();
});

test('a symptom cannot be saved without its intensity', async () => {
  await openApp();
  await press('button', 'Add a symptom');
  await press('checkbox', 'Headache');
  expect(await find('button', 'Save')).toBeDisabled();
  await press('radio', 'Headache: 3 of 5');
  await press('button', 'Save');
  expect(await find('button', /^Headache, intensity 3/)).toBeOnTheScreen();
});

test("the day's values are saved from their cards and their editor", async () => {
  await openApp();
  await press('radio', 'Stress: 4 of 5');
  expect(await find('radio', 'Stress: 4 of 5', { checked: true })).toBeOnTheScreen();

  await press('button', /^Sleep/);
  const hours = await screen.findByLabelText('Hours of sleep');
  expect(hours).toHaveProp('keyboardType', 'numbers-and-punctuation');
  fireEvent.changeText(hours, '7:30');
  await press('button', 'Save');
  expect(await find('radio', '7.5 h', { checked: true })).toBeOnTheScreen();
});

test('a screen reader says the urgent-care advice as it appears', async () => {
  await openApp();
  await press('button', 'Add a symptom');
  await press('checkbox', 'Throat swelling');
  await find('button', 'Call 112');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    expect.stringMatching(/^Get help now\. .*112/),
    { queue: true },
  );
});
