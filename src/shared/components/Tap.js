import { TouchableRipple } from 'react-native-paper';
import { tick } from '../platform/haptics';

/** The base of everything tappable: a role, pressed feedback and a haptic tick. */
export function Tap({ role = 'button', label, onPress, disabled, children, ...rest }) {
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
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onKeyDown={pressOnSpace}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
