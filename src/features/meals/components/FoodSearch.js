import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { foodName, itemKey, itemName } from '#core/foods/index.js';
import { foodUseIn } from '#core/journal/foodUse.js';
import { foodsMatching, itemsFromNames } from '#core/journal/typedFoods.js';
import { RatingBadge, useWarmReader } from '@/features/foods';
import { Field, Glyph, ListRow } from '@/shared/components';
import { useFormats } from '@/shared/hooks';

/** The row that takes the field's text as it stands, and says what was understood of it. */
function AsTypedRow({ text, items, personal, onPress }) {
  const { t } = useTranslation('meals');
  const { locale } = useFormats();
  const several = items.length > 1;
  const understood = several
    ? items.map((item) => itemName(item, locale))
    : personal.read(items[0]).foodIds.map((id) => foodName(id, locale));
  return (
    <ListRow
      flush
      leading={<Glyph icon={Plus} tone="meals" />}
      trailing={
        !several && personal.rate(items[0]).warns ? (
          <RatingBadge aboutToEat item={items[0]} personal={personal} />
        ) : null
      }
      onPress={onPress}
      title={several ? t('addSeveral', { count: items.length }) : t('addTyped', { name: text })}
      subtitle={understood.join(', ') || t('typedIsUnrated')}
    />
  );
}

/**
 * The search field and what fits it. Adding keeps the keyboard open for the next food.
 * @param {{meals?: object[]}} props What was eaten in `meals` is found first.
 */
export function FoodSearch({ plate, meals, personal }) {
  const { t } = useTranslation('meals');
  const { locale } = useFormats();
  const input = useRef(null);
  useWarmReader();
  const { own, ownFoods } = personal;
  const foodUse = useMemo(() => foodUseIn(meals ?? [], ownFoods), [meals, ownFoods]);
  const { names } = plate;
  const asTyped = itemsFromNames(names, locale, own);
  const matches = plate.isTyping ? foodsMatching(names.at(-1), foodUse, locale, own) : [];
  const several = asTyped.length > 1;
  const offersAsTyped =
    plate.isTyping &&
    !plate.error &&
    Boolean(several || asTyped[0].amount || !matches.some((match) => itemKey(match) === itemKey(asTyped[0])));
  // Words that are understood whole are meant as they stand, and not as the start of another name.
  const leads = several || (offersAsTyped && personal.read(asTyped[0]).complete);

  function add(items) {
    if (plate.error) return;
    plate.add(items);
    input.current?.focus();
  }

  const asTypedRow = offersAsTyped && (
    <AsTypedRow text={names[0]} items={asTyped} personal={personal} onPress={() => add(asTyped)} />
  );
  return (
    <View>
      <Field
        ref={input}
        hideLabel
        label={t('search')}
        placeholder={t('searchExample')}
        value={plate.typed}
        error={plate.error}
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={plate.type}
        onSubmitEditing={() => plate.isTyping && add(asTyped)}
      />
      {leads && asTypedRow}
      {matches.map((match) => (
        <ListRow
          flush
          key={itemKey(match)}
          title={itemName(match, locale)}
          subtitle={match.guessed && t('guessed')}
          trailing={<RatingBadge item={match} personal={personal} />}
          onPress={() => add([...itemsFromNames(names.slice(0, -1), locale, own), match])}
        />
      ))}
      {!leads && asTypedRow}
    </View>
  );
}
