import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { symptomChanges } from '#core/journal/symptomChanges.js';
import { aboutNow } from '#core/journal/timeOfDay.js';
import { symptomName } from '#core/wording/translator.js';
import { DayPartChips, useOtherDayText, useTimeText } from '@/features/entries';
import { AppText, Revealed } from '@/shared/components';
import { useTimeNowOn } from '@/shared/hooks';
import { themedStyles } from '@/shared/theme';
import { useSave } from '@/storage';
import { DurationChoices } from './DurationChoices';
import { IntensitySlider } from './scales';

/** The second tap of a quick symptom: choosing its intensity saves it. `onDone` gets its id if its onset is a guess. */
export function QuickIntensity({ date, choice, onDone }) {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const save = useSave();
  const timeText = useTimeText();
  const otherDayText = useOtherDayText(date);
  const timeNow = useTimeNowOn(date);
  const [{ when, ...length }, setAnswers] = useState({});
  const [intensity, setIntensity] = useState(null);
  // Midnight has passed, and the card is about to follow.
  if (!timeNow) return null;

  const name = symptomName(choice, t);
  const entry = { ...(!length.allDay && (when ?? aboutNow(timeNow))), ...length };
  const time = entry.allDay ? t('lasting.allDayShort') : timeText(entry.time, entry.approximate);

  async function record(chosen) {
    if (intensity !== null) return;
    setIntensity(chosen);
    const changes = symptomChanges(date, { ...entry, picked: [{ ...choice, intensity: chosen }] });
    const isSaved = await save(changes, { undoable: otherDayText(name, entry) ?? t('entries:added', { name }) });
    if (isSaved) onDone(when || entry.allDay ? null : changes[0].rowId);
    else setIntensity(null);
  }

  return (
    <Revealed style={styles.quick}>
      <DayPartChips
        label={t('symptom.began')}
        tone="symptoms"
        date={date}
        when={entry}
        onChange={(next) => setAnswers({ ...length, allDay: false, when: next })}
      />
      <DurationChoices brief entry={entry} onChange={(next) => setAnswers({ ...next, when })} />
      <IntensitySlider label={name} value={intensity} onChange={record} />
      <AppText variant="small" tone="symptoms" centered>
        {t('symptom.tapToSave', { time })}
      </AppText>
    </Revealed>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  quick: { gap: 12, paddingTop: 12, borderTopWidth: 1, borderColor: colors.hairline },
}));
