import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { FoodTrials } from '@/features/reintroductions';
import { ListRow, RowGroup } from '@/shared/components';
import { useGo } from '@/shared/hooks';

export function FoodActions({ foodId, name }) {
  const { t } = useTranslation('foods');
  const go = useGo();
  return (
    <>
      <FoodTrials foodId={foodId} />
      <RowGroup>
        <ListRow icon={FlaskConical} title={t('detail.test')} onPress={() => go('StartReintroduction', { foodId })} />
        <ListRow
          icon={MessageCircle}
          title={t('detail.ask')}
          onPress={() => go('Assistant', { question: t('detail.question', { food: name }) })}
        />
      </RowGroup>
    </>
  );
}
