import { StyleSheet, View } from 'react-native';
import { describeFinding } from '#core/patterns/index.js';
import { ComparisonBars } from '@/shared/charts';
import { AppText, Tag } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { space } from '@/shared/theme';
import { Footnote } from './Footnote';

const TONES = { standsOut: 'warning', looksTolerated: 'safe' };

/** A comparison's counts and verdict. With `full` it also has bars, and says what the verdict means. */
export function FindingEvidence({ finding, full }) {
  const text = describeFinding(finding, useFormats().locale);
  return (
    <View style={styles.evidence}>
      <AppText variant="small" tone={full ? 'text' : 'muted'}>
        {text.counts}
      </AppText>
      {full && <ComparisonBars bars={text.bars} />}
      <Tag label={text.verdict} tone={TONES[finding.verdict] ?? 'muted'} style={styles.verdict} />
      {(full || finding.verdict === 'needsMore') && <Footnote>{text.meaning}</Footnote>}
    </View>
  );
}

const styles = StyleSheet.create({ evidence: { gap: space.sm }, verdict: { alignSelf: 'flex-start' } });
