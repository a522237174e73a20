import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { itemName, sortedByName } from '#core/foods/index.js';
import { unmerged } from '#core/meals/ownFoods.js';
import { ActionButton, EmptyNote, Page, RowGroup, Section, Spinner } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { usePersonalFoods } from '@/storage';
import { FoodRow } from '../components/FoodRow';

function OwnFoodRows({ foods, personal }) {
  const { locale } = useFormats();
  return (
    <RowGroup>
      {sortedByName(foods, ({ name }) => name).map(({ ownId, ingredients }) => (
        <FoodRow
          key={ownId}
          foodId={ownId}
          personal={personal}
          subtitle={ingredients?.map((item) => itemName(item, locale)).join(', ')}
        />
      ))}
    </RowGroup>
  );
}

export function OwnFoodsScreen() {
  const { t } = useTranslation('meals');
  const go = useGo();
  const personal = usePersonalFoods();
  if (!personal) return <Spinner />;
  const [offered, archived] = [false, true].map((state) =>
    unmerged(personal.ownFoods).filter((food) => Boolean(food.archived) === state),
  );
  return (
    <Page back title={t('own.title')}>
      {offered.length > 0 ? (
        <OwnFoodRows personal={personal} foods={offered} />
      ) : (
        <EmptyNote icon={CookingPot} title={t('own.empty')} text={t('own.emptyHint')} />
      )}
      <ActionButton variant="dashed" icon={Plus} label={t('own.add')} onPress={() => go('OwnFoodEditor')} />
      {archived.length > 0 && (
        <Section title={t('own.archived')}>
          <OwnFoodRows personal={personal} foods={archived} />
        </Section>
      )}
    </Page>
  );
}
