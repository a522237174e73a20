import { StyleSheet, View } from 'react-native';
import { ComparisonBars } from '@/shared/charts';
import { AppText, Panel, Tag } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { space } from '@/shared/theme';

/** A finding's counts, and whether they are more than chance. */
export function FindingEvidence({ finding: { standsOut, text }, tone }) {
  return (
    <View style={styles.evidence}>
      <Tag label={text.verdict} tone={standsOut ? 'warning' : 'muted'} style={styles.verdict} />
      <AppText variant="small">{text.counts}</AppText>
      <ComparisonBars bars={text.bars} tone={tone} />
      <AppText variant="small" tone="muted">
        {text.meaning}
      </AppText>
    </View>
  );
}

function pageOf({ factorId, items }) {
  if (factorId) return ['FactorDetail', { factorId }];
  return items?.[0].foodId ? ['FoodDetail', { foodId: items[0].foodId }] : null;
}

/** A suspected food or a compared factor, from `describeReport`. */
export function FindingCard({ finding }) {
  const go = useGo();
  const page = pageOf(finding);
  return (
    <Panel title={finding.text.title} onPress={page ? () => go(...page) : undefined}>
      <FindingEvidence finding={finding} tone={finding.items ? 'meals' : 'symptoms'} />
    </Panel>
  );
}

const styles = StyleSheet.create({ evidence: { gap: space.sm }, verdict: { alignSelf: 'flex-start' } });
