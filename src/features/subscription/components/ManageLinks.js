import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/features/account';
import { ListRow, RowGroup, Section } from '@/shared/components';

const PAGES = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Every store that this server sells through, since the subscription may have been bought on another device. */
export function ManageLinks() {
  const { t } = useTranslation('subscription');
  const { stores } = useSession().account;
  if (!stores) return null;
  return (
    <Section title={t('manage')}>
      <RowGroup>
        {stores.map((name) => (
          <ListRow key={name} title={t(`stores.${name}`)} onPress={() => openURL(PAGES[name])} />
        ))}
      </RowGroup>
    </Section>
  );
}
