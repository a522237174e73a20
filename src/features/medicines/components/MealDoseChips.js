import Pill from 'lucide-react-native/icons/pill';
import { timeBeforeMeal } from '#core/medicines/slots.js';
import { changesToReopen, changesToTakeAt } from '#core/medicines/ticking.js';
import { ChoiceChip, Cluster, Labelled } from '@/shared/components';
import { useMedicines, useSlots } from '../hooks/useMedicines';

/**
 * The doses that are planned before a meal, and the `changes` to save with it. None is ticked by itself.
 * @param {{type: string, time: string, doses?: Record<string, boolean>}} meal The editor's draft.
 */
export function useMealDoses(date, { type, time, doses: ticks = {} } = {}) {
  const { slots = [] } = useSlots(date);
  const offered = slots
    .filter(({ meal }) => meal && meal === type)
    .map((slot) => ({ ...slot, ticked: ticks[slot.id] ?? Boolean(slot.dose) }));
  const changes = offered
    .filter(({ ticked, dose }) => ticked !== Boolean(dose))
    .flatMap((slot) =>
      slot.ticked
        ? changesToTakeAt(slot, { date, time: time ? timeBeforeMeal(time) : slot.time })
        : changesToReopen(slot),
    );
  return { offered, ticks, changes };
}

/** Takes what `useMealDoses` gave. `onChange` gets the draft's new `doses`. */
export function MealDoseChips({ offered, ticks, onChange }) {
  const { t, withAmount } = useMedicines();
  if (offered.length === 0) return null;
  return (
    <Labelled label={t('withMeal')}>
      <Cluster role="group" aria-label={t('withMeal')}>
        {offered.map((slot) => (
          <ChoiceChip
            key={slot.id}
            icon={Pill}
            tone="factors"
            label={withAmount(slot.dose ?? slot)}
            selected={slot.ticked}
            onPress={() => onChange({ ...ticks, [slot.id]: !slot.ticked })}
          />
        ))}
      </Cluster>
    </Labelled>
  );
}
