import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '@/shared/components';

/** For a tick, count or scale whose name reads like a medicine. The answer decides whether it is compared. */
export function MedicineQuestion({ value, onChange }) {
  const { t } = useTranslation('medicines');
  return (
    <ChoiceGroup
      label={t('question.label')}
      hint={t('question.hint')}
      tone="factors"
      options={[
        { value: true, label: t('question.yes') },
        { value: false, label: t('question.no') },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
