import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { exactFood, matchedAlias } from '#core/foods/index.js';
import { ActionButton, EmptyNote, RowGroup } from '@/shared/components';
import { useFormats, useGo, useToday } from '@/shared/hooks';
import { FoodRow } from './FoodRow';

export function SearchResults({ query, foods }) {
  const { t } = useTranslation('foods');
  const { locale } = useFormats();
  const go = useGo();
  const date = useToday();

  const addAsTyped = (
    <ActionButton
      compact
      variant={foods.length > 0 ? 'dashed' : 'primary'}
      icon={Plus}
      label={t('search.addAsTyped', { query })}
      onPress={() => go('MealEditor', { date, food: query })}
    />
  );
  if (foods.length === 0) {
    return (
      <EmptyNote icon={SearchX} title={t('search.none')} text={t('search.noneHint')}>
        {addAsTyped}
      </EmptyNote>
    );
  }
  return (
    <>
      <RowGroup role="group" aria-label={t('search.results')}>
        {foods.map((food) => (
          <FoodRow key={food.id} foodId={food.id} subtitle={matchedAlias(food, query, locale)} />
        ))}
      </RowGroup>
      {!exactFood(query, locale) && addAsTyped}
    </>
  );
}
