import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { keyGroups } from '#core/account/credentials.js';
import { api } from '@/shared/api';
import { ActionButton, Callout, Field, Page, Panel } from '@/shared/components';
import { ContinueFooter } from '../components/ContinueFooter';
import { KeyCard } from '../components/KeyCard';
import { useCall } from '../hooks/useCall';
import { useSession } from '../hooks/useSession';

export function KeySignInScreen() {
  const { t } = useTranslation('account');
  const { lapsed } = useSession();
  const [newKey, setNewKey] = useState(null);
  const knownKey = lapsed?.provider === 'key' ? keyGroups(lapsed.credential).join('-') : '';

  if (newKey) return <NewKeyStep privateKey={newKey} onBack={() => setNewKey(null)} />;

  const choices = [<CreateKey key="new" onCreated={setNewKey} />, <EnterKey key="known" initial={knownKey} />];
  return (
    <Page back title={t('key.title')} subtitle={t('key.intro')}>
      {knownKey ? choices.reverse() : choices}
    </Page>
  );
}

function CreateKey({ onCreated }) {
  const { t } = useTranslation('account');
  const { run, busy, error } = useCall();
  const create = async () => onCreated((await api.post('/auth/key')).data.key);
  return (
    <Panel icon={Plus} title={t('key.newHere')}>
      {error ? <Callout tone="danger" text={error} /> : null}
      <ActionButton label={t('key.create')} busy={busy} onPress={() => run(create)} />
    </Panel>
  );
}

function EnterKey({ initial }) {
  const { t } = useTranslation('account');
  const { signIn } = useSession();
  const { run, forget, busy, error } = useCall();
  const [typed, setTyped] = useState(initial);
  const token = typed.trim();
  const submit = () => token && run(() => signIn({ provider: 'key', token }));
  return (
    <Panel icon={KeyRound} tone="meals" title={t('key.returning')}>
      <Field
        label={t('key.label')}
        value={typed}
        error={error}
        hint={t('key.hint')}
        maxLength={200}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
        onChange={forget}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <ActionButton variant="secondary" label={t('signIn')} busy={busy} disabled={!token} onPress={submit} />
    </Panel>
  );
}

function NewKeyStep({ privateKey, onBack }) {
  const { t } = useTranslation('account');
  const { signIn } = useSession();
  const { run, busy, error } = useCall();
  const [saved, setSaved] = useState(false);
  const submit = () => run(() => signIn({ provider: 'key', token: privateKey }));
  const footer = (
    <ContinueFooter
      label={t('common:continue')}
      busy={busy}
      blocker={!saved && t('key.confirmFirst')}
      onPress={submit}
    />
  );
  return (
    <Page back={onBack} title={t('key.saveTitle')} subtitle={t('key.saveIntro')} footer={footer}>
      <KeyCard privateKey={privateKey} saved={saved} onSavedChange={setSaved} />
      {error ? <Callout tone="danger" text={error} /> : null}
    </Page>
  );
}
