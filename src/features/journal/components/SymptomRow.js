import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isStillGoing, laterDaysOf, minutesLasted } from '#core/journal/lasting.js';
import { symptomName } from '#core/wording/translator.js';
import { useTimeText } from '@/features/entries';
import { AppText, ListRow } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { TOUCH_TARGET, textWidth } from '@/shared/theme';
import { durationText } from './DurationChoices';
import { IntensityDisc } from './IntensityCell';

function lengthText(symptom, t) {
  if (isStillGoing(symptom)) return t('lasting.ongoingShort');
  if (minutesLasted(symptom)) return durationText(minutesLasted(symptom), t);
  return symptom.laterDays && t('days', { count: laterDaysOf(symptom) + 1 });
}

/** A symptom as the card of `date` shows it. It may have begun on an earlier day. */
export function SymptomRow({ symptom, date }) {
  const { t } = useTranslation('journal');
  const timeText = useTimeText();
  const formats = useFormats();
  const go = useGo();
  const { id, dayLogId, intensity, note } = symptom;
  const name = symptomName(symptom, t);
  const onItsDay = symptom.allDay ? t('lasting.allDayShort') : timeText(symptom.onset, symptom.approximate);
  const time = dayLogId === date ? onItsDay : t('lasting.since', { date: formats.date(dayLogId, 'dayMonth') });
  const details = [lengthText(symptom, t), note].filter(Boolean);
  // Constant symptoms come every day, so two share a line.
  const isHalf = symptom.allDay && !note;
  return (
    <ListRow
      flush
      style={[styles.row, isHalf && styles.half]}
      label={[t('symptom.spoken', { name, intensity, time }), ...details].join(', ')}
      title={name}
      subtitle={isHalf ? time : details.join(' · ')}
      leading={<IntensityDisc intensity={intensity} />}
      trailing={
        isHalf ? null : (
          <AppText variant={symptom.approximate || dayLogId !== date ? 'small' : 'figure'} tone="muted">
            {time}
          </AppText>
        )
      }
      onPress={() => go('SymptomEditor', { date: dayLogId, symptomId: id })}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexBasis: '100%', minHeight: TOUCH_TARGET, paddingVertical: 2 },
  half: { flexShrink: 1, flexBasis: textWidth(162), marginRight: 0, paddingRight: 0 },
});
