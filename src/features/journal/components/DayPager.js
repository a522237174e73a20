import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { datesBetween, shiftDate } from '#core/basics/dates.js';
import { PagerPill, RoundButton } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { TOUCH_TARGET, space } from '@/shared/theme';
import { IntensityCell } from './IntensityCell';

function SevenDays({ date, lastDate, weekEnd, days, onChange }) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  return (
    <View role="group" aria-label={t('week')} style={styles.week}>
      {datesBetween(shiftDate(weekEnd, -6), weekEnd).map((other) => (
        <View key={other} style={styles.grow}>
          <IntensityCell
            date={other}
            day={days?.find((day) => day.date === other)}
            caption={`${formats.date(other, 'weekday').slice(0, 2)} ${Number(other.slice(8))}`}
            current={other === date}
            disabled={other > lastDate}
            onPick={onChange}
          />
        </View>
      ))}
    </View>
  );
}

/** The date's arrows, and the seven days up to `weekEnd` with their worst intensity. */
export function DayPager({ date, today, lastDate, weekEnd, days, onChange }) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  const go = useGo();
  const label = formats.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekdayDay' : 'medium');
  return (
    <View style={styles.pager}>
      <View style={styles.line}>
        <PagerPill
          style={styles.grow}
          label={label}
          pressLabel={t('openCalendar', { date: label })}
          previousLabel={t('previousDay')}
          nextLabel={t('nextDay')}
          onPress={() => go('Calendar', { date })}
          onPrevious={() => onChange(shiftDate(date, -1))}
          onNext={date < lastDate ? () => onChange(shiftDate(date, 1)) : undefined}
        />
        <RoundButton icon={Search} label={t('search.title')} onPress={() => go('JournalSearch')} />
      </View>
      <SevenDays {...{ date, lastDate, weekEnd, days, onChange }} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  week: { flexDirection: 'row', alignSelf: 'center', width: '100%', minWidth: 7 * TOUCH_TARGET },
  grow: { flex: 1 },
});
