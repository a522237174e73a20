import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components';
import { space, textWidth } from '@/shared/theme';

// With large text the two cells move below their label together, and so stay in their columns.
function TableLine({ label, cellOf, ...rest }) {
  return (
    <View style={styles.line} {...rest}>
      <AppText variant="small" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.cells}>
        {['before', 'since'].map((side) => (
          <View key={side} style={styles.cell}>
            {cellOf(side)}
          </View>
        ))}
      </View>
    </View>
  );
}

/** Neither column has a colour, since the counts are no verdict. */
export function CountsTable({ comparison, words }) {
  const countOf = (measure, side) => (
    <>
      <AppText variant="figure">{comparison[side][measure]}</AppText>
      <AppText variant="caption" tone="muted" centered>
        {words.outOf(measure, comparison[side])}
      </AppText>
    </>
  );
  return (
    <View style={styles.table}>
      <TableLine aria-hidden cellOf={(side) => <AppText variant="caption">{words.labels[side]}</AppText>} />
      {words.rows(comparison).map(({ measure, label, sentence }) => (
        <TableLine
          key={measure}
          accessible
          role="img"
          aria-label={sentence}
          label={label}
          cellOf={(side) => countOf(measure, side)}
        />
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
  label: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(112) },
  cells: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(152), flexDirection: 'row', gap: space.sm },
  cell: { flex: 1, alignItems: 'center' },
});
