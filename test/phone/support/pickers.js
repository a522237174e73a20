import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press } from './openApp';

/** Chooses `moment` in a date or time field's picker, and gives the settings that the picker was opened with. */
export async function pick(field, moment) {
  const dialog = jest.spyOn(DateTimePickerAndroid, 'open');
  await press('button', field);
  const picker = Platform.OS === 'android' ? dialog.mock.lastCall[0] : screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => picker.onValueChange({}, moment));
  if (Platform.OS === 'ios') await press('button', 'Done');
  return picker;
}
