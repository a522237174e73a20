import { useTranslation } from 'react-i18next';
import { AppText, Cluster, ListRow, Page, RowGroup, Spinner } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { OutcomeTag } from '../components/OutcomeTag';
import { ReactionOffer } from '../components/ReactionOffer';
import { TrialDiary } from '../components/TrialDiary';
import { useDiary } from '../hooks/useDiary';
import { useTrials } from '../hooks/useTrials';
import { useTrialText } from '../hooks/useTrialText';
import { ReintroductionsScreen } from './ReintroductionsScreen';

function EndedTrial({ trial }) {
  const { t } = useTranslation('reintroductions');
  const text = useTrialText();
  const go = useGo();
  const diary = useDiary(trial);
  return (
    <Page back title={text.title(trial)} subtitle={text.dates(trial)}>
      <Cluster>
        <OutcomeTag trial={trial} />
        <AppText variant="small">{text.tally(trial)}</AppText>
      </Cluster>
      {diary && <ReactionOffer trial={trial} diary={diary} />}
      {diary ? <TrialDiary diary={diary} /> : <Spinner />}
      <RowGroup>
        <ListRow title={t('openFood')} onPress={() => go('FoodDetail', { foodId: trial.foodId })} />
      </RowGroup>
    </Page>
  );
}

/** A test that has ended. A link to any other shows the list, with the active test on top. */
export function TrialScreen({ route: { params: { trialId } = {} } }) {
  const trials = useTrials();
  if (!trials) return <Spinner />;
  const trial = trials.find(({ id, status }) => id === trialId && status !== 'active');
  return trial ? <EndedTrial trial={trial} /> : <ReintroductionsScreen />;
}
