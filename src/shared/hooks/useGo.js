import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

const TABS = ['Today', 'Foods', 'Assistant', 'Insights'];

/** `go(name, params)` reaches any route, so that features need only know each other's route names. */
export function useGo() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) =>
      TABS.includes(name)
        ? navigation.navigate('Tabs', { screen: name, params }, { pop: true })
        : navigation.navigate(name, params),
    [navigation],
  );
}
