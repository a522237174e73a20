import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newRowId, putRow } from '#core/sync/changes.js';
import { changesToRecordAnswers, changesToRemoveAppointment, questionsAt } from '#core/doctor/index.js';
import { ActionButton, ConfirmDialog, DateField, Field } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { EditorSheet } from '../components/EditorSheet';
import { VisitAnswers, answerProblem } from '../components/VisitAnswers';
import { useRecordForm } from '../hooks/useRecordForm';
import { usePreparation } from '../hooks/usePreparation';

export function AppointmentSheet({ route }) {
  const { appointmentId } = route.params ?? {};
  const { t } = useTranslation('doctor');
  const { locale } = useFormats();
  const { today, agenda, facts } = usePreparation();
  const [confirming, setConfirming] = useState(false);
  const appointment = agenda?.appointments.find((each) => each.id === appointmentId);
  const form = useRecordForm('Appointment', appointment ?? { date: today }, { appointmentId });
  const { date } = form.values;
  const answers = form.draft?.answers ?? {};
  const [newId] = useState(newRowId);
  const id = appointment?.id ?? newId;
  const questions = useMemo(
    () => facts && questionsAt({ id, date }, facts, agenda, locale),
    [id, date, facts, agenda, locale],
  );

  const changes = () => [
    putRow('Appointment', appointment ? form.fields : { date, ...form.fields }, id),
    ...changesToRecordAnswers({ id, date }, questions, answers, agenda),
  ];

  function remove() {
    setConfirming(false);
    form.finish(changesToRemoveAppointment(appointmentId, agenda));
  }

  return (
    <EditorSheet
      tall
      title={t(appointmentId ? 'appointment.editTitle' : 'appointment.newTitle')}
      form={form}
      loaded={Boolean(facts)}
      hasError={Object.values(answers).some(answerProblem)}
      changes={changes}
    >
      <DateField label={t('appointment.date')} {...form.date('date')} />
      <Field label={t('appointment.with')} placeholder={t('appointment.withHint')} {...form.text('with')} />
      <Field multiline label={t('appointment.reason')} hint={t('appointment.reasonHint')} {...form.text('reason')} />
      <VisitAnswers {...{ questions, answers }} isAhead={date > today} onChange={form.update} />
      {appointment && (
        <ActionButton variant="quiet" label={t('appointment.remove')} onPress={() => setConfirming(true)} />
      )}
      <ConfirmDialog
        danger
        visible={confirming}
        title={t('appointment.removeTitle')}
        text={t('appointment.removeText')}
        confirmLabel={t('common:delete')}
        onConfirm={remove}
        onCancel={() => setConfirming(false)}
      />
    </EditorSheet>
  );
}
