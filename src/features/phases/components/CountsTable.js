import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components';
import { space, textWidth } from '@/shared/theme';

// With large text the two figures move below their label together, and so stay in their columns.
function Line({ label, before, since, variant = 'figure', tone, ...rest }) {
  return (
    <View style={styles.line} {...rest}>
      <AppText variant="small" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.figures}>
        {[before, since].map((text, column) => (
          <AppText key={column} variant={variant} tone={tone} style={styles.figure}>
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** Neither column has a colour, since the counts are no verdict. */
export function CountsTable({ comparison, words }) {
  const { before, since } = words.labels;
  return (
    <View style={styles.table}>
      <Line aria-hidden variant="caption" tone="muted" before={before} since={since} />
      {words.rows(comparison).map(({ measure, sentence, ...row }) => (
        <Line key={measure} accessible role="img" aria-label={sentence} {...row} />
      ))}
      <AppText variant="small" tone="muted">
        {words.spans(comparison)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(96) },
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(200), flexDirection: 'row', gap: space.sm },
  figure: { flex: 1, textAlign: 'right' },
});
