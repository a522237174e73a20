import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { comingVisits, pastVisits, printoutFor, questionsAnsweredAt } from '#core/doctor/index.js';
import { ActionButton, ListRow, RowGroup, Section } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';

export function Appointments({ agenda, today }) {
  const { t } = useTranslation('doctor');
  const { date } = useFormats();
  const go = useGo();
  const ahead = comingVisits(agenda, today);
  const all = [...ahead, ...pastVisits(agenda, today)];

  function stateOf(appointment) {
    if (appointment.date > today)
      return t(`appointments.${printoutFor(appointment.id, agenda) ? 'prepared' : 'upcoming'}`);
    const count = questionsAnsweredAt(appointment.id, agenda).length;
    return count > 0 ? t('appointments.answers', { count }) : t('appointments.noAnswers');
  }

  return (
    <Section title={t('appointments.title')}>
      {all.length > 0 && (
        <RowGroup>
          {all.map((appointment) => (
            <ListRow
              key={appointment.id}
              icon={ahead.includes(appointment) ? CalendarClock : CalendarCheck}
              tone={ahead.includes(appointment) ? 'primary' : 'muted'}
              title={[date(appointment.date), appointment.with].filter(Boolean).join(' · ')}
              subtitle={stateOf(appointment)}
              onPress={() => go('DoctorAppointment', { appointmentId: appointment.id })}
            />
          ))}
        </RowGroup>
      )}
      <ActionButton
        compact
        variant="dashed"
        icon={Plus}
        label={t('appointments.add')}
        onPress={() => go('DoctorAppointment')}
      />
    </Section>
  );
}
