import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { needsUrgentCare } from '#core/journal/symptomChoices.js';
import { symptomName } from '#core/wording/translator.js';
import { useTimeText } from '@/features/entries';
import { AppText, ChoiceChip, Cluster, ListRow, Panel, UrgentCare } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { space, themedStyles, tintOf } from '@/shared/theme';
import { useDayAnswer } from '../hooks/useQuickSave';
import { durationText } from './DurationChoices';
import { IntensityDisc } from './IntensityCell';
import { QuickIntensity } from './QuickIntensity';

const QUICK_CHOICES = 4;

function SymptomRow({ symptom }) {
  const { t } = useTranslation('journal');
  const timeText = useTimeText();
  const go = useGo();
  const { intensity, durationMinutes, approximate } = symptom;
  const name = symptomName(symptom, t);
  const time = timeText(symptom.onset, approximate);
  const details = [t(`terms:intensity.${intensity}`), durationMinutes && durationText(durationMinutes, t)];
  return (
    <ListRow
      flush
      label={t('symptom.spoken', { name, intensity, time })}
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IntensityDisc intensity={intensity} />}
      trailing={
        <AppText variant={approximate ? 'small' : 'figure'} tone="muted">
          {time}
        </AppText>
      }
      onPress={() => go('SymptomEditor', { date: symptom.dayLogId, symptomId: symptom.id })}
    />
  );
}

export const SymptomsCard = memo(function SymptomsCard(props) {
  const { date, newEntryDate, symptoms, noSymptoms, choices, isToday, canAdd } = props;
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const go = useGo();
  const answer = useDayAnswer(date);
  const [quick, setQuick] = useState(null);
  const openEditor = (params) => go('SymptomEditor', { date: newEntryDate, ...params });
  // A past day has no "now", and a wrong onset would blame the wrong meal, so its editor asks.
  const pick = (choice) =>
    isToday ? setQuick(quick?.key === choice.key ? null : choice) : openEditor({ choice: choice.key });

  return (
    <Panel title={t('symptom.card')} icon={Activity} tone="symptoms" onPress={canAdd ? () => openEditor() : undefined}>
      {isToday && symptoms.some(needsUrgentCare) && <UrgentCare />}
      {symptoms.length > 0 && (
        <View style={styles.list}>
          {symptoms.map((symptom) => (
            <SymptomRow key={symptom.id} symptom={symptom} />
          ))}
        </View>
      )}
      {canAdd && (
        <Cluster>
          {symptoms.length === 0 && (
            <ChoiceChip
              icon={noSymptoms ? Check : undefined}
              tone="safe"
              label={t('terms:measure.noSymptoms')}
              selected={noSymptoms}
              onPress={() => answer('noSymptoms', noSymptoms ? null : true)}
            />
          )}
          {choices.slice(0, QUICK_CHOICES).map((choice) => (
            <ChoiceChip
              key={choice.key}
              label={symptomName(choice, t)}
              style={quick?.key === choice.key && styles.opened}
              aria-expanded={isToday ? quick?.key === choice.key : undefined}
              onPress={() => pick(choice)}
            />
          ))}
          <ChoiceChip dashed icon={Plus} label={t('symptom.add')} onPress={() => openEditor()} />
        </Cluster>
      )}
      {quick && (
        <QuickIntensity
          key={quick.key}
          date={newEntryDate}
          choice={quick}
          onDone={() => setQuick((shown) => (shown === quick ? null : shown))}
        />
      )}
    </Panel>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  list: { marginVertical: -space.xs },
  // Outlined and not filled, since nothing is recorded until the intensity is chosen.
  opened: { borderColor: colors.symptoms, backgroundColor: tintOf(colors.symptoms) },
}));
