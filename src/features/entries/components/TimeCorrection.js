import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exactlyAt, timeNowOn, timesAround } from '#core/journal/timeOfDay.js';
import { ChoiceGroup } from '@/shared/components';
import { useFormats } from '@/shared/hooks';

const TIMES_OFFERED = 4;

/** "Now" and the times around `time`, for an entry that one tap has just saved. `onChange` gets an exact When. */
export function TimeCorrection({ date, time, onChange, ...group }) {
  const { t } = useTranslation('entries');
  const formats = useFormats();
  // Fixed when first shown, so that a choice does not move the others.
  const [timeThen] = useState(() => timeNowOn(date));
  const [times] = useState(() => timesAround(time, timeThen, TIMES_OFFERED));
  const [chosen, setChosen] = useState(null);
  const options = [
    ...times.map((value) => ({ value, label: formats.time(value) })),
    ...(timeThen ? [{ value: 'now', label: t('dayPart.now') }] : []),
  ];

  function choose(value) {
    setChosen(value);
    onChange(exactlyAt(value === 'now' ? (timeNowOn(date) ?? timeThen) : value));
  }

  return <ChoiceGroup even options={options} value={chosen} onChange={choose} {...group} />;
}
