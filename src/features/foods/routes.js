import Apple from 'lucide-react-native/icons/apple';

const load = () => import('./screens');

export const routes = [
  { name: 'Foods', path: 'foods', kind: 'tab', icon: Apple, load: async () => (await load()).FoodsScreen },
  { name: 'FoodCategory', path: 'foods/:category', kind: 'page', load: async () => (await load()).CategoryScreen },
  { name: 'FoodDetail', path: 'food/:foodId', kind: 'page', load: async () => (await load()).FoodDetailScreen },
  { name: 'OwnFoods', path: 'own-foods', kind: 'page', load: async () => (await load()).OwnFoodsScreen },
  { name: 'ToleranceMap', path: 'tolerances', kind: 'page', load: async () => (await load()).ToleranceMapScreen },
];
