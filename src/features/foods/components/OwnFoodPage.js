import Archive from 'lucide-react-native/icons/archive';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { putRow } from '#core/sync/changes.js';
import { FoodHistory } from '@/features/insights';
import { LogDishButton } from '@/features/meals';
import { AppText, Cluster, ListRow, Page, RowGroup, Section } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useSave } from '@/storage';
import { FoodActions } from './FoodActions';
import { FoodRow } from './FoodRow';
import { RatingBadge } from './RatingBadge';
import { ToleranceCard } from './ToleranceCard';

function Ingredients({ ingredients, personal }) {
  const { t } = useTranslation('meals');
  return (
    <Section title={t('own.ingredients')}>
      <RowGroup>
        {ingredients.map(({ foodId, freeText, amount }) =>
          foodId ? (
            <FoodRow key={foodId} foodId={foodId} personal={personal} subtitle={amount} />
          ) : (
            <ListRow
              key={freeText}
              title={freeText}
              subtitle={amount}
              trailing={<RatingBadge item={{ freeText }} personal={personal} />}
            />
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

export function OwnFoodPage({ food, opened, personal }) {
  const { t } = useTranslation('meals');
  const { ownId, name, ingredients } = food;
  const tolerance = personal.tolerances.find(({ foodId, verdict }) => foodId === ownId && verdict);
  const hasIngredients = ingredients?.length > 0;
  const basis = hasIngredients ? 'own.fromIngredients' : 'own.noIngredients';
  return (
    <Page back title={name} subtitle={t('own.kind')}>
      <Cluster>
        <RatingBadge item={{ foodId: ownId }} personal={personal} />
        <AppText variant="small">{t(tolerance ? 'foods:meaning.own' : basis)}</AppText>
      </Cluster>
      <LogDishButton food={food} />
      <ToleranceCard foodId={ownId} tolerance={tolerance} />
      {hasIngredients && <Ingredients ingredients={ingredients} personal={personal} />}
      <Upkeep food={food} />
      <FoodActions foodId={ownId} name={name} />
      <FoodHistory foodId={ownId} opened={opened} />
    </Page>
  );
}
