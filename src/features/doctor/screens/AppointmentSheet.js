import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { putRow } from '#core/sync/changes.js';
import { changesToRecordAnswers, changesToRemoveAppointment, questionsAt } from '#core/doctor/index.js';
import { fieldProblem } from '#core/schema/validate.js';
import { ActionButton, AppText, ConfirmDialog, DateField, Field, Panel, Section } from '@/shared/components';
import { useFormats, useProblemText } from '@/shared/hooks';
import { EditorSheet } from '../components/EditorSheet';
import { useRecordForm } from '../hooks/useRecordForm';
import { usePreparation } from '../hooks/usePreparation';

const answerProblem = (typed) => fieldProblem('Question', 'answer', typed ?? null);

function Answers({ questions, answers, isAhead, onChange }) {
  const { t } = useTranslation('doctor');
  const problemText = useProblemText();
  if (!isAhead && questions.length === 0) return null;
  return (
    <Section title={t('appointment.answers')}>
      <AppText variant="small" tone="muted">
        {t(isAhead ? 'appointment.answersLater' : 'appointment.carryOver')}
      </AppText>
      {questions.map(({ id, text, answer }) => (
        <Panel key={id}>
          <AppText variant="label">{text}</AppText>
          <Field
            multiline
            hideLabel
            label={t('appointment.answerTo', { text })}
            placeholder={t('appointment.answerHint')}
            value={answers[id] ?? answer}
            error={problemText(answerProblem(answers[id]))}
            onChangeText={(typed) => onChange({ answers: { ...answers, [id]: typed } })}
          />
        </Panel>
      ))}
    </Section>
  );
}

export function AppointmentSheet({ route }) {
  const { appointmentId } = route.params ?? {};
  const { t } = useTranslation('doctor');
  const { locale } = useFormats();
  const { today, agenda, facts } = usePreparation();
  const [confirming, setConfirming] = useState(false);
  const appointment = agenda?.appointments.find(({ id }) => id === appointmentId);
  const form = useRecordForm('Appointment', appointment ?? { date: today }, { appointmentId });
  const { date } = form.values;
  const answers = form.draft?.answers ?? {};
  const questions = useMemo(
    () => (facts ? questionsAt({ id: appointmentId, date }, facts, agenda, locale) : []),
    [appointmentId, date, facts, agenda, locale],
  );

  function changes() {
    const visit = putRow('Appointment', appointment ? form.fields : { date, ...form.fields }, appointment?.id);
    return [visit, ...changesToRecordAnswers(visit.rowId, questions, answers, agenda)];
  }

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
      hasError={questions.some(({ id }) => answerProblem(answers[id]))}
      changes={changes}
    >
      <DateField label={t('appointment.date')} {...form.date('date')} />
      <Field label={t('appointment.with')} placeholder={t('appointment.withHint')} {...form.text('with')} />
      <Field multiline label={t('appointment.reason')} hint={t('appointment.reasonHint')} {...form.text('reason')} />
      <Answers {...{ questions, answers }} isAhead={date > today} onChange={form.update} />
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
