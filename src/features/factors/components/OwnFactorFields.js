import { mayBeMedicine } from '#core/factors/index.js';
import { MAX_NAME_LENGTH } from '#core/schema/limits.js';
import { FACTOR_KINDS } from '#core/schema/choices.js';
import { ChoiceGroup, Field } from '@/shared/components';
import { useFactorText } from '../hooks/useFactorText';
import { KIND_ICONS } from '../icons';
import { MedicineQuestion } from './MedicineQuestion';

export const BLANK_FACTOR = { name: '', kind: 'yesNo', usualDose: '' };

export function UsualDoseField({ value, onChange }) {
  const { t } = useFactorText();
  return (
    <Field
      label={t('usualDose.label')}
      hint={t('usualDose.hint')}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      value={value}
      onChangeText={onChange}
    />
  );
}

/** The name and kind of a factor that the user makes up. `onChange` gets the changed field. */
export function OwnFactorFields({ wanted, error, autoFocus, kindIsSet, onChange, onSubmit }) {
  const { t } = useFactorText();
  return (
    <>
      <Field
        label={t(wanted.kind === 'medicine' ? 'name.medicineLabel' : 'name.label')}
        placeholder={t(wanted.kind === 'medicine' ? 'name.medicineExample' : 'name.example')}
        error={error}
        autoFocus={autoFocus}
        returnKeyType="done"
        value={wanted.name}
        onChangeText={(name) =>
          onChange({ name, countsAsMedicine: mayBeMedicine({ name }) ? wanted.countsAsMedicine : undefined })
        }
        onSubmitEditing={onSubmit}
      />
      {!kindIsSet && (
        <ChoiceGroup
          label={t('kindLabel')}
          hint={t(`kindHint.${wanted.kind}`)}
          tone="factors"
          options={FACTOR_KINDS.map((kind) => ({ value: kind, label: t(`kind.${kind}`), icon: KIND_ICONS[kind] }))}
          value={wanted.kind}
          onChange={(kind) => onChange({ kind })}
        />
      )}
      {mayBeMedicine(wanted) && (
        <MedicineQuestion
          value={wanted.countsAsMedicine}
          onChange={(countsAsMedicine) => onChange({ countsAsMedicine })}
        />
      )}
      {wanted.kind === 'medicine' && (
        <UsualDoseField value={wanted.usualDose} onChange={(usualDose) => onChange({ usualDose })} />
      )}
    </>
  );
}
