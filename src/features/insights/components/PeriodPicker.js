import { useTranslation } from 'react-i18next';
import { REPORT_KINDS } from '#core/reports/index.js';
import { ChoiceGroup, PagerPill } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { RECENT_DAYS } from '../hooks/useShownPeriod';

function PeriodPager({ period: { kind, periodStart, periodEnd }, finished, onEarlier, onLater }) {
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

/** Takes what `useShownPeriod` gives. */
export function PeriodPicker({ onKind, ...shown }) {
  const { t } = useTranslation('insights');
  const options = ['recent', ...REPORT_KINDS].map((value) => ({
    value,
    label: t(`kind.${value}`, { days: RECENT_DAYS }),
  }));
  return (
    <>
      <ChoiceGroup
        hideLabel
        label={t('period')}
        options={options}
        value={shown.period?.kind ?? 'recent'}
        onChange={onKind}
        even
      />
      {shown.period && <PeriodPager {...shown} />}
    </>
  );
}
