import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWaysIn } from '@/features/account';
import { ListRow, RowGroup, Section } from '@/shared/components';
import { useGo } from '@/shared/hooks';

export function WaysInSection() {
  const { t } = useTranslation('account');
  const go = useGo();
  const { waysIn, key, email, refresh } = useWaysIn();
  // Offline, the list stays as it was last seen.
  useEffect(() => void refresh().catch(() => {}), [refresh]);

  const leadingTo = (route, words) => ({
    title: t(`${words}.title`),
    subtitle: t(`${words}.text`),
    onPress: () => go(route),
  });
  const heldEmail = { title: t('email.label'), subtitle: email ?? t('waysIn.elsewhere') };
  const heldKey = key ? leadingTo('MyKey', 'showKey') : { title: t('key.label'), subtitle: t('waysIn.elsewhere') };

  return (
    <Section title={t('waysIn.title')}>
      <RowGroup>
        <ListRow icon={Mail} tone="sleep" {...(waysIn.email ? heldEmail : leadingTo('AddEmail', 'addEmail'))} />
        <ListRow icon={KeyRound} tone="meals" {...(waysIn.key ? heldKey : leadingTo('NewKey', 'addKey'))} />
        {waysIn.key && <ListRow icon={RefreshCw} tone="muted" {...leadingTo('NewKey', 'replaceKey')} />}
      </RowGroup>
    </Section>
  );
}
