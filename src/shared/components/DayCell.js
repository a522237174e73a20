import { View } from 'react-native';
import { TOUCH_TARGET, corners, space, themedStyles } from '../theme';
import { AppText } from './AppText';
import { Tap } from './Tap';

/**
 * One day of a strip or a calendar: a caption over a square that holds the day's mark.
 * @param {object} props
 * @param {string} props.label The date and what the mark means, for screen readers.
 * @param {string} [props.fill] The square's colour. Without one it is a dashed gap.
 */
export function DayCell({ label, caption, fill, current, disabled, onPress, children }) {
  const styles = useStyles();
  return (
    <Tap
      label={label}
      aria-current={current ? 'date' : undefined}
      disabled={disabled}
      onPress={onPress}
      style={[styles.cell, current && styles.current, disabled && styles.disabled]}
    >
      <AppText variant="caption" tone={current ? 'text' : 'muted'} maxFontSizeMultiplier={1.5} centered>
        {caption}
      </AppText>
      <View style={[styles.square, fill ? { backgroundColor: fill } : !disabled && styles.gap]}>{children}</View>
    </Tap>
  );
}

const useStyles = themedStyles(({ colors, boxes }) => ({
  cell: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    paddingTop: 2,
    paddingBottom: space.xs + 1,
    borderRadius: corners.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.text },
  disabled: { opacity: 0.4 },
  square: {
    width: '78%',
    maxWidth: 44,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  gap: { ...boxes.dashed, borderRadius: 10 },
}));
