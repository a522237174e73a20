import { useState } from 'react';
import { localDate } from '#core/basics/dates.js';
import { changesToCarryOver, isMedicine, planNewFactor, unpickedFactors } from '#core/factors/index.js';
import { changesToResume, changesToSavePlan, planForm } from '#core/medicines/planning.js';
import { plansOf } from '#core/medicines/plans.js';
import { ChoiceChip, ChoiceGroup, Cluster, EditorFooter, Section, SheetPage, Spinner } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { showNotice } from '@/shared/notices';
import { useEditor, useRecords, useStore } from '@/storage';
import { BLANK_FACTOR, OwnFactorFields } from '../components/OwnFactorFields';
import { useFactorText } from '../hooks/useFactorText';
import { iconOf } from '../icons';

/** What a medicine needs beside its own row: the history of a tick that it replaces, and its plan. */
async function medicineChanges(store, { factor, replaces }, taken) {
  if (!isMedicine(factor)) return [];
  const plans = plansOf(await store.records('MedicinePlan'), factor.id);
  if (plans.length > 0) return changesToResume(plans, factor, localDate());
  const values = replaces ? await store.records('FactorValue', { factorId: replaces.id }) : [];
  const asNeeded = changesToSavePlan(factor.id, planForm(factor, { kind: 'asNeeded' }, localDate()));
  return [...changesToCarryOver(values, factor), ...(taken === 'asNeeded' ? asNeeded : [])];
}

export function NewFactorSheet({ route }) {
  const { t, name, nameError } = useFactorText();
  const factors = useRecords('Factor');
  const store = useStore();
  const go = useGo();
  const { kind, taken } = route.params ?? {};
  const onlyMedicines = kind === 'medicine';
  const title = t(onlyMedicines ? 'medicines:add' : 'addFactor');
  const blank = () => (onlyMedicines ? { ...BLANK_FACTOR, kind, taken } : BLANK_FACTOR);
  const { draft, update, finish, onDiscard } = useEditor({ kind, taken }, blank, { isNew: true });
  const [problem, setProblem] = useState(null);

  async function track(plan) {
    const { factor, outcome } = plan;
    if (!(await finish([...plan.changes, ...(await medicineChanges(store, plan, draft.taken))]))) return;
    showNotice({ message: t(`outcome.${outcome}`, { name: name(factor) }) });
    if (isMedicine(factor) && draft.taken === 'scheduled') go('MedicinePlan', { factorId: factor.id });
  }

  function addOwn() {
    const plan = planNewFactor(draft, factors);
    setProblem(plan.problem);
    if (!plan.problem) track(plan);
  }

  function edit(patch) {
    update(patch);
    setProblem(null);
  }

  if (!factors || !draft) {
    return (
      <SheetPage title={title}>
        <Spinner />
      </SheetPage>
    );
  }

  // A built-in whose name the user gave to a factor of their own would only lead back to that one.
  const offered = unpickedFactors(factors)
    .filter((factor) => !onlyMedicines || isMedicine(factor))
    .map((factor) => planNewFactor(factor, factors))
    .filter((plan) => plan.outcome === 'added');

  return (
    <SheetPage title={title} footer={<EditorFooter onSave={addOwn} onDiscard={onDiscard} />}>
      {offered.length > 0 && (
        <Section title={t('suggestions')}>
          <Cluster>
            {offered.map((plan) => (
              <ChoiceChip
                key={plan.factor.id}
                icon={iconOf(plan.factor)}
                label={name(plan.factor)}
                onPress={() => track(plan)}
              />
            ))}
          </Cluster>
        </Section>
      )}
      <OwnFactorFields
        kindIsSet={onlyMedicines && draft.kind === kind}
        wanted={draft}
        error={nameError(problem)}
        onChange={edit}
        onSubmit={addOwn}
      />
      {draft.kind === 'medicine' && (
        <ChoiceGroup
          clearable
          label={t('medicines:editor.kind')}
          hint={draft.taken && t(`medicines:kindHint.${draft.taken}`)}
          tone="factors"
          options={['scheduled', 'asNeeded'].map((value) => ({ value, label: t(`medicines:kind.${value}`) }))}
          value={draft.taken}
          onChange={(chosen) => edit({ taken: chosen })}
        />
      )}
    </SheetPage>
  );
}
