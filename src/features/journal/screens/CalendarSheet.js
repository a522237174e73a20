import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { firstOfMonth, lastOfMonth } from '#core/basics/dates.js';
import { AppText, MonthGrid, SheetPage } from '@/shared/components';
import { useGo, useRouteDate } from '@/shared/hooks';
import { useDays } from '@/storage';
import { IntensityCell } from '../components/IntensityCell';
import { useLastReachableDate } from '../hooks/useLastReachableDate';

export function CalendarSheet() {
  const { t } = useTranslation('journal');
  const go = useGo();
  const { date: current, today } = useRouteDate();
  const lastDate = useLastReachableDate(today);
  const [month, setMonth] = useState(firstOfMonth(current));
  const days = useDays(month, lastOfMonth(month));

  const renderDay = (date) => (
    <IntensityCell
      date={date}
      days={days}
      caption={Number(date.slice(8))}
      current={date === current}
      disabled={date > lastDate}
      onPick={(picked) => go('Today', { date: picked })}
    />
  );

  return (
    <SheetPage tall keepsUndo title={t('calendar')}>
      <MonthGrid month={month} lastDate={lastDate} onMonthChange={setMonth} renderDay={renderDay} />
      <AppText variant="small" tone="muted">
        {t('mark.legend')}
      </AppText>
    </SheetPage>
  );
}
