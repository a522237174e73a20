import { useState } from 'react';
import { isMedicine, planNewFactor, unpickedFactors } from '#core/factors/index.js';
import { ChoiceChip, Cluster, EditorFooter, Section, SheetPage, Spinner } from '@/shared/components';
import { showNotice } from '@/shared/notices';
import { useEditor, useRecords } from '@/storage';
import { BLANK_FACTOR, OwnFactorFields } from '../components/OwnFactorFields';
import { useFactorText } from '../hooks/useFactorText';
import { iconOf } from '../icons';

export function NewFactorSheet({ route }) {
  const { t, name, nameError } = useFactorText();
  const factors = useRecords('Factor');
  const { kind } = route.params ?? {};
  const onlyMedicines = kind === 'medicine';
  const blank = () => (onlyMedicines ? { ...BLANK_FACTOR, kind } : BLANK_FACTOR);
  const { draft, update, finish, onDiscard } = useEditor({ kind }, blank, { isNew: true });
  const [problem, setProblem] = useState(null);

  async function track(plan) {
    if (await finish(plan.changes)) showNotice({ message: t(`outcome.${plan.outcome}`, { name: name(plan.factor) }) });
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
      <SheetPage title={t('addFactor')}>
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
    <SheetPage title={t('addFactor')} footer={<EditorFooter onSave={addOwn} onDiscard={onDiscard} />}>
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
      <OwnFactorFields wanted={draft} error={nameError(problem)} onChange={edit} onSubmit={addOwn} />
    </SheetPage>
  );
}
