import { TOUCH_TARGET, space, themedStyles, useColors } from '../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tap } from './Tap';

/**
 * A checkbox when given `selected` (or a radio, with `role`), and otherwise a button.
 * @param {object} props
 * @param {string} [props.tone] The palette name of its fill when selected.
 * @param {string} [props.detail] A figure after the label, such as a count.
 * @param {string} [props.spoken] A fuller name for screen readers.
 */
export function ChoiceChip({
  label,
  detail,
  spoken,
  icon,
  selected,
  tone = 'primary',
  dashed,
  role,
  disabled,
  style,
  children,
  ...rest
}) {
  const styles = useStyles();
  const fill = useColors()[tone];
  const ownRole = role ?? (selected === undefined ? 'button' : 'checkbox');
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Tap
      role={ownRole}
      aria-checked={ownRole === 'button' ? undefined : Boolean(selected)}
      label={spoken}
      disabled={disabled}
      style={[
        styles.chip,
        dashed && styles.dashed,
        selected && { backgroundColor: fill, borderColor: fill },
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {icon && <Glyph icon={icon} tone={selected ? ink : 'muted'} size={16} />}
      <AppText variant="label" tone={ink}>
        {label}
      </AppText>
      {detail != null && (
        <AppText variant="figure" tone={selected ? ink : 'muted'}>
          {detail}
        </AppText>
      )}
      {children}
    </Tap>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 13,
    paddingVertical: space.xs,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  dashed: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: 'transparent' },
  disabled: { opacity: 0.4 },
}));
