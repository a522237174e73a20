import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { putRow } from '#core/changes.js';
import { changesToRecordAnswers, changesToRemoveAppointment, questionsAt } from '#core/doctor/index.js';
import { fieldProblem } from '#core/schema/validate.js';
import { ActionButton, AppText, ConfirmDialog, DateField, Field, Panel, Section } from '@/shared/components';
import { useFormats, useProblemText } from '@/shared/hooks';
import { EditorSheet } from '../components/EditorSheet';
import { useEditor } from '../hooks/useEditor';
import { usePreparation } from '../hooks/usePreparation';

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
            error={problemText(fieldProblem('Question', 'answer', answers[id] ?? null))}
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
  const editor = useEditor(`appointment.${appointmentId ?? 'new'}`, 'Appointment', appointment ?? { date: today });
  const { date } = editor.values;
  const answers = editor.draft?.answers ?? {};
  const questions = useMemo(
    () => (facts ? questionsAt({ id: appointmentId, date }, facts, agenda, locale) : []),
    [appointmentId, date, facts, agenda, locale],
  );

  function changes() {
    const visit = putRow('Appointment', appointment ? editor.fields : { date, ...editor.fields }, appointment?.id);
    return [visit, ...changesToRecordAnswers(visit.rowId, questions, answers, agenda)];
  }

  function remove() {
    setConfirming(false);
    editor.finish(changesToRemoveAppointment(appointmentId, agenda));
  }

  return (
    <EditorSheet
      tall
      title={t(appointmentId ? 'appointment.editTitle' : 'appointment.newTitle')}
      editor={editor}
      loaded={Boolean(facts)}
      changes={changes}
    >
      <DateField label={t('appointment.date')} {...editor.date('date')} />
      <Field label={t('appointment.with')} placeholder={t('appointment.withHint')} {...editor.text('with')} />
      <Field multiline label={t('appointment.reason')} hint={t('appointment.reasonHint')} {...editor.text('reason')} />
      <Answers {...{ questions, answers }} isAhead={date > today} onChange={editor.update} />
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
