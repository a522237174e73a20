import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/features/account';
import { ActionButton, Callout, Cluster } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useReleaseInstaller } from '@/shared/platform/offlinePage';
import { restartApp } from '@/shared/platform/restart';
import { erasesUnvisitedSites } from '@/shared/platform/storageSpace';
import { useLocal, useStore } from '@/storage';

const HOME_SCREEN_DISMISSED = 'homeScreenAdviceDismissed';

/** What only a browser needs to be told on Today. On a phone it draws nothing. */
export function BrowserAdvice() {
  const install = useReleaseInstaller();
  const [atRisk, setAtRisk] = useState(false);
  useEffect(() => {
    erasesUnvisitedSites().then((erases) => erases && setAtRisk(true));
  }, []);
  if (install) return <ReleaseOffer install={install} />;
  return atRisk ? <HomeScreenAdvice /> : null;
}

function ReleaseOffer({ install }) {
  const { t } = useTranslation('syncStatus', { keyPrefix: 'newRelease' });
  const store = useStore();
  const [busy, setBusy] = useState(false);

  async function update() {
    setBusy(true);
    await install();
    await restartApp(store);
  }

  return (
    <Callout tone="primary" title={t('title')} text={t('text')}>
      <ActionButton compact variant="secondary" label={t('install')} busy={busy} onPress={update} />
    </Callout>
  );
}

function HomeScreenAdvice() {
  const { t } = useTranslation('syncStatus', { keyPrefix: 'homeScreen' });
  const store = useStore();
  const go = useGo();
  const { key } = useSession();
  if (useLocal(HOME_SCREEN_DISMISSED) !== null) return null;
  // If this cannot be written, the advice simply stays.
  const dismiss = () => store.local.set(HOME_SCREEN_DISMISSED, true).catch(() => {});
  return (
    <Callout tone="warning" title={t('title')} text={t('text')}>
      <Cluster>
        {Boolean(key) && <ActionButton compact variant="secondary" label={t('showKey')} onPress={() => go('MyKey')} />}
        <ActionButton compact variant="secondary" label={t('dismiss')} onPress={dismiss} />
      </Cluster>
    </Callout>
  );
}
