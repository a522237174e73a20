import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph } from '@/shared/components';
import { withdrawOffer } from '@/shared/notices';
import { typeScale, useColors } from '@/shared/theme';
import { TAB_ROUTES } from './routes';
import { guardScreen } from './ScreenGuard';

const Tabs = createBottomTabNavigator();
// Labels clip in a lower bar.
const BAR_HEIGHT = 64;
// Otherwise the bar animates in place for a quarter of a second at each start, and holds up the first tap.
const SHOWN_AT_ONCE = { show: { animation: 'timing', config: { duration: 0 } } };

export function TabNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.muted,
    tabBarVisibilityAnimationConfig: SHOWN_AT_ONCE,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { fontFamily: typeScale.caption.fontFamily, fontSize: 11, lineHeight: 16, fontWeight: '700' },
    tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 4 },
  };
  return (
    <Tabs.Navigator
      screenOptions={screenOptions}
      screenLayout={guardScreen}
      screenListeners={{ tabPress: withdrawOffer }}
    >
      {TAB_ROUTES.map(({ name, component, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => <Glyph icon={icon} size={22} tone={focused ? 'primary' : 'muted'} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
