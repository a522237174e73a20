import { useTranslation } from 'react-i18next';
import { minutesOf } from '#core/dates.js';
import { dayPartAt, timeNowOn, whenAt, whenChoices } from '#core/journal/timeOfDay.js';
import { ChoiceGroup, TimeField } from '@/shared/components';

// A draft keeps the time at which it was begun, which must not pass for "Now" hours later.
const STILL_NOW_MINUTES = 15;

function choiceOf({ time, approximate, isNow, lastNight }, timeNow) {
  if (lastNight) return 'lastNight';
  if (approximate) return dayPartAt(time);
  return isNow && timeNow && minutesOf(timeNow) - minutesOf(time) <= STILL_NOW_MINUTES ? 'now' : null;
}

/**
 * "Now" and the parts of the day that have begun. A stored entry cannot change its day, so only a new one has "Last night".
 * @param {{when: import('#core/journal/timeOfDay.js').When, isNew?: boolean}} props
 */
export function DayPartChips({ date, when, isNew, onChange, ...group }) {
  const { t } = useTranslation('journal');
  const timeNow = timeNowOn(date);
  const options = Object.keys(whenChoices(timeNow, isNew)).map((value) => ({ value, label: t(`dayPart.${value}`) }));
  // The clock has moved on since these chips were drawn.
  const choose = (name) => onChange({ ...whenChoices(timeNow, isNew), ...whenChoices(timeNowOn(date), isNew) }[name]);
  return <ChoiceGroup options={options} value={choiceOf(when, timeNow)} onChange={choose} {...group} />;
}

/** A part of the day, or an exact time. */
export function WhenPicker({ timeLabel, ...chips }) {
  const { t } = useTranslation('journal');
  const { date, when, isNew, onChange } = chips;
  const timeNow = timeNowOn(date);
  const hints = [
    when.lastNight && t('timeLastNight'),
    when.approximate && t('timeApproximate'),
    !when.lastNight && timeNow && when.time > timeNow && t('timeAhead'),
  ];
  return (
    <>
      <DayPartChips {...chips} />
      <TimeField
        label={timeLabel}
        value={when.time}
        hint={hints.filter(Boolean).join(' ')}
        onChange={(time) => onChange(whenAt(time, timeNow, isNew))}
      />
    </>
  );
}
