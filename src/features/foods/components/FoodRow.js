import { useNavigation } from '@react-navigation/native';
import { foodName } from '#core/foods/index.js';
import { ListRow } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { RatingBadge } from './RatingBadge';

export function FoodRow({ foodId, subtitle }) {
  const { locale } = useFormats();
  const navigation = useNavigation();
  return (
    <ListRow
      title={foodName(foodId, locale)}
      subtitle={subtitle}
      trailing={<RatingBadge foodId={foodId} />}
      // Pushed, so that Back leads from an ingredient to its dish.
      onPress={() => navigation.push('FoodDetail', { foodId })}
    />
  );
}
