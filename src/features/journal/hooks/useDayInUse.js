import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shiftDate } from '#core/basics/dates.js';
import { DAY_TABLES } from '#core/journal/days.js';
import { trackDayInUse } from '#core/journal/dayInUse.js';
import { useClock } from '@/shared/hooks';
import { useStore } from '@/storage';

/** The day that Today opens on. Saving an entry, paging and opening an editor all count as use. */
export function useDayInUse() {
  const navigation = useNavigation();
  const store = useStore();
  const [{ dayInUse, noteUse, catchUp }] = useState(() => trackDayInUse());
  const date = useClock(dayInUse);
  useEffect(() => store.watch(DAY_TABLES, noteUse), [store, noteUse]);
  // An entry on the new day would seem lost while the old one is shown.
  useEffect(() => store.watch(DAY_TABLES, catchUp, { from: shiftDate(date, 1) }), [store, catchUp, date]);
  useEffect(() => navigation.getParent().addListener('state', noteUse), [navigation, noteUse]);
  return date;
}
