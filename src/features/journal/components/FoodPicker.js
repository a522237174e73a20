import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { itemKey, itemName } from '#core/foods/index.js';
import { familiarFoods, foodsMatching, itemsFromNames, splitTypedFoods } from '#core/journal/typedFoods.js';
import { RatingBadge } from '@/features/foods';
import { ChoiceChip, Cluster, Field, Glyph, Labelled, ListRow, Tag } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { foodList } from './RepeatMealRow';

const FAMILIAR_FOODS = 14;

/** The search field and what fits it. Adding keeps the keyboard open for the next food. */
export function FoodSearch({ typed, error, foodUse, onType, onAdd }) {
  const { t } = useTranslation('journal');
  const { locale } = useFormats();
  const input = useRef(null);
  const names = splitTypedFoods(typed);
  const asTyped = itemsFromNames(names, locale);
  const matches = names.length > 0 ? foodsMatching(names.at(-1), foodUse, locale) : [];
  const several = asTyped.length > 1;
  const offersAsTyped =
    names.length > 0 &&
    !error &&
    Boolean(several || asTyped[0].amount || !matches.some((match) => itemKey(match) === itemKey(asTyped[0])));

  function add(items) {
    if (error) return;
    onAdd(items);
    input.current?.focus();
  }

  const asTypedRow = offersAsTyped && (
    <ListRow
      flush
      leading={<Glyph icon={Plus} tone="meals" />}
      trailing={null}
      onPress={() => add(asTyped)}
      title={several ? t('meal.addSeveral', { count: asTyped.length }) : t('meal.addTyped', { name: names[0] })}
      subtitle={several || asTyped[0].foodId ? foodList(asTyped, locale) : t('meal.typedIsUnrated')}
    />
  );

  return (
    <View>
      <Field
        ref={input}
        hideLabel
        label={t('meal.search')}
        placeholder={t('meal.searchExample')}
        value={typed}
        error={error}
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={onType}
        onSubmitEditing={() => names.length > 0 && add(asTyped)}
      />
      {several && asTypedRow}
      {matches.map((match) => (
        <ListRow
          flush
          key={itemKey(match)}
          title={itemName(match, locale)}
          trailing={<RatingBadge foodId={match.foodId} />}
          onPress={() => add([...itemsFromNames(names.slice(0, -1), locale), match])}
        />
      ))}
      {!several && asTypedRow}
    </View>
  );
}

/** Frequent and recent foods. They keep their places when ticked, so that nothing moves under the thumb. */
export function FamiliarFoods({ foodUse, items, onAdd, onRemove }) {
  const { t } = useTranslation('journal');
  const { locale } = useFormats();
  if (foodUse.length === 0) return null;
  return (
    <Labelled label={t('meal.familiar')}>
      <Cluster role="group" aria-label={t('meal.familiar')}>
        {familiarFoods(foodUse, FAMILIAR_FOODS).map((food) => {
          const chosen = items.find((item) => itemKey(item) === itemKey(food));
          return (
            <ChoiceChip
              key={itemKey(food)}
              tone="meals"
              label={itemName(food, locale)}
              selected={Boolean(chosen)}
              onPress={() => (chosen ? onRemove(chosen) : onAdd([food]))}
            >
              {!food.foodId && <Tag tone={chosen ? 'onAccent' : 'unrated'} label={t('terms:rating.unrated')} />}
            </ChoiceChip>
          );
        })}
      </Cluster>
    </Labelled>
  );
}
