import { useState } from 'react';
import { isMedicine, planNewFactor, unpickedFactors } from '#core/factors/index.js';
import { ActionButton, ChoiceChip, Cluster, Section, SheetPage, Spinner } from '@/shared/components';
import { showNotice } from '@/shared/notices';
import { useDraft, useRecords, useSaveAndClose } from '@/storage';
import { BLANK_FACTOR, OwnFactorFields } from '../components/OwnFactorFields';
import { useFactorText } from '../hooks/useFactorText';
import { iconOf } from '../icons';

export function NewFactorSheet({ route }) {
  const { t, name, nameError } = useFactorText();
  const save = useSaveAndClose();
  const factors = useRecords('Factor');
  const onlyMedicines = route.params?.kind === 'medicine';
  const { draft, update, discard } = useDraft(
    'newFactor',
    onlyMedicines ? { ...BLANK_FACTOR, kind: 'medicine' } : BLANK_FACTOR,
  );
  const [problem, setProblem] = useState(null);

  async function track(plan) {
    if (!(await save(plan.changes))) return false;
    showNotice({ message: t(`outcome.${plan.outcome}`, { name: name(plan.factor) }) });
    return true;
  }

  async function addOwn() {
    const plan = planNewFactor(draft, factors);
    setProblem(plan.problem);
    if (!plan.problem && (await track(plan))) discard();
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
    <SheetPage title={t('addFactor')} footer={<ActionButton label={t('common:save')} onPress={addOwn} />}>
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
