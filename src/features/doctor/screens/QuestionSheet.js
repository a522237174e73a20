import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { changesToAsk, changesToDrop, changesToReword, planQuestions } from '#core/doctor/index.js';
import { ActionButton, Field } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { EditorSheet } from '../components/EditorSheet';
import { useEditor } from '../hooks/useEditor';
import { usePreparation } from '../hooks/usePreparation';

export function QuestionSheet({ route }) {
  const { questionId } = route.params ?? {};
  const { t } = useTranslation('doctor');
  const { locale } = useFormats();
  const { agenda, facts } = usePreparation();
  // If another device has removed the question meanwhile, what is typed here is saved as a new one.
  const question = useMemo(
    () => facts && planQuestions(facts, agenda, locale).chosen.find(({ id }) => id === questionId),
    [facts, agenda, locale, questionId],
  );
  const editor = useEditor(`question.${questionId ?? 'new'}`, 'Question', question);
  const text = editor.values.text?.trim();

  return (
    <EditorSheet
      title={t(questionId ? 'question.editTitle' : 'question.newTitle')}
      editor={editor}
      loaded={Boolean(facts)}
      canSave={Boolean(text)}
      changes={() => (question ? changesToReword(question, text) : changesToAsk(text, agenda))}
    >
      <Field
        multiline
        autoFocus={!questionId}
        label={t('question.label')}
        hint={question?.evidence}
        {...editor.text('text')}
      />
      {question && (
        <ActionButton
          variant="quiet"
          label={t('question.remove')}
          onPress={() => editor.finish(changesToDrop(question), { undoable: t('question.removed') })}
        />
      )}
    </EditorSheet>
  );
}
