import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { shiftDate } from '#core/basics/dates.js';
import { repeatChanges } from '#core/journal/repeatSymptoms.js';
import { symptomName } from '#core/wording/translator.js';
import { Glyph, ListRow } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { TOUCH_TARGET, themedStyles } from '@/shared/theme';
import { useSave } from '@/storage';

/** Logs on `date`, in one tap, the constant `symptoms` of the day `from`. */
export function SymptomRepeat({ date, today, from, symptoms }) {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const formats = useFormats();
  const save = useSave();
  const listed = symptoms.map((symptom) => `${symptomName(symptom, t)} ${symptom.intensity}`).join(', ');
  return (
    <ListRow
      style={styles.offer}
      title={
        from === shiftDate(today, -1)
          ? t('lasting.sameAsYesterday')
          : t('lasting.sameAs', { date: formats.date(from, 'weekdayDay') })
      }
      subtitle={`${listed} · ${t('lasting.allDayShort')}`}
      trailing={<Glyph icon={Repeat} tone="symptoms" />}
      onPress={() => save(repeatChanges(date, symptoms), { undoable: t('entries:added', { name: listed }) })}
    />
  );
}

const useStyles = themedStyles(({ boxes }) => ({
  offer: { ...boxes.dashed, minHeight: TOUCH_TARGET, paddingHorizontal: 12, paddingVertical: 3 },
}));
