import { useGo } from '@/shared/hooks';

/** Gives what a tap on a finding does: it opens the food's or the factor's page on the same range, if there is one. */
export function useOpenSubject(range) {
  const go = useGo();
  return ({ food, factor }) => {
    if (factor) return () => go('FactorDetail', { factorId: factor.id, ...range });
    const foodId = food?.foodId ?? food?.ownId;
    return foodId ? () => go('FoodDetail', { foodId, ...range }) : undefined;
  };
}
