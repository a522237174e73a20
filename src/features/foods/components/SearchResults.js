import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { foodName, matchedAlias } from '#core/foods/index.js';
import { ActionButton, EmptyNote, ListRow, RowGroup, Tag } from '@/shared/components';
import { useFormats, useGo, useToday } from '@/shared/hooks';
import { FoodRow } from './FoodRow';
import { RatingBadge } from './RatingBadge';

/** The typed text with a rating of its own, above the foods that it holds or may mean. */
function TypedText({ query, reading: { foods, foodIds, unread, complete }, personal }) {
  const { t } = useTranslation('foods');
  const { locale } = useFormats();
  const title = t('search.typed', { query });
  if (foods.every(({ guessed }) => guessed)) {
    const unrated = <Tag tone="unrated" label={t('terms:rating.unrated')} />;
    return <ListRow title={title} subtitle={t('search.notListed')} trailing={unrated} />;
  }
  const sureIds = foodIds.filter((id) => foods.some(({ foodId, guessed }) => foodId === id && !guessed));
  const unsure = [...unread, ...foods.filter(({ guessed }) => guessed)].map(({ text }) => text);
  const sentences = [
    t('search.holds', { foods: sureIds.map((id) => foodName(id, locale)).join(', ') }),
    unsure.length > 0 && t('meals:reading.unread', { words: [...new Set(unsure)].join(', ') }),
    unsure.length === 0 && !complete && t('meals:reading.partly'),
  ];
  return (
    <ListRow
      title={title}
      subtitle={sentences.filter(Boolean).join(' ')}
      trailing={<RatingBadge item={{ freeText: query }} personal={personal} />}
    />
  );
}

/** @param {{found: object}} props `found` is from `lookUpFood`. */
export const SearchResults = memo(function SearchResults({ query, found, personal }) {
  const { t } = useTranslation('foods');
  const { locale } = useFormats();
  const go = useGo();
  const date = useToday();
  const { ownFoods, matches, reading, isName } = found;
  const isFound = ownFoods.length + matches.length > 0;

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
      {reading && (
        <RowGroup role="group" aria-label={t('search.asTyped')}>
          <TypedText {...{ query, reading, personal }} />
        </RowGroup>
      )}
      <RowGroup role="group" aria-label={t('search.results')}>
        {ownFoods.map(({ ownId }) => (
          <FoodRow key={ownId} foodId={ownId} personal={personal} subtitle={t('meals:own.kind')} />
        ))}
        {matches.map(({ food, guessed }) => (
          <FoodRow
            key={food.id}
            foodId={food.id}
            personal={personal}
            subtitle={guessed ? t('meals:guessed') : matchedAlias(food, query, locale)}
          />
        ))}
      </RowGroup>
      {!isName && addAsTyped}
    </>
  );
});
