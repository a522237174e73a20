import { nameOfFood } from '#core/meals/ownFoods.js';
import { useFormats } from '@/shared/hooks';
import { useRecords } from '@/storage';

/** The function from the id of a listed or own food to its name. */
export function useFoodName() {
  const { locale } = useFormats();
  const ownFoods = useRecords('OwnFood');
  return (foodId) => nameOfFood(foodId, locale, ownFoods);
}
