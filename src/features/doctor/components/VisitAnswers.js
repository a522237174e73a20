import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldProblem } from '#core/schema/validate.js';
import { ActionButton, AppText, Field, Panel, Section } from '@/shared/components';
import { useFormats, useProblemText } from '@/shared/hooks';
import { Remark } from './Remark';

export const answerProblem = (typed) => fieldProblem('Question', 'answer', typed ?? null);

/** What was printed for a visit and, from its day on, a field for each answer. */
export function VisitAnswers({ questions: { printout, asked, others }, answers, isAhead, onChange }) {
  const { t } = useTranslation('doctor');
  const { date } = useFormats();
  const problemText = useProblemText();
  const [wantsOthers, setWantsOthers] = useState(false);
  const showsOthers = wantsOthers || asked.length === 0 || others.some(({ id }) => id in answers);
  const dates = printout && { date: date(printout.date), from: date(printout.firstDay), to: date(printout.lastDay) };

  return (
    <Section title={t('appointment.answers')}>
      {printout && <Remark text={t('appointment.printed', dates)} />}
      <Remark text={t(isAhead ? 'appointment.answersLater' : 'appointment.carryOver')} />
      {(showsOthers ? [...asked, ...others] : asked).map(({ id, text, evidence, answer }, index) => (
        <Panel key={id}>
          <AppText variant="label">{text}</AppText>
          {index < printout?.questions.length && <Remark text={evidence} />}
          {(!isAhead || Boolean(answer)) && (
            <Field
              multiline
              hideLabel
              label={t('appointment.answerTo', { text })}
              placeholder={t('appointment.answerHint')}
              value={answers[id] ?? answer}
              error={problemText(answerProblem(answers[id]))}
              onChangeText={(typed) => onChange({ answers: { ...answers, [id]: typed } })}
            />
          )}
        </Panel>
      ))}
      {!showsOthers && others.length > 0 && (
        <ActionButton variant="link" label={t('appointment.others')} onPress={() => setWantsOthers(true)} />
      )}
    </Section>
  );
}
