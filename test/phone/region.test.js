import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { find, openApp, press } from './support/openApp';
import { region } from './support/phone';
import { pick } from './support/pickers';

test('an American phone picks and shows twelve hours, and begins its week on Sunday', async () => {
  Object.assign(region, { regionCode: 'US', uses24hourClock: false, firstWeekday: 1 });
  await openApp();
  expect(await find('button', /^\w{3}, \w{3} \d+\. Open the calendar/)).toBeOnTheScreen();
  await press('button', 'Settings');
  await press('button', 'Add a reminder');
  const picker = await pick(/^Time, /, new Date('2000-01-01T20:05Z'));
  expect(picker).toMatchObject(Platform.select({ android: { is24Hour: false }, ios: { locale: 'en-US' } }));
  expect(await find('button', /^Time, 8:05\sPM$/)).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { name: /day$/ })[0]).toHaveAccessibleName('Sunday');
});
