import Check from 'lucide-react-native/icons/check';
import MapIcon from 'lucide-react-native/icons/map';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { RATING_OF_VERDICT, sortedByName } from '#core/foods/index.js';
import { nameOfFood } from '#core/meals/ownFoods.js';
import { VERDICTS } from '#core/schema/choices.js';
import { ActionButton, EmptyNote, ListRow, Page, RowGroup, Section, Spinner } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { usePersonalFoods } from '@/storage';
import { RatingBadge } from '../components/RatingBadge';
import { useSourceText } from '../hooks/useSourceText';

const ICONS = { tolerated: Check, moderate: Minus, reaction: TriangleAlert };

export function ToleranceMapScreen() {
  const { t } = useTranslation('foods');
  const go = useGo();
  const personal = usePersonalFoods();
  const tolerances = personal?.tolerances.filter(({ verdict }) => verdict);
  return (
    <Page back title={t('map.title')} subtitle={t('map.subtitle')}>
      {!tolerances && <Spinner />}
      {tolerances?.length === 0 && (
        <EmptyNote icon={MapIcon} title={t('map.empty')} text={t('map.emptyHint')}>
          <ActionButton compact label={t('find')} onPress={() => go('Foods')} />
        </EmptyNote>
      )}
      {VERDICTS.map((verdict) => (
        <VerdictGroup
          key={verdict}
          verdict={verdict}
          personal={personal}
          tolerances={tolerances?.filter((each) => each.verdict === verdict)}
        />
      ))}
    </Page>
  );
}

function VerdictGroup({ verdict, tolerances, personal }) {
  const { t } = useTranslation('terms');
  const go = useGo();
  const { locale } = useFormats();
  const sourceText = useSourceText();
  if (!tolerances?.length) return null;
  const nameOf = (foodId) => nameOfFood(foodId, locale, personal.ownFoods);
  // The group already says the rating, and a verdict ends any reaction that would reach the food.
  const allergyBadge = ({ foodId }) =>
    personal.rate({ foodId }).allergens.length > 0 ? <RatingBadge item={{ foodId }} personal={personal} /> : null;
  const title = t(`verdict.${verdict}`);
  return (
    <Section title={`${title} · ${tolerances.length}`}>
      <RowGroup role="group" aria-label={title}>
        {sortedByName(tolerances, ({ foodId }) => nameOf(foodId)).map((tolerance) => (
          <ListRow
            key={tolerance.id}
            icon={ICONS[verdict]}
            tone={RATING_OF_VERDICT[verdict]}
            title={nameOf(tolerance.foodId)}
            subtitle={sourceText(tolerance)}
            onPress={() => go('FoodDetail', { foodId: tolerance.foodId })}
          >
            {allergyBadge(tolerance)}
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
