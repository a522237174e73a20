import { useTranslation } from 'react-i18next';
import { ChoiceGroup, DateField, SteppedField } from '@/shared/components';
import { useWeekdays } from '@/shared/hooks';

const RHYTHMS = ['daily', 'weekdays', 'interval'];

/** On which days a plan's doses are due. */
export function RhythmFields({ form, onChange }) {
  const { t } = useTranslation('medicines');
  const weekdayOptions = useWeekdays();
  const stepBy = (step) => onChange({ everyDays: String(Math.max(2, (parseInt(form.everyDays, 10) || 0) + step)) });
  return (
    <>
      <ChoiceGroup
        label={t('editor.rhythm')}
        tone="factors"
        options={RHYTHMS.map((value) => ({ value, label: t(`rhythm.${value}`) }))}
        value={form.rhythm}
        onChange={(rhythm) => onChange({ rhythm })}
      />
      {form.rhythm === 'weekdays' && (
        <ChoiceGroup
          multiple
          hideLabel
          label={t('rhythm.weekdays')}
          tone="factors"
          options={weekdayOptions}
          value={form.weekdays}
          onChange={(weekdays) => onChange({ weekdays })}
        />
      )}
      {form.rhythm === 'interval' && (
        <>
          <SteppedField
            label={t('editor.everyDays')}
            inputMode="numeric"
            value={form.everyDays}
            onChangeText={(everyDays) => onChange({ everyDays })}
            onStep={stepBy}
          />
          <DateField
            label={t('editor.countedFrom')}
            hint={t('editor.countedFromHint')}
            value={form.countedFrom ?? form.startsOn}
            onChange={(countedFrom) => onChange({ countedFrom })}
          />
        </>
      )}
    </>
  );
}
