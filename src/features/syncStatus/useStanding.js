import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '@/sync';

const LOOKS = {
  failed: { icon: CloudAlert, tone: 'danger' },
  offline: { icon: CloudOff, tone: 'warning' },
  stalled: { icon: CloudAlert, tone: 'warning' },
  receiving: { icon: CloudDownload, tone: 'primary' },
  synced: { icon: CloudCheck, tone: 'primary' },
  syncing: { icon: CloudUpload, tone: 'muted' },
};

function kindOf({ online, failed, stalled, progress, synced }) {
  if (failed > 0) return 'failed';
  if (!online) return 'offline';
  if (stalled) return 'stalled';
  if (progress !== null) return 'receiving';
  return synced ? 'synced' : 'syncing';
}

/** How sync stands: the `kind` that matters most, with its `icon` and `tone`, and `words` for all that is true. */
export function useStanding() {
  const { t } = useTranslation('syncStatus');
  const status = useSyncStatus();
  const { online, pending, failed, progress } = status;
  const kind = kindOf(status);
  const words = [
    !online && t('badge.offline'),
    kind === 'receiving' && t('badge.receiving', { number: Math.floor(100 * progress) }),
    pending > 0 && t('badge.pending', { number: pending }),
    failed > 0 && t('badge.failed', { number: failed }),
  ].filter(Boolean);
  return { kind, progress, ...LOOKS[kind], words: words.join(' · ') || t(`badge.${kind}`) };
}
