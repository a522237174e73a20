import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { foodName } from '#core/foods/index.js';
import { arrangeTrials } from '#core/reintroductions/index.js';
import { ListRow, RowGroup } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { useRecords } from '@/storage';
import { useVerdicts } from '../hooks/useTolerances';

export function PersonalLinks() {
  const { t } = useTranslation('foods');
  const { locale } = useFormats();
  const go = useGo();
  const count = useVerdicts().size;
  const { current } = arrangeTrials(useRecords('Reintroduction', { status: 'active' }) ?? []);
  return (
    <RowGroup>
      <ListRow
        icon={MapIcon}
        title={t('map.title')}
        subtitle={count > 0 ? t('map.count', { count }) : t('map.invitation')}
        onPress={() => go('ToleranceMap')}
      />
      <ListRow
        icon={FlaskConical}
        title={t('reintroductions:title')}
        subtitle={current ? t('testing', { food: foodName(current.foodId, locale) }) : t('reintroductions:invitation')}
        onPress={() => go('Reintroductions')}
      />
    </RowGroup>
  );
}
