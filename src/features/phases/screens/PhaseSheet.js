import { phaseChanges, phaseProblems } from '#core/phases/editing.js';
import { DIET_DATE_ID, USUAL_DAYS, kindAfter, phasesOn } from '#core/phases/phases.js';
import { GUIDELINE_KINDS, MAX_PHASE_NAME_LENGTH, PHASE_KINDS } from '#core/schema/phases.js';
import { ChoiceGroup, ClosedEditor, DateField, EditorFooter, Field, SheetPage } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { useEditor } from '@/storage';
import { usePhases } from '../hooks/usePhases';
import { usePhaseText } from '../hooks/usePhaseText';

const LENGTHS = { avoidance: [10, 12, 14], test: [14, 21, 28, 35, 42], own: [14, 21, 28, 42, 56] };

const ofKind = (kind) => ({ kind, plannedDays: USUAL_DAYS[kind] ?? null });

function likelyKind(phases, today) {
  const running = phasesOn(phases, today).find(({ kind }) => GUIDELINE_KINDS.includes(kind));
  return running ? (kindAfter(running.kind) ?? 'own') : 'avoidance';
}

/** Edits the phase with `phaseId`, or adds one, which is of `kind` to begin with. */
export function PhaseSheet({ route: { params: { phaseId, kind } = {} } }) {
  const { t } = usePhaseText();
  const today = useToday();
  const phases = usePhases();
  if (!phases) return null;
  const stored = phases.find(({ id }) => id === phaseId);
  if (phaseId && !stored) return <ClosedEditor title={t('editor.title')} reason="entryGone" />;
  const fresh = { ...ofKind(PHASE_KINDS.includes(kind) ? kind : likelyKind(phases, today)), from: today };
  return <PhaseForm phases={phases} initial={stored ?? fresh} />;
}

function PhaseForm({ phases, initial }) {
  const { t, name } = usePhaseText();
  const isNew = !initial.id;
  const { draft, update, finish, onDiscard } = useEditor({ phaseId: initial.id }, () => initial, { isNew });
  if (!draft) return null;

  const problems = phaseProblems(draft, phases);
  const errorOf = (field) => problems[field] && t(`problem.${problems[field]}`);
  const kinds = PHASE_KINDS.filter((kind) => kind !== 'restricted' || initial.id === DIET_DATE_ID);
  const lengthText = (days) =>
    draft.kind === 'avoidance' ? t('editor.days', { count: days }) : t('editor.weeks', { count: days / 7 });
  const footer = (
    <EditorFooter
      blocker={errorOf(Object.keys(problems)[0])}
      onDiscard={onDiscard}
      onSave={() => finish(phaseChanges(draft, phases), { undoable: t('saved') })}
    />
  );

  return (
    <SheetPage tall title={t(isNew ? 'add' : 'editor.title')} footer={footer}>
      <ChoiceGroup
        label={t('editor.kind')}
        hint={t(`about.${draft.kind}`)}
        tone="meals"
        options={kinds.map((kind) => ({ value: kind, label: name({ kind }) }))}
        value={draft.kind}
        onChange={(kind) => update(ofKind(kind))}
      />
      {draft.kind === 'own' && (
        <Field
          label={t('editor.name')}
          placeholder={t('editor.nameExample')}
          maxLength={MAX_PHASE_NAME_LENGTH}
          value={draft.name}
          onChangeText={(typed) => update({ name: typed })}
        />
      )}
      <DateField
        label={t('editor.from')}
        hint={GUIDELINE_KINDS.includes(draft.kind) && t('editor.fromHint')}
        error={errorOf('from')}
        value={draft.from}
        onChange={(from) => update({ from })}
      />
      {LENGTHS[draft.kind] && (
        <ChoiceGroup
          clearable={draft.kind === 'own'}
          label={t(draft.kind === 'own' ? 'editor.optionalLength' : 'editor.length')}
          tone="meals"
          options={LENGTHS[draft.kind].map((value) => ({ value, label: lengthText(value) }))}
          value={draft.plannedDays}
          onChange={(plannedDays) => update({ plannedDays })}
        />
      )}
      <DateField
        clearable
        label={t('editor.endsOn')}
        hint={t('editor.endsOnHint')}
        error={errorOf('endsOn')}
        min={draft.from}
        value={draft.endsOn}
        onChange={(endsOn) => update({ endsOn })}
      />
    </SheetPage>
  );
}
