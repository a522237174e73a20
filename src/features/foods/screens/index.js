export { CategoryScreen } from './CategoryScreen';
export { FoodDetailScreen } from './FoodDetailScreen';
export { FoodsScreen } from './FoodsScreen';
export { OwnFoodsScreen } from './OwnFoodsScreen';
export { ToleranceMapScreen } from './ToleranceMapScreen';
