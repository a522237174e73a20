import { useCallback } from 'react';
import { JournalSearch } from '@/features/search';
import { DayScreen } from './DayScreen';

/** A day that was found is pushed onto the search, which so keeps its query and its place. */
export function SearchScreen({ navigation, route }) {
  const open = useCallback((date) => navigation.push(route.name, { date }), [navigation, route.name]);
  return route.params?.date ? <DayScreen navigation={navigation} /> : <JournalSearch onOpen={open} />;
}
