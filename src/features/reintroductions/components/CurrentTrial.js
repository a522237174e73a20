import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { abandonChanges, statusOf, tallyOf, trialDays } from '#core/reintroductions/index.js';
import { ActionButton, AppText, Callout, ConfirmDialog, Panel } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { useSave } from '@/storage';
import { useTrialText } from '../hooks/useTrialText';
import { CheckInCard } from './CheckInCard';
import { DayGrid } from './DayGrid';
import { VerdictPrompt } from './VerdictPrompt';

export function CurrentTrial({ trial }) {
  const { t } = useTranslation('reintroductions');
  const text = useTrialText();
  const today = useToday();
  const save = useSave();
  const [picked, setPicked] = useState(null);
  const [stopping, setStopping] = useState(false);

  const days = trialDays(trial, today);
  const awaitingVerdict = statusOf(trial, today) === 'awaitingVerdict';
  // A pick lasts for the day, so that a screen left open overnight never takes today's answers for yesterday.
  const shown = picked?.on === today ? days[picked.index] : days.find(({ date }) => date === today);
  const missed = days.filter(({ state }) => state === 'missed').length;

  return (
    <>
      <Panel icon={FlaskConical} title={text.food(trial)} summary={text.dates(trial)}>
        <DayGrid days={days} shownIndex={shown?.index} onShow={(index) => setPicked({ index, on: today })} />
        {missed > 0 && (
          <AppText variant="small" tone="muted">
            {t('missed', { count: missed })}
          </AppText>
        )}
      </Panel>
      {tallyOf(trial).strongReaction && (
        <Callout tone="danger" title={t('strong.title')} text={`${t('strong.text')} ${t('terms:urgentCare')}`}>
          {!awaitingVerdict && (
            <ActionButton compact variant="secondary" label={t('strong.stop')} onPress={() => setStopping(true)} />
          )}
        </Callout>
      )}
      {shown && <CheckInCard key={shown.index} trial={trial} day={shown} today={today} />}
      {awaitingVerdict && <VerdictPrompt trial={trial} today={today} />}
      <ActionButton variant="quiet" label={t('abandon.action')} onPress={() => setStopping(true)} />
      <ConfirmDialog
        danger
        visible={stopping}
        title={t('abandon.title')}
        text={t('abandon.text')}
        confirmLabel={t('abandon.confirm')}
        cancelLabel={t('abandon.keep')}
        onCancel={() => setStopping(false)}
        onConfirm={() => {
          setStopping(false);
          save(abandonChanges([trial]));
        }}
      />
    </>
  );
}
