import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { exactFood, matchedAlias } from '#core/foods/index.js';
import { ownFoodNamed, ownFoodsMatching } from '#core/meals/ownFoods.js';
import { ActionButton, EmptyNote, RowGroup } from '@/shared/components';
import { useFormats, useGo, useToday } from '@/shared/hooks';
import { useRecords } from '@/storage';
import { FoodRow } from './FoodRow';

export function SearchResults({ query, foods }) {
  const { t } = useTranslation('foods');
  const { locale } = useFormats();
  const go = useGo();
  const date = useToday();
  const ownFoods = ownFoodsMatching(query, useRecords('OwnFood') ?? []);
  const isFound = ownFoods.length + foods.length > 0;

  const addAsTyped = (
    <ActionButton
      compact
      variant={isFound ? 'dashed' : 'primary'}
      icon={Plus}
      label={t('search.addAsTyped', { query })}
      onPress={() => go('MealEditor', { date, food: query })}
    />
  );
  if (!isFound) {
    return (
      <EmptyNote icon={SearchX} title={t('search.none')} text={t('search.noneHint')}>
        {addAsTyped}
      </EmptyNote>
    );
  }
  return (
    <>
      <RowGroup role="group" aria-label={t('search.results')}>
        {ownFoods.map(({ ownId, name }) => (
          <FoodRow key={ownId} foodId={ownId} name={name} subtitle={t('meals:own.kind')} />
        ))}
        {foods.map((food) => (
          <FoodRow key={food.id} foodId={food.id} subtitle={matchedAlias(food, query, locale)} />
        ))}
      </RowGroup>
      {!exactFood(query, locale) && !ownFoodNamed(query, ownFoods) && addAsTyped}
    </>
  );
}
