import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { byField } from '#core/journal/days.js';
import { UnsavedEdits } from '@/features/drafts';
import { ActionButton, Callout, ListRow, Page, RowGroup, Spinner } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { useRecords } from '@/storage';

function ResultRow({ result: { id, date, name, value, unit, range, duringEpisode, minutesAfterOnset: minutes } }) {
  const { t } = useTranslation('doctor');
  const formats = useFormats();
  const go = useGo();
  const details = [
    formats.date(date),
    range && t('results.rangeIs', { range }),
    duringEpisode && t(minutes == null ? 'results.inFlare' : 'results.afterOnset', { minutes }),
  ];
  return (
    <ListRow
      title={`${name}: ${[value, unit].filter(Boolean).join(' ')}`}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => go('DoctorResult', { resultId: id })}
    />
  );
}

export function ResultsScreen() {
  const { t } = useTranslation('doctor');
  const go = useGo();
  const results = useRecords('TestResult');
  const addButton = <ActionButton icon={Plus} label={t('results.add')} onPress={() => go('DoctorResult')} />;
  return (
    <Page back title={t('results.title')} subtitle={t('results.subtitle')} footer={addButton}>
      <UnsavedEdits of="DoctorResult" />
      {!results && <Spinner />}
      {results?.length === 0 && <Callout text={t('results.none')} />}
      {results?.length > 0 && (
        <RowGroup role="group" aria-label={t('results.title')}>
          {[...results]
            .sort(byField('date'))
            .reverse()
            .map((result) => (
              <ResultRow key={result.id} result={result} />
            ))}
        </RowGroup>
      )}
    </Page>
  );
}
