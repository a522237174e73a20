import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { factorEntry, factorsOnDay, isAskedAsFactor } from '#core/factors/index.js';
import { ActionButton, AppText, Callout, Page, RowGroup, Spinner } from '@/shared/components';
import { useDayName, useGo, useRouteDate } from '@/shared/hooks';
import { useDay, useRecords } from '@/storage';
import { DayFactorRow } from '../components/DayFactorRow';
import { useFactorText } from '../hooks/useFactorText';
import { useQuickRecording } from '../hooks/useQuickRecording';

export function DayFactorsScreen() {
  const { date, today } = useRouteDate();
  const { t } = useFactorText();
  const dayName = useDayName();
  const go = useGo();
  const day = useDay(date);
  const factors = useRecords('Factor');
  const plans = useRecords('MedicinePlan');
  const record = useQuickRecording(date);
  const shown = day && factors && plans && factorsOnDay(factors, day, today);

  return (
    <Page
      back
      title={t('title')}
      subtitle={dayName(date)}
      action={<ActionButton variant="link" label={t('day.manage')} onPress={() => go('Factors')} />}
    >
      {!shown && <Spinner />}
      {shown?.length > 0 && (
        <RowGroup>
          {shown.map((factor) => (
            <DayFactorRow
              key={factor.id}
              factor={factor}
              entry={factorEntry(day, factor.id)}
              onAnswer={isAskedAsFactor(factor, plans, day) && ((present) => record.setAnswer(factor, present))}
              onOpen={() => go('FactorEntry', { date, factorId: factor.id })}
            />
          ))}
        </RowGroup>
      )}
      {date > today ? (
        <Callout text={t('common:dayAhead')} />
      ) : (
        <>
          <ActionButton compact variant="dashed" icon={Plus} label={t('addFactor')} onPress={() => go('NewFactor')} />
          <ActionButton
            compact
            variant="secondary"
            icon={Pill}
            label={t('medicines:list.title')}
            onPress={() => go('Medicines')}
          />
          <AppText variant="small" tone="muted">
            {t('day.why')}
          </AppText>
        </>
      )}
    </Page>
  );
}
