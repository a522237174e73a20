import Archive from 'lucide-react-native/icons/archive';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { putRow } from '#core/sync/changes.js';
import { FoodHistory } from '@/features/insights';
import { LogDishButton } from '@/features/meals';
import { AppText, Cluster, ListRow, Page, RowGroup, Section, Spinner } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { usePersonalFoods, useSave } from '@/storage';
import { FoodActions } from './FoodActions';
import { FoodRow } from './FoodRow';
import { RatingBadge } from './RatingBadge';
import { ToleranceCard } from './ToleranceCard';

function Ingredients({ ingredients }) {
  const { t } = useTranslation('meals');
  return (
    <Section title={t('own.ingredients')}>
      <RowGroup>
        {ingredients.map(({ foodId, freeText, amount }) =>
          foodId ? (
            <FoodRow key={foodId} foodId={foodId} subtitle={amount} />
          ) : (
            <ListRow key={freeText} title={freeText} subtitle={amount} trailing={<RatingBadge freeText={freeText} />} />
          ),
        )}
      </RowGroup>
    </Section>
  );
}

function Upkeep({ food: { ownId, archived } }) {
  const { t } = useTranslation('meals');
  const go = useGo();
  const save = useSave();
  return (
    <RowGroup>
      <ListRow icon={Pencil} title={t('own.edit')} onPress={() => go('OwnFoodEditor', { ownId })} />
      <ListRow icon={Merge} title={t('merge.title')} onPress={() => go('MergeOwnFood', { ownId })} />
      <ListRow
        icon={Archive}
        title={t(archived ? 'own.restore' : 'own.archive')}
        subtitle={t(archived ? 'own.archived' : 'own.archiveHint')}
        trailing={null}
        onPress={() => save([putRow('OwnFood', { ownId, archived: !archived })])}
      />
    </RowGroup>
  );
}

export function OwnFoodPage({ food, opened }) {
  const { t } = useTranslation('meals');
  const personal = usePersonalFoods();
  if (!personal) return <Spinner />;

  const { ownId, name, ingredients } = food;
  const tolerance = personal.tolerances.find(({ foodId, verdict }) => foodId === ownId && verdict);
  const hasIngredients = ingredients?.length > 0;
  const basis = hasIngredients ? 'own.fromIngredients' : 'own.noIngredients';
  return (
    <Page back title={name} subtitle={t('own.kind')}>
      <Cluster>
        <RatingBadge foodId={ownId} />
        <AppText variant="small">{t(tolerance ? 'foods:meaning.own' : basis)}</AppText>
      </Cluster>
      <LogDishButton food={food} />
      <ToleranceCard foodId={ownId} tolerance={tolerance} />
      {hasIngredients && <Ingredients ingredients={ingredients} />}
      <Upkeep food={food} />
      <FoodActions foodId={ownId} name={name} />
      <FoodHistory foodId={ownId} opened={opened} />
    </Page>
  );
}
