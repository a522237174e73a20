import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '#core/schema/limits.js';
import { AppText, Callout, ChoiceGroup, EmptyNote, Field, Page, Spinner } from '@/shared/components';
import { FoundCalendar } from '../components/FoundCalendar';
import { FoundList } from '../components/FoundList';
import { useFoundDays } from '../hooks/useFoundDays';

const SHORTEST_QUERY = 2;
const VIEWS = { list: FoundList, calendar: FoundCalendar };

function Results({ found: { query, days, respelt, isComplete }, view, onViewChange, onOpen }) {
  const { t } = useTranslation('search');
  if (days.length === 0) return <EmptyNote icon={Search} title={t('none', { query })} text={t('noneHint')} />;

  const Days = VIEWS[view];
  return (
    <>
      {respelt && <Callout text={t('respelt', { query, respelt })} />}
      <ChoiceGroup
        hideLabel
        label={t('showAs')}
        options={Object.keys(VIEWS).map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={(chosen) => onViewChange(chosen ?? view)}
      />
      <AppText variant="label" aria-live="polite">
        {isComplete ? t('count', { count: days.length }) : t('searching')}
      </AppText>
      <Days key={query} days={days} onOpen={onOpen} />
    </>
  );
}

export function JournalSearch({ onOpen }) {
  const { t } = useTranslation('search');
  const [typed, setTyped] = useState('');
  const [view, setView] = useState('list');
  const query = typed.trim().length >= SHORTEST_QUERY ? typed.trim() : null;
  const found = useFoundDays(query);
  return (
    <Page back title={t('title')}>
      <Field
        autoFocus
        label={t('label')}
        hint={query ? null : t('hint')}
        inputMode="search"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      {query && (found ? <Results found={found} view={view} onViewChange={setView} onOpen={onOpen} /> : <Spinner />)}
    </Page>
  );
}
