import { useTranslation } from 'react-i18next';
import { arrangeTrials } from '#core/reintroductions/index.js';
import { PaidGate } from '@/features/subscription';
import { Page, Spinner } from '@/shared/components';
import { ChooseFood } from '../components/ChooseFood';
import { CurrentTrial } from '../components/CurrentTrial';
import { PastTrials } from '../components/PastTrials';
import { RivalTrials } from '../components/RivalTrials';
import { useTrials } from '../hooks/useTrials';

export function ReintroductionsScreen() {
  const { t } = useTranslation('reintroductions');
  return (
    <Page back title={t('title')}>
      <PaidGate feature="reintroductions">
        <Trials />
      </PaidGate>
    </Page>
  );
}

function Trials() {
  const trials = useTrials();
  if (!trials) return <Spinner />;
  const { current, rivals, past } = arrangeTrials(trials);
  return (
    <>
      {rivals.length > 0 && <RivalTrials trials={[current, ...rivals]} />}
      {current ? <CurrentTrial key={current.id} trial={current} /> : <ChooseFood />}
      {past.length > 0 && <PastTrials trials={past} />}
    </>
  );
}
