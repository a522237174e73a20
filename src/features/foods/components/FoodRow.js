import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { nameOfFood } from '#core/meals/ownFoods.js';
import { ListRow } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { RatingBadge } from './RatingBadge';

/** A listed or own food. @param {{personal: object}} props `personal` is from `usePersonalFoods`. */
export const FoodRow = memo(function FoodRow({ foodId, subtitle, personal }) {
  const { locale } = useFormats();
  const navigation = useNavigation();
  return (
    <ListRow
      title={nameOfFood(foodId, locale, personal.ownFoods)}
      subtitle={subtitle}
      trailing={<RatingBadge item={{ foodId }} personal={personal} />}
      // Pushed, so that Back leads from an ingredient to its dish.
      onPress={() => navigation.push('FoodDetail', { foodId })}
    />
  );
});
