import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isStillGoing } from '#core/journal/lasting.js';
import { symptomsToRepeat } from '#core/journal/repeatSymptoms.js';
import { ChoiceChip, RoundButton, TileCard, UrgentCare } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useDayAnswer } from '../hooks/useDayAnswer';
import { useNeedsUrgentCare } from '../hooks/useNeedsUrgentCare';
import { SymptomChips } from './SymptomChips';
import { SymptomEnd } from './SymptomEnd';
import { SymptomRepeat } from './SymptomRepeat';
import { SymptomRow } from './SymptomRow';

const onceEach = (symptoms) => [...new Map(symptoms.map((symptom) => [symptom.id, symptom])).values()];

/**
 * @param {object} props
 * @param {object[]} props.stillGoing The symptoms of any day that have not been marked as over.
 * @param {import('#core/journal/days.js').Day} [props.last] With `before`, the `lastAnsweredDays`.
 */
export const SymptomsCard = memo(function SymptomsCard(props) {
  const { date, newEntryDate, today, symptoms, carried = [], stillGoing, noSymptoms, choices, last, before } = props;
  const { t } = useTranslation('journal');
  const go = useGo();
  const answer = useDayAnswer(date);
  const isToday = newEntryDate === today;
  const canAdd = date <= today;
  const listed = onceEach([
    ...(isToday ? stillGoing.filter(({ dayLogId }) => dayLogId < date) : []),
    ...carried,
    ...symptoms,
  ]);
  const isUrgent = useNeedsUrgentCare(isToday ? listed : []);
  const repeated = canAdd ? symptomsToRepeat(listed, last?.symptoms, before?.symptoms) : [];
  const openEditor = () => go('SymptomEditor', { date: newEntryDate });

  const actions = (
    <>
      {listed.length === 0 && (
        <ChoiceChip
          icon={noSymptoms ? Check : undefined}
          tone="safe"
          label={t('terms:measure.noSymptoms')}
          selected={noSymptoms}
          onPress={() => answer({ noSymptoms: noSymptoms ? null : true })}
        />
      )}
      <RoundButton icon={Plus} tone="symptoms" label={t('symptom.add')} onPress={openEditor} />
    </>
  );

  return (
    <TileCard title={t('symptom.card')} action={canAdd && actions} onPress={openEditor}>
      {isUrgent && <UrgentCare />}
      {listed.length > 0 && (
        <View style={styles.list}>
          {listed.map((symptom) => (
            <Fragment key={symptom.id}>
              <SymptomRow symptom={symptom} date={date} />
              {isToday && isStillGoing(symptom) && <SymptomEnd symptom={symptom} date={date} />}
            </Fragment>
          ))}
        </View>
      )}
      {repeated.length > 0 && <SymptomRepeat date={date} today={today} from={last.date} symptoms={repeated} />}
      {canAdd && <SymptomChips date={newEntryDate} {...{ isToday, choices, symptoms }} />}
    </TileCard>
  );
});

const styles = StyleSheet.create({ list: { flexDirection: 'row', flexWrap: 'wrap' } });
