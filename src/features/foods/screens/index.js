export { CategoryScreen as FoodCategory } from './CategoryScreen';
export { FoodDetailScreen as FoodDetail } from './FoodDetailScreen';
export { FoodsScreen as Foods } from './FoodsScreen';
export { OwnFoodsScreen as OwnFoods } from './OwnFoodsScreen';
export { ToleranceMapScreen as ToleranceMap } from './ToleranceMapScreen';
