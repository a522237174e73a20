import { useMemo, useState } from 'react';
import { ownFoodNamed } from '#core/meals/ownFoods.js';
import { foodsFor, withCompanions } from '#core/meals/suggestions.js';
import { useFormats } from '@/shared/hooks';

function eaterOf(meals, { ownFoods, read, rate }, locale) {
  function mayOffer(item) {
    const { reactions, allergens } = rate(item);
    // A "tomat" that was once left in the field is no food of its own.
    const isNeedless = item.freeText && (read(item).onlyNames || ownFoodNamed(item.freeText, ownFoods)?.archived);
    return reactions.length + allergens.length === 0 && !isNeedless;
  }
  return { meals, ownFoods, locale, mayOffer, rate };
}

/** The editor's `chips` and `companions`, from the journal as it was when the editor opened, so that no sync moves one. */
export function useFoodChips({ type, items }, meals, personal) {
  const { locale } = useFormats();
  const [eater] = useState(() => eaterOf(meals, personal, locale));
  const chips = useMemo(() => foodsFor(type, eater), [type, eater]);
  const [shown, setShown] = useState({ companions: [] });
  if (shown.type !== type || shown.items !== items) {
    const kept = shown.type === type ? shown.companions : [];
    setShown({ type, items, companions: withCompanions(kept, { type, items }, chips, eater) });
  }
  return { chips, companions: shown.companions, rate: eater.rate };
}
