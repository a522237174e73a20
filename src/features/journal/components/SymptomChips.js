import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { putRow } from '#core/sync/changes.js';
import { symptomName } from '#core/wording/translator.js';
import { TimeCorrection } from '@/features/entries';
import { ChoiceChip, Cluster } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { space, themedStyles, tintOf } from '@/shared/theme';
import { useSave } from '@/storage';
import { QuickIntensity } from './QuickIntensity';

const MOST_CHIPS = 4;
const LETTERS_IN_A_LINE = 40;
const LETTERS_OF_PADDING = 2;

/** The first choices, as far as their names fit one line of a phone. */
function oneLineOf(choices, t) {
  let letters = 0;
  const fits = (choice, index) =>
    (letters += symptomName(choice, t).length + LETTERS_OF_PADDING) <= LETTERS_IN_A_LINE || index < 2;
  return choices.slice(0, MOST_CHIPS).filter(fits);
}

/** The most frequent symptoms, each logged in two taps, and a third that corrects its onset. */
export function SymptomChips({ date, isToday, choices, symptoms }) {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const go = useGo();
  const save = useSave();
  const [quick, setQuick] = useState(null);
  const [guessedId, setGuessedId] = useState(null);
  const guessed = symptoms.find(({ id, allDay }) => id === guessedId && !allDay);

  // A past day has no "now", and a wrong onset would blame the wrong meal, so its editor asks.
  const pick = (choice) =>
    isToday ? setQuick(quick?.key === choice.key ? null : choice) : go('SymptomEditor', { date, choice: choice.key });

  function finish(id) {
    setQuick((shown) => (shown === quick ? null : shown));
    setGuessedId(id);
  }

  const correct = ({ time }) =>
    save([putRow('Symptom', { onset: time, approximate: false }, guessed.id)], {
      undoable: t('saved', { name: t('symptom.onset') }),
    });

  return (
    <>
      <Cluster style={styles.line}>
        {oneLineOf(choices, t).map((choice) => (
          <ChoiceChip
            key={choice.key}
            label={symptomName(choice, t)}
            style={[styles.chip, quick?.key === choice.key && styles.opened]}
            aria-expanded={isToday ? quick?.key === choice.key : undefined}
            onPress={() => pick(choice)}
          />
        ))}
      </Cluster>
      {quick && <QuickIntensity key={quick.key} date={date} choice={quick} onDone={finish} />}
      {guessed && !quick && (
        <TimeCorrection
          key={guessed.id}
          label={t('symptom.correctOnset', { name: symptomName(guessed, t) })}
          tone="symptoms"
          date={date}
          time={guessed.onset}
          onChange={correct}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: { gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: space.xs },
  // Outlined and not filled, since nothing is recorded until the intensity is chosen.
  opened: { borderColor: colors.symptoms, backgroundColor: tintOf(colors.symptoms) },
}));
