import { StyleSheet, View } from 'react-native';
import { ComparisonBars } from '@/shared/charts';
import { AppText, ListRow, Panel, RowGroup, Section, Tag } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { space } from '@/shared/theme';

/** A finding's counts, and whether they are more than chance. Only one that stands out gets bars. */
export function FindingEvidence({ finding: { standsOut, text }, tone }) {
  return (
    <View style={styles.evidence}>
      <AppText variant="small" tone={standsOut ? 'text' : 'muted'}>
        {text.counts}
      </AppText>
      <Tag label={text.verdict} tone={standsOut ? 'warning' : 'muted'} style={styles.verdict} />
      {standsOut && (
        <>
          <ComparisonBars bars={text.bars} tone={tone} />
          <AppText variant="small" tone="muted">
            {text.meaning}
          </AppText>
        </>
      )}
    </View>
  );
}

function opener(go, { factorId, items }) {
  if (factorId) return () => go('FactorDetail', { factorId });
  return items?.[0].foodId ? () => go('FoodDetail', { foodId: items[0].foodId }) : undefined;
}

/**
 * Foods or factors from `describeReport`: a card for each that stands out, and quiet rows for the rest.
 * @param {object} props
 * @param {string} [props.note] Stands under the quiet rows.
 */
export function Findings({ title, findings, tone, note, emptyText }) {
  const go = useGo();
  const unproven = findings.filter(({ standsOut }) => !standsOut);
  const footnote = findings.length === 0 ? emptyText : unproven.length > 0 && note;
  if (findings.length === 0 && !footnote) return null;
  return (
    <Section title={title}>
      {findings
        .filter(({ standsOut }) => standsOut)
        .map((finding) => (
          <Panel key={finding.key} title={finding.text.title} onPress={opener(go, finding)}>
            <FindingEvidence finding={finding} tone={tone} />
          </Panel>
        ))}
      {unproven.length > 0 && (
        <RowGroup>
          {unproven.map((finding) => (
            <ListRow key={finding.key} title={finding.text.title} onPress={opener(go, finding)}>
              <FindingEvidence finding={finding} />
            </ListRow>
          ))}
        </RowGroup>
      )}
      {footnote ? (
        <AppText variant="small" tone="muted">
          {footnote}
        </AppText>
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({ evidence: { gap: space.sm }, verdict: { alignSelf: 'flex-start' } });
