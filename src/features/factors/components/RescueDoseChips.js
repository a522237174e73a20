import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { isMedicine, trackedFactors } from '#core/factors/index.js';
import { ChoiceChip, Cluster, Labelled } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useRecords } from '@/storage';
import { useFactorText } from '../hooks/useFactorText';

/** The medicines taken for a symptom. `selected` starts empty and goes to `rescueDoseChanges`. */
export function RescueDoseChips({ selected, onChange }) {
  const { t, name } = useFactorText();
  const go = useGo();
  const factors = useRecords('Factor');
  if (!factors) return null;

  const medicines = trackedFactors(factors).filter(isMedicine);
  const isSelected = (medicine) => selected.some(({ id }) => id === medicine.id);
  const toggle = ({ id, usualDose }) =>
    onChange(isSelected({ id }) ? selected.filter((other) => other.id !== id) : [...selected, { id, usualDose }]);

  return (
    <Labelled label={t('rescue.label')} hint={selected.length > 0 ? t('rescue.hint') : undefined}>
      <Cluster role="group" aria-label={t('rescue.label')}>
        {medicines.map((medicine) => (
          <ChoiceChip
            key={medicine.id}
            icon={Pill}
            label={name(medicine)}
            detail={medicine.usualDose}
            tone="factors"
            selected={isSelected(medicine)}
            onPress={() => toggle(medicine)}
          />
        ))}
        <ChoiceChip dashed icon={Plus} label={t('rescue.add')} onPress={() => go('NewFactor', { kind: 'medicine' })} />
      </Cluster>
    </Labelled>
  );
}
