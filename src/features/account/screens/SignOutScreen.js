import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsentEntries } from '@/features/syncStatus';
import { AppText, Callout, Page } from '@/shared/components';
import { useSyncStatus } from '@/sync';
import { ContinueFooter } from '../components/ContinueFooter';
import { KeyCard } from '../components/KeyCard';
import { useSession } from '../hooks/useSession';

export function SignOutScreen() {
  const { t } = useTranslation('account');
  const { key, waysIn, signOut } = useSession();
  const { pending, failed } = useSyncStatus();
  const [keySaved, setKeySaved] = useState(false);
  const waiting = pending + failed;
  const needsKey = Boolean(key) && !waysIn.email;
  return (
    <Page
      back
      title={t('signOut.title')}
      footer={
        <ContinueFooter
          variant="danger"
          label={t('signOut.action')}
          blocker={needsKey && !keySaved && t('key.confirmFirst')}
          onPress={signOut}
        />
      }
    >
      {waiting > 0 ? (
        <Callout tone="warning" title={t('signOut.waiting', { count: waiting })} text={t('signOut.keeps')} />
      ) : (
        <AppText tone="muted">{t('signOut.removes')}</AppText>
      )}
      {needsKey && (
        <>
          <AppText>{t('signOut.needsKey')}</AppText>
          <KeyCard privateKey={key} saved={keySaved} onSavedChange={setKeySaved} />
        </>
      )}
      {waiting > 0 && <UnsentEntries withFailed />}
    </Page>
  );
}
