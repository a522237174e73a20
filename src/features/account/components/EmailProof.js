import { toUnicode } from 'punycode.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EMAIL_CODE_LENGTH, emailAddress } from '#core/account/credentials.js';
import { api } from '@/shared/api';
import { ActionButton, Field, Page } from '@/shared/components';
import { showNotice } from '@/shared/notices';
import { typeScale } from '@/shared/theme';
import { useCall } from '../hooks/useCall';

/**
 * Two pages, which ask for an address and then for the code that was sent to it. Children go below the code.
 * @param {object} props
 * @param {string} props.action The label of the last button.
 * @param {(proof: {email: string, code: string}) => Promise<void>} props.onProof A failure is shown at the code.
 */
export function EmailProof({ title, intro, knownEmail = '', ...codeStep }) {
  const { i18n } = useTranslation();
  const [typed, setTyped] = useState(knownEmail);
  const [sentTo, setSentTo] = useState(null);

  async function sendCode(email) {
    await api.post('/auth/email-code', { email, locale: i18n.language });
    setSentTo(email);
  }

  if (sentTo) return <CodeStep email={sentTo} onSend={sendCode} onBack={() => setSentTo(null)} {...codeStep} />;
  return (
    <AddressStep title={title} intro={intro} typed={typed} onType={setTyped} onSend={sendCode} onHasCode={setSentTo} />
  );
}

function AddressStep({ title, intro, typed, onType, onSend, onHasCode }) {
  const { t } = useTranslation('account');
  const { run, forget, busy, error } = useCall();
  const [tried, setTried] = useState(false);
  const email = emailAddress.safeParse(typed).data;

  const withAddress = (next) => () => {
    setTried(true);
    // Chromium hands over bücher.example as xn--bcher-kva.example.
    if (email) run(() => next(toUnicode(email)));
  };
  const send = withAddress(onSend);

  return (
    <Page
      back
      title={title}
      subtitle={intro}
      footer={<ActionButton label={t('email.send')} busy={busy} onPress={send} />}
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
        onSubmitEditing={send}
      />
      <ActionButton variant="link" label={t('email.hasCode')} disabled={busy} onPress={withAddress(onHasCode)} />
    </Page>
  );
}

function CodeStep({ email, action, onProof, onSend, onBack, children }) {
  const { t } = useTranslation('account');
  const { run, forget, busy, error } = useCall();
  const [code, setCode] = useState('');
  const isWhole = (digits) => digits.length === EMAIL_CODE_LENGTH;
  const submit = (digits) => run(() => onProof({ email, code: digits }));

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
      footer={<ActionButton label={action} busy={busy} disabled={!isWhole(code)} onPress={() => submit(code)} />}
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
      {children}
      <ActionButton variant="link" label={t('email.resend')} disabled={busy} onPress={() => run(resend)} />
    </Page>
  );
}

const styles = StyleSheet.create({ code: { ...typeScale.bigFigure, letterSpacing: 8, textAlign: 'center' } });
