import { useTranslation } from 'react-i18next';
import { arrangeTrials } from '#core/reintroductions/index.js';
import { PaidGate } from '@/features/subscription';
import { ActionButton, Page, Spinner } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { ChooseFood } from '../components/ChooseFood';
import { CurrentTrial } from '../components/CurrentTrial';
import { RivalTrials } from '../components/RivalTrials';
import { TrialList } from '../components/TrialList';
import { useTrials } from '../hooks/useTrials';

export function ReintroductionsScreen() {
  const { t } = useTranslation('reintroductions');
  const trials = useTrials();
  return (
    <Page back title={t('title')}>
      {trials ? <Trials {...arrangeTrials(trials)} /> : <Spinner />}
    </Page>
  );
}

// Only a new test needs the subscription. One that was begun can be finished, and all stay readable.
function Trials({ current, rivals, past }) {
  const { t } = useTranslation('reintroductions');
  const go = useGo();
  const toMap = <ActionButton variant="link" label={t('foods:map.title')} onPress={() => go('ToleranceMap')} />;
  return (
    <>
      {rivals.length > 0 && <RivalTrials trials={[current, ...rivals]} />}
      {current ? (
        <CurrentTrial key={current.id} trial={current} />
      ) : (
        <PaidGate feature="reintroductions">
          <ChooseFood />
        </PaidGate>
      )}
      <TrialList title={t('past')} action={toMap} trials={past} />
    </>
  );
}
