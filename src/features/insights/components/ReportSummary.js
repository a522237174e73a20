import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Cluster, Panel } from '@/shared/components';
import { space } from '@/shared/theme';

const FIGURES = { loggedDays: 'text', badDays: 'symptoms', symptomFreeDays: 'safe' };

export function ReportSummary({ stats, words }) {
  const { t } = useTranslation('insights');
  return (
    <Panel>
      <Cluster style={styles.figures}>
        {Object.entries(FIGURES).map(([name, tone]) => (
          <View key={name} accessible style={styles.figure}>
            <AppText variant="bigFigure" tone={tone}>
              {stats[name]}
            </AppText>
            <AppText variant="caption" tone="muted">
              {t(`figure.${name}`)}
            </AppText>
          </View>
        ))}
      </Cluster>
      <AppText variant="heading">{words.headline}</AppText>
      <AppText variant="small" tone="muted">
        {words.overview}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', columnGap: space.md },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
