import { useTranslation } from 'react-i18next';
import { symptomName } from '#core/wording/translator.js';
import { AppText, ListRow, RowGroup, Section } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { useTrialText } from '../hooks/useTrialText';

/** Each day's check-in beside the symptoms logged on it. A row opens that day of the journal. */
export function TrialDiary({ diary }) {
  const { t } = useTranslation('reintroductions');
  const formats = useFormats();
  const text = useTrialText();
  const go = useGo();
  if (diary.length === 0) return null;

  function symptomText(symptom) {
    const time = symptom.approximate || symptom.allDay ? '' : `, ${formats.time(symptom.onset)}`;
    return `${symptomName(symptom, t)} (${symptom.intensity}/5${time})`;
  }
  const listed = (key, symptoms) =>
    symptoms.length > 0 && (
      <AppText variant="small" tone="symptoms">
        {t(`diary.${key}`, { symptoms: symptoms.map(symptomText).join(', ') })}
      </AppText>
    );

  return (
    <Section title={t('diary.title')}>
      <RowGroup role="group" aria-label={t('diary.title')}>
        {diary.map(({ date, check, symptoms, thatNight }) => (
          <ListRow
            key={date}
            title={formats.date(date, 'weekdayDay')}
            subtitle={check ? text.checkIn(check) : t('diary.noCheckIn')}
            onPress={() => go('Today', { date })}
          >
            {listed('symptoms', symptoms)}
            {listed('thatNight', thatNight)}
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
