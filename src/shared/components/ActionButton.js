import { ActivityIndicator } from 'react-native-paper';
import { TOUCH_TARGET, corners, space, themedStyles, tintOf, useColors } from '../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tap } from './Tap';

const TONES = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  dashed: 'text',
  quiet: 'muted',
  link: 'primary',
};

/**
 * @param {object} props
 * @param {keyof typeof TONES} [props.variant] `quiet` and `link` are text only.
 * @param {string} [props.spoken] A fuller name for screen readers, which should contain `label`.
 */
export function ActionButton({ label, spoken, icon, variant = 'primary', compact, busy, disabled, style, ...rest }) {
  const styles = useStyles();
  const tone = TONES[variant];
  const color = useColors()[tone];
  const small = compact || variant === 'quiet' || variant === 'link';
  return (
    <Tap
      label={spoken ?? label}
      disabled={disabled || busy}
      style={[styles.button, small && styles.compact, styles[variant], disabled && styles.disabled, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden size={18} color={color} /> : icon && <Glyph icon={icon} tone={tone} />}
      <AppText variant={small ? 'label' : 'heading'} tone={tone} centered>
        {label}
      </AppText>
    </Tap>
  );
}

/** An icon alone. `label` is its name for screen readers. */
export function RoundButton({ icon, tone = 'text', plain, disabled, style, ...rest }) {
  const styles = useStyles();
  return (
    <Tap
      disabled={disabled}
      style={[styles.round, !plain && styles.secondary, disabled && styles.disabled, style]}
      {...rest}
    >
      <Glyph icon={icon} tone={tone} />
    </Tap>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' };

const useStyles = themedStyles(({ colors, boxes }) => ({
  button: {
    ...centered,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 56,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.lg,
  },
  compact: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, borderRadius: corners.md },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.hairline },
  danger: { backgroundColor: tintOf(colors.danger) },
  dashed: boxes.dashed,
  quiet: { paddingHorizontal: space.sm },
  link: { paddingHorizontal: space.sm },
  round: { ...centered, width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: corners.pill },
  disabled: { opacity: 0.4 },
}));
