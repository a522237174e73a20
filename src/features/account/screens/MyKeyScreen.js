import { useTranslation } from 'react-i18next';
import { Page } from '@/shared/components';
import { KeyCard } from '../components/KeyCard';
import { useSession } from '../hooks/useSession';

export function MyKeyScreen() {
  const { t } = useTranslation('account');
  const { key } = useSession();
  return (
    <Page back title={t('key.label')} subtitle={t(key ? 'key.saveIntro' : 'key.none')}>
      {key ? <KeyCard privateKey={key} /> : null}
    </Page>
  );
}
