import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkInChanges } from '#core/reintroductions/index.js';
import { fieldProblem } from '#core/schema/validate.js';
import { ActionButton, AppText, ChoiceGroup, Field, Panel, ScaleSlider, UnsavedNote } from '@/shared/components';
import { useFormats, useProblemText } from '@/shared/hooks';
import { useDraft } from '@/storage';
import { useTrialText } from '../hooks/useTrialText';

/** One day's answers, or the form for them. */
export function CheckInCard({ trial, day, today }) {
  const { t } = useTranslation('reintroductions');
  const formats = useFormats();
  const text = useTrialText();
  const { check } = day;
  const stored = { ate: check?.ate ?? null, reaction: check?.reaction ?? null, note: check?.note ?? '' };
  const { draft, changed, update, save, onDiscard } = useDraft(`checkIn/${trial.id}/${day.index}`, stored);
  const [correcting, setCorrecting] = useState(false);
  if (!draft) return null;

  async function submit() {
    if (!(await save(checkInChanges(trial, day.index, draft, today), { undoable: t('checkIn.saved') }))) return;
    setCorrecting(false);
  }

  const editing = day.open && (!check || correcting || changed);
  return (
    <Panel
      title={day.date === today ? t('checkIn.today') : t('checkIn.forDay', { number: day.index + 1 })}
      summary={formats.date(day.date, 'weekdayDay')}
      trailing={
        day.open &&
        !editing && (
          <ActionButton
            variant="link"
            label={t('common:edit')}
            spoken={t('checkIn.edit')}
            onPress={() => setCorrecting(true)}
          />
        )
      }
    >
      {editing && <UnsavedNote onDiscard={onDiscard} />}
      {editing && <CheckInForm answers={draft} onChange={update} onSubmit={submit} />}
      {!editing && check && <AppText>{text.answers(check)}</AppText>}
      {!editing && check?.note ? <AppText tone="muted">{check.note}</AppText> : null}
    </Panel>
  );
}

function CheckInForm({ answers, onChange, onSubmit }) {
  const { t } = useTranslation('reintroductions');
  const problemText = useProblemText();
  const noteError = problemText(fieldProblem('ReintroCheck', 'note', answers.note));
  return (
    <>
      <ChoiceGroup
        label={t('checkIn.ate')}
        options={[
          { value: true, label: t('terms:yes') },
          { value: false, label: t('terms:no') },
        ]}
        value={answers.ate}
        onChange={(ate) => onChange({ ate })}
      />
      <ScaleSlider
        label={t('checkIn.reaction')}
        min={0}
        tone="symptoms"
        low={t('checkIn.none')}
        high={t('terms:intensity.5')}
        value={answers.reaction}
        onChange={(reaction) => onChange({ reaction })}
      />
      <Field
        multiline
        label={t('checkIn.note')}
        placeholder={t('checkIn.noteExample')}
        value={answers.note}
        error={noteError}
        onChangeText={(note) => onChange({ note })}
      />
      <ActionButton
        label={t('checkIn.save')}
        disabled={answers.ate === null || answers.reaction === null || Boolean(noteError)}
        onPress={onSubmit}
      />
    </>
  );
}
