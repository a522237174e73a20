import { useTranslation } from 'react-i18next';
import { ActionButton, AppText, Section } from '@/shared/components';
import { showNotice } from '@/shared/notices';
import { useLive, useStore } from '@/storage';
import { localTopic } from '@/storage/localValues';
import { OUTBOX } from '@/storage/outbox';
import { KEPT_ENTRIES } from '@/storage/pulledRows';
import { EntryList } from './EntryList';

async function readKept({ local, outbox }) {
  const rows = await outbox.rowsOf((await local.get(KEPT_ENTRIES)) ?? []);
  return rows.filter(({ payload }) => payload).map((row) => ({ row }));
}

/** The entries that an edit has saved from a delete, until the user has taken note. */
export function KeptEntries() {
  const { t } = useTranslation('syncStatus');
  const { local } = useStore();
  const entries = useLive(readKept, [localTopic(KEPT_ENTRIES), OUTBOX]);
  if (!entries?.length) return null;

  const dismiss = () =>
    local.set(KEPT_ENTRIES, null).catch(() => showNotice({ message: t('save.failed'), tone: 'error' }));
  return (
    <Section
      title={t('kept.heading')}
      action={<ActionButton variant="link" label={t('kept.dismiss')} onPress={dismiss} />}
    >
      <AppText variant="small" tone="muted">
        {t('kept.text')}
      </AppText>
      <EntryList entries={entries} />
    </Section>
  );
}
