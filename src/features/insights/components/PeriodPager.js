import { useTranslation } from 'react-i18next';
import { PagerPill } from '@/shared/components';
import { useFormats } from '@/shared/hooks';

/** Takes what `useShownPeriod` gives. */
export function PeriodPager({ period: { kind, periodStart, periodEnd }, finished, onEarlier, onLater }) {
  const { t } = useTranslation('insights');
  const { date } = useFormats();
  const dates =
    kind === 'monthly' ? date(periodStart, 'monthYear') : `${date(periodStart, 'dayMonth')} – ${date(periodEnd)}`;
  return (
    <PagerPill
      label={finished ? dates : t(`soFar.${kind}`)}
      previousLabel={t(kind === 'monthly' ? 'common:previousMonth' : 'previousWeek')}
      nextLabel={t(kind === 'monthly' ? 'common:nextMonth' : 'nextWeek')}
      onPrevious={onEarlier}
      onNext={onLater}
    />
  );
}
