import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppText } from '@/shared/components';
import { useGo } from '@/shared/hooks';

const APPLE_TERMS = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

/** What the stores require beside an offer. */
export function SaleTerms({ seller }) {
  const { t } = useTranslation('subscription');
  const go = useGo();
  return (
    <>
      <AppText variant="small" tone="muted" centered>
        {seller === 'local' ? t('paywall.noCharge') : t('paywall.renews', { store: t(`stores.${seller}`) })}
      </AppText>
      {seller === 'apple' && (
        <ActionButton variant="link" label={t('paywall.terms')} onPress={() => openURL(APPLE_TERMS)} />
      )}
      {seller !== 'local' && (
        <ActionButton variant="link" label={t('account:privacy.title')} onPress={() => go('Privacy')} />
      )}
    </>
  );
}
