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

/**
 * Picks factors before anything is saved. `chosen` holds catalogue keys and the user's own factors.
 * The one being typed is among them, so going on without "Add factor" does not lose it.
 */
export function FactorChoices({ chosen, onChange }) {
  const { t, name, nameError } = useFactorText();
  const [tried, setTried] = useState(false);
  const wanted = chosen.find((choice) => choice.beingTyped);
  const settled = chosen.filter((choice) => choice !== wanted);
  const own = settled.filter(isOwn);
  const plan = wanted && planNewFactor(wanted, own);
  const problem = plan?.problem?.code === 'empty' && !tried ? null : plan?.problem;

  const toggle = (choice) =>
    onChange(chosen.includes(choice) ? chosen.filter((other) => other !== choice) : [...chosen, choice]);
  const edit = (patch) => onChange([...settled, { ...wanted, ...patch, beingTyped: true }]);

  function addOwn() {
    setTried(Boolean(plan.problem));
    if (plan.problem) return;
    const choice = plan.factor.builtIn ? plan.factor.id : plan.factor;
    onChange(settled.includes(choice) ? settled : [...settled, choice]);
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
        {!wanted && <ChoiceChip dashed icon={Plus} label={t('addOwn')} onPress={() => edit(BLANK_FACTOR)} />}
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
