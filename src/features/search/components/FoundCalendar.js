import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { firstOfMonth } from '#core/basics/dates.js';
import { ActionButton, AppText, DayCell, Glyph, MonthGrid } from '@/shared/components';
import { useFormats, useToday } from '@/shared/hooks';
import { useColors } from '@/shared/theme';
import { useFindText } from '../hooks/useFindText';

/** It opens on the month of the latest day found. */
export function FoundCalendar({ days, onOpen }) {
  const { t } = useTranslation('search');
  const formats = useFormats();
  const colors = useColors();
  const findText = useFindText();
  const today = useToday();
  const [month, setMonth] = useState(firstOfMonth(days[0].date));
  const lastDate = days[0].date > today ? days[0].date : today;
  const inMonth = days.filter(({ date }) => date.startsWith(month.slice(0, 7)));
  const earlier = days.find(({ date }) => date < month);

  function renderDay(date) {
    const finds = inMonth.find((day) => day.date === date)?.finds;
    const meaning = finds?.map((find) => findText(find, date)).join(', ');
    return (
      <DayCell
        label={[formats.date(date, 'full'), meaning].filter(Boolean).join(': ')}
        caption={Number(date.slice(8))}
        fill={finds ? colors.primary : colors.hairline}
        disabled={date > lastDate}
        onPress={() => onOpen(date)}
      >
        {finds && <Glyph icon={Search} tone="onAccent" size={16} />}
      </DayCell>
    );
  }

  return (
    <>
      <MonthGrid month={month} lastDate={lastDate} onMonthChange={setMonth} renderDay={renderDay} />
      <AppText variant="small" tone="muted">
        {t('marked', { count: inMonth.length })}
      </AppText>
      {earlier && (
        <ActionButton
          variant="secondary"
          label={t('earlierMonth', { month: formats.date(earlier.date, 'monthYear') })}
          onPress={() => setMonth(firstOfMonth(earlier.date))}
        />
      )}
    </>
  );
}
