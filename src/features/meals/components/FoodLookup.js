import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { searchFoods } from '#core/foods/index.js';
import { nameOfFood, ownFoodsMatching } from '#core/meals/ownFoods.js';
import { RatingBadge } from '@/features/foods';
import { Field, ListRow } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { usePersonalFoods } from '@/storage';

const RESULTS = 6;

/** Picks one food by its name: a listed one, or one of `ownFoods`. */
export function FoodLookup({ ownFoods = [], onPick, ...field }) {
  const { t } = useTranslation('meals');
  const { locale } = useFormats();
  const personal = usePersonalFoods();
  const [typed, setTyped] = useState('');
  const foodIds = [
    ...ownFoodsMatching(typed, ownFoods).map(({ ownId }) => ownId),
    ...searchFoods(typed.trim(), { locale, limit: RESULTS }).map(({ id }) => id),
  ];
  const hint = typed.trim() && foodIds.length === 0 && t('merge.none');
  return (
    <View>
      <Field
        autoCorrect={false}
        autoCapitalize="none"
        value={typed}
        hint={hint}
        onChangeText={setTyped}
        onSubmitEditing={() => typed.trim() && foodIds.length > 0 && onPick(foodIds[0])}
        {...field}
      />
      {foodIds.map((id) => (
        <ListRow
          flush
          key={id}
          title={nameOfFood(id, locale, ownFoods)}
          trailing={personal ? <RatingBadge item={{ foodId: id }} personal={personal} /> : null}
          onPress={() => onPick(id)}
        />
      ))}
    </View>
  );
}
