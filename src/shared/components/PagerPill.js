import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { TOUCH_TARGET, corners, themedStyles } from '../theme';
import { RoundButton } from './ActionButton';
import { AppText } from './AppText';
import { Tap } from './Tap';

/** Steps through days or periods. An arrow without a handler is disabled; `onPress` makes the middle a button. */
export function PagerPill({ label, previousLabel, nextLabel, onPrevious, onNext, onPress, pressLabel, style }) {
  const styles = useStyles();
  const words = (
    <AppText variant="label" centered aria-live="polite">
      {label}
    </AppText>
  );
  return (
    <View style={[styles.pill, style]}>
      <RoundButton plain repeats icon={ChevronLeft} label={previousLabel} disabled={!onPrevious} onPress={onPrevious} />
      {onPress ? (
        <Tap label={pressLabel} style={styles.middle} onPress={onPress}>
          {words}
        </Tap>
      ) : (
        <View style={styles.middle}>{words}</View>
      )}
      <RoundButton plain repeats icon={ChevronRight} label={nextLabel} disabled={!onNext} onPress={onNext} />
    </View>
  );
}

const useStyles = themedStyles(({ boxes }) => ({
  pill: { ...boxes.card, borderRadius: TOUCH_TARGET / 2 + 1, flexDirection: 'row', alignItems: 'center' },
  middle: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.md,
  },
}));
