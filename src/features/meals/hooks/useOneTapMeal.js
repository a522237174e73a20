import { useTranslation } from 'react-i18next';
import { mealChanges } from '#core/meals/mealChanges.js';
import { withRecipes } from '#core/meals/ownFoods.js';
import { useOtherDayText } from '@/features/entries';
import { useSave } from '@/storage';

/** `log(offer)` stores an offer at its `when`, with Undo, and resolves to the meal's id if it was saved. */
export function useOneTapMeal(date, ownFoods) {
  const { t } = useTranslation('entries');
  const save = useSave();
  const otherDayText = useOtherDayText(date);
  return async ({ type, items, freshness, when }) => {
    const name = t(`terms:mealType.${type}`);
    const changes = mealChanges(date, { type, freshness, items: withRecipes(items, ownFoods), ...when });
    const saved = await save(changes, { undoable: otherDayText(name, when) ?? t('added', { name }) });
    return saved ? changes[0].rowId : null;
  };
}
