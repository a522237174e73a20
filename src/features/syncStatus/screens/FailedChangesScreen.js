import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppText, Page, Panel, Progress, Section } from '@/shared/components';
import { showNotice } from '@/shared/notices';
import { useLive, useStore } from '@/storage';
import { OUTBOX } from '@/storage/outbox';
import { useSyncNow, useSyncStatus } from '@/sync';
import { FailedEntry } from '../components/FailedEntry';
import { useStanding } from '../useStanding';

const MOST_SHOWN = 50;

export function FailedChangesScreen() {
  const { t } = useTranslation('syncStatus');
  return (
    <Page back title={t('title')}>
      <Standing />
      <Failures />
    </Page>
  );
}

function Standing() {
  const { t } = useTranslation('syncStatus');
  const { kind, icon, tone, words, progress } = useStanding();
  const syncNow = useSyncNow();
  const [busy, setBusy] = useState(false);

  async function sync() {
    setBusy(true);
    await syncNow();
    setBusy(false);
  }

  return (
    <Panel icon={icon} tone={tone} title={words}>
      {kind === 'receiving' ? (
        <Progress label={t('summary.receiving')} fraction={progress} />
      ) : (
        <AppText tone="muted">{t(`summary.${kind}`)}</AppText>
      )}
      {kind !== 'failed' && (
        <ActionButton compact variant="secondary" label={t('syncNow')} busy={busy} onPress={sync} />
      )}
    </Panel>
  );
}

function Failures() {
  const { t } = useTranslation('syncStatus');
  const { outbox } = useStore();
  const { failed } = useSyncStatus();
  const failures = useLive((store) => store.outbox.failed(MOST_SHOWN), [OUTBOX]);
  if (!failures?.length) return null;

  const retry = (entry) => outbox.retry(entry).catch(() => showNotice({ message: t('save.failed'), tone: 'error' }));

  return (
    <Section
      title={t('failed.heading')}
      action={failed > 1 && <ActionButton variant="link" label={t('failed.retryAll')} onPress={() => retry()} />}
    >
      {failures.map((failure) => (
        <FailedEntry key={failure.entry} failure={failure} onRetry={() => retry(failure.entry)} />
      ))}
      {failed > MOST_SHOWN && (
        <AppText variant="small" tone="muted">
          {t('failed.partial', { shown: MOST_SHOWN, total: failed })}
        </AppText>
      )}
    </Section>
  );
}
