import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemName } from '#core/foods/index.js';
import { wantedFor } from '#core/journal/journalSearch.js';
import { symptomName } from '#core/wording/translator.js';
import { useTimeText } from '@/features/entries';
import { useTrialText } from '@/features/reintroductions';
import { ActionButton, EmptyNote, Field, ListRow, Page, RowGroup, Spinner } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { useLive, usePersonalFoods } from '@/storage';
import { readOccurrences, readTypedNames } from '@/storage/queries/journal';
import { TRIAL_TABLES, withCheckIns } from '@/storage/queries/reintroductions';

const DAYS_A_PAGE = 30;
const SHORTEST_QUERY = 2;
const TABLES = ['Meal', 'MealItem', 'Symptom', ...TRIAL_TABLES];

function FoundDays({ query, typedNames, personal }) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  const timeText = useTimeText();
  const trialText = useTrialText();
  const go = useGo();
  const [limit, setLimit] = useState(DAYS_A_PAGE);
  async function read(store) {
    const wanted = wantedFor(query, { ...typedNames, personal }, formats.locale, t);
    return withCheckIns(store, await readOccurrences(store, wanted, limit + 1), [...wanted.foodIds, ...wanted.ownIds]);
  }
  const latest = useLive(read, TABLES, [query, typedNames, personal.ownFoods, personal.corrections, limit]);
  // Kept while the next page loads, so that the list holds its scroll position.
  const [days, setDays] = useState(latest);
  if (latest && latest !== days) setDays(latest);

  if (!days) return <Spinner />;
  if (days.length === 0)
    return <EmptyNote icon={Search} title={t('search.none', { query })} text={t('search.noneHint')} />;

  const timedText = (entry) =>
    `${timeText(entry.time, entry.approximate)} ${entry.type ? `${symptomName(entry, t)} (${entry.intensity}/5)` : itemName(entry, formats.locale)}`;
  const entryText = (entry) =>
    entry.reintroductionId ? `${trialText.title(entry)} (${trialText.answers(entry)})` : timedText(entry);
  return (
    <>
      <RowGroup>
        {days.slice(0, limit).map(({ date, entries }) => (
          <ListRow
            key={date}
            title={formats.date(date, 'full')}
            subtitle={entries.map(entryText).join(' · ')}
            onPress={() => go('Today', { date })}
          />
        ))}
      </RowGroup>
      {days.length > limit && (
        <ActionButton variant="secondary" label={t('search.earlier')} onPress={() => setLimit(limit + DAYS_A_PAGE)} />
      )}
    </>
  );
}

export function SearchScreen() {
  const { t } = useTranslation('journal');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const personal = usePersonalFoods();
  const typedNames = useLive(readTypedNames, TABLES);
  return (
    <Page back title={t('search.title')}>
      <Field
        autoFocus
        label={t('search.label')}
        hint={t('search.hint')}
        inputMode="search"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {query.length >= SHORTEST_QUERY && typedNames && personal && <FoundDays {...{ query, typedNames, personal }} />}
    </Page>
  );
}
