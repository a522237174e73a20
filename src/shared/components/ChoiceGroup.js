import { StyleSheet } from 'react-native';
import { ChoiceChip } from './ChoiceChip';
import { Cluster } from './Cluster';
import { Labelled } from './Labelled';

/**
 * One answer among chips, or with `multiple` an array of them.
 * @param {object} props
 * @param {{value: any, label: string, spoken?: string, icon?: Function}[]} props.options
 * @param {boolean} [props.clearable] Tapping the chosen chip again gives null.
 * @param {boolean} [props.even] Stretches a few short chips over one line.
 */
export function ChoiceGroup({
  label,
  options,
  value,
  onChange,
  multiple,
  clearable,
  tone,
  even,
  chipStyle,
  ...labelling
}) {
  const isChosen = (option) => (multiple ? value.includes(option) : value === option);

  function choose(option) {
    if (multiple) onChange(isChosen(option) ? value.filter((other) => other !== option) : [...value, option]);
    else onChange(clearable && isChosen(option) ? null : option);
  }

  return (
    <Labelled label={label} {...labelling}>
      <Cluster role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map(({ value: option, ...chip }) => (
          <ChoiceChip
            key={String(option)}
            {...chip}
            role={multiple ? 'checkbox' : 'radio'}
            tone={tone}
            style={[even && styles.even, chipStyle]}
            selected={isChosen(option)}
            onPress={() => choose(option)}
          />
        ))}
      </Cluster>
    </Labelled>
  );
}

const styles = StyleSheet.create({ even: { flexGrow: 1, paddingHorizontal: 8 } });
