import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider, Switch } from 'react-native-paper';
import { corners, space, textWidth, themedStyles, useColors } from '../theme';
import { AppText } from './AppText';
import { Glyph, IconDisc } from './Glyph';
import { Subtitle } from './Subtitle';
import { Tap } from './Tap';

/** A card of rows with hairlines between them. */
export function RowGroup({ style, children, ...rest }) {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]} {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/**
 * A button with a chevron when given `onPress`, and otherwise plain.
 * @param {object} props
 * @param {boolean} [props.flush] Without side padding, for a row inside a Panel or a sheet.
 * @param {import('react').ReactNode} [props.trailing] Replaces the chevron. It must not be tappable if the row is.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  titleTone,
  leading,
  trailing,
  flush,
  onPress,
  style,
  children,
  ...rest
}) {
  const styles = useStyles();
  const Row = onPress ? Tap : View;
  return (
    <Row style={[styles.row, flush && styles.flush, style]} {...(onPress && { onPress })} {...rest}>
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <AppText variant="label" tone={titleTone}>
          {title}
        </AppText>
        <Subtitle text={subtitle} />
        {children}
      </View>
      {trailing === undefined && onPress ? <Glyph icon={ChevronRight} /> : trailing}
    </Row>
  );
}

// A switch is smaller than a thumb, so the whole row is the control and the switch only shows its state.
export function SwitchRow({ value, onChange, ...row }) {
  const styles = useStyles();
  const { outline } = useColors();
  // The default track is too faint on a white card.
  const offTrack = !value && { trackColor: { false: outline }, ios_backgroundColor: outline };
  const track = (
    <View aria-hidden inert style={styles.shownOnly}>
      <Switch value={Boolean(value)} {...offTrack} />
    </View>
  );
  return (
    <ListRow role="switch" aria-checked={Boolean(value)} trailing={track} onPress={() => onChange(!value)} {...row} />
  );
}

/** A checkbox, or a radio with `role="radio"`. */
export function CheckRow({ checked, onChange, role = 'checkbox', ...row }) {
  const styles = useStyles();
  const box = (
    <View style={[styles.box, role === 'radio' && styles.roundBox, checked && styles.ticked]}>
      {checked ? <Glyph icon={Check} tone="onAccent" size={18} /> : null}
    </View>
  );
  return (
    <ListRow
      role={role}
      aria-checked={Boolean(checked)}
      leading={box}
      trailing={null}
      onPress={() => onChange(!checked)}
      {...row}
    />
  );
}

const useStyles = themedStyles(({ colors, boxes }) => ({
  group: { ...boxes.card, overflow: 'hidden' },
  row: {
    flexWrap: 'wrap',
    alignContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  flush: { paddingHorizontal: space.sm, marginHorizontal: -space.sm, borderRadius: corners.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(108), gap: 2 },
  shownOnly: { pointerEvents: 'none' },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.sm,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  roundBox: { borderRadius: corners.pill },
  ticked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
