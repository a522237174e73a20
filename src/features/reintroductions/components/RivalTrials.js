import { useTranslation } from 'react-i18next';
import { abandonChanges } from '#core/reintroductions/index.js';
import { Callout, ListRow, RowGroup } from '@/shared/components';
import { useSave } from '@/storage';
import { useTrialText } from '../hooks/useTrialText';

/** Asks which to keep of the trials that were started on different devices. */
export function RivalTrials({ trials }) {
  const { t } = useTranslation('reintroductions');
  const text = useTrialText();
  const save = useSave();
  const keep = (kept) =>
    save(abandonChanges(trials.filter((trial) => trial !== kept)), {
      undoable: t('rivals.kept', { food: text.food(kept) }),
    });
  return (
    <>
      <Callout tone="warning" title={t('rivals.title')} text={t('rivals.text')} />
      <RowGroup>
        {trials.map((trial) => (
          <ListRow
            key={trial.id}
            title={t('rivals.keep', { food: text.food(trial) })}
            subtitle={`${text.dates(trial)}\n${text.tally(trial)}`}
            onPress={() => keep(trial)}
          />
        ))}
      </RowGroup>
    </>
  );
}
