import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { symptomChanges } from '#core/journal/entryChanges.js';
import { isEmergencySign } from '#core/journal/symptomChoices.js';
import { timeNowOn } from '#core/journal/timeOfDay.js';
import { symptomName } from '#core/translator.js';
import { AppText, ChoiceChip, Cluster, ListRow, Panel, UrgentCare } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { space, themedStyles } from '@/shared/theme';
import { useSave } from '@/storage';
import { useDayAnswer } from '../hooks/useQuickSave';
import { useTimeText } from '../hooks/useTimeText';
import { durationText } from './DurationChoices';
import { IntensityDisc } from './IntensityCell';
import { IntensitySlider } from './scales';
import { DayPartChips } from './WhenPicker';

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

/** The second tap of a quick symptom: choosing its intensity saves it. */
function QuickIntensity({ day, choice, onDone }) {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const save = useSave();
  const [when, setWhen] = useState(() => ({ time: timeNowOn(day.date), isNow: true }));
  const [intensity, setIntensity] = useState(null);
  const name = symptomName(choice, t);

  async function record(chosen) {
    if (intensity !== null) return;
    setIntensity(chosen);
    const time = (when.isNow && timeNowOn(day.date)) || when.time;
    const changes = symptomChanges(day, { ...when, time, picked: [{ ...choice, intensity: chosen }] });
    if (await save(changes, { undoable: t('added', { name }) })) onDone();
    else setIntensity(null);
  }

  return (
    <View style={styles.quick}>
      <DayPartChips label={t('symptom.began')} tone="symptoms" date={day.date} when={when} onChange={setWhen} />
      <IntensitySlider label={name} value={intensity} onChange={record} />
    </View>
  );
}

export function SymptomsCard({ day, choices, isToday, canAdd }) {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const go = useGo();
  const answer = useDayAnswer(day.date);
  const [quick, setQuick] = useState(null);
  const { date, log, symptoms } = day;
  const openEditor = (params) => go('SymptomEditor', { date, ...params });
  // A past day has no "now", and a wrong onset would blame the wrong meal, so its editor asks.
  const pick = (choice) =>
    isToday ? setQuick(quick?.key === choice.key ? null : choice) : openEditor({ choice: choice.key });

  return (
    <Panel title={t('symptom.card')} icon={Activity} tone="symptoms" onPress={canAdd ? () => openEditor() : undefined}>
      {isToday && symptoms.some(isEmergencySign) && <UrgentCare />}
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
              icon={log.noSymptoms ? Check : undefined}
              tone="safe"
              label={t('terms:measure.noSymptoms')}
              selected={log.noSymptoms === true}
              onPress={() => answer('noSymptoms', log.noSymptoms ? null : true)}
            />
          )}
          {choices.slice(0, QUICK_CHOICES).map((choice) => (
            <ChoiceChip
              key={choice.key}
              role="button"
              tone="symptoms"
              label={symptomName(choice, t)}
              selected={quick?.key === choice.key}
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
          day={day}
          choice={quick}
          onDone={() => setQuick((shown) => (shown === quick ? null : shown))}
        />
      )}
    </Panel>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { marginVertical: -space.xs },
  quick: { gap: space.md, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.hairline },
}));
