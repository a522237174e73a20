import { useTranslation } from 'react-i18next';
import { RATING_OF_VERDICT } from '#core/foods/index.js';
import { ActionButton, ListRow, RowGroup, Section, Tag } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useTrialText } from '../hooks/useTrialText';

export function PastTrials({ trials }) {
  const { t } = useTranslation('reintroductions');
  const text = useTrialText();
  const go = useGo();
  return (
    <Section
      title={t('past')}
      action={<ActionButton variant="link" label={t('foods:map.title')} onPress={() => go('ToleranceMap')} />}
    >
      <RowGroup role="group" aria-label={t('past')}>
        {trials.map((trial) => (
          <ListRow
            key={trial.id}
            title={text.food(trial)}
            subtitle={`${text.dates(trial)}\n${text.tally(trial)}`}
            trailing={
              <Tag
                tone={RATING_OF_VERDICT[trial.verdict]}
                label={trial.verdict ? t(`terms:verdict.${trial.verdict}`) : t('abandoned')}
              />
            }
            onPress={() => go('FoodDetail', { foodId: trial.foodId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
