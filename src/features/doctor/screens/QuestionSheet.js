import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { changesToAsk, changesToDrop, changesToReword, planQuestions } from '#core/doctor/index.js';
import { ActionButton, Field } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { EditorSheet } from '../components/EditorSheet';
import { useRecordForm } from '../hooks/useRecordForm';
import { usePreparation } from '../hooks/usePreparation';

export function QuestionSheet({ route }) {
  const { questionId } = route.params ?? {};
  const { t } = useTranslation('doctor');
  const { locale } = useFormats();
  const { today, agenda, facts } = usePreparation();
  // If another device has removed the question meanwhile, what is typed here is saved as a new one.
  const question = useMemo(
    () => facts && planQuestions(facts, agenda, locale).chosen.find(({ id }) => id === questionId),
    [facts, agenda, locale, questionId],
  );
  const form = useRecordForm('Question', question, { questionId });
  const text = form.values.text?.trim();

  return (
    <EditorSheet
      title={t(questionId ? 'question.editTitle' : 'question.newTitle')}
      form={form}
      loaded={Boolean(facts)}
      missing={text ? null : t('question.needsText')}
      changes={() => (question ? changesToReword(question, text) : changesToAsk(text, agenda, today))}
    >
      <Field
        multiline
        autoFocus={!questionId}
        label={t('question.label')}
        hint={question?.evidence}
        {...form.text('text')}
      />
      {question && (
        <ActionButton
          variant="quiet"
          label={t('question.remove')}
          onPress={() => form.finish(changesToDrop(question), { undoable: t('question.removed') })}
        />
      )}
    </EditorSheet>
  );
}
