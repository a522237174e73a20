import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { needsUrgentCare } from '#core/journal/symptomChoices.js';
import { symptomName } from '#core/wording/translator.js';
import { EMERGENCY_SIGNS } from '#core/schema/choices.js';
import { ChoiceChip, Cluster, Revealed, UrgentCare } from '@/shared/components';

/** An "other" that is being named in this editor. */
export const NEW_OTHER = { key: 'other', type: 'other', label: null };

const SIGNS = EMERGENCY_SIGNS.map((type) => ({ key: type, type, label: null }));

/** Any number of symptoms, or with `single` exactly one, which keeps its intensity. */
export function SymptomPicker({ choices, picked, single, onChange }) {
  const { t } = useTranslation('journal');
  const isPicked = ({ key }) => picked.some((other) => other.key === key);

  function toggle({ key, type, label }) {
    if (single) return isPicked({ key }) || onChange([{ key, type, label, intensity: picked[0].intensity }]);
    return onChange(
      isPicked({ key })
        ? picked.filter((other) => other.key !== key)
        : [...picked, { key, type, label, intensity: null }],
    );
  }

  const chip = (choice, look) => (
    <ChoiceChip
      key={choice.key}
      role={single ? 'radio' : 'checkbox'}
      tone="symptoms"
      label={symptomName(choice, t)}
      selected={isPicked(choice)}
      onPress={() => toggle(choice)}
      {...look}
    />
  );

  return (
    <>
      <Cluster role={single ? 'radiogroup' : 'group'} aria-label={t('symptom.card')}>
        {choices.map((choice) => chip(choice))}
        {chip(NEW_OTHER, { dashed: true, icon: Plus })}
        {SIGNS.map((sign) => chip(sign, { icon: TriangleAlert, tone: 'danger' }))}
      </Cluster>
      {picked.some(needsUrgentCare) && (
        <Revealed>
          <UrgentCare />
        </Revealed>
      )}
    </>
  );
}
