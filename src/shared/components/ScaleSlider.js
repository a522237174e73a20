import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tick } from '../platform/haptics';
import { TOUCH_TARGET, corners, space, themedStyles, useColors } from '../theme';
import { AppText } from './AppText';
import { Labelled } from './Labelled';
import { Tap } from './Tap';

const DRAG_STARTS_AFTER = 12;

/** Follows a sideways drag across the steps, and reports the last one on release. Upright moves still scroll. */
function useStepDrag(steps, onRelease) {
  const track = useRef(null);
  const gesture = useRef({});
  const [dragged, setDragged] = useState(null);

  function stepAt({ pageX }) {
    const { left, width } = gesture.current;
    return steps[Math.min(steps.length - 1, Math.max(0, Math.floor(((pageX - left) / width) * steps.length)))];
  }

  const handlers = {
    ref: track,
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      gesture.current = { pageX, pageY };
      track.current.measureInWindow((left, _top, width) => Object.assign(gesture.current, { left, width }));
      return false;
    },
    onMoveShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      const sideways = Math.abs(pageX - gesture.current.pageX);
      return (
        gesture.current.width > 0 &&
        sideways > DRAG_STARTS_AFTER &&
        sideways > 2 * Math.abs(pageY - gesture.current.pageY)
      );
    },
    onResponderMove({ nativeEvent }) {
      if (stepAt(nativeEvent) !== dragged) tick();
      setDragged(stepAt(nativeEvent));
    },
    onResponderRelease({ nativeEvent }) {
      const releasedOn = stepAt(nativeEvent);
      onRelease(releasedOn);
      setDragged(null);
      Object.assign(gesture.current, { releasedOn, releasedAt: Date.now() });
    },
    onResponderTerminationRequest: () => false,
    onResponderTerminate: () => setDragged(null),
  };
  // A mouse drag that ends on its first step is also a click there, which would clear the value again.
  const justDraggedTo = (step) => step === gesture.current.releasedOn && Date.now() - gesture.current.releasedAt < 100;
  return { dragged, handlers, justDraggedTo };
}

/**
 * A scale that takes a tap or a drag. Tapping the chosen step again gives null.
 * Each step is a radio named "<label>: 3 of 5".
 * @param {object} props
 * @param {string} props.low What the first step means.
 * @param {string} props.high What the last step means.
 * @param {boolean} [props.compact] The steps alone, with one short word each for `low` and `high` inside them.
 */
export function ScaleSlider(props) {
  const { label, value, onChange, low, high, min = 1, max = 5, tone = 'primary', compact, ...labelling } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const accent = useColors()[tone];
  const steps = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  const { dragged, handlers, justDraggedTo } = useStepDrag(steps, onChange);
  const shown = dragged ?? value ?? null;
  const fillOf = (step) =>
    shown === null || step > shown ? null : { backgroundColor: step === shown ? accent : `${accent}33` };

  const ends = { [min]: low, [max]: high };
  const track = (
    <View role="radiogroup" aria-label={label} style={styles.track} {...handlers}>
      {steps.map((step) => (
        <Tap
          key={step}
          role="radio"
          aria-checked={step === value}
          label={t('scaleStep', { label, value: step, max })}
          accessibilityHint={ends[step]}
          style={[styles.step, fillOf(step)]}
          onPress={() => justDraggedTo(step) || onChange(step === value ? null : step)}
        >
          <AppText variant="figure" tone={step === shown ? 'onAccent' : 'text'}>
            {step}
          </AppText>
          {compact && ends[step] && (
            <AppText
              variant="caption"
              tone={step === shown ? 'onAccent' : 'muted'}
              maxFontSizeMultiplier={1.25}
              style={styles.word}
            >
              {ends[step]}
            </AppText>
          )}
        </Tap>
      ))}
    </View>
  );
  if (compact) return track;

  return (
    <Labelled label={label} {...labelling}>
      {track}
      <View style={styles.ends}>
        <AppText variant="caption" tone="muted">
          {low}
        </AppText>
        <AppText variant="caption" tone="muted" style={styles.high}>
          {high}
        </AppText>
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { flexDirection: 'row', gap: 2, borderRadius: corners.md, touchAction: 'pan-y', userSelect: 'none' },
  step: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.sm,
    backgroundColor: colors.raised,
  },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md, marginTop: -space.xs },
  high: { textAlign: 'right' },
  word: { fontWeight: '400', marginTop: -2 },
}));
