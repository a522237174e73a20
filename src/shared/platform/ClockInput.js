import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { localDate, localTime } from '#core/basics/dates.js';
import { clockText, dateText, regionalTag, usesTwelveHours } from '#core/wording/format.js';
import { AppText } from '../components/AppText';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Tap } from '../components/Tap';

// Given only a last date, Android's dialog refuses every day before 1970.
const EARLIEST_DATE = '1900-01-01';

// Noon keeps clear of the hours that clock changes skip.
const noonOn = (date) => new Date(`${date}T12:00`);

const MODES = {
  date: {
    now: localDate,
    show: dateText,
    wheelLocale: regionalTag,
    toMoment: noonOn,
    fromMoment: localDate,
    settings: (min, max) => ({ minimumDate: noonOn(min ?? EARLIEST_DATE), maximumDate: max ? noonOn(max) : undefined }),
  },
  // In UTC, since Hermes and the system disagree about the past offsets of some zones.
  time: {
    now: localTime,
    show: clockText,
    // The iOS wheel has no setting for its hours, and takes them from its locale.
    wheelLocale: () => (usesTwelveHours() ? 'en-US' : 'en-GB'),
    toMoment: (time) => new Date(`2000-01-01T${time}Z`),
    fromMoment: (moment) => moment.toISOString().slice(11, 16),
    settings: () => ({ timeZoneName: 'UTC' }),
  },
};

/** The platform's own picker for a `YYYY-MM-DD` date or an `HH:mm` time. */
export function ClockInput({ mode, label, value, min, max, onChange, boxStyle, textStyle }) {
  const { t, i18n } = useTranslation();
  const [onWheel, setOnWheel] = useState(null);
  const { now, show, wheelLocale, toMoment, fromMoment, settings } = MODES[mode];
  const shown = value ? show(value, i18n.language) : t('choose');
  const picker = (current, choose) => ({
    mode,
    value: toMoment(current),
    onValueChange: (_event, moment) => choose(fromMoment(moment)),
    ...settings(min, max),
  });

  function open() {
    Keyboard.dismiss();
    // Android's dialog is opened by a call: as a component, every render would reset a half-made choice.
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ ...picker(value || now(), onChange), is24Hour: !usesTwelveHours() });
    else setOnWheel(value || now());
  }

  function accept() {
    setOnWheel(null);
    onChange(onWheel);
  }

  return (
    <>
      <Tap label={`${label}, ${shown}`} style={boxStyle} onPress={open}>
        <AppText style={textStyle}>{shown}</AppText>
      </Tap>
      {/* The iOS wheel sets its own width, which is more than a field's. */}
      {onWheel && (
        <ConfirmDialog
          visible
          title={label}
          confirmLabel={t('done')}
          onConfirm={accept}
          onCancel={() => setOnWheel(null)}
        >
          <DateTimePicker
            {...picker(onWheel, setOnWheel)}
            display="spinner"
            locale={wheelLocale(i18n.language)}
            style={styles.wheel}
          />
        </ConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
