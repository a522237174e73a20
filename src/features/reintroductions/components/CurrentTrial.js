import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { worstIn } from '#core/reintroductions/diary.js';
import { STRONG_REACTION, abandonChanges, statusOf, tallyOf, trialDays } from '#core/reintroductions/index.js';
import { ActionButton, AppText, Callout, ConfirmDialog, Panel } from '@/shared/components';
import { useGo, useToday } from '@/shared/hooks';
import { useSave } from '@/storage';
import { useDiary } from '../hooks/useDiary';
import { useTrialText } from '../hooks/useTrialText';
import { CheckInCard } from './CheckInCard';
import { DayGrid } from './DayGrid';
import { TrialDiary } from './TrialDiary';
import { VerdictPrompt } from './VerdictPrompt';

export function CurrentTrial({ trial }) {
  const { t } = useTranslation('reintroductions');
  const text = useTrialText();
  const today = useToday();
  const save = useSave();
  const go = useGo();
  const diary = useDiary(trial) ?? [];
  const [picked, setPicked] = useState(null);
  const [stopping, setStopping] = useState(false);

  const days = trialDays(trial, today);
  const awaitingVerdict = statusOf(trial, today) === 'awaitingVerdict';
  // A pick lasts for the day, so that a screen left open overnight never takes today's answers for yesterday.
  const shown = picked?.on === today ? days[picked.index] : days.find(({ date }) => date === today);
  const missed = days.filter(({ state }) => state === 'missed').length;
  const hasStrongCheckIn = tallyOf(trial).worstReaction >= STRONG_REACTION;

  async function stop() {
    setStopping(false);
    // Its page offers to mark the food as a reaction.
    if ((await save(abandonChanges([trial]))) && worstIn(diary) > 0) go('PastReintroduction', { trialId: trial.id });
  }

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
      {(hasStrongCheckIn || worstIn(diary) >= STRONG_REACTION) && (
        <Callout
          tone="danger"
          title={t(hasStrongCheckIn ? 'strong.title' : 'strong.logged')}
          text={`${t('strong.text')} ${t('terms:urgentCare')}`}
        >
          {!awaitingVerdict && (
            <ActionButton compact variant="secondary" label={t('strong.stop')} onPress={() => setStopping(true)} />
          )}
        </Callout>
      )}
      {shown && <CheckInCard key={shown.index} trial={trial} day={shown} today={today} />}
      <TrialDiary diary={diary} />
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
        onConfirm={stop}
      />
    </>
  );
}
