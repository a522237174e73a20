import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EMAIL_CODE_LENGTH, emailAddress } from '#core/account/credentials.js';
import { api } from '@/shared/api';
import { ActionButton, Field, Page } from '@/shared/components';
import { showNotice } from '@/shared/notices';
import { typeScale } from '@/shared/theme';
import { useCall } from '../hooks/useCall';
import { useSession } from '../hooks/useSession';

export function EmailSignInScreen() {
  const { i18n } = useTranslation();
  const { lapsed } = useSession();
  const [typed, setTyped] = useState(lapsed?.provider === 'email' ? lapsed.credential : '');
  const [sentTo, setSentTo] = useState(null);

  async function sendCode(email) {
    await api.post('/auth/email-code', { email, locale: i18n.language });
    setSentTo(email);
  }

  return sentTo ? (
    <CodeStep email={sentTo} onSend={sendCode} onBack={() => setSentTo(null)} />
  ) : (
    <AddressStep typed={typed} onType={setTyped} onSend={sendCode} />
  );
}

function AddressStep({ typed, onType, onSend }) {
  const { t } = useTranslation('account');
  const { run, forget, busy, error } = useCall();
  const [tried, setTried] = useState(false);
  const email = emailAddress.safeParse(typed).data;

  function submit() {
    setTried(true);
    if (email) run(() => onSend(email));
  }

  return (
    <Page
      back
      title={t('email.title')}
      subtitle={t('email.intro')}
      footer={<ActionButton label={t('email.send')} busy={busy} onPress={submit} />}
    >
      <Field
        autoFocus
        label={t('email.label')}
        value={typed}
        error={tried && !email ? t('email.invalid') : error}
        hint={t('email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChange={forget}
        onChangeText={onType}
        onSubmitEditing={submit}
      />
    </Page>
  );
}

function CodeStep({ email, onSend, onBack }) {
  const { t } = useTranslation('account');
  const { signIn } = useSession();
  const { run, forget, busy, error } = useCall();
  const [code, setCode] = useState('');
  const isWhole = (digits) => digits.length === EMAIL_CODE_LENGTH;
  const submit = (token) => run(() => signIn({ provider: 'email', email, token }));

  function type(typed) {
    const digits = typed.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
    setCode(digits);
    if (!isWhole(digits)) forget();
    if (isWhole(digits) && digits !== code) submit(digits);
  }

  async function resend() {
    await onSend(email);
    setCode('');
    showNotice({ message: t('email.resent') });
  }

  return (
    <Page
      back={onBack}
      title={t('email.codeTitle')}
      subtitle={t('email.codeIntro', { email })}
      footer={<ActionButton label={t('signIn')} busy={busy} disabled={!isWhole(code)} onPress={() => submit(code)} />}
    >
      <Field
        autoFocus
        label={t('email.codeLabel')}
        value={code}
        error={error}
        hint={t('email.codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
        onChangeText={type}
      />
      <ActionButton variant="link" label={t('email.resend')} disabled={busy} onPress={() => run(resend)} />
    </Page>
  );
}

const styles = StyleSheet.create({ code: { ...typeScale.bigFigure, letterSpacing: 8, textAlign: 'center' } });
