import { useTranslation } from 'react-i18next';
import { AppText } from '@/shared/components';

export const MOST_SHOWN = 50;

/** Says so under a list that was cut short. */
export function ShownOfTotal({ shown, total }) {
  const { t } = useTranslation('syncStatus');
  if (total <= Math.max(shown, MOST_SHOWN)) return null;
  return (
    <AppText variant="small" tone="muted">
      {t('failed.partial', { shown, total })}
    </AppText>
  );
}
