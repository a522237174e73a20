import Beef from 'lucide-react-native/icons/beef';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Carrot from 'lucide-react-native/icons/carrot';
import Cherry from 'lucide-react-native/icons/cherry';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Droplet from 'lucide-react-native/icons/droplet';
import Fish from 'lucide-react-native/icons/fish';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import Soup from 'lucide-react-native/icons/soup';
import Wheat from 'lucide-react-native/icons/wheat';
import Wine from 'lucide-react-native/icons/wine';
import { useTranslation } from 'react-i18next';
import { FOOD_CATEGORIES } from '#core/foods/index.js';
import { categoryName } from '#core/foods/wording.js';
import { ListRow, RowGroup, Section } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';

const ICONS = {
  vegetables: Carrot,
  fruit: Cherry,
  grains: Wheat,
  meat: Beef,
  fish: Fish,
  dairy: Milk,
  nuts: Nut,
  seasonings: Leaf,
  sauces: Droplet,
  sweets: CakeSlice,
  drinks: CupSoda,
  alcohol: Wine,
  dishes: Soup,
};

export function CategoryList() {
  const { t } = useTranslation('foods');
  const { locale } = useFormats();
  const go = useGo();
  return (
    <Section title={t('browse')}>
      <RowGroup>
        {FOOD_CATEGORIES.map((category) => (
          <ListRow
            key={category}
            icon={ICONS[category]}
            tone="muted"
            title={categoryName(category, locale)}
            onPress={() => go('FoodCategory', { category })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
