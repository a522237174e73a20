import { changesToCorrectDoses } from '#core/medicines/correcting.js';
import { plansOf } from '#core/medicines/index.js';
import {
  changesToDeletePlan,
  changesToSavePlan,
  changesToStop,
  planForm,
  planProblem,
} from '#core/medicines/planning.js';
import { LONGEST_INTERVAL_DAYS } from '#core/schema/factors.js';
import { AppText, ChoiceGroup, ClosedEditor, DateField, EditorFooter, SheetPage, SwitchRow } from '@/shared/components';
import { useFormats, useToday } from '@/shared/hooks';
import { useEditor, useRecords } from '@/storage';
import { RhythmFields } from '../components/RhythmFields';
import { AmountField, SlotFields } from '../components/SlotFields';
import { useMedicines } from '../hooks/useMedicines';
import { useSuggestions } from '../hooks/useSuggestions';

const KINDS = ['scheduled', 'asNeeded', 'stopped'];

/** Adds a plan from a date on. With `startsOn`, it corrects the plan that began then. */
export function PlanSheet({
  route: {
    params: { factorId, startsOn },
  },
}) {
  const { t, journal, factorOf } = useMedicines();
  const today = useToday();
  const suggestions = useSuggestions(today);
  if (!journal || !suggestions) return null;
  const factor = factorOf(factorId);
  if (!factor) return <ClosedEditor title={t('plan.title')} reason="entryGone" />;
  const plans = plansOf(journal.medicinePlans, factorId);
  return <PlanForm {...{ factor, plans, startsOn, today }} suggested={suggestions[factorId]} />;
}

function PlanForm({ factor, plans, suggested, startsOn, today }) {
  const { t, nameOf } = useMedicines();
  const formats = useFormats();
  const begun = plans.filter((plan) => plan.startsOn <= today);
  const corrected = plans.find((plan) => plan.startsOn === startsOn);
  const model = corrected ?? begun.findLast(({ kind }) => kind !== 'stopped') ?? suggested;
  const {
    draft: form,
    update,
    finish,
    onDiscard,
  } = useEditor({ factorId: factor.id, startsOn }, () => planForm(factor, model, corrected?.startsOn ?? today));
  const doses = useRecords('Dose', { factorId: factor.id, dayLogId: { from: corrected?.startsOn ?? today } });
  if (!form) return null;

  const name = nameOf(factor.id);
  const earliest = corrected ? undefined : begun.at(-1)?.startsOn;
  const problem = planProblem(form, earliest, corrected && plans.filter((plan) => plan !== corrected));
  const doseChanges = corrected && doses ? changesToCorrectDoses(form, corrected, plans, doses) : [];
  const changes = () =>
    form.kind === 'stopped' && !corrected
      ? changesToStop(plans, factor.id, form.startsOn)
      : [...changesToSavePlan(factor.id, form, corrected), ...(form.keepsDoses ? [] : doseChanges)];
  const footer = (
    <>
      {doseChanges.length > 0 && (
        <SwitchRow
          flush
          title={t('editor.correctDoses', { count: doseChanges.length })}
          value={!form.keepsDoses}
          onChange={(corrects) => update({ keepsDoses: !corrects })}
        />
      )}
      <EditorFooter
        blocker={
          problem && t(`problem.${problem}`, { date: earliest && formats.date(earliest), limit: LONGEST_INTERVAL_DAYS })
        }
        onDiscard={onDiscard}
        onSave={() => finish(changes(), { undoable: t('plan.saved', { name }) })}
        onDelete={
          corrected && (() => finish(changesToDeletePlan(corrected), { undoable: t('plan.deleted', { name }) }))
        }
      />
    </>
  );

  return (
    <SheetPage tall title={name} subtitle={t(corrected ? 'editor.correct' : 'plan.title')} footer={footer}>
      {corrected && (
        <AppText variant="small" tone="muted">
          {t('editor.correctHint')}
        </AppText>
      )}
      <ChoiceGroup
        label={t('editor.kind')}
        hint={t(`kindHint.${form.kind}`)}
        tone="factors"
        options={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
        value={form.kind}
        onChange={(kind) => update({ kind })}
      />
      {form.kind === 'asNeeded' && <AmountField value={form.amount} onChangeText={(amount) => update({ amount })} />}
      {form.kind === 'scheduled' && <SlotFields form={form} onChange={update} />}
      {form.kind === 'scheduled' && <RhythmFields form={form} onChange={update} />}
      <DateField
        label={t(form.kind === 'stopped' ? 'editor.stopsOn' : 'editor.startsOn')}
        hint={earliest && t('editor.startsOnHint')}
        min={earliest}
        value={form.startsOn}
        onChange={(date) => update({ startsOn: date })}
      />
      {form.kind !== 'stopped' && (
        <DateField
          clearable
          label={t('editor.endsOn')}
          min={form.startsOn}
          value={form.endsOn}
          onChange={(endsOn) => update({ endsOn })}
        />
      )}
      <AppText variant="small" tone="muted">
        {t('editor.noAdvice')}
      </AppText>
    </SheetPage>
  );
}
