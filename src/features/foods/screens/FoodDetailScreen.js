import { useTranslation } from 'react-i18next';
import { effectiveRating, foodById, foodName, partsOf } from '#core/foods/index.js';
import { categoryName } from '#core/foods/wording.js';
import { idAfterMerges, isOwnId, ownFoodById } from '#core/meals/ownFoods.js';
import { FoodHistory } from '@/features/insights';
import { AppText, Cluster, Page, RowGroup, Section, Spinner } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { useRecords } from '@/storage';
import { FoodActions } from '../components/FoodActions';
import { FoodRow } from '../components/FoodRow';
import { ListRatingCard } from '../components/ListRatingCard';
import { NotOnList } from '../components/NotOnList';
import { OwnFoodPage } from '../components/OwnFoodPage';
import { RatingBadge } from '../components/RatingBadge';
import { ToleranceCard } from '../components/ToleranceCard';
import { useTolerances } from '../hooks/useTolerances';

export function FoodDetailScreen({ route: { params: { foodId, ...opened } = {} } }) {
  const ownFoods = useRecords('OwnFood');
  if (!ownFoods && isOwnId(foodId)) return <Spinner />;
  const id = idAfterMerges(foodId, ownFoods);
  const own = ownFoodById(id, ownFoods);
  return own ? <OwnFoodPage food={own} opened={opened} /> : <ListedFoodPage foodId={id} opened={opened} />;
}

function ListedFoodPage({ foodId, opened }) {
  const { t } = useTranslation('foods');
  const { locale } = useFormats();
  const own = useTolerances();
  if (!own) return <Spinner />;

  const food = foodById(foodId);
  const tolerance = own.tolerances.find((each) => each.foodId === foodId);
  // A tolerance that a newer app set on a food unknown here can still be seen and cleared.
  if (!food && !tolerance) return <NotOnList />;

  const name = foodName(foodId, locale);
  const { rating, personal } = effectiveRating(foodId, own.verdicts);
  const meaning = tolerance ? 'own' : personal ? 'parts' : rating;
  return (
    <Page back title={name} subtitle={food && categoryName(food.category, locale)}>
      <Cluster>
        <RatingBadge foodId={foodId} />
        <AppText variant="small">{t(`meaning.${meaning}`)}</AppText>
      </Cluster>
      {food && <ListRatingCard food={food} />}
      <ToleranceCard foodId={foodId} tolerance={tolerance} />
      {food && partsOf(food).length > 0 && (
        <Section title={t(food.forms.length > 0 ? 'detail.forms' : 'detail.ingredients')}>
          <RowGroup>
            {partsOf(food).map((id) => (
              <FoodRow key={id} foodId={id} />
            ))}
          </RowGroup>
        </Section>
      )}
      {food && <FoodActions foodId={foodId} name={name} />}
      <AppText variant="small" tone="muted">
        {t('notAllergy')}
      </AppText>
      <FoodHistory foodId={foodId} opened={opened} />
    </Page>
  );
}
