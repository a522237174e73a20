import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { removeRow } from '#core/sync/changes.js';
import { dishMealChanges } from '#core/menus/dishMeal.js';
import { Callout, Section } from '@/shared/components';
import { useLive, useSave } from '@/storage';
import { DishCard } from './DishCard';

/** A dish stays ticked for as long as its meal is in the journal. */
function useDishMeals(mealIds, rememberMeal) {
  const { t } = useTranslation('menus');
  const save = useSave();
  const saving = useRef(new Set());
  const scanned = useLive((store) => store.records('Meal', { source: 'menuScan' }), ['Meal']);
  const isAdded = (index) => scanned?.some(({ id }) => id === mealIds[index]);

  async function add(dish, index) {
    const changes = dishMealChanges(dish);
    if (await save(changes, { undoable: t('added', { name: dish.name }) })) rememberMeal(index, changes[0].rowId);
  }

  async function toggle(dish, index) {
    if (saving.current.has(index)) return;
    saving.current.add(index);
    await (isAdded(index)
      ? save([removeRow('Meal', mealIds[index])], { undoable: t('removed', { name: dish.name }) })
      : add(dish, index));
    saving.current.delete(index);
  }

  return { isAdded, toggle };
}

export function RankedDishes({ result: { dishes, language }, mealIds, rememberMeal }) {
  const { t } = useTranslation('menus');
  const { isAdded, toggle } = useDishMeals(mealIds, rememberMeal);
  const verdicts = [...new Set(dishes.map((dish) => dish.verdict))];
  return (
    <>
      <Callout title={t('guidance')} text={t(verdicts.includes('safe') ? 'confirm' : 'noneSafe')} />
      {verdicts.map((verdict) => (
        <Section key={verdict} title={t(`group.${verdict}`)}>
          {dishes.map(
            (dish, index) =>
              dish.verdict === verdict && (
                <DishCard
                  key={index}
                  dish={dish}
                  menuLanguage={language}
                  added={isAdded(index)}
                  onAdd={() => toggle(dish, index)}
                />
              ),
          )}
        </Section>
      ))}
    </>
  );
}
