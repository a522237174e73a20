import { useTranslation } from 'react-i18next';
import { itemName } from '#core/foods/names.js';
import { AppText } from '@/shared/components';
import { useFormats } from '@/shared/hooks';

/** One line above Save, since the chips can push the chosen foods and their warnings out of sight. */
export function PlateSummary({ items, rate }) {
  const { t } = useTranslation('meals');
  const { locale } = useFormats();
  const warned = items.filter((item) => rate(item).warns);
  const names = (foods) => foods.map((item) => itemName(item, locale)).join(', ');
  if (items.length === 0) return null;
  return (
    <AppText variant="small" tone="muted" centered aria-live="polite" numberOfLines={2}>
      {t('foodCount', { count: items.length })}
      {warned.length > 0 && (
        <AppText variant="small" tone="avoid">{` · ${t('toAvoidNamed', { foods: names(warned) })}`}</AppText>
      )}
    </AppText>
  );
}
