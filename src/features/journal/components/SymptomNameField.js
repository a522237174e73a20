import { useTranslation } from 'react-i18next';
import { listedTypeOf, symptomsMatching } from '#core/journal/symptomChoices.js';
import { MAX_NAME_LENGTH } from '#core/schema/limits.js';
import { symptomName } from '#core/wording/translator.js';
import { ChoiceChip, Cluster, Field, Revealed } from '@/shared/components';

/** The name of an "other" symptom, with those of `choices` that it may mean. */
export function SymptomNameField({ symptom, choices, onRename, onPick }) {
  const { t } = useTranslation('journal');
  const type = listedTypeOf(symptom);
  const matches = symptomsMatching(symptom.label ?? '', choices, (choice) => symptomName(choice, t));
  return (
    <>
      <Field
        autoFocus={!symptom.label}
        label={t('symptom.name')}
        hint={type !== 'other' && t('symptom.savedAs', { name: symptomName({ type }, t) })}
        maxLength={MAX_NAME_LENGTH}
        value={symptom.label}
        onChangeText={onRename}
      />
      {matches.length > 0 && (
        <Revealed whileTyping>
          <Cluster role="group" aria-label={t('symptom.matches')}>
            {matches.map((choice) => (
              <ChoiceChip key={choice.key} label={symptomName(choice, t)} onPress={() => onPick(choice)} />
            ))}
          </Cluster>
        </Revealed>
      )}
    </>
  );
}
