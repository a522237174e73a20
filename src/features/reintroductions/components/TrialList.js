import { ListRow, RowGroup, Section } from '@/shared/components';
import { useOpenTrial } from '../hooks/useTrials';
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
