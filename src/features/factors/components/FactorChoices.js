import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { planNewFactor, unpickedFactors } from '#core/factors/index.js';
import { ActionButton, ChoiceChip, Cluster, Panel } from '@/shared/components';
import { space } from '@/shared/theme';
import { useFactorText } from '../hooks/useFactorText';
import { iconOf } from '../icons';
import { BLANK_FACTOR, OwnFactorFields } from './OwnFactorFields';

const CATALOGUE = unpickedFactors([]);
const isOwn = (choice) => typeof choice !== 'string';

/** Picks factors before anything is saved. `chosen` holds catalogue keys and the user's own factors. */
export function FactorChoices({ chosen, onChange }) {
  const { t, name, nameError } = useFactorText();
  const [wanted, setWanted] = useState(null);
  const [problem, setProblem] = useState(null);
  const own = chosen.filter(isOwn);

  const toggle = (choice) =>
    onChange(chosen.includes(choice) ? chosen.filter((other) => other !== choice) : [...chosen, choice]);

  function addOwn() {
    const plan = planNewFactor(wanted, own);
    setProblem(plan.problem);
    if (plan.problem) return;
    const choice = plan.factor.builtIn ? plan.factor.id : plan.factor;
    if (!chosen.includes(choice)) toggle(choice);
    setWanted(null);
  }

  function edit(patch) {
    setWanted({ ...wanted, ...patch });
    setProblem(null);
  }

  return (
    <View style={styles.choices}>
      <Cluster role="group" aria-label={t('title')}>
        {[...CATALOGUE, ...own].map((factor) => {
          const choice = factor.builtIn ? factor.id : factor;
          return (
            <ChoiceChip
              key={factor.id}
              label={name(factor)}
              icon={iconOf(factor)}
              tone="factors"
              selected={chosen.includes(choice)}
              onPress={() => toggle(choice)}
            />
          );
        })}
        {!wanted && <ChoiceChip dashed icon={Plus} label={t('addOwn')} onPress={() => setWanted(BLANK_FACTOR)} />}
      </Cluster>
      {wanted && (
        <Panel>
          <OwnFactorFields autoFocus wanted={wanted} error={nameError(problem)} onChange={edit} onSubmit={addOwn} />
          <ActionButton compact variant="secondary" icon={Plus} label={t('addFactor')} onPress={addOwn} />
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.md } });
