import { useState } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import { useLook } from '../theme';

export function ClockInput({ mode, label, value, min, max, onChange, boxStyle, textStyle }) {
  // A half-typed value is empty to the browser. It is held here, so that callers see only whole ones.
  const [unfinished, setUnfinished] = useState(null);
  const { dark } = useLook();

  function change({ target }) {
    const whole = target.value !== '' && !/^0|^\d{5}/.test(mode === 'date' ? target.value : '');
    setUnfinished(whole ? null : target.value);
    if (whole) onChange(target.value);
  }

  return createElement('input', {
    type: mode,
    'aria-label': label,
    value: unfinished ?? value ?? '',
    min,
    max,
    onChange: change,
    onBlur: () => setUnfinished(null),
    style: [
      boxStyle,
      textStyle,
      { boxSizing: 'border-box', width: '100%', borderStyle: 'solid', colorScheme: dark ? 'dark' : 'light' },
    ],
  });
}
