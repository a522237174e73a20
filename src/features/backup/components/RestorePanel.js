import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { UNPACK_LIMIT_MB } from '#core/backup/index.js';
import { ActionButton, AppText, Callout, Panel, Progress, Revealed } from '@/shared/components';
import { useRestore } from '../hooks/useRestore';
import { RestorePreview } from './RestorePreview';

export function RestorePanel() {
  const { t } = useTranslation('backup');
  const restore = useRestore();
  const { step, name, code, place } = restore;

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
        <Revealed>
          <Callout
            tone="danger"
            title={name ? t('refused.title', { name }) : undefined}
            text={`${t(`refused.${code}`, { ...place, limit: UNPACK_LIMIT_MB })} ${t('refused.unchanged')}`}
          />
        </Revealed>
      )}
    </Panel>
  );
}
