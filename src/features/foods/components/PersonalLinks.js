import CookingPot from 'lucide-react-native/icons/cooking-pot';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { nameOfFood, ownFoodsInUse } from '#core/meals/ownFoods.js';
import { arrangeTrials } from '#core/reintroductions/index.js';
import { ListRow, RowGroup } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { useRecords } from '@/storage';

export function PersonalLinks({ personal: { tolerances = [], ownFoods = [] } = {} }) {
  const { t } = useTranslation('foods');
  const { locale } = useFormats();
  const go = useGo();
  const count = tolerances.filter(({ verdict }) => verdict).length;
  const kept = ownFoodsInUse(ownFoods).length;
  const { current } = arrangeTrials(useRecords('Reintroduction', { status: 'active' }) ?? []);
  return (
    <RowGroup>
      <ListRow
        icon={CookingPot}
        title={t('meals:own.title')}
        subtitle={kept > 0 ? t('meals:own.count', { count: kept }) : t('meals:own.invitation')}
        onPress={() => go('OwnFoods')}
      />
      <ListRow
        icon={MapIcon}
        title={t('map.title')}
        subtitle={count > 0 ? t('map.count', { count }) : t('map.invitation')}
        onPress={() => go('ToleranceMap')}
      />
      <ListRow
        icon={FlaskConical}
        title={t('reintroductions:title')}
        subtitle={
          current
            ? t('testing', { food: nameOfFood(current.foodId, locale, ownFoods) })
            : t('reintroductions:invitation')
        }
        onPress={() => go('Reintroductions')}
      />
    </RowGroup>
  );
}
