import { useTranslation } from 'react-i18next';
import { toleranceChange } from '#core/foods/tolerances.js';
import { worstIn } from '#core/reintroductions/diary.js';
import { lastDateOf } from '#core/reintroductions/index.js';
import { ActionButton, Callout } from '@/shared/components';
import { useRecords, useSave } from '@/storage';
import { useTrialText } from '../hooks/useTrialText';

/** Abandoning a test sets no tolerance, so after a reaction the food could go on being called safe. */
export function ReactionOffer({ trial, diary }) {
  const { t } = useTranslation('reintroductions');
  const food = useTrialText().food(trial);
  const save = useSave();
  const tolerances = useRecords('Tolerance', { foodId: trial.foodId });
  if (!tolerances || trial.status !== 'abandoned' || worstIn(diary) === 0) return null;
  const { verdict, setAt } = tolerances[0] ?? {};
  if (verdict === 'reaction') return <Callout text={t('offer.marked', { food })} />;
  const isDecidedSince = verdict && setAt?.slice(0, 10) > lastDateOf(trial);
  if (isDecidedSince) return null;

  const mark = () =>
    save([toleranceChange(trial.foodId, 'reaction', 'reintroduction')], { undoable: t('verdict.saved') });
  return (
    <Callout tone="warning" title={t('offer.title', { food })} text={t('offer.text')}>
      <ActionButton compact label={t('offer.mark')} onPress={mark} />
    </Callout>
  );
}
