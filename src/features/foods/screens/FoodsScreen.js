import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '#core/schema/limits.js';
import { AppText, Field, Page, RoundButton } from '@/shared/components';
import { usePersonalFoods } from '@/storage';
import { CategoryList } from '../components/CategoryList';
import { PersonalLinks } from '../components/PersonalLinks';
import { SearchResults } from '../components/SearchResults';
import { useFoodSearch } from '../hooks/useFoodSearch';

export function FoodsScreen() {
  const { t } = useTranslation('foods');
  const personal = usePersonalFoods();
  const { typed, type, query, found } = useFoodSearch(personal);
  return (
    <Page title={t('title')}>
      <Field
        hideLabel
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={typed}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        onChangeText={type}
        after={typed ? <RoundButton icon={X} label={t('search.clear')} onPress={() => type('')} /> : null}
      />
      {found ? (
        <SearchResults {...{ query, found, personal }} />
      ) : (
        <>
          <PersonalLinks personal={personal} />
          <CategoryList />
          <AppText variant="small" tone="muted">
            {t('credit')}
          </AppText>
        </>
      )}
    </Page>
  );
}
