import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { DAY_TABLES } from '#core/days.js';
import { trackDayInUse } from '#core/journal/dayInUse.js';
import { useClock } from '@/shared/hooks';
import { useStore } from '@/storage';

/** The day that Today opens on. Saving an entry, paging and opening an editor all count as use. */
export function useDayInUse() {
  const navigation = useNavigation();
  const store = useStore();
  const [{ dayInUse, noteUse }] = useState(() => trackDayInUse());
  useEffect(() => store.watch(DAY_TABLES, noteUse), [store, noteUse]);
  useEffect(() => navigation.getParent().addListener('state', noteUse), [navigation, noteUse]);
  return useClock(dayInUse);
}
