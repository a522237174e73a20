import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ActionButton, EmptyNote, Page } from '@/shared/components';
import { useGo } from '@/shared/hooks';

/** For a link to a food or category that this version's list lacks. */
export function NotOnList() {
  const { t } = useTranslation('foods');
  const go = useGo();
  return (
    <Page back title={t('title')}>
      <EmptyNote icon={SearchX} title={t('search.none')} text={t('missingHint')}>
        <ActionButton compact label={t('find')} onPress={() => go('Foods')} />
      </EmptyNote>
    </Page>
  );
}
