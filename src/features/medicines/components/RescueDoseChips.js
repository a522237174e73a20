import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { isMedicine } from '#core/factors/catalogue.js';
import { usualDoseOf } from '#core/factors/recording.js';
import { byField } from '#core/journal/days.js';
import { planOn } from '#core/medicines/plans.js';
import { doseChangesOnDelete, dosesForSymptom, rescueDoseChanges } from '#core/medicines/rescue.js';
import { ChoiceChip, Cluster, Labelled } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useMedicines } from '../hooks/useMedicines';

/** What a symptom's editor adds to its own changes. `symptom` is the stored one, and null for a new one. */
export function useRescueDoses(day, symptom) {
  const { t, nameOf } = useMedicines();
  return {
    /** @param {{date: string, time: string}} onset @returns The symptom's `changes`, and those to its doses. */
    savedWith(changes, edits, onset) {
      const symptomId = symptom?.id ?? changes.find(({ table }) => table === 'Symptom').rowId;
      return [...changes, ...rescueDoseChanges(edits, { symptomId, ...onset }, { day, symptom })];
    },

    /** @returns The arguments for `finish`. Its notice names the doses that go too. */
    deletedWith(changes, notice) {
      const toDoses = doseChangesOnDelete(day, symptom);
      const gone = day.doses.filter(({ id }) => toDoses.some(({ rowId, remove }) => remove && rowId === id));
      const names = gone.map(({ factorId }) => nameOf(factorId)).join(', ');
      return [[...changes, ...toDoses], { undoable: names ? t('rescue.deleted', { notice, names }) : notice }];
    },
  };
}

/** The medicines taken for a symptom. `edits` starts as an empty list, and goes to `savedWith`. */
export function RescueDoseChips({ day, symptom, edits, onChange }) {
  const { t, journal, nameOf } = useMedicines();
  const go = useGo();
  if (!journal) return null;

  const held = dosesForSymptom(day, symptom);
  const choices = journal.factors
    .filter(isMedicine)
    .sort(byField('position'))
    .map((factor) => {
      const { id, archived } = factor;
      const plan = planOn(journal.medicinePlans, id, day.date);
      const dose = held.find(({ factorId }) => factorId === id);
      const edit = edits.find((one) => one.id === id);
      const { amount } = dose ?? usualDoseOf(factor, plan);
      const selected = edit ? !edit.removed : Boolean(dose);
      return { id, archived, dose, edit, amount, selected, scheduled: plan?.kind === 'scheduled' };
    })
    .filter(({ archived, dose }) => dose || !archived)
    .sort((a, b) => a.scheduled - b.scheduled);

  function toggle({ id, dose, edit, amount }) {
    if (edit) onChange(edits.filter((other) => other !== edit));
    else onChange([...edits, dose ? { id, removed: true } : { id, usualDose: amount }]);
  }

  return (
    <Labelled label={t('rescue.label')} hint={edits.some(({ removed }) => !removed) ? t('rescue.hint') : undefined}>
      <Cluster role="group" aria-label={t('rescue.label')}>
        {choices.map((choice) => (
          <ChoiceChip
            key={choice.id}
            icon={Pill}
            label={nameOf(choice.id)}
            detail={choice.amount}
            tone="factors"
            selected={choice.selected}
            onPress={() => toggle(choice)}
          />
        ))}
        <ChoiceChip
          dashed
          icon={Plus}
          label={t('add')}
          onPress={() => go('NewFactor', { kind: 'medicine', taken: 'asNeeded' })}
        />
      </Cluster>
    </Labelled>
  );
}
