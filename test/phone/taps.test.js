import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tap } from '@/shared/components/Tap';

let now = 0;
const pressed = [];
beforeEach(() => (pressed.length = 0));

const control = (label, props) => <Tap key={label} label={label} onPress={() => pressed.push(label)} {...props} />;

/** Taps at `pageX`, where the control is 100 wide and begins at `left`. */
function tap(name, { after, pageX = 95, left = 0 }) {
  now += after;
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { timestamp: now, pageX, pageY: 20 },
    currentTarget: { getBoundingClientRect: () => ({ left, right: left + 100, top: 0, bottom: 44 }) },
  });
}

test('a burst of taps counts once, until the finger pauses', () => {
  render(control('Dose'));
  [1000, 200, 300].forEach((after) => tap('Dose', { after }));
  expect(pressed).toEqual(['Dose']);
  tap('Dose', { after: 500 });
  expect(pressed).toEqual(['Dose', 'Dose']);
});

test('a control that repeats counts every tap', () => {
  render(control('More', { repeats: true }));
  [1000, 100, 100].forEach((after) => tap('More', { after }));
  expect(pressed).toHaveLength(3);
});

test('a neighbour counts however soon and near, but not what has moved or opened under the finger', () => {
  const shown = ['First', 'Neighbour', 'Moved'].map((label) => control(label));
  render(<>{shown}</>);
  tap('First', { after: 1000 });
  tap('Neighbour', { after: 100, pageX: 112, left: 108 });
  tap('Moved', { after: 100, pageX: 112, left: 108 });
  screen.rerender(<>{[...shown, control('Opened')]}</>);
  tap('Opened', { after: 100, pageX: 118, left: 115 });
  expect(pressed).toEqual(['First', 'Neighbour']);
});

test('a control that loses its border keeps a width for it', () => {
  render(control('Day', { style: { borderWidth: 1 } }));
  screen.rerender(control('Day'));
  expect(screen.getByRole('button')).toHaveStyle({ borderWidth: 0 });
});
