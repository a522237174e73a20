import Activity from 'lucide-react-native/icons/activity';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { chartAround } from '#core/phases/chart.js';
import { phaseWording } from '#core/phases/index.js';
import { useRangeQuery } from '@/features/insights';
import { AppText, Callout, ChoiceGroup, Panel, Spinner } from '@/shared/components';
import { useFormats, useToday } from '@/shared/hooks';
import { readAroundMedicine, readAroundPhase } from '@/storage/queries/phases';
import { CountsTable } from './CountsTable';
import { TurnsChart } from './TurnsChart';

function Compared({ comparison, words }) {
  const others = words.others(comparison);
  const warning = words.shortfall(comparison) ?? words.unevenness(comparison);
  return (
    <>
      <AppText variant="label">{words.datedTurn(comparison.turn)}</AppText>
      {!comparison.tooLittle && <CountsTable comparison={comparison} words={words} />}
      {warning && <Callout text={warning} />}
      {others.length > 0 && (
        <View>
          <AppText variant="label">{words.labels.alsoChanged}</AppText>
          <AppText variant="small">{others.join('\n')}</AppText>
        </View>
      )}
      {!comparison.tooLittle && (
        <AppText variant="small" tone="muted">
          {words.labels.caution}
        </AppText>
      )}
    </>
  );
}

function Comparisons({ found, subjectId, today }) {
  const { t } = useTranslation('phases');
  const { locale } = useFormats();
  const [pickedKey, pick] = useState(null);
  const own = found.comparisons.filter(({ turn }) => turn.subjectId === subjectId);
  if (own.length === 0) return <AppText variant="small">{t('compare.noTurn')}</AppText>;

  const words = phaseWording(found.names, locale, today);
  const onTreatment = own.filter(({ turn }) => turn.type !== 'stop');
  const shown =
    own.find(({ turn }) => turn.key === pickedKey) ?? onTreatment.findLast((one) => !one.tooLittle) ?? own.at(-1);
  return (
    <>
      <TurnsChart chart={chartAround(shown, found, today)} comparison={shown} words={words} />
      <Divider />
      {own.length > 1 && (
        <ChoiceGroup
          label={t('compare.around')}
          tone="symptoms"
          options={own.map(({ turn }) => ({
            value: turn.key,
            label: words.date(turn.date),
            spoken: words.datedTurn(turn),
          }))}
          value={shown.turn.key}
          onChange={pick}
        />
      )}
      <Compared comparison={shown} words={words} />
    </>
  );
}

/** The symptom chart and the counts around each turn of a `phase`, or of the medicine with `factorId`. */
export function BeforeAndSince({ phase, factorId }) {
  const { t } = useTranslation('phases');
  const today = useToday();
  const found = useRangeQuery(phase ? readAroundPhase : readAroundMedicine, phase ?? factorId, today);
  return (
    <Panel icon={Activity} tone="symptoms" title={t('compare.title')}>
      {found ? <Comparisons found={found} subjectId={phase?.id ?? factorId} today={today} /> : <Spinner />}
    </Panel>
  );
}
