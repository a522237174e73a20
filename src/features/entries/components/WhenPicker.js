import { useTranslation } from 'react-i18next';
import { shiftDate } from '#core/basics/dates.js';
import { choiceOf, dateOfEntry, timeNowOn, whenAt, whenChoices, whenMovedTo } from '#core/journal/timeOfDay.js';
import { ChoiceGroup, Labelled, PagerPill, TimeField } from '@/shared/components';
import { useDayName, useToday } from '@/shared/hooks';

/**
 * "Now" and the parts of the day that have begun.
 * @param {{when: import('#core/journal/timeOfDay.js').When}} props
 */
export function DayPartChips({ date, when, onChange, ...group }) {
  const { t } = useTranslation('entries');
  const timeNow = timeNowOn(date);
  const choices = whenChoices(date);
  const options = Object.keys(choices).map((value) => ({ value, label: t(`dayPart.${value}`) }));
  // The clock has moved on since these chips were drawn.
  const choose = (name) => onChange({ ...choices, ...whenChoices(date) }[name]);
  return <ChoiceGroup options={options} value={choiceOf(when, timeNow)} onChange={choose} {...group} />;
}

function DayStepper({ date, onChange }) {
  const { t } = useTranslation('entries');
  const dayName = useDayName();
  const today = useToday();
  return (
    <Labelled label={t('move.day')}>
      <PagerPill
        label={dayName(date, 'weekdayDay')}
        previousLabel={t('move.earlier')}
        nextLabel={t('move.later')}
        onPrevious={() => onChange(shiftDate(date, -1))}
        onNext={date < today ? () => onChange(shiftDate(date, 1)) : undefined}
      />
    </Labelled>
  );
}

/** The day, and a part of it or an exact time. */
export function WhenPicker({ timeLabel, date: openedOn, ...chips }) {
  const { t } = useTranslation('entries');
  const { when, onChange } = chips;
  const date = when.movedTo ?? openedOn;
  const timeNow = timeNowOn(date);
  const hints = [
    when.lastNight && t('timeLastNight'),
    when.nextDay && t('timeNextDay'),
    when.approximate && t('timeApproximate'),
    !when.lastNight && timeNow && when.time > timeNow && t('timeAhead'),
  ];
  return (
    <>
      <DayStepper date={dateOfEntry(date, when)} onChange={(next) => onChange(whenMovedTo(next))} />
      <DayPartChips date={date} {...chips} />
      <TimeField
        label={timeLabel}
        value={when.time}
        hint={hints.filter(Boolean).join(' ')}
        onChange={(time) => onChange(whenAt(time, date, when))}
      />
    </>
  );
}
