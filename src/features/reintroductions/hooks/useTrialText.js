import { useTranslation } from 'react-i18next';
import { lastDateOf, tallyOf } from '#core/reintroductions/index.js';
import { useFoodName } from '@/features/meals';
import { useFormats } from '@/shared/hooks';

export function useTrialText() {
  const { t } = useTranslation('reintroductions');
  const formats = useFormats();
  const nameOf = useFoodName();
  const answers = ({ ate, reaction }) => t(ate ? 'checkIn.eaten' : 'checkIn.notEaten', { reaction: reaction ?? 0 });
  return {
    food: (trial) => nameOf(trial.foodId),
    title: (trial) => t('testOf', { food: nameOf(trial.foodId) }),
    dates: (trial) => `${formats.date(trial.startDate, 'dayMonth')} – ${formats.date(lastDateOf(trial))}`,
    answers,
    checkIn: (check) => [answers(check), check.note].filter(Boolean).join('\n'),
    tally(trial) {
      const { daysEaten, worstReaction } = tallyOf(trial);
      return worstReaction === null ? t('noCheckIns') : t('tally', { daysEaten, days: trial.days, worstReaction });
    },
  };
}
