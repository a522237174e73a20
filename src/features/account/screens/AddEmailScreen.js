import { useTranslation } from 'react-i18next';
import { EmailProof } from '../components/EmailProof';
import { useWaysIn } from '../hooks/useWaysIn';

export function AddEmailScreen() {
  const { t } = useTranslation('account');
  const { change } = useWaysIn();
  const add = (body) =>
    change({ path: '/account/email', body, known: { email: body.email }, message: t('addEmail.done') });
  return (
    <EmailProof title={t('addEmail.title')} intro={t('addEmail.intro')} action={t('addEmail.action')} onProof={add} />
  );
}
