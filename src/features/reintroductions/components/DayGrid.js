import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, DayCell } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { TOUCH_TARGET, space, useColors } from '@/shared/theme';
import { useTrialText } from '../hooks/useTrialText';

/** One square a day, holding its reaction once it is checked in. */
export function DayGrid({ days, shownIndex, onShow }) {
  const { t } = useTranslation('reintroductions');
  const formats = useFormats();
  const { intensity, raised } = useColors();
  const text = useTrialText();
  return (
    <View role="group" aria-label={t('grid')} style={styles.grid}>
      {days.map(({ index, date, check, state }) => (
        <View key={index} style={styles.day}>
          <DayCell
            label={`${t('day', { number: index + 1 })}, ${formats.date(date, 'weekdayDay')}: ${check ? text.answers(check) : t(`state.${state}`)}`}
            caption={formats.date(date, 'weekday')}
            fill={check ? intensity[check.reaction ?? 0] : state === 'ahead' && raised}
            current={index === shownIndex}
            disabled={state === 'ahead'}
            onPress={() => onShow(index)}
          >
            {check && (
              <AppText variant="figure" tone="onIntensity" maxFontSizeMultiplier={1.5}>
                {check.reaction ?? 0}
              </AppText>
            )}
          </DayCell>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm },
  day: { width: '14.28%', minWidth: TOUCH_TARGET },
});
