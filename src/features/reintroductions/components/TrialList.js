import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '@/shared/components';
import { useOpenTrial, useTrials } from '../hooks/useTrials';
import { useTrialText } from '../hooks/useTrialText';
import { OutcomeTag } from './OutcomeTag';

export function TrialList({ title, action, trials }) {
  const text = useTrialText();
  const open = useOpenTrial();
  if (trials.length === 0) return null;
  return (
    <Section title={title} action={action}>
      <RowGroup role="group" aria-label={title}>
        {trials.map((trial) => (
          <ListRow
            key={trial.id}
            title={text.food(trial)}
            subtitle={`${text.dates(trial)}\n${text.tally(trial)}`}
            trailing={<OutcomeTag trial={trial} />}
            onPress={() => open(trial.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** One food's tests, the newest first, for its page. */
export function FoodTrials({ foodId }) {
  const { t } = useTranslation('reintroductions');
  const trials = (useTrials() ?? []).filter((trial) => trial.foodId === foodId);
  return <TrialList title={t('ofFood')} trials={trials.reverse()} />;
}
