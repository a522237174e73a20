import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components';
import { useGo } from '@/shared/hooks';

export const AddMealCard = memo(function AddMealCard({ date }) {
  const { t } = useTranslation('meals');
  const go = useGo();
  return <ActionButton icon={Plus} label={t('add')} onPress={() => go('MealEditor', { date })} />;
});
