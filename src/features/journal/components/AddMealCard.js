import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Glyph, Tap } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { corners, space, themedStyles } from '@/shared/theme';

export const AddMealCard = memo(function AddMealCard({ date }) {
  const { t } = useTranslation('journal');
  const go = useGo();
  const styles = useStyles();
  return (
    <Tap label={t('meal.add')} style={styles.card} onPress={() => go('MealEditor', { date })}>
      <View style={styles.disc}>
        <Glyph icon={Plus} tone="primary" size={24} />
      </View>
      <View style={styles.words}>
        <AppText variant="heading" tone="onAccent">
          {t('meal.add')}
        </AppText>
        <AppText variant="small" tone="onAccent">
          {t('meal.addHint')}
        </AppText>
      </View>
    </Tap>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: space.md,
    borderRadius: corners.lg,
    backgroundColor: colors.primary,
  },
  disc: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onAccent,
  },
  words: { flex: 1 },
}));
