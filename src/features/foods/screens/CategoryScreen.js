import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';
import { FOODS, FOOD_CATEGORIES, sortedByName } from '#core/foods/index.js';
import { categoryName } from '#core/foods/wording.js';
import { Page } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { themedStyles } from '@/shared/theme';
import { FoodRow } from '../components/FoodRow';
import { NotOnList } from '../components/NotOnList';

const ROWS_IN_VIEW = 16;

const renderFood = ({ item }) => <FoodRow foodId={item.id} />;

export function CategoryScreen({ route: { params: { category } = {} } }) {
  const { locale } = useFormats();
  const styles = useStyles();
  const foods = useMemo(() => {
    const inCategory = FOODS.filter((food) => food.category === category);
    return sortedByName(inCategory, ({ id }) => id, locale);
  }, [category, locale]);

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
