import { useTranslation } from 'react-i18next';
import { localDate } from '#core/basics/dates.js';
import { useFormats } from '@/shared/hooks';
import { useEntitlement } from './useEntitlement';

/** The subscription in one line, with the trial's last day while it runs. */
export function useStandingText() {
  const { t } = useTranslation('subscription');
  const formats = useFormats();
  const { status, trialEndsAt } = useEntitlement();
  return t(`standing.${status}`, { date: trialEndsAt && formats.date(localDate(new Date(trialEndsAt))) });
}
