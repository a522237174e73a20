import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import {
  changesToArchive,
  changesToCountAsMedicine,
  changesToRestore,
  factorTally,
  isMedicine,
  mayBeMedicine,
} from '#core/factors/index.js';
import { changesToEndPlans, changesToResume } from '#core/medicines/planning.js';
import { SpanChoice, useRangeQuery, useSpan } from '@/features/insights';
import { PlanPanel } from '@/features/medicines';
import { BeforeAndSince } from '@/features/phases';
import { ActionButton, Callout, Page, Panel, Spinner } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useRecords, useSave } from '@/storage';
import { readKeptJournal } from '@/storage/queries/patterns';
import { FactorCalendar } from '../components/FactorCalendar';
import { HowOften } from '../components/HowOften';
import { MedicineQuestion } from '../components/MedicineQuestion';
import { MissingFactor } from '../components/MissingFactor';
import { WithAndWithout } from '../components/WithAndWithout';
import { useFactor } from '../hooks/useFactor';
import { useFactorText } from '../hooks/useFactorText';

function Findings({ factor, range }) {
  const days = useRangeQuery(readKeptJournal, range)?.days.filter(({ date }) => date >= range.from && date <= range.to);
  if (!days) return <Spinner />;
  return (
    <>
      <HowOften factor={factor} tally={factorTally(days, factor.id, range.to)} />
      <WithAndWithout factor={factor} range={range} />
    </>
  );
}

export function FactorDetailScreen({ route }) {
  const { factorId } = route.params;
  const { t, name, kind } = useFactorText();
  const go = useGo();
  const save = useSave();
  const { range, today, ...choices } = useSpan(route.params);
  const { factor, factors } = useFactor(factorId);
  const plans = useRecords('MedicinePlan');

  if (!factor || !plans) {
    return (
      <Page back title={t('title')}>
        <MissingFactor loading={!factors || !plans} />
      </Page>
    );
  }

  const archive = () =>
    save([...changesToArchive(factor), ...changesToEndPlans(plans, factorId, today)], {
      undoable: t('archive.done', { name: name(factor) }),
    });
  const restore = () =>
    save([...changesToRestore(factor), ...changesToResume(plans, factor, today)], {
      undoable: t('outcome.restored', { name: name(factor) }),
    });

  return (
    <Page
      back
      title={name(factor)}
      subtitle={kind(factor, plans)}
      action={
        <ActionButton variant="link" label={t('common:edit')} onPress={() => go('FactorSettings', { factorId })} />
      }
    >
      {factor.archived && (
        <Callout icon={Archive} title={t('manage.archived')} text={t('archive.meaning')}>
          <ActionButton
            compact
            variant="secondary"
            icon={ArchiveRestore}
            label={t('archive.restore')}
            onPress={restore}
          />
        </Callout>
      )}
      {isMedicine(factor) && <PlanPanel factor={factor} />}
      {isMedicine(factor) && <BeforeAndSince factorId={factorId} />}
      {factor.countsAsMedicine === null && mayBeMedicine(factor) && (
        <Panel>
          <MedicineQuestion
            onChange={(answer) =>
              save(changesToCountAsMedicine(factor, answer), { undoable: t('entry.saved', { name: name(factor) }) })
            }
          />
        </Panel>
      )}
      <FactorCalendar factor={factor} today={today} />
      <SpanChoice {...choices} tone="factors" />
      {range && <Findings factor={factor} range={range} />}
      {!factor.archived && (
        <ActionButton variant="secondary" icon={Archive} label={t('archive.action')} onPress={archive} />
      )}
    </Page>
  );
}
