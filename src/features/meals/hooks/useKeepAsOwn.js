import { foodsOf } from '#core/meals/habits.js';
import { useGo } from '@/shared/hooks';
import { useStore } from '@/storage';

/** Where a new own food's first name, ingredients and meal type wait for its editor. A link is no place for a meal. */
export const OWN_FOOD_START = 'ownFoodStart';

/** `keep({name, items, mealType})` opens the editor of a new own food with these filled in. */
export function useKeepAsOwn() {
  const store = useStore();
  const go = useGo();
  return async (start) => {
    // On a full device the editor opens empty, and its Save names the failure.
    const isKept = await store.local.set(OWN_FOOD_START, { ...start, items: foodsOf(start) }).then(
      () => true,
      () => false,
    );
    go('OwnFoodEditor', isKept ? { from: 'meal' } : {});
  };
}
