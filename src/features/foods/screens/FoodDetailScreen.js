import { useTranslation } from 'react-i18next';
import { foodById, foodName, partsOf } from '#core/foods/index.js';
import { categoryName } from '#core/foods/wording.js';
import { idAfterMerges, ownFoodById } from '#core/meals/ownFoods.js';
import { FoodHistory } from '@/features/insights';
import { AppText, Cluster, Page, RowGroup, Section, Spinner } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { usePersonalFoods } from '@/storage';
import { FoodActions } from '../components/FoodActions';
import { FoodRow } from '../components/FoodRow';
import { ListRatingCard } from '../components/ListRatingCard';
import { NotOnList } from '../components/NotOnList';
import { OwnFoodPage } from '../components/OwnFoodPage';
import { RatingBadge } from '../components/RatingBadge';
import { ToleranceCard } from '../components/ToleranceCard';

export function FoodDetailScreen({ route: { params: { foodId, ...opened } = {} } }) {
  const personal = usePersonalFoods();
  if (!personal) return <Spinner />;
  const id = idAfterMerges(foodId, personal.ownFoods);
  const own = ownFoodById(id, personal.ownFoods);
  return own ? (
    <OwnFoodPage food={own} personal={personal} opened={opened} />
  ) : (
    <ListedFoodPage foodId={id} personal={personal} opened={opened} />
  );
}

/** "Usually well tolerated" must not stand beside a warning. */
function meaningOf({ rating, personal, allergens, reactions }, tolerance) {
  if (allergens.length > 0) return 'allergy';
  if (tolerance) return 'own';
  if (personal) return 'parts';
  return reactions.length > 0 ? 'related' : rating;
}

function ListedFoodPage({ foodId, opened, personal }) {
  const { t } = useTranslation('foods');
  const { locale } = useFormats();
  const food = foodById(foodId);
  const tolerance = personal.tolerances.find((each) => each.foodId === foodId && each.verdict);
  // A tolerance that a newer app set on a food unknown here can still be seen and cleared.
  if (!food && !tolerance) return <NotOnList />;

  const name = foodName(foodId, locale);
  const meaning = meaningOf(personal.rate({ foodId }), tolerance);
  return (
    <Page back title={name} subtitle={food && categoryName(food.category, locale)}>
      <Cluster>
        <RatingBadge item={{ foodId }} personal={personal} />
        <AppText variant="small">{t(`meaning.${meaning}`)}</AppText>
      </Cluster>
      {food && <ListRatingCard food={food} />}
      <ToleranceCard foodId={foodId} tolerance={tolerance} />
      {food && partsOf(food).length > 0 && (
        <Section title={t(food.forms.length > 0 ? 'detail.forms' : 'detail.ingredients')}>
          <RowGroup>
            {partsOf(food).map((id) => (
              <FoodRow key={id} foodId={id} personal={personal} />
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
