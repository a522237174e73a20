import { useNavigation } from '@react-navigation/native';
import { foodName } from '#core/foods/index.js';
import { ListRow } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { RatingBadge } from './RatingBadge';

/** @param {{name?: string}} props An own food brings its `name`. */
export function FoodRow({ foodId, name, subtitle }) {
  const { locale } = useFormats();
  const navigation = useNavigation();
  return (
    <ListRow
      title={name ?? foodName(foodId, locale)}
      subtitle={subtitle}
      trailing={<RatingBadge foodId={foodId} />}
      // Pushed, so that Back leads from an ingredient to its dish.
      onPress={() => navigation.push('FoodDetail', { foodId })}
    />
  );
}
