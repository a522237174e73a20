import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { localDate, localTime } from '#core/dates.js';
import { dateText } from '#core/format.js';

// Noon, and a winter day for a bare time, keep clear of the hours that clock changes skip.
const momentOn = (date) => date && new Date(`${date}T12:00`);
const MODES = {
  date: { toMoment: momentOn, fromMoment: localDate, show: dateText },
  time: { toMoment: (time) => new Date(`2000-01-15T${time}`), fromMoment: localTime, show: (time) => time },
};

/** The platform's own picker for a `YYYY-MM-DD` date or an `HH:mm` time. */
export function ClockInput({ mode, label, value, min, max, onChange, boxStyle, textStyle }) {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const { toMoment, fromMoment, show } = MODES[mode];
  const shown = value ? show(value, i18n.language) : t('choose');
  const picker = {
    mode,
    value: value ? toMoment(value) : new Date(),
    minimumDate: momentOn(min) || undefined,
    maximumDate: momentOn(max) || undefined,
    onValueChange: (_event, moment) => onChange(fromMoment(moment)),
  };

  function toggle() {
    // Android's dialog is opened by a call: as a component, every render would reset a half-made choice.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    // The iOS wheel reports only turns, so the value that it opens on could otherwise not be chosen.
    if (!open && !value) onChange(max ?? fromMoment(new Date()));
    return setOpen(!open);
  }

  return (
    <>
      <TouchableRipple borderless role="button" aria-label={`${label}, ${shown}`} style={boxStyle} onPress={toggle}>
        <Text style={textStyle}>{shown}</Text>
      </TouchableRipple>
      {open && <DateTimePicker {...picker} display="spinner" locale={i18n.language} />}
    </>
  );
}
