import Plus from 'lucide-react-native/icons/plus';
import { factorEntry, factorsOnDay } from '#core/factors/index.js';
import { ActionButton, AppText, Page, RowGroup, Spinner } from '@/shared/components';
import { useFormats, useGo, useToday } from '@/shared/hooks';
import { useDay, useRecords } from '@/storage';
import { DayFactorRow } from '../components/DayFactorRow';
import { useFactorText } from '../hooks/useFactorText';
import { useQuickRecording } from '../hooks/useQuickRecording';

export function DayFactorsScreen({ route }) {
  const { date } = route.params;
  const { t } = useFactorText();
  const formats = useFormats();
  const go = useGo();
  const today = useToday();
  const day = useDay(date);
  const factors = useRecords('Factor');
  const record = useQuickRecording(date);
  const shown = day && factors && factorsOnDay(factors, day, today);

  return (
    <Page
      back
      title={t('title')}
      subtitle={formats.date(date, 'full')}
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
              onAnswer={(present) => record.setAnswer(factor, present)}
              onOpen={() => go('FactorEntry', { date, factorId: factor.id })}
            />
          ))}
        </RowGroup>
      )}
      <ActionButton compact variant="dashed" icon={Plus} label={t('addFactor')} onPress={() => go('NewFactor')} />
      <AppText variant="small" tone="muted">
        {t('day.why')}
      </AppText>
    </Page>
  );
}
