import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { endChoices, endedChange, lastSeenOn, stillGoingChange } from '#core/journal/symptomEnds.js';
import { symptomName } from '#core/wording/translator.js';
import { AppText, ChoiceChip, Cluster, Labelled, Revealed } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { space } from '@/shared/theme';
import { useSave } from '@/storage';

/** Asks whether a symptom that was still going is over on `date`, and then when it ended. */
export function SymptomEnd({ symptom, date }) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  const save = useSave();
  const [isOver, setOver] = useState(false);
  const name = symptomName(symptom, t);
  const isUnanswered = lastSeenOn(symptom) < date;

  function goOn() {
    setOver(false);
    save([stillGoingChange(symptom, date)], { undoable: t('lasting.goesOn', { name }) });
  }

  function end(choice) {
    // The clock has moved on since the chips were drawn.
    const current = choice.name === 'now' ? endChoices(symptom).find((each) => each.name === 'now') : choice;
    save([endedChange(symptom, current)], { undoable: t('lasting.ended', { name }) });
  }

  return (
    <>
      <Cluster role="group" aria-label={t('lasting.questionAbout', { name })} style={styles.part}>
        {isUnanswered && (
          <>
            <AppText variant="label" tone="symptoms" style={styles.question}>
              {t('lasting.question')}
            </AppText>
            <ChoiceChip label={t('lasting.ongoing')} onPress={goOn} />
          </>
        )}
        <ChoiceChip label={t('lasting.over')} aria-expanded={isOver} onPress={() => setOver(!isOver)} />
      </Cluster>
      {isOver && (
        <Revealed style={styles.part}>
          <Labelled label={t('lasting.whenEnded')}>
            <Cluster>
              {endChoices(symptom).map((choice) => (
                <ChoiceChip
                  key={choice.name + choice.date}
                  label={choice.name === 'day' ? formats.date(choice.date, 'weekdayDay') : t(`ended.${choice.name}`)}
                  onPress={() => end(choice)}
                />
              ))}
            </Cluster>
          </Labelled>
        </Revealed>
      )}
    </>
  );
}

const styles = StyleSheet.create({ part: { width: '100%', marginVertical: space.xs }, question: { flexGrow: 1 } });
