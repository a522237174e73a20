import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Page } from '@/shared/components';
import { useCall } from '../hooks/useCall';
import { ContinueFooter } from './ContinueFooter';
import { KeyCard } from './KeyCard';

/** Shows a key that is not in use yet, and runs `onSaved` once the user has confirmed that they have kept it. */
export function SaveKeyStep({ privateKey, action, onSaved, onBack, children }) {
  const { t } = useTranslation('account');
  const { run, busy, error } = useCall();
  const [saved, setSaved] = useState(false);
  const footer = (
    <ContinueFooter
      label={action ?? t('common:continue')}
      busy={busy}
      blocker={!saved && t('key.confirmFirst')}
      onPress={() => run(onSaved)}
    />
  );
  return (
    <Page back={onBack} title={t('key.saveTitle')} subtitle={t('key.saveIntro')} footer={footer}>
      <KeyCard privateKey={privateKey} saved={saved} onSavedChange={setSaved} />
      {error ? <Callout tone="danger" text={error} /> : null}
      {children}
    </Page>
  );
}
