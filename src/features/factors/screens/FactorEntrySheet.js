import { factorEntry, isMedicine, planEntryEdits } from '#core/factors/index.js';
import { fieldProblem } from '#core/schema/validate.js';
import { ClosedEditor, EditorFooter, Field, SheetPage } from '@/shared/components';
import { useDayName, useProblemText, useRouteDate } from '@/shared/hooks';
import { useDay, useEditor } from '@/storage';
import { AnswerFields } from '../components/AnswerFields';
import { DoseFields } from '../components/DoseFields';
import { MissingFactor } from '../components/MissingFactor';
import { useFactor } from '../hooks/useFactor';
import { useFactorText } from '../hooks/useFactorText';

const noEdits = () => ({});

export function FactorEntrySheet({ route }) {
  const { factorId } = route.params;
  const { t, name } = useFactorText();
  const { date, today } = useRouteDate();
  const dayName = useDayName();
  const problemText = useProblemText();
  const day = useDay(date);
  const { factor, factors } = useFactor(factorId);
  const { draft: edits, update, finish, onDiscard } = useEditor({ date, factorId }, noEdits);

  if (!factor || !day || !edits) {
    return (
      <SheetPage title={t('title')}>
        <MissingFactor loading={!factors || !day || !edits} />
      </SheetPage>
    );
  }

  const entry = factorEntry(day, factorId);
  if (date > today && entry.present === null) return <ClosedEditor title={name(factor)} reason="dayAhead" />;

  const { changes, problem } = planEntryEdits(factor, day, edits);
  const noteError = problemText(fieldProblem('FactorValue', 'note', edits.note ?? null));
  const timeError = problem?.code === 'time_ahead' ? t('medicines:problem.timeAhead') : undefined;
  const countError = problem?.code === 'bad_value' ? t('entry.notANumber') : problemText(problem);
  const footer = (
    <EditorFooter
      onDiscard={onDiscard}
      blocker={problem || noteError ? t('entry.fixFirst') : null}
      onSave={() => finish(changes, { undoable: t('entry.saved', { name: name(factor) }) })}
    />
  );
  const fields = { factor, entry, edits, onChange: update };
  return (
    <SheetPage tall title={name(factor)} subtitle={dayName(date, 'weekdayDay')} footer={footer}>
      {isMedicine(factor) ? (
        <DoseFields date={date} {...fields} />
      ) : (
        <AnswerFields amountError={timeError ? undefined : countError} timeError={timeError} {...fields} />
      )}
      <Field
        multiline
        label={t('entry.note')}
        error={noteError}
        value={edits.note ?? entry.note}
        onChangeText={(note) => update({ note })}
      />
    </SheetPage>
  );
}
