import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tallyOf, verdictChanges } from '#core/reintroductions/index.js';
import { VERDICTS } from '#core/schema/choices.js';
import { ActionButton, Callout, CheckRow, Panel } from '@/shared/components';
import { useSave } from '@/storage';
import { useTrialText } from '../hooks/useTrialText';

export function VerdictPrompt({ trial, today }) {
  const { t } = useTranslation('reintroductions');
  const text = useTrialText();
  const save = useSave();
  const [verdict, setVerdict] = useState(null);
  return (
    <Panel title={t('verdict.title')} summary={text.tally(trial)}>
      {tallyOf(trial).daysEaten === 0 && <Callout tone="warning" text={t('verdict.neverEaten')} />}
      <View role="radiogroup" aria-label={t('verdict.title')}>
        {VERDICTS.map((option) => (
          <CheckRow
            flush
            key={option}
            role="radio"
            title={t(`terms:verdict.${option}`)}
            subtitle={t(`verdict.${option}`)}
            checked={option === verdict}
            onChange={() => setVerdict(option)}
          />
        ))}
      </View>
      <ActionButton
        label={t('verdict.save')}
        disabled={!verdict}
        onPress={() => save(verdictChanges(trial, verdict, today), { undoable: t('verdict.saved') })}
      />
    </Panel>
  );
}
