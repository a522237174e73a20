import { useTranslation } from 'react-i18next';
import { PaidGate } from '@/features/subscription';
import { Page } from '@/shared/components';
import { DoctorPrepLink } from '../components/DoctorPrepLink';
import { PeriodPager } from '../components/PeriodPager';
import { PeriodReport } from '../components/PeriodReport';
import { SpanChoice } from '../components/SpanChoice';
import { useShownPeriod } from '../hooks/useShownPeriod';

export function InsightsScreen() {
  const { t } = useTranslation('insights');
  const shown = useShownPeriod();
  return (
    <Page title={t('common:tabs.Insights')}>
      <PaidGate feature="reports" note={<DoctorPrepLink />}>
        <SpanChoice {...shown.choices} />
        {shown.period && <PeriodPager {...shown} />}
        <PeriodReport {...shown} />
      </PaidGate>
    </Page>
  );
}
