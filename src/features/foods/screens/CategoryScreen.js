import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';
import { FOODS, FOOD_CATEGORIES, foodName, sortedByName } from '#core/foods/index.js';
import { categoryName } from '#core/foods/wording.js';
import { RATINGS } from '#core/schema/choices.js';
import { Page, Spinner } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { themedStyles } from '@/shared/theme';
import { usePersonalFoods } from '@/storage';
import { FoodRow } from '../components/FoodRow';
import { NotOnList } from '../components/NotOnList';

const ROWS_IN_VIEW = 14;
// In screens of rows. Those out of sight are drawn once the list moves.
const WINDOW = { atRest: 1.2, scrolled: 11 };

/** People browse to find what they can eat, so that comes first, and what an allergy or a reaction reaches comes last. */
function bestFirst(category, locale, rate) {
  const inCategory = FOODS.filter((food) => food.category === category);
  const groups = new Map([...RATINGS, 'unrated', 'warned'].map((name) => [name, []]));
  for (const food of sortedByName(inCategory, ({ id }) => foodName(id, locale))) {
    const { rating, allergens, reactions } = rate({ foodId: food.id });
    groups.get(allergens.length + reactions.length > 0 ? 'warned' : rating).push(food);
  }
  return [...groups.values()].flat();
}

export function CategoryScreen({ route: { params: { category } = {} } }) {
  const { locale } = useFormats();
  const styles = useStyles();
  const [drawn, setDrawn] = useState(WINDOW.atRest);
  const personal = usePersonalFoods();
  const foods = useMemo(() => personal && bestFirst(category, locale, personal.rate), [category, locale, personal]);

  if (!FOOD_CATEGORIES.includes(category)) return <NotOnList />;
  return (
    <Page back scroll={false} title={categoryName(category, locale)}>
      <FlatList
        data={foods}
        renderItem={({ item }) => <FoodRow foodId={item.id} personal={personal} />}
        ListEmptyComponent={Spinner}
        initialNumToRender={ROWS_IN_VIEW}
        windowSize={drawn}
        onScroll={() => setDrawn(WINDOW.scrolled)}
        ItemSeparatorComponent={Separator}
        style={styles.list}
      />
    </Page>
  );
}

const Separator = () => <Divider />;

const useStyles = themedStyles(({ boxes }) => ({ list: boxes.card }));
