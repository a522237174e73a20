import { createContext, useContext, useRef } from 'react';
import { View } from 'react-native';
import { space } from '../theme';

/** The ref of the screen's ScrollView. */
export const ScrollerContext = createContext(null);

const spanOf = (view) =>
  new Promise((measured) =>
    view.measureInWindow((_left, top, _width, height) => measured({ top, bottom: top + height })),
  );

async function scrollDownTo(view, scroller, animated) {
  const [wanted, frame, content] = await Promise.all([view, scroller, scroller.getInnerViewRef()].map(spanOf));
  const distance = Math.min(wanted.bottom + space.md - frame.bottom, wanted.top - frame.top);
  if (distance > 0) scroller.scrollTo({ y: frame.top - content.top + distance, animated });
}

/**
 * What a tap has opened. It scrolls into view once, since below the fold the tap would seem to have done nothing.
 * @param {object} props
 * @param {boolean} [props.whileTyping] Jumps there, since the next key would stop a browser's smooth scroll.
 */
export function Revealed({ whileTyping, ...props }) {
  const scroller = useContext(ScrollerContext);
  const view = useRef(null);
  const shown = useRef(false);

  function showOnce() {
    if (!shown.current && view.current) scrollDownTo(view.current, scroller.current, !whileTyping);
    shown.current = true;
  }

  return <View ref={view} onLayout={showOnce} {...props} />;
}
