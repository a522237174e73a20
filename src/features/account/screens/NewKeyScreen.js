import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldKey } from '#core/account/credentials.js';
import { api } from '@/shared/api';
import { ActionButton, Callout, Page } from '@/shared/components';
import { EmailProof } from '../components/EmailProof';
import { SaveKeyStep } from '../components/SaveKeyStep';
import { useCall } from '../hooks/useCall';
import { useWaysIn } from '../hooks/useWaysIn';

/** Adds a key or replaces it. The user saves the new key first, and only the last step changes the account. */
export function NewKeyScreen() {
  const { t } = useTranslation('account');
  const { waysIn, refresh } = useWaysIn();
  const { run, busy, error } = useCall();
  const [newKey, setNewKey] = useState(null);
  const job = waysIn.key ? 'replaceKey' : 'addKey';

  async function create() {
    const [made] = await Promise.all([api.post('/auth/key'), refresh()]);
    setNewKey(foldKey(made.data.key));
  }

  if (newKey) return <ConfirmSteps job={job} newKey={newKey} onBack={() => setNewKey(null)} />;

  const footer = <ActionButton label={t('key.create')} busy={busy} onPress={() => run(create)} />;
  return (
    <Page back title={t(`${job}.title`)} subtitle={t(`${job}.intro`)} footer={footer}>
      {waysIn.key && <Callout tone="warning" text={t('replaceKey.warning')} />}
      {error ? <Callout tone="danger" text={error} /> : null}
    </Page>
  );
}

function ConfirmSteps({ job, newKey, onBack }) {
  const { t } = useTranslation('account');
  const { waysIn, email, change } = useWaysIn();
  const [askingForCode, setAskingForCode] = useState(false);
  const [unanswered, setUnanswered] = useState(false);

  async function putInUse(proof) {
    const known = { key: newKey, ...(proof && { email: proof.email }) };
    try {
      await change({ path: '/account/key', body: { ...proof, key: newKey }, known, message: t(`${job}.done`) });
    } catch (error) {
      // Without a refusal, the server may have taken the key all the same.
      if (!(error.response?.status < 500)) setUnanswered(true);
      throw error;
    }
  }

  const doubt = unanswered && waysIn.key && <Callout tone="warning" text={t('replaceKey.unanswered')} />;

  return askingForCode ? (
    <EmailProof
      title={t('key.confirm.title')}
      intro={t('key.confirm.intro')}
      action={t(`${job}.action`)}
      knownEmail={email}
      onProof={putInUse}
    >
      {doubt}
    </EmailProof>
  ) : (
    <SaveKeyStep
      privateKey={newKey}
      action={waysIn.email ? undefined : t(`${job}.action`)}
      onSaved={waysIn.email ? () => setAskingForCode(true) : putInUse}
      onBack={onBack}
    >
      {doubt}
    </SaveKeyStep>
  );
}
