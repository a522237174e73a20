import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { countRows } from '#core/backup/index.js';
import { TABLE_NAMES } from '#core/schema/tables.js';
import { Callout, Page, Panel, Section, Spinner } from '@/shared/components';
import { useLive } from '@/storage';
import { useSyncNow, useSyncStatus } from '@/sync';
import { CountList } from '../components/CountList';
import { ExportPanel } from '../components/ExportPanel';
import { RestorePanel } from '../components/RestorePanel';

export function BackupScreen() {
  const { t } = useTranslation('backup');
  const counts = useLive(countRows, TABLE_NAMES);
  const { online, caughtUp } = useSyncStatus();
  const syncNow = useSyncNow();

  // The export is made from this device, so it should hold what the others wrote up to now.
  useEffect(() => void syncNow(), [syncNow]);

  return (
    <Page back title={t('title')}>
      {!(online && caughtUp) && <Callout tone="warning" text={t(online ? 'stillSyncing' : 'offline')} />}
      <ExportPanel />
      <RestorePanel />
      <Section title={t('contents')}>
        <Panel>{counts ? <CountList files label={t('contents')} counts={counts} /> : <Spinner />}</Panel>
      </Section>
    </Page>
  );
}
