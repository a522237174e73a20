import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mergeChanges } from '#core/meals/ownFoodChanges.js';
import { ownFoodById, ownFoodsInUse } from '#core/meals/ownFoods.js';
import { ClosedEditor, ConfirmDialog, SheetPage } from '@/shared/components';
import { usePersonalFoods, useRecords, useSave, useStore } from '@/storage';
import { readItemsNaming } from '@/storage/queries/meals';
import { FoodLookup } from '../components/FoodLookup';
import { useFoodName } from '../hooks/useFoodName';

export function MergeSheet({ navigation, route: { params: { ownId } = {} } }) {
  const { t } = useTranslation('meals');
  const store = useStore();
  const save = useSave();
  const nameOf = useFoodName();
  const personal = usePersonalFoods();
  const reintroductions = useRecords('Reintroduction');
  const [targetId, setTargetId] = useState(null);
  if (!personal || !reintroductions) return null;
  const food = ownFoodById(ownId, personal.ownFoods);
  if (!food) return <ClosedEditor title={t('merge.title')} reason="entryGone" />;

  const others = ownFoodsInUse(personal.ownFoods).filter((other) => other !== food);
  const names = { name: food.name, target: targetId && nameOf(targetId) };

  async function merge() {
    setTargetId(null);
    const eaten = await readItemsNaming(store, ownId, personal);
    const changes = mergeChanges(food, targetId, { ...personal, reintroductions }, eaten);
    if (await save(changes, { undoable: t('merge.done', names) })) navigation.goBack();
  }

  return (
    <SheetPage tall title={t('merge.title')} subtitle={food.name}>
      <FoodLookup label={t('merge.search')} ownFoods={others} onPick={setTargetId} />
      <ConfirmDialog
        visible={targetId !== null}
        title={t('merge.confirm', names)}
        text={t('merge.effect')}
        confirmLabel={t('merge.action')}
        onConfirm={merge}
        onCancel={() => setTargetId(null)}
      />
    </SheetPage>
  );
}
