import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppText, Callout, Page, Panel, Progress, Section } from '@/shared/components';
import { useProblemText } from '@/shared/hooks';
import { showNotice } from '@/shared/notices';
import { useLive, useStore } from '@/storage';
import { OUTBOX } from '@/storage/outbox';
import { useSyncNow, useSyncStatus } from '@/sync';
import { FailedEntry } from '../components/FailedEntry';
import { KeptEntries } from '../components/KeptEntries';
import { MOST_SHOWN, ShownOfTotal } from '../components/ShownOfTotal';
import { UnsentEntries } from '../components/UnsentEntries';
import { useEntryWords } from '../useEntryWords';
import { useStanding } from '../useStanding';

export function FailedChangesScreen() {
  const { t } = useTranslation('syncStatus');
  return (
    <Page back title={t('title')}>
      <Standing />
      <KeptEntries />
      <Failures />
      <UnsentEntries />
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
  const wordsFor = useEntryWords();
  const problemText = useProblemText();
  if (!failures?.length) return null;

  const reasons = failures.map(({ problem }) =>
    problem.code === 'account_full' ? t('failed.accountFull', { limit: problem.limit }) : problemText(problem),
  );
  const sharedReason = failures.length > 1 && new Set(reasons).size === 1 ? reasons[0] : undefined;
  const retry = (entry) => outbox.retry(entry).catch(() => showNotice({ message: t('save.failed'), tone: 'error' }));

  return (
    <Section
      title={t('failed.heading')}
      action={failed > 1 && <ActionButton variant="link" label={t('failed.retryAll')} onPress={() => retry()} />}
    >
      {sharedReason && <Callout tone="danger" text={sharedReason} />}
      {failures.map((failure, index) => (
        <FailedEntry
          key={failure.entry}
          failure={failure}
          {...wordsFor(failure.row)}
          reason={sharedReason ? undefined : reasons[index]}
          onRetry={() => retry(failure.entry)}
        />
      ))}
      <ShownOfTotal shown={failures.length} total={failed} />
    </Section>
  );
}
