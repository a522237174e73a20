import { StyleSheet } from 'react-native';
import { ChoiceChip } from './ChoiceChip';
import { Cluster } from './Cluster';
import { Labelled } from './Labelled';
import { usePendingChoices } from './usePendingChoices';

/**
 * One answer among chips, or with `multiple` an array of them.
 * @param {object} props
 * @param {{value: any, label: string, spoken?: string, icon?: Function}[]} props.options
 * @param {Function} props.onChange If it saves a `multiple` answer, it returns the promise of `save`.
 * @param {boolean} [props.clearable] Tapping the chosen chip again gives null.
 * @param {boolean} [props.even] Stretches a few short chips over one line.
 */
export function ChoiceGroup({ multiple, ...group }) {
  return multiple ? <SeveralOf {...group} /> : <OneOf {...group} />;
}

function OneOf({ value, onChange, clearable, ...group }) {
  const choose = (option) => onChange(clearable && option === value ? null : option);
  return <Chips {...group} role="radio" chosen={[value]} onChoose={choose} />;
}

function SeveralOf({ value, onChange, ...group }) {
  const [chosen, change] = usePendingChoices(value, onChange);
  const toggle = (option) =>
    change(chosen.includes(option) ? chosen.filter((other) => other !== option) : [...chosen, option]);
  return <Chips {...group} role="checkbox" chosen={chosen} onChoose={toggle} />;
}

function Chips({ label, role, options, chosen, onChoose, tone, even, chipStyle, ...labelling }) {
  return (
    <Labelled label={label} {...labelling}>
      <Cluster role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {options.map(({ value, ...chip }) => (
          <ChoiceChip
            key={String(value)}
            {...chip}
            role={role}
            tone={tone}
            style={[even && styles.even, chipStyle]}
            selected={chosen.includes(value)}
            onPress={() => onChoose(value)}
          />
        ))}
      </Cluster>
    </Labelled>
  );
}

const styles = StyleSheet.create({ even: { flexGrow: 1, paddingHorizontal: 8 } });
