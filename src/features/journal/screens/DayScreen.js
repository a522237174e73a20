import { useTranslation } from 'react-i18next';
import { shiftDate } from '#core/basics/dates.js';
import { AddMealCard } from '@/features/meals';
import { Page, PagerPill } from '@/shared/components';
import { useDayName, useFormats, useRouteDate } from '@/shared/hooks';
import { useDays } from '@/storage';
import { DayCards } from '../components/DayCards';
import { SevenDays } from '../components/SevenDays';

/** One day above the screen that led to it, such as a search, so that Back returns there. */
export function DayScreen({ navigation }) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  const dayName = useDayName();
  const { date, today } = useRouteDate();
  // The strip also shows how the days after it went.
  const weekEnd = shiftDate(date, 3);
  const days = useDays(shiftDate(date, -7), weekEnd);
  const show = (next) => navigation.setParams({ date: next });
  const stepBy = (count) => () => show(shiftDate(date, count));
  return (
    <Page back dense title={dayName(date, 'dayMonth')}>
      <PagerPill
        label={formats.date(date, 'full')}
        previousLabel={t('previousDay')}
        nextLabel={t('nextDay')}
        onPrevious={stepBy(-1)}
        onNext={date < today ? stepBy(1) : undefined}
      />
      {date <= today && <AddMealCard date={date} />}
      <DayCards {...{ date, today, days }} newEntryDate={date}>
        <SevenDays {...{ date, weekEnd, days }} lastDate={date > today ? date : today} onChange={show} />
      </DayCards>
    </Page>
  );
}
