import { useMemo } from 'react';
import { describeComparison, findPatterns } from '#core/patterns/index.js';
import { ComparisonBars } from '@/shared/charts';
import { AppText, Cluster, Panel, Section, Tag } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { useFactorText } from '../hooks/useFactorText';

/** The whole journal goes to the engine, since a verdict allows for everything else that was compared. */
export function WithAndWithout({ factorId, journal, from, to }) {
  const { t } = useFactorText();
  const { locale } = useFormats();
  const comparisons = useMemo(
    () =>
      findPatterns(journal, { from, to })
        .comparisons.filter((comparison) => comparison.factorId === factorId)
        .sort((a, b) => a.lag - b.lag),
    [journal, from, to, factorId],
  );

  return (
    <Section title={t('page.badDays')}>
      {comparisons.map((comparison) => {
        const text = describeComparison(comparison, locale);
        return (
          <Panel key={comparison.key} title={t(comparison.lag ? 'page.nextDay' : 'page.sameDay')}>
            <Cluster>
              <Tag label={text.verdict} tone={comparison.standsOut ? 'warning' : 'muted'} />
            </Cluster>
            <ComparisonBars bars={text.bars} />
            <AppText variant="small" tone="muted">
              {text.meaning}
            </AppText>
          </Panel>
        );
      })}
      <AppText variant="small" tone="muted">
        {t('page.method')}
      </AppText>
    </Section>
  );
}
