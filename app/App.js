import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { followHabits } from '#core/wording/format.js';
import { SessionProvider } from '@/features/account';
import { PurchaseWatcher } from '@/features/subscription';
import { deviceLanguage, setLanguage } from '@/shared/copy';
import { NativeRoots } from '@/shared/platform/NativeRoots';
import { deviceHabits } from '@/shared/platform/regionalHabits';
import { LookContext, useDeviceLook } from '@/shared/theme';
import { SingleTabGate } from '@/storage';
import { paperThemeFor } from './libraryThemes';
import { Navigation } from './Navigation';

export function App() {
  const look = useDeviceLook();
  const paperTheme = useMemo(() => paperThemeFor(look), [look]);
  const [worded, setWorded] = useState(false);

  useEffect(() => {
    followHabits(deviceHabits());
    // If the language cannot be loaded, English is better than a blank screen.
    const show = () => setWorded(true);
    setLanguage(deviceLanguage())
      .catch(() => setLanguage('en'))
      .then(show, show);
  }, []);

  return (
    <LookContext value={look}>
      <NativeRoots>
        <SafeAreaProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="auto" />
            <View role="main" style={{ flex: 1, backgroundColor: look.colors.page }}>
              {worded && (
                <SingleTabGate>
                  <SessionProvider>
                    <Navigation />
                    <PurchaseWatcher />
                  </SessionProvider>
                </SingleTabGate>
              )}
            </View>
          </PaperProvider>
        </SafeAreaProvider>
      </NativeRoots>
    </LookContext>
  );
}
