import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { foodsIn, itemKey, itemName } from '#core/foods/index.js';
import { familiarFoods } from '#core/journal/foodUse.js';
import { foodsMatching, itemsFromNames, splitTypedFoods } from '#core/journal/typedFoods.js';
import { RatingBadge, useWarmReader } from '@/features/foods';
import { ChoiceChip, Cluster, Field, Glyph, Labelled, ListRow, Tag } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { foodList } from './RepeatMealRow';

const FAMILIAR_FOODS = 14;

/** The search field and what fits it. Adding keeps the keyboard open for the next food. */
export function FoodSearch({ typed, error, foodUse, onType, onAdd }) {
  const { t } = useTranslation('journal');
  const { locale } = useFormats();
  const input = useRef(null);
  useWarmReader();
  const names = splitTypedFoods(typed);
  const asTyped = itemsFromNames(names, locale);
  const matches = names.length > 0 ? foodsMatching(names.at(-1), foodUse, locale) : [];
  const several = asTyped.length > 1;
  const understood = several || asTyped[0]?.foodId ? asTyped : foodsIn(names[0], locale).map((foodId) => ({ foodId }));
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
      subtitle={understood.length > 0 ? foodList(understood, locale) : t('meal.typedIsUnrated')}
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
          trailing={<RatingBadge foodId={match.foodId} freeText={match.freeText} />}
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
  const familiar = useMemo(() => familiarFoods(foodUse, FAMILIAR_FOODS), [foodUse]);
  const unread = useMemo(
    () => familiar.filter(({ foodId, freeText }) => !foodId && foodsIn(freeText, locale).length === 0),
    [familiar, locale],
  );
  if (foodUse.length === 0) return null;
  return (
    <Labelled label={t('meal.familiar')}>
      <Cluster role="group" aria-label={t('meal.familiar')}>
        {familiar.map((food) => {
          const chosen = items.find((item) => itemKey(item) === itemKey(food));
          return (
            <ChoiceChip
              key={itemKey(food)}
              tone="meals"
              label={itemName(food, locale)}
              selected={Boolean(chosen)}
              onPress={() => (chosen ? onRemove(chosen) : onAdd([food]))}
            >
              {unread.includes(food) && (
                <Tag tone={chosen ? 'onAccent' : 'unrated'} label={t('terms:rating.unrated')} />
              )}
            </ChoiceChip>
          );
        })}
      </Cluster>
    </Labelled>
  );
}
