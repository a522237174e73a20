import { changesToReopen, changesToSkip, changesToTake, changesToTakeAll, momentNow } from '#core/medicines/ticking.js';
import { useClock, useFormats } from '@/shared/hooks';
import { useSave } from '@/storage';
import { useMedicines } from './useMedicines';

/** The clock's date and time, kept current. */
export const useMomentNow = () => JSON.parse(useClock(() => JSON.stringify(momentNow())));

/** The answers about planned doses that save at once, each with Undo. */
export function useTicking() {
  const { t, nameOf } = useMedicines();
  const formats = useFormats();
  const save = useSave();
  const namesOf = (slots) => slots.map(({ factorId }) => nameOf(factorId)).join(', ');

  return {
    take(slots) {
      const changes = slots.flatMap((slot) => changesToTake(slot, momentNow()));
      const time = formats.time(changes[0].fields.time);
      return save(changes, { undoable: t('done.taken', { names: namesOf(slots), time }) });
    },
    takeAll(slots) {
      const changes = changesToTakeAll(slots, momentNow());
      const count = changes.filter(({ table }) => table === 'Dose').length;
      return save(changes, { undoable: t('done.allTaken', { count }) });
    },
    skip: (slot) => save(changesToSkip(slot), { undoable: t('done.skipped', { names: namesOf([slot]) }) }),
    reopen: (slot) => save(changesToReopen(slot), { undoable: t('done.reopened', { names: namesOf([slot]) }) }),
  };
}
