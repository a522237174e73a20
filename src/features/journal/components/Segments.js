import { View } from 'react-native';
import { AppText, Tap } from '@/shared/components';
import { TOUCH_TARGET, corners, themedStyles, useColors } from '@/shared/theme';

/**
 * One answer among a few, as low and narrow as a scale. Tapping the chosen one again gives null.
 * @param {{options: {value: any, label: string}[]}} props
 */
export function Segments({ label, options, value, tone, onChange }) {
  const styles = useStyles();
  const backgroundColor = useColors()[tone];
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            style={[styles.segment, chosen && { backgroundColor }]}
            onPress={() => onChange(chosen ? null : option.value)}
          >
            <AppText variant="caption" tone={chosen ? 'onAccent' : 'text'} centered>
              {option.label}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: corners.sm,
    backgroundColor: colors.raised,
  },
}));
