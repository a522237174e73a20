import { useTranslation } from 'react-i18next';
import { DAY_PARTS, approximateTime, dayPartAt, timeNowOn } from '#core/journal/timeOfDay.js';
import { ChoiceGroup, TimeField } from '@/shared/components';

const NOW = 'now';

/** "Now" and the parts of the day that have begun. `when` and `onChange`'s value are `{time, approximate}`. */
export function DayPartChips({ label, date, when, onChange, ...group }) {
  const { t } = useTranslation('journal');
  const timeNow = timeNowOn(date);
  const parts = DAY_PARTS.filter(({ from }) => !timeNow || from <= timeNow);
  const options = [...(timeNow ? [NOW] : []), ...parts.map(({ name }) => name)].map((value) => ({
    value,
    label: t(`dayPart.${value}`),
  }));

  function choose(name) {
    const clock = timeNowOn(date);
    if (name === NOW) onChange({ time: clock ?? timeNow, approximate: false, isNow: true });
    else onChange({ ...approximateTime(parts.find((part) => part.name === name).time, clock), isNow: false });
  }

  const exact = when.isNow ? NOW : null;
  return (
    <ChoiceGroup
      label={label}
      options={options}
      value={when.approximate ? dayPartAt(when.time) : exact}
      onChange={choose}
      {...group}
    />
  );
}

/** A part of the day, or an exact time. */
export function WhenPicker({ label, timeLabel, tone, ...choice }) {
  const { t } = useTranslation('journal');
  const { date, when, onChange } = choice;
  const timeNow = timeNowOn(date);
  const ahead = timeNow && when.time > timeNow ? t('timeAhead') : undefined;
  return (
    <>
      <DayPartChips label={label} tone={tone} {...choice} />
      <TimeField
        label={timeLabel}
        value={when.time}
        hint={when.approximate ? t('timeApproximate') : ahead}
        onChange={(time) => onChange({ time, approximate: false, isNow: false })}
      />
    </>
  );
}
