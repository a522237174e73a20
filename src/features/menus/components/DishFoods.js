import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '@/shared/components';

export function DishFoods({ foods, eaten, onChange }) {
  const { t } = useTranslation('menus');
  if (foods.length === 0) return null;
  const options = foods.map(({ foodId, name, unsure }) => ({
    value: foodId,
    label: unsure ? `${name}?` : name,
    spoken: unsure ? t('foods.unsure', { name }) : name,
  }));
  const hint = foods.some(({ unsure }) => unsure) ? t('foods.hint') : undefined;
  return (
    <ChoiceGroup multiple label={t('foods.label')} hint={hint} options={options} value={eaten} onChange={onChange} />
  );
}
