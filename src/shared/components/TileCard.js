import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { TOUCH_TARGET, corners, space, textWidth, themedStyles } from '../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Subtitle } from './Subtitle';
import { Tap } from './Tap';

// Three fit across a phone. It grows with the text, so large type gets fewer columns.
const NARROWEST_TILE = 96;

/** A name wraps between its words, and a tile widens so that no word has to break. */
function widthFor(name) {
  const longestWord = Math.max(...name.split(' ').map((word) => word.length));
  return textWidth(Math.max(NARROWEST_TILE, 7.8 * longestWord + 18));
}

/**
 * A low card of one-tap answers. Its title is a button, and `action` a second one beside it.
 * @param {{tiles?: import('react').ReactNode[], pressLabel: string}} props
 */
export function TileCard({ title, summary, pressLabel, onPress, action, tiles = [], children }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <Tap label={pressLabel} style={styles.titles} onPress={onPress}>
          <View style={styles.line}>
            <AppText variant="heading">{title}</AppText>
            <Glyph icon={ChevronRight} size={18} />
          </View>
          <Subtitle text={summary} />
        </Tap>
        {action}
      </View>
      {tiles.length > 0 && <View style={styles.tiles}>{tiles}</View>}
      {children}
    </View>
  );
}

/**
 * Keeps its size whatever it answers, so nothing moves under a thumb between two taps.
 * @param {{look: 'open' | 'due' | 'yes' | 'no', spoken: string}} props
 */
export function AnswerTile({ name, answer, icon, look, spoken, ...tap }) {
  const styles = useStyles();
  const quiet = look === 'yes' ? 'onAccent' : 'muted';
  return (
    <Tap label={spoken} style={[styles.tile, styles[look], { flexBasis: widthFor(name) }]} {...tap}>
      <AppText variant="small" tone={look === 'yes' ? 'onAccent' : 'text'} style={styles.name}>
        {name}
      </AppText>
      <View style={styles.line}>
        <AppText variant="caption" tone={quiet} style={styles.answer}>
          {answer}
        </AppText>
        {icon && <Glyph icon={icon} tone={quiet} size={14} />}
      </View>
    </Tap>
  );
}

const useStyles = themedStyles(({ colors, boxes }) => ({
  card: { ...boxes.card, paddingHorizontal: 12, paddingTop: space.sm, paddingBottom: 10, gap: 6 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  titles: {
    flexGrow: 1,
    flexBasis: textWidth(120),
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: space.xs,
    borderRadius: corners.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    ...boxes.dashed,
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: corners.md,
  },
  due: { borderStyle: 'solid', borderColor: colors.factors },
  yes: { borderStyle: 'solid', borderColor: colors.factors, backgroundColor: colors.factors },
  no: { borderStyle: 'solid', borderColor: colors.raised, backgroundColor: colors.raised },
  name: { fontWeight: '600' },
  // With no width of its own, the answer never widens its tile.
  answer: { flexGrow: 1, width: 0, fontWeight: '400' },
}));
