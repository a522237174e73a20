import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { dishMealChanges } from '#core/menus/dishMeal.js';
import { languageOf } from '#core/schema/choices.js';
import { removeRow } from '#core/sync/changes.js';
import { useFormats } from '@/shared/hooks';
import { useLive, useSave } from '@/storage';

/** A dish stays ticked for as long as its meal is in the journal. */
export function useDishMeals(mealIds, rememberMeal) {
  const { t } = useTranslation('menus');
  const { locale } = useFormats();
  const save = useSave();
  const saving = useRef(new Set());
  const scanned = useLive((store) => store.records('Meal', { source: 'menuScan' }), ['Meal']);
  const mealOf = ({ index }) => scanned?.find(({ id }) => id === mealIds[index]);

  async function add(dish, eaten) {
    const changes = dishMealChanges(dish, { eaten, language: languageOf(locale) });
    if (await save(changes, { undoable: t('added', { name: dish.name }) })) rememberMeal(dish.index, changes[0].rowId);
  }

  async function toggle(dish, eaten) {
    if (saving.current.has(dish.index)) return;
    saving.current.add(dish.index);
    const meal = mealOf(dish);
    await (meal
      ? save([removeRow('Meal', meal.id)], { undoable: t('removed', { name: dish.name }) })
      : add(dish, eaten));
    saving.current.delete(dish.index);
  }

  return { mealOf, toggle };
}
