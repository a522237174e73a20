import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';
import { FOODS, FOOD_CATEGORIES, effectiveRating, foodName, sortedByName } from '#core/foods/index.js';
import { categoryName } from '#core/foods/wording.js';
import { RATINGS } from '#core/schema/choices.js';
import { Page } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { themedStyles } from '@/shared/theme';
import { FoodRow } from '../components/FoodRow';
import { NotOnList } from '../components/NotOnList';
import { useVerdicts } from '../hooks/useTolerances';

const ROWS_IN_VIEW = 16;

const renderFood = ({ item }) => <FoodRow foodId={item.id} />;

export function CategoryScreen({ route: { params: { category } = {} } }) {
  const { locale } = useFormats();
  const styles = useStyles();
  const verdicts = useVerdicts();
  const foods = useMemo(() => {
    const inCategory = FOODS.filter((food) => food.category === category);
    const byName = sortedByName(inCategory, ({ id }) => foodName(id, locale));
    // People browse to find what they can eat, so that comes first.
    return [...RATINGS, 'unrated'].flatMap((rating) =>
      byName.filter(({ id }) => effectiveRating(id, verdicts).rating === rating),
    );
  }, [category, locale, verdicts]);

  if (!FOOD_CATEGORIES.includes(category)) return <NotOnList />;
  return (
    <Page back scroll={false} title={categoryName(category, locale)}>
      <FlatList
        data={foods}
        renderItem={renderFood}
        initialNumToRender={ROWS_IN_VIEW}
        ItemSeparatorComponent={Separator}
        style={styles.list}
      />
    </Page>
  );
}

const Separator = () => <Divider />;

const useStyles = themedStyles(({ boxes }) => ({ list: boxes.card }));
