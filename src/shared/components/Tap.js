import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { tick } from '../platform/haptics';
import { createTapGuard } from './tapGuard';
import { Touchable } from './Touchable';

/**
 * The base of everything tappable: a role, pressed feedback and a haptic tick. A double tap counts once.
 * @param {object} props
 * @param {boolean} [props.repeats] Every tap counts, however quick, as on a stepper.
 */
export function Tap({ role = 'button', label, onPress, disabled, repeats, style, children, ...rest }) {
  const [counts] = useState(createTapGuard);

  function press() {
    tick();
    onPress();
  }

  // Browsers press a button on Space, but not a checkbox, radio or switch that is drawn by hand.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    press();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={[styles.base, style]}
      onPress={(event) => counts(event, repeats) && press()}
      onKeyDown={pressOnSpace}
      {...rest}
    >
      {children}
    </Touchable>
  );
}

// Android stops drawing the children of a rounded, clipping view whose border width is removed rather than set to 0.
const styles = StyleSheet.create({ base: { borderWidth: 0 } });
