import { StyleSheet, View } from 'react-native';
import { tableTitle } from '#core/backup/index.js';
import { AppText } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { space } from '@/shared/theme';

/** Row counts by table. With `files`, each line also names its CSV file. */
export function CountList({ label, counts, files }) {
  const { locale } = useFormats();
  return (
    <View role="list" aria-label={label} style={styles.list}>
      {Object.entries(counts).map(([table, count]) => (
        <View key={table} role="listitem" accessible style={styles.line}>
          <View style={styles.names}>
            <AppText variant="small">{tableTitle(table, locale)}</AppText>
            {files && (
              <AppText variant="caption" tone="muted">
                {`${table}.csv`}
              </AppText>
            )}
          </View>
          <AppText variant="figure" tone={count > 0 ? 'text' : 'muted'}>
            {count}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
});
