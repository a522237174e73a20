import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/shared/hooks';
import { showNotice } from '@/shared/notices';
import { useStore } from '@/storage';
import { ENTRY_KEPT } from '@/storage/pulledRows';

/** Tells the user when sync finds that an edit has saved an entry from a delete. */
export function useKeptNotice() {
  const { t } = useTranslation('syncStatus');
  const store = useStore();
  const go = useGo();
  useEffect(() => {
    const action = { label: t('kept.show'), onPress: () => go('FailedChanges') };
    return store.watch([ENTRY_KEPT], () => showNotice({ message: t('kept.notice'), action }));
  }, [store, go, t]);
}
