import { changesToTakeAt, isBeingTaken, minutesLate, momentOfTap, momentTyped } from '#core/medicines/ticking.js';
import { ChoiceChip, ClosedEditor, Cluster, EditorFooter, SheetPage, TimeField } from '@/shared/components';
import { useDayName, useFormats, useRouteDate } from '@/shared/hooks';
import { useEditor } from '@/storage';
import { AmountField } from '../components/SlotFields';
import { useMedicines, useSlots } from '../hooks/useMedicines';
import { useMomentNow } from '../hooks/useTicking';

/** One planned dose that was taken at another time, or in another amount. */
export function PlannedDoseSheet({
  route: {
    params: { factorId, slot: key },
  },
}) {
  const { t, nameOf } = useMedicines();
  const { date } = useRouteDate();
  const dayName = useDayName();
  const formats = useFormats();
  const now = useMomentNow();
  const { slots } = useSlots(date);
  const { draft: edits, update, finish, onDiscard } = useEditor({ date, factorId, slot: key }, () => ({}));
  if (!slots || !edits) return null;
  const slot = slots.find((one) => one.factorId === factorId && one.key === key);
  if (!slot) return <ClosedEditor title={t('title')} reason="entryGone" />;

  const timeNow = momentOfTap(date, now).time;
  const unticked = { amount: slot.amount, time: (isBeingTaken(slot, now) && timeNow) || slot.time };
  const { time, amount } = { ...(slot.dose ?? unticked), ...edits };
  const moment = momentTyped(slot, time ?? slot.time);
  const error = minutesLate(moment, now) < 0 ? t('problem.timeAhead') : undefined;
  const save = () =>
    finish(changesToTakeAt(slot, moment, amount?.trim() || null), {
      undoable: t('done.taken', { names: nameOf(factorId), time: formats.time(moment.time) }),
    });
  const quickTimes = { [t('day.asPlanned', { time: formats.time(slot.time) })]: slot.time, [t('day.now')]: timeNow };

  return (
    <SheetPage
      title={nameOf(factorId)}
      subtitle={dayName(date)}
      footer={<EditorFooter blocker={error && t('factors:entry.fixFirst')} onSave={save} onDiscard={onDiscard} />}
    >
      <TimeField
        label={t('day.takenAt')}
        error={error}
        value={moment.time}
        onChange={(typed) => update({ time: typed })}
      />
      <Cluster>
        {Object.entries(quickTimes).map(
          ([label, quick]) => quick && <ChoiceChip key={label} label={label} onPress={() => update({ time: quick })} />,
        )}
      </Cluster>
      <AmountField hint={t('day.amountHint')} value={amount} onChangeText={(typed) => update({ amount: typed })} />
    </SheetPage>
  );
}
