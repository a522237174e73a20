import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { UNPACK_LIMIT_MB } from '#core/backup/index.js';
import { ActionButton, AppText, Callout, Panel, Progress } from '@/shared/components';
import { useRestore } from '../hooks/useRestore';
import { RestorePreview } from './RestorePreview';

export function RestorePanel() {
  const { t } = useTranslation('backup');
  const restore = useRestore();
  const { step, name, code, place, result } = restore;

  return (
    <Panel icon={ArchiveRestore} title={t('restore.title')} summary={t('restore.summary')}>
      {restore.preview ? (
        <RestorePreview restore={restore} />
      ) : (
        <>
          <AppText variant="small" tone="muted">
            {t('restore.promise', { limit: UNPACK_LIMIT_MB })}
          </AppText>
          <ActionButton
            variant="secondary"
            label={t('restore.choose')}
            busy={step === 'reading'}
            onPress={restore.choose}
          />
        </>
      )}
      {step === 'reading' && <Progress label={t('restore.reading', { name })} fraction={restore.fraction} />}
      {step === 'refused' && (
        <Callout
          tone="danger"
          title={name ? t('refused.title', { name }) : undefined}
          text={`${t(`refused.${code}`, { ...place, limit: UNPACK_LIMIT_MB })} ${t('refused.unchanged')}`}
        />
      )}
      {step === 'restored' && (
        <Callout tone="safe" icon={Check} text={t('restore.done', { count: result.added + result.updated })} />
      )}
    </Panel>
  );
}
