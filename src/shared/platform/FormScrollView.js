import { useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { space } from '../theme';

/** A ScrollView that keeps the field being typed in on screen while the keyboard shrinks it. */
export function FormScrollView({ ref, ...props }) {
  const ownRef = useRef(null);
  const scroller = ref ?? ownRef;
  const content = useRef(null);
  const shown = useRef({ top: 0, height: 0 });

  function follow({ nativeEvent: { layout } }) {
    const before = { ...shown.current };
    shown.current.height = layout.height;
    if (layout.height >= before.height) return;
    // A field elsewhere, such as in the footer, cannot be measured against this content and is left alone.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + space.lg - layout.height);
      if (y <= before.top || top > before.top + before.height) return;
      shown.current.top = y;
      scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      innerViewRef={content}
      onLayout={follow}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
    />
  );
}
