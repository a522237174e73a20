import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { TOUCH_TARGET, corners, space, textWidth, themedStyles } from '../theme';
import { AppText } from './AppText';
import { Glyph, IconDisc } from './Glyph';
import { Subtitle } from './Subtitle';
import { Tap } from './Tap';

/**
 * A card. With `title` it has a header and is a named group; with `onPress` that header is a button.
 * @param {object} props
 * @param {string} [props.summary] Quiet text under the title.
 * @param {string} [props.pressLabel] The header button's name for screen readers.
 * @param {import('react').ReactNode} [props.trailing] Stands at the header's right, when it is not a button.
 */
export function Panel({ title, summary, icon, tone, onPress, pressLabel, trailing, style, children }) {
  const styles = useStyles();
  const header = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.titles}>
        <AppText variant="heading" level={onPress ? undefined : 2}>
          {title}
        </AppText>
        <Subtitle text={summary} />
      </View>
      {onPress ? <Glyph icon={ChevronRight} /> : trailing}
    </>
  );
  return (
    <View role={title ? 'group' : undefined} aria-label={title} style={[styles.panel, style]}>
      {title &&
        (onPress ? (
          <Tap label={pressLabel} style={styles.header} onPress={onPress}>
            {header}
          </Tap>
        ) : (
          <View style={styles.header}>{header}</View>
        ))}
      {children}
    </View>
  );
}

/** Small capitals over a group of things, with an optional `action` at the right. */
export function Section({ title, action, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <View style={styles.sectionHeader}>
        <AppText variant="eyebrow" tone="muted" level={2}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ boxes }) => ({
  panel: { ...boxes.card, padding: space.md, gap: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET,
    marginVertical: -space.xs,
    borderRadius: corners.md,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(84) },
  section: { gap: space.sm, marginTop: space.sm },
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
