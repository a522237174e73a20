import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { factorKind } from '#core/factors/index.js';
import { AppText, Glyph, Tap } from '@/shared/components';
import { corners, space, textWidth, themedStyles } from '@/shared/theme';
import { useFactorText } from '../hooks/useFactorText';

// Room for the longest built-in name. It grows with the text, so large type gets one column.
const NARROWEST = 140;

function markFor(kind, present) {
  if (kind === 'count' || kind === 'medicine') return Plus;
  return present ? Check : Circle;
}

/** Keeps its size whatever it says, so nothing moves under a thumb between two taps. */
export function FactorTile({ factor, entry, onPress, onLongPress }) {
  const { t, name, answer } = useFactorText();
  const styles = useStyles();
  const kind = factorKind(factor);
  const { present } = entry;
  const quiet = present ? 'onAccent' : 'muted';
  const state = t('state', { name: name(factor), answer: answer(factor, entry) });
  return (
    <Tap
      label={state}
      accessibilityHint={t(`tapHint.${kind}`)}
      repeats={kind === 'count'}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.tile, present === true && styles.yes, present === false && styles.no]}
    >
      <AppText variant="small" tone={present ? 'onAccent' : 'text'} style={styles.strong}>
        {name(factor)}
      </AppText>
      <View style={styles.answer}>
        <AppText variant="small" tone={quiet}>
          {answer(factor, entry)}
        </AppText>
        <Glyph icon={markFor(kind, present)} tone={quiet} size={18} />
      </View>
    </Tap>
  );
}

const useStyles = themedStyles(({ colors, boxes }) => ({
  tile: {
    ...boxes.dashed,
    flexGrow: 1,
    flexBasis: textWidth(NARROWEST),
    maxWidth: '100%',
    justifyContent: 'space-between',
    paddingHorizontal: 9,
    paddingVertical: 7,
    borderRadius: corners.md,
  },
  yes: { borderStyle: 'solid', borderColor: colors.factors, backgroundColor: colors.factors },
  no: { borderStyle: 'solid', borderColor: colors.raised, backgroundColor: colors.raised },
  strong: { fontWeight: '600' },
  answer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
}));
