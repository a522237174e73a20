import { factorEntry, isMedicine, planEntryEdits } from '#core/factors/index.js';
import { fieldProblem } from '#core/schema/validate.js';
import { ActionButton, Field, SheetPage } from '@/shared/components';
import { useFormats, useProblemText } from '@/shared/hooks';
import { useDay, useDraft } from '@/storage';
import { AnswerFields } from '../components/AnswerFields';
import { DoseFields } from '../components/DoseFields';
import { MissingFactor } from '../components/MissingFactor';
import { useFactor } from '../hooks/useFactor';
import { useFactorText } from '../hooks/useFactorText';
import { useSaveAndClose } from '../hooks/useSaveAndClose';

export function FactorEntrySheet({ route }) {
  const { date, factorId } = route.params;
  const { t, name } = useFactorText();
  const formats = useFormats();
  const problemText = useProblemText();
  const save = useSaveAndClose();
  const day = useDay(date);
  const { factor, factors } = useFactor(factorId);
  const { draft: edits, update, discard, changed } = useDraft(`factorEntry/${date}/${factorId}`, {});

  if (!factor || !day || !edits) {
    return (
      <SheetPage title={t('title')}>
        <MissingFactor loading={!factors || !day || !edits} />
      </SheetPage>
    );
  }

  const entry = factorEntry(day, factorId);
  const { changes, problem } = planEntryEdits(factor, day, edits);
  const noteProblem = fieldProblem('FactorValue', 'note', edits.note ?? null);
  const amountError = problem?.code === 'bad_value' ? t('entry.notANumber') : problemText(problem);

  async function submit() {
    if (await save(changes, { undoable: t('entry.saved', { name: name(factor) }) })) discard();
  }

  const footer = <ActionButton label={t('common:save')} disabled={Boolean(problem || noteProblem)} onPress={submit} />;
  const fields = { factor, entry, edits, onChange: update };
  return (
    <SheetPage tall title={name(factor)} subtitle={formats.date(date, 'full')} footer={footer}>
      {isMedicine(factor) ? (
        <DoseFields date={date} {...fields} />
      ) : (
        <AnswerFields amountError={amountError} {...fields} />
      )}
      <Field
        multiline
        label={t('entry.note')}
        error={problemText(noteProblem)}
        value={edits.note ?? entry.note}
        onChangeText={(note) => update({ note })}
      />
      {changed && <ActionButton variant="quiet" label={t('entry.discard')} onPress={discard} />}
    </SheetPage>
  );
}
