import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { symptomChanges } from '#core/journal/symptomChanges.js';
import { timeNowOn } from '#core/journal/timeOfDay.js';
import { symptomName } from '#core/wording/translator.js';
import { DayPartChips } from '@/features/entries';
import { AppText, Revealed } from '@/shared/components';
import { space, themedStyles } from '@/shared/theme';
import { useSave } from '@/storage';
import { IntensitySlider } from './scales';

/** The second tap of a quick symptom: choosing its intensity saves it. */
export function QuickIntensity({ date, choice, onDone }) {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const save = useSave();
  const [when, setWhen] = useState(() => ({ time: timeNowOn(date), isNow: true }));
  const [intensity, setIntensity] = useState(null);
  const name = symptomName(choice, t);

  async function record(chosen) {
    if (intensity !== null) return;
    setIntensity(chosen);
    const time = (when.isNow && timeNowOn(date)) || when.time;
    const changes = symptomChanges(date, { ...when, time, picked: [{ ...choice, intensity: chosen }] });
    if (await save(changes, { undoable: t(when.lastNight ? 'entries:addedToYesterday' : 'entries:added', { name }) }))
      onDone();
    else setIntensity(null);
  }

  return (
    <Revealed style={styles.quick}>
      <DayPartChips label={t('symptom.began')} tone="symptoms" date={date} when={when} onChange={setWhen} />
      <IntensitySlider label={name} value={intensity} onChange={record} />
      <AppText variant="small" tone="symptoms" centered>
        {t('symptom.tapToSave')}
      </AppText>
    </Revealed>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  quick: { gap: 12, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.hairline },
}));
