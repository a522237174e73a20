import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Shrinks to the space above the keyboard, so that a footer stays in reach. It must end at the tab bar or at the foot
 * of the screen. KeyboardAvoidingView would measure that instead, once, while a sheet is still sliding in.
 */
export function KeyboardFrame({ style, children }) {
  const { height: keyboardTop } = useReanimatedKeyboardAnimation();
  const { bottom: homeBar } = useSafeAreaInsets();
  const alreadyClear = useContext(BottomTabBarHeightContext) ?? homeBar;
  const aboveKeyboard = useAnimatedStyle(() => ({ paddingBottom: Math.max(0, -keyboardTop.value - alreadyClear) }));
  // If the frame were flattened away, an iOS sheet would stretch the ScrollView in it over the footer.
  return (
    <Animated.View collapsable={false} style={[style, aboveKeyboard]}>
      {children}
    </Animated.View>
  );
}
