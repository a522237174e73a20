import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { datesBetween, shiftDate } from '#core/basics/dates.js';
import { Section } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { TOUCH_TARGET, space } from '@/shared/theme';
import { IntensityCell } from './IntensityCell';

/** The seven days up to `weekEnd`, with their worst intensity. */
export const SevenDays = memo(function SevenDays({ date, lastDate, weekEnd, days, onChange }) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  return (
    <Section title={t('week')} style={styles.section}>
      <View role="group" aria-label={t('week')} style={styles.week}>
        {datesBetween(shiftDate(weekEnd, -6), weekEnd).map((other) => (
          <View key={other} style={styles.grow}>
            <IntensityCell
              date={other}
              days={days}
              caption={`${formats.date(other, 'weekday').slice(0, 2)} ${Number(other.slice(8))}`}
              current={other === date}
              disabled={other > lastDate}
              onPick={onChange}
            />
          </View>
        ))}
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  section: { marginTop: space.md, marginBottom: space.md },
  week: { flexDirection: 'row', alignSelf: 'center', width: '100%', minWidth: 7 * TOUCH_TARGET },
  grow: { flex: 1 },
});
