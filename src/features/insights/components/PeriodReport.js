import { useTranslation } from 'react-i18next';
import { AppText, Section, Spinner } from '@/shared/components';
import { useReport } from '../hooks/useReport';
import { DoctorPrepLink } from './DoctorPrepLink';
import { Findings } from './Findings';
import { MEASURE_COMPARISONS, MeasureCard } from './MeasureCard';
import { ReportSummary } from './ReportSummary';
import { TooFewDays } from './TooFewDays';

function FullReport({ stats, words }) {
  const { t } = useTranslation('insights');
  const comparisonFor = (measure) => words.comparisons.find(({ kind }) => kind === MEASURE_COMPARISONS[measure]);
  const others = words.comparisons.filter(({ kind }) => !Object.values(MEASURE_COMPARISONS).includes(kind));
  return (
    <>
      <ReportSummary stats={stats} words={words} />
      <MeasureCard measure="symptoms" days={stats.days} summary={t('worstEachDay')} />
      <Findings
        title={t('suspectedFoods')}
        findings={words.foods}
        tone="meals"
        note={t('chanceNote')}
        emptyText={stats.badDays > 0 && words.noFoods}
      />
      <Section title={t('sleepAndStress')}>
        {['sleep', 'stress'].map((measure) => (
          <MeasureCard
            key={measure}
            measure={measure}
            days={stats.days}
            summary={words[measure]}
            comparison={comparisonFor(measure)}
          />
        ))}
      </Section>
      <Findings title={t('otherFactors')} findings={others} />
      <AppText variant="small" tone="muted">
        {words.caveat}
      </AppText>
    </>
  );
}

export function PeriodReport({ from, to }) {
  const report = useReport(from, to);
  if (!report) return <Spinner />;
  const { insufficient } = report.words;
  return (
    <>
      {insufficient ? <TooFewDays {...insufficient} lastDate={to} /> : <FullReport {...report} />}
      <DoctorPrepLink />
    </>
  );
}
