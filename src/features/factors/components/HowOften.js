import { StyleSheet, View } from 'react-native';
import { factorKind } from '#core/factors/index.js';
import { AppText, Panel } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { corners, space, useColors } from '@/shared/theme';
import { useFactorText } from '../hooks/useFactorText';

/** @param {{tally: ReturnType<import('#core/factors/history.js').factorTally>}} props */
export function HowOften({ factor, tally }) {
  const { t } = useFactorText();
  const formats = useFormats();
  const colors = useColors();
  if (!tally.since) return <Panel title={t('page.howOften')} summary={t('page.nothingYet')} />;

  const shares = { factors: tally.yes, outline: tally.no, raised: tally.notRecorded };
  const facts = [
    tally.notRecorded > 0 && t('page.notRecorded', { count: tally.notRecorded }),
    tally.averageAmount !== null &&
      t(factorKind(factor) === 'scale' ? 'page.averageLevel' : 'page.averageCount', {
        amount: formats.number(tally.averageAmount),
      }),
    tally.doses > 0 && t('doses', { count: tally.doses }),
    tally.rescueDays > 0 && t('page.rescueDays', { count: tally.rescueDays }),
    tally.helpedAnswers > 0 && t('page.helped', { part: tally.helped, count: tally.helpedAnswers }),
  ].filter(Boolean);

  return (
    <Panel title={t('page.howOften')} summary={t('page.since', { date: formats.date(tally.since) })}>
      <AppText variant="title">{t('page.recordedDays', { part: tally.yes, count: tally.recorded })}</AppText>
      <View aria-hidden style={styles.bar}>
        {Object.entries(shares).map(
          ([tone, days]) => days > 0 && <View key={tone} style={{ flexGrow: days, backgroundColor: colors[tone] }} />,
        )}
      </View>
      <View style={styles.facts}>
        {facts.map((fact) => (
          <AppText key={fact} variant="small" tone="muted">
            {fact}
          </AppText>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: corners.pill, overflow: 'hidden' },
  facts: { gap: space.xs },
});
