import { useTranslation } from 'react-i18next';
import { apiAddress } from '@/shared/api';
import { AppText, Callout, Page, Panel, Section } from '@/shared/components';
import { useOperator } from '../hooks/useOperator';

const TOPICS = ['stored', 'where', 'signIn', 'assistant', 'duration', 'rights'];

export function PrivacyScreen() {
  const { t } = useTranslation('account');
  const operator = useOperator();
  return (
    <Page back title={t('privacy.title')} subtitle={t('privacy.intro')}>
      {operator && (
        <Section title={t('privacy.operator')}>
          <Panel>
            <AppText variant="heading">{operator.name}</AppText>
            <AppText selectable>{operator.contact}</AppText>
          </Panel>
        </Section>
      )}
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`privacy.${topic}.title`)}>
          <AppText>{t(`privacy.${topic}.text`, { server: apiAddress })}</AppText>
        </Section>
      ))}
      <Callout text={t('terms:disclaimer')} />
    </Page>
  );
}
