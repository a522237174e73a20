import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { changesToArchive, changesToRestore, factorTally } from '#core/factors/index.js';
import { SpanChoice, useSpan } from '@/features/insights';
import { ActionButton, Callout, Page, Spinner } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useDays, useSave } from '@/storage';
import { FactorCalendar } from '../components/FactorCalendar';
import { HowOften } from '../components/HowOften';
import { MissingFactor } from '../components/MissingFactor';
import { WithAndWithout } from '../components/WithAndWithout';
import { useFactor } from '../hooks/useFactor';
import { useFactorText } from '../hooks/useFactorText';

function Findings({ factor, range }) {
  const days = useDays(range.from, range.to);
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

  if (!factor) {
    return (
      <Page back title={t('title')}>
        <MissingFactor loading={!factors} />
      </Page>
    );
  }

  const archive = () => save(changesToArchive(factor), { undoable: t('archive.done', { name: name(factor) }) });
  const restore = () => save(changesToRestore(factor), { undoable: t('outcome.restored', { name: name(factor) }) });

  return (
    <Page
      back
      title={name(factor)}
      subtitle={kind(factor)}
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
      <FactorCalendar factor={factor} today={today} />
      <SpanChoice {...choices} tone="factors" />
      {range && <Findings factor={factor} range={range} />}
      {!factor.archived && (
        <ActionButton variant="secondary" icon={Archive} label={t('archive.action')} onPress={archive} />
      )}
    </Page>
  );
}
