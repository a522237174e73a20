import { createContext, useCallback, useContext, useRef } from 'react';
import { View } from 'react-native';
import { space } from '../theme';

export const RevealContext = createContext(null);

/** For a ScrollView: its `onScroll`, and `reveal(view)`, which scrolls just far enough down to show that view. */
export function useReveal(scrollRef) {
  const offset = useRef(0);
  const reveal = useCallback(
    (view) =>
      scrollRef.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
        view.measureInWindow((_left, top, _across, height) => {
          const hidden = top + height + space.md - (frameTop + frameHeight);
          const distance = Math.min(hidden, top - frameTop);
          if (distance > 0) scrollRef.current?.scrollTo({ y: offset.current + distance });
        }),
      ),
    [scrollRef],
  );
  const onScroll = ({ nativeEvent }) => {
    offset.current = nativeEvent.contentOffset.y;
  };
  return { reveal, onScroll };
}

/** What a tap has opened. It scrolls into view once, since below the fold the tap would seem to have done nothing. */
export function Revealed(props) {
  const reveal = useContext(RevealContext);
  const view = useRef(null);
  const shown = useRef(false);

  function showOnce() {
    if (!shown.current && view.current) reveal(view.current);
    shown.current = true;
  }

  return <View ref={view} onLayout={showOnce} {...props} />;
}
