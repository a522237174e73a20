import { useTranslation } from 'react-i18next';
import { itemName } from '#core/foods/index.js';
import { assumedIngredient } from '#core/meals/usualRecipe.js';
import { ActionButton, AppText, Cluster } from '@/shared/components';
import { useFormats } from '@/shared/hooks';

/** Says which assumed ingredient a dish's warning comes from, and leaves it out in one tap. */
export function UsualRecipe({ item, plate, personal }) {
  const { t } = useTranslation('meals', { keyPrefix: 'usualRecipe' });
  const { locale } = useFormats();
  const dish = itemName(item, locale);
  const assumed = assumedIngredient(item, personal, locale, (food) => t('without', { dish, food }));
  if (!assumed) return null;
  const { food, text } = assumed;
  return (
    <Cluster>
      <AppText variant="small" tone="muted">
        {t('reason', { food })}
      </AppText>
      <ActionButton
        compact
        variant="secondary"
        label={t('leaveOut', { food })}
        onPress={() => plate.reword(item, text)}
      />
    </Cluster>
  );
}
