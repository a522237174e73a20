import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';
import { FormScrollView } from '@/shared/platform/FormScrollView';

/** Where a 600-high form scrolls to when the keyboard leaves it 300, with the focus in this field. */
function scrollFor({ top, height }) {
  const scroller = createRef();
  render(<FormScrollView ref={scroller} testID="form" />);
  scroller.current.scrollTo.mockClear();
  const measureLayout = (_content, report) => report(0, top, 300, height);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout });
  for (const left of [600, 300]) {
    fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: left } } });
  }
  return scroller.current.scrollTo.mock.lastCall?.[0].y;
}

test.each([
  ['under the keyboard is brought above it', { top: 500, height: 48 }, 272],
  ['taller than the space left shows its start', { top: 200, height: 400 }, 200],
  ['still in view stays put', { top: 100, height: 48 }, undefined],
  ['that the user had scrolled away from is not chased', { top: 900, height: 48 }, undefined],
])('a field %s', (_title, field, y) => expect(scrollFor(field)).toBe(y));
