import { isRemedy } from '#core/factors/index.js';
import { describeMethod } from '#core/patterns/index.js';
import { FindingEvidence, useRangeQuery } from '@/features/insights';
import { AppText, Callout, Panel, Section, Spinner } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { readPatterns } from '@/storage/queries/patterns';
import { useFactorText } from '../hooks/useFactorText';

/** The whole journal goes to the engine, since a verdict allows for everything else that was compared. */
export function WithAndWithout({ factor, range }) {
  const { t } = useFactorText();
  const { locale } = useFormats();
  const patterns = useRangeQuery(readPatterns, range);
  if (!patterns) return <Spinner />;

  const own = patterns.comparisons.find(({ subject }) => subject.factor?.id === factor.id);
  const hasMissedDoses = own?.subject.kind === 'missedDose' && own.with.total > 0;
  if (isRemedy(factor) && !hasMissedDoses) return <Callout text={t('page.medicine')} />;
  if (!own) return null;
  return (
    <Section title={t(hasMissedDoses ? 'page.missedDoses' : 'page.reactions')}>
      {[own, own.otherDay].map((comparison) => (
        <Panel key={comparison.window} title={t(`page.${comparison.window}`)}>
          <FindingEvidence finding={comparison} full />
        </Panel>
      ))}
      <AppText variant="small" tone="muted">
        {`${describeMethod(patterns, locale)} ${t(hasMissedDoses ? 'page.askAboutDoses' : 'page.method')}`}
      </AppText>
    </Section>
  );
}
