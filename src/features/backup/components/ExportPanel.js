import Check from 'lucide-react-native/icons/check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { writeBackup } from '#core/backup/index.js';
import { useSession } from '@/features/account';
import { ActionButton, AppText, Callout, Panel, Progress } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { shareFile } from '@/shared/platform/sharing';
import { useStore } from '@/storage';
import { useProgress } from '../hooks/useProgress';

export function ExportPanel() {
  const { t } = useTranslation('backup');
  const { locale } = useFormats();
  const { user, account } = useSession();
  const store = useStore();
  const [{ step, name }, setState] = useState({ step: 'idle' });
  const [fraction, onProgress] = useProgress();

  async function exportAll() {
    onProgress(0);
    setState({ step: 'working' });
    try {
      const file = await writeBackup(store, { user: { ...user, ...account }, locale, onProgress });
      await shareFile({ ...file, mimeType: 'application/zip' });
      setState({ step: 'done', name: file.name });
    } catch {
      setState({ step: 'failed' });
    }
  }

  return (
    <Panel icon={FileArchive} title={t('export.title')} summary={t('export.summary')}>
      <AppText variant="small" tone="muted">
        {t('export.privacy')}
      </AppText>
      <ActionButton label={t('export.action')} busy={step === 'working'} onPress={exportAll} />
      {step === 'working' && <Progress label={t('export.working')} fraction={fraction} />}
      {step === 'done' && <Callout tone="safe" icon={Check} text={t('export.done', { name })} />}
      {step === 'failed' && <Callout tone="danger" text={t('export.failed')} />}
    </Panel>
  );
}
