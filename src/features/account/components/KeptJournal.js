import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppText, Callout, ConfirmDialog } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useCall } from '../hooks/useCall';
import { useKeySignIn } from '../hooks/useKeySignIn';
import { useSession } from '../hooks/useSession';
import { eraseKeptJournal } from '../services/session';

/**
 * Whoever holds the device sees this, so it shows neither the key nor any entry.
 * @param {{journal: import('../services/session').KeptJournal}} props
 */
export function KeptJournal({ journal }) {
  const { t } = useTranslation('account');
  const go = useGo();
  const { enter, question, busy, error } = useKeySignIn();
  const { userId, key, email, waiting } = journal;
  const lapsed = Boolean(key ?? email);
  const words = lapsed ? 'welcome.lapsed' : 'welcome.kept';

  return (
    <>
      <Callout
        tone={lapsed ? 'warning' : 'muted'}
        icon={HardDrive}
        title={t(`${words}.title`)}
        text={t(`${words}.text`)}
      >
        {waiting > 0 && <AppText variant="small">{t('welcome.waiting', { count: waiting })}</AppText>}
        {lapsed && (
          <ActionButton
            compact
            variant="secondary"
            label={t('welcome.lapsed.action')}
            busy={busy}
            onPress={() => (key ? enter(key) : go('EmailSignIn', { userId }))}
          />
        )}
        <EraseButton journal={journal} />
      </Callout>
      {error ? <Callout tone="danger" text={error} /> : null}
      <ConfirmDialog {...question} />
    </>
  );
}

function EraseButton({ journal: { userId, key, waiting } }) {
  const { t } = useTranslation('account');
  const { reopen } = useSession();
  const { run, busy, error } = useCall();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton variant="link" label={t('welcome.erase.action')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('welcome.erase.title')}
        text={t('welcome.erase.text')}
        confirmLabel={t('welcome.erase.confirm')}
        busy={busy}
        onConfirm={() => run(() => eraseKeptJournal(userId).then(reopen))}
        onCancel={() => setAsking(false)}
      >
        {waiting > 0 && <Callout tone="warning" text={t('welcome.waiting', { count: waiting })} />}
        {key ? <Callout tone="warning" text={t('welcome.erase.key')} /> : null}
        {error ? <Callout tone="danger" text={error} /> : null}
      </ConfirmDialog>
    </>
  );
}
