import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { datesBetween, firstOfMonth, lastOfMonth, shiftDate } from '#core/basics/dates.js';
import { weekStartOf } from '#core/wording/format.js';
import { useFormats } from '../hooks';
import { space } from '../theme';
import { AppText } from './AppText';
import { PagerPill } from './PagerPill';

/**
 * A month in the device's weeks, with its pager.
 * @param {object} props
 * @param {string} props.month The month's first date.
 * @param {string} props.lastDate The pager stops at this date's month.
 * @param {(date: string) => import('react').ReactNode} props.renderDay Usually a DayCell.
 */
export function MonthGrid({ month, lastDate, onMonthChange, renderDay }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const nextMonth = shiftDate(lastOfMonth(month), 1);
  const dates = datesBetween(weekStartOf(month), lastOfMonth(month));
  return (
    <View style={styles.month}>
      <PagerPill
        label={formats.date(month, 'monthYear')}
        previousLabel={t('previousMonth')}
        nextLabel={t('nextMonth')}
        onPrevious={() => onMonthChange(firstOfMonth(shiftDate(month, -1)))}
        onNext={nextMonth <= lastDate ? () => onMonthChange(nextMonth) : undefined}
      />
      <View style={styles.grid}>
        {dates.slice(0, 7).map((date) => (
          <AppText
            key={`weekday-${date}`}
            aria-hidden
            maxFontSizeMultiplier={1.5}
            variant="caption"
            tone="muted"
            centered
            style={styles.cell}
          >
            {formats.date(date, 'weekday').slice(0, 2)}
          </AppText>
        ))}
        {dates.map((date) => (
          <View key={date} style={styles.cell}>
            {date >= month && renderDay(date)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { gap: space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  cell: { width: '14.28%' },
});
