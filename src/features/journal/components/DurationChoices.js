import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '@/shared/components';

const MINUTES = [15, 30, 60, 180, 360, 720, 1440];

export const durationText = (minutes, t) =>
  minutes % 60 === 0 ? t('journal:hours', { hours: minutes / 60 }) : t('journal:minutes', { minutes });

export function DurationChoices({ value, onChange }) {
  const { t } = useTranslation('journal');
  const minutes = value && !MINUTES.includes(value) ? [...MINUTES, value].sort((a, b) => a - b) : MINUTES;
  const options = minutes.map((option) => ({ value: option, label: durationText(option, t) }));
  return (
    <ChoiceGroup
      clearable
      label={t('symptom.lasted')}
      tone="symptoms"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
