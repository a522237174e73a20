import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/shared/api';
import { ActionButton, Callout, ConfirmDialog, Field, Page, Panel } from '@/shared/components';
import { SaveKeyStep } from '../components/SaveKeyStep';
import { useCall } from '../hooks/useCall';
import { useKeySignIn } from '../hooks/useKeySignIn';
import { useSession } from '../hooks/useSession';
import { beginSession } from '../services/signIn';

export function KeySignInScreen() {
  const { t } = useTranslation('account');
  const { reopen } = useSession();
  const [newKey, setNewKey] = useState(null);
  const start = () => beginSession({ provider: 'key', token: newKey }).then(reopen);

  if (newKey) return <SaveKeyStep privateKey={newKey} onSaved={start} onBack={() => setNewKey(null)} />;

  return (
    <Page back title={t('key.title')} subtitle={t('key.intro')}>
      <CreateKey onCreated={setNewKey} />
      <EnterKey />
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

function EnterKey() {
  const { t } = useTranslation('account');
  const { enter, question, forget, busy, error } = useKeySignIn();
  const [typed, setTyped] = useState('');
  const token = typed.trim();
  const submit = () => token && enter(token);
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
      <ConfirmDialog {...question} />
    </Panel>
  );
}
