import { useTranslation } from 'react-i18next';
import { PaidGate } from '@/features/subscription';
import { Page } from '@/shared/components';
import { DoctorPrepLink } from '../components/DoctorPrepLink';
import { PeriodPicker } from '../components/PeriodPicker';
import { PeriodReport } from '../components/PeriodReport';
import { useShownPeriod } from '../hooks/useShownPeriod';

export function InsightsScreen() {
  const { t } = useTranslation('insights');
  const shown = useShownPeriod();
  return (
    <Page title={t('common:tabs.Insights')}>
      <PaidGate feature="reports" note={<DoctorPrepLink />}>
        <PeriodPicker {...shown} />
        <PeriodReport from={shown.from} to={shown.to} />
      </PaidGate>
    </Page>
  );
}
