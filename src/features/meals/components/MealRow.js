import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClockText } from '@/features/entries';
import { AppText, Tap } from '@/shared/components';
import { corners, space, textWidth } from '@/shared/theme';
import { AvoidMark, FoodLine } from './FoodLine';

/** A meal on two lines. An offer and the meal that it becomes are both drawn by this, so they show the same. */
export function MealRow({ title, meal, rate, leading, style, ...tap }) {
  const { t } = useTranslation('terms');
  const clockText = useClockText();
  const { items, time, approximate, freshness, note } = meal;
  return (
    <Tap style={[styles.row, style]} {...tap}>
      <View style={styles.heading}>
        <View style={styles.title}>
          {leading}
          <AppText variant="label">{title}</AppText>
          <AvoidMark items={items} rate={rate} />
        </View>
        <AppText variant={approximate ? 'small' : 'figure'} tone="muted">
          {clockText(time, approximate)}
        </AppText>
      </View>
      <FoodLine items={items} rate={rate}>
        {freshness ? <AppText variant="small" tone="meals">{` · ${t(`freshness.${freshness}`)}`}</AppText> : null}
      </FoodLine>
      {note ? (
        <AppText variant="small" tone="muted" numberOfLines={2} style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(130), flexDirection: 'row', alignItems: 'center', gap: 6 },
  note: { fontStyle: 'italic' },
});
