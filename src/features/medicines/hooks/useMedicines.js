import { useTranslation } from 'react-i18next';
import { shiftDate } from '#core/basics/dates.js';
import { factorName } from '#core/factors/catalogue.js';
import { emptyDay } from '#core/journal/days.js';
import { slotsOn } from '#core/medicines/slots.js';
import { useDays, useRecords } from '@/storage';

/** `journal` holds the factors and plans, and is undefined until both are read. */
export function useMedicines() {
  const { t } = useTranslation('medicines');
  const factors = useRecords('Factor');
  const medicinePlans = useRecords('MedicinePlan');
  const factorOf = (factorId) => factors?.find(({ id }) => id === factorId);
  const nameOf = (factorId) => (factorOf(factorId) ? factorName(factorOf(factorId), t) : '');
  return {
    t,
    journal: factors && medicinePlans && { factors, medicinePlans },
    factorOf,
    nameOf,
    withAmount: ({ factorId, amount }) => [nameOf(factorId), amount].filter(Boolean).join(' '),
  };
}

/** A day with its planned doses. Both are undefined until read. */
export function useSlots(date) {
  const { journal } = useMedicines();
  const days = useDays(date, shiftDate(date, 1));
  if (!journal || !days) return {};
  const day = days.find((one) => one.date === date) ?? emptyDay(date);
  return {
    day,
    slots: slotsOn(
      journal,
      day,
      days.find((one) => one.date > date),
    ),
  };
}
