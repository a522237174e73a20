import { useId } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { tick } from '../platform/haptics';
import { isSecondTap } from './secondTap';

let lastTapped;

/** The base of everything tappable: a role, pressed feedback and a haptic tick. */
export function Tap({ role = 'button', label, onPress, disabled, children, ...rest }) {
  const id = useId();

  function press() {
    tick();
    onPress();
  }

  // A double tap would take a choice back, or answer on whatever its first half brought under the finger.
  // Only the same button, such as a stepper, counts twice.
  function tap(event) {
    if (isSecondTap(event) && (role !== 'button' || lastTapped !== id)) return;
    lastTapped = id;
    press();
  }

  // Browsers press a button on Space, but not a checkbox, radio or switch that is drawn by hand.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    press();
  }

  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={tap}
      onKeyDown={pressOnSpace}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
