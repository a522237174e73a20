import { useTranslation } from 'react-i18next';
import { EmailProof } from '../components/EmailProof';
import { useSession } from '../hooks/useSession';
import { beginSession } from '../services/signIn';

export function EmailSignInScreen({ route }) {
  const { t } = useTranslation('account');
  const { kept, reopen } = useSession();
  return (
    <EmailProof
      title={t('email.title')}
      intro={t('email.intro')}
      action={t('signIn')}
      knownEmail={kept.find(({ userId }) => userId === route.params?.userId)?.email}
      onProof={({ email, code }) => beginSession({ provider: 'email', email, token: code }).then(reopen)}
    />
  );
}
