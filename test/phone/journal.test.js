import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PATIENTLY, openApp, press, restartApp } from './support/openApp';

const find = (role, name, state) => screen.findByRole(role, { name, ...state }, PATIENTLY);

test('a meal is saved at the time picked, and is still there after a restart', async () => {
  await openApp();
  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
  await press('button', 'Add a meal');
  const search = await screen.findByLabelText('Search foods', {}, PATIENTLY);
  fireEvent.changeText(search, 'rice, tomato');
  fireEvent(search, 'submitEditing');
  expect(await screen.findByText('Rated avoid', {}, PATIENTLY)).toBeOnTheScreen();
  await press('radio', 'Breakfast');
  const dialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await press('button', /^Time, /);
  const picker = Platform.OS === 'android' ? dialog.mock.lastCall[0] : screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => picker.onValueChange({}, new Date('2000-01-15T00:05')));
  await press('button', 'Save');
  expect(await screen.findByText('Rice, Tomato', {}, PATIENTLY)).toBeOnTheScreen();
  expect(screen.getByText('00:05')).toBeOnTheScreen();

  screen.unmount();
  await restartApp();
  expect(screen.getByText('Rice, Tomato')).toBeOnTheScreen();
  expect(await screen.findByText(/Pending/, {}, PATIENTLY)).toBeOnTheScreen();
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
  fireEvent.changeText(await screen.findByLabelText('Hours of sleep', {}, PATIENTLY), '7,5');
  await press('button', 'Save');
  expect(await find('radio', '7.5 h', { checked: true })).toBeOnTheScreen();
});
