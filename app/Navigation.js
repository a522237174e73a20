import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountEffects, useSession } from '@/features/account';
import { TodayReadAhead } from '@/features/journal';
import { ReminderScheduler } from '@/features/reminders';
import { SHEET_OPTIONS } from '@/shared/platform/SheetFrame';
import { useLook } from '@/shared/theme';
import { navigationThemeFor } from './libraryThemes';
import { STACK_ROUTES, linkingFor } from './routes';
import { guardScreen } from './ScreenGuard';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// From iOS 26 a sideways drag anywhere goes back, also one that starts on a slider. This keeps it to the screen's edge.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function Navigation() {
  const { status } = useSession();
  return (
    <>
      {(status === 'loading' || status === 'ready') && <TodayReadAhead />}
      {status !== 'loading' && <RootStack key={status} status={status} />}
    </>
  );
}

function RootStack({ status }) {
  const { t } = useTranslation();
  const look = useLook();
  const theme = useMemo(() => navigationThemeFor(look), [look]);
  const linking = useMemo(() => linkingFor(status), [status]);
  const sheetOptions = { contentStyle: { backgroundColor: look.colors.card }, ...SHEET_OPTIONS };
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter: () => t('terms:appName') }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={guardScreen}>
        {status === 'ready' && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {STACK_ROUTES[status].map(({ name, kind, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={kind === 'sheet' ? sheetOptions : undefined}
          />
        ))}
      </Stack.Navigator>
      {status === 'ready' && <AccountEffects />}
      {status === 'ready' && <ReminderScheduler />}
    </NavigationContainer>
  );
}
