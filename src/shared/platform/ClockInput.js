import DateTimePicker from '@react-native-community/datetimepicker';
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
  // Android's picker is a dialog that closes itself; on iOS it is a wheel that stays below the field.
  const isDialog = Platform.OS === 'android';

  function toggle() {
    // A wheel reports only turns, so the value that it opens on could otherwise not be chosen.
    if (!open && !value && !isDialog) onChange(max ?? fromMoment(new Date()));
    setOpen(!open);
  }

  function pick(_event, moment) {
    if (isDialog) setOpen(false);
    onChange(fromMoment(moment));
  }

  return (
    <>
      <TouchableRipple borderless role="button" aria-label={`${label}, ${shown}`} style={boxStyle} onPress={toggle}>
        <Text style={textStyle}>{shown}</Text>
      </TouchableRipple>
      {open && (
        <DateTimePicker
          mode={mode}
          display={isDialog ? 'default' : 'spinner'}
          is24Hour
          locale={i18n.language}
          value={value ? toMoment(value) : new Date()}
          minimumDate={momentOn(min)}
          maximumDate={momentOn(max)}
          onValueChange={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
