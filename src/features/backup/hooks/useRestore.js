import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupRefusal, UNPACK_LIMIT_BYTES, readBackup } from '#core/backup/index.js';
import { showNotice } from '@/shared/notices';
import { pickFile } from '@/shared/platform/filePicker';
import { useStore } from '@/storage';
import { useProgress } from './useProgress';

const READING_SHARE = 0.6;
const IDLE = { step: 'idle' };

/** The steps are idle, reading, refused, preview and restoring. Only `restoreNow` writes anything. */
export function useRestore() {
  const { t } = useTranslation('backup');
  const store = useStore();
  const [state, setState] = useState(IDLE);
  const [fraction, setFraction] = useProgress();

  async function read({ name, bytes }) {
    if (!bytes) throw new BackupRefusal('tooLarge');
    setFraction(0);
    setState({ step: 'reading', name });
    const { rows, exportedAt } = await readBackup(bytes, { onProgress: (done) => setFraction(READING_SHARE * done) });
    const preview = await store.previewMerge(rows, (done) => setFraction(READING_SHARE + (1 - READING_SHARE) * done));
    setState({ step: 'preview', name, rows, exportedAt, preview });
  }

  async function choose() {
    let file;
    try {
      file = await pickFile({ maxBytes: UNPACK_LIMIT_BYTES });
      if (file) await read(file);
    } catch (error) {
      const { code, place } = error instanceof BackupRefusal ? error : { code: 'unreadable' };
      setState({ step: 'refused', name: file?.name, code, place });
    }
  }

  async function restoreNow() {
    setFraction(0);
    setState({ ...state, step: 'restoring', failed: false });
    try {
      const { added, updated } = await store.mergeIn(state.rows, setFraction);
      setState(IDLE);
      showNotice({ message: t('restore.done', { count: added + updated }) });
    } catch {
      setState({ ...state, failed: true });
    }
  }

  return { ...state, fraction, choose, restoreNow, cancel: () => setState(IDLE) };
}
