import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shiftDate } from '#core/basics/dates.js';
import { PagerPill, RoundButton } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { space } from '@/shared/theme';

/** The ways to another day: the arrows, the calendar and the search. */
export function DayPager({ date, today, lastDate, onChange }) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  const go = useGo();
  const label = formats.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekdayDay' : 'medium');
  return (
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
      <RoundButton icon={Search} label={t('search:title')} onPress={() => go('JournalSearch')} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
});
