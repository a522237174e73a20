import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { ActionButton, EmptyNote } from '@/shared/components';
import { useGo } from '@/shared/hooks';

export function ChooseFood() {
  const { t } = useTranslation('reintroductions');
  const go = useGo();
  return (
    <EmptyNote icon={FlaskConical} title={t('none')} text={t('noneHint')}>
      <ActionButton compact label={t('foods:find')} onPress={() => go('Foods')} />
    </EmptyNote>
  );
}
