import { useTranslation } from 'react-i18next';
import { apiAddress } from '@/shared/api';
import { AppText, Callout, Page, Section } from '@/shared/components';

const TOPICS = ['stored', 'where', 'signIn', 'assistant', 'duration', 'rights'];

export function PrivacyScreen() {
  const { t } = useTranslation('account');
  return (
    <Page back title={t('privacy.title')} subtitle={t('privacy.intro')}>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`privacy.${topic}.title`)}>
          <AppText>{t(`privacy.${topic}.text`, { server: apiAddress })}</AppText>
        </Section>
      ))}
      <Callout text={t('terms:disclaimer')} />
    </Page>
  );
}
