import { useTranslation } from 'react-i18next';
import { Section, Spinner } from '@/shared/components';
import { useReport } from '../hooks/useReport';
import { DoctorPrepLink } from './DoctorPrepLink';
import { ChanceFoods, FindingCard, OtherComparisons, WhatWouldHelp } from './Findings';
import { Footnote } from './Footnote';
import { MEASURE_COMPARISONS, MeasureCard } from './MeasureCard';
import { ReportSummary } from './ReportSummary';
import { NextToTest, ToleratedFoods } from './ToleratedFoods';
import { TooFewDays } from './TooFewDays';

const HAVE_THEIR_OWN_PLACE = ['load', ...Object.values(MEASURE_COMPARISONS)];

function FullReport({ patterns, stats, words, range, period, isLongView, hasEarlierDays }) {
  const { t } = useTranslation('insights');
  const unproven = words.comparisons.filter(({ verdict }) => verdict !== 'standsOut');
  const cards = [...words.findings, ...unproven.filter(({ key }) => key === 'load')];
  return (
    <>
      <ReportSummary stats={stats} words={words} />
      <WhatWouldHelp hints={patterns.hints} hasEarlierDays={hasEarlierDays} />
      {cards.map((finding) => (
        <FindingCard key={finding.key} finding={finding} range={range} />
      ))}
      {!period && <ToleratedFoods foods={patterns.tolerated} range={range} />}
      {/* A short view could suggest the very food that was dropped because it stood out. */}
      {isLongView && patterns.nextToTest && <NextToTest food={patterns.nextToTest} />}
      <Section title={t('overTime')}>
        <MeasureCard measure="symptoms" days={stats.days} summary={t('worstEachDay')} />
        {Object.entries(MEASURE_COMPARISONS).map(([measure, key]) => (
          <MeasureCard
            key={measure}
            measure={measure}
            days={stats.days}
            summary={words[measure]}
            comparison={words.comparisons.find((comparison) => comparison.key === key)}
          />
        ))}
      </Section>
      <OtherComparisons comparisons={unproven.filter(({ key }) => !HAVE_THEIR_OWN_PLACE.includes(key))} range={range} />
      <ChanceFoods foods={words.byChance} note={words.byChanceNote} range={range} />
      <Footnote>{words.method}</Footnote>
      <Footnote>{words.caveat}</Footnote>
    </>
  );
}

/** Takes what `useShownPeriod` gives. */
export function PeriodReport(shown) {
  const report = useReport(shown.range);
  if (!report) return <Spinner />;
  const { insufficient } = report.words;
  return (
    <>
      {insufficient ? (
        <TooFewDays {...insufficient} lastDate={shown.range.to} />
      ) : (
        <FullReport {...report} {...shown} />
      )}
      <DoctorPrepLink />
    </>
  );
}
