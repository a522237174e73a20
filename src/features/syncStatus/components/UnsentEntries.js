import { useTranslation } from 'react-i18next';
import { Section } from '@/shared/components';
import { useLive } from '@/storage';
import { OUTBOX } from '@/storage/outbox';
import { useSyncStatus } from '@/sync';
import { EntryList } from './EntryList';
import { MOST_SHOWN, ShownOfTotal } from './ShownOfTotal';

const readUnsent = async ({ outbox }, withFailed) => ({
  failed: withFailed ? await outbox.failed(MOST_SHOWN) : [],
  pending: await outbox.pending(MOST_SHOWN),
});

/** What has not reached the server yet. `withFailed` is for a page that has no list of its own for those. */
export function UnsentEntries({ withFailed = false }) {
  const { t } = useTranslation('syncStatus');
  const counts = useSyncStatus();
  const { failed = [], pending = [] } = useLive(readUnsent, [OUTBOX], [withFailed]) ?? {};
  const entries = [
    ...failed.map(({ row }) => ({ row, remark: t('waiting.refused') })),
    ...pending
      .filter(({ entry }) => !failed.some((failure) => failure.entry === entry))
      .map(({ row, problem }) => ({ row, remark: problem && t('waiting.olderServer') })),
  ];
  if (entries.length === 0) return null;

  return (
    <Section title={t('waiting.heading')}>
      <EntryList entries={entries} />
      <ShownOfTotal shown={failed.length + pending.length} total={counts.pending + (withFailed ? counts.failed : 0)} />
    </Section>
  );
}
