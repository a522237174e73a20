import Apple from 'lucide-react-native/icons/apple';

export const routes = [
  { name: 'Foods', path: 'foods', kind: 'tab', icon: Apple },
  { name: 'FoodCategory', path: 'foods/:category', kind: 'page' },
  { name: 'FoodDetail', path: 'food/:foodId', kind: 'page' },
  { name: 'OwnFoods', path: 'own-foods', kind: 'page' },
  { name: 'ToleranceMap', path: 'tolerances', kind: 'page' },
];
