import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { shiftDate } from '#core/basics/dates.js';
import { changesToArchive, changesToRestore, factorTally, isMedicine } from '#core/factors/index.js';
import { PATTERN_LOOKBACK_DAYS, isRemedy } from '#core/patterns/index.js';
import { ActionButton, Callout, ChoiceGroup, Page, Spinner } from '@/shared/components';
import { useGo, useToday } from '@/shared/hooks';
import { useJournal, useSave } from '@/storage';
import { FactorCalendar } from '../components/FactorCalendar';
import { HowOften } from '../components/HowOften';
import { MissingFactor } from '../components/MissingFactor';
import { WithAndWithout } from '../components/WithAndWithout';
import { useFactor } from '../hooks/useFactor';
import { useFactorText } from '../hooks/useFactorText';

const PERIODS = [30, 90, 365];

function Findings({ factor, today }) {
  const { t } = useFactorText();
  const [period, setPeriod] = useState(90);
  const from = shiftDate(today, 1 - period);
  const journal = useJournal(shiftDate(from, -PATTERN_LOOKBACK_DAYS), today);
  const days = journal?.days.filter((day) => day.date >= from);
  const isCompared = !isMedicine(factor) && !isRemedy(factor);
  return (
    <>
      <ChoiceGroup
        hideLabel
        label={t('page.period')}
        tone="factors"
        options={PERIODS.map((value) => ({ value, label: t(`page.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {journal ? <HowOften factor={factor} tally={factorTally(days, factor.id, today)} /> : <Spinner />}
      {!isCompared && <Callout text={t('page.medicine')} />}
      {journal && isCompared && <WithAndWithout factorId={factor.id} journal={journal} from={from} to={today} />}
    </>
  );
}

export function FactorDetailScreen({ route }) {
  const { factorId } = route.params;
  const { t, name, kind } = useFactorText();
  const go = useGo();
  const save = useSave();
  const today = useToday();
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
      <Findings factor={factor} today={today} />
      {!factor.archived && (
        <ActionButton variant="secondary" icon={Archive} label={t('archive.action')} onPress={archive} />
      )}
    </Page>
  );
}
