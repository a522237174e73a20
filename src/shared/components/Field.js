import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { ClockInput } from '../platform/ClockInput';
import { corners, space, themedStyles, typeScale, useColors } from '../theme';
import { RoundButton } from './ActionButton';
import { Labelled } from './Labelled';

/** A labelled TextInput. `after` is a control at its right. */
export function Field({ label, hideLabel, error, hint, after, style, inputStyle, value, ...input }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Labelled {...{ label, hideLabel, error, hint, style }}>
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          style={[
            styles.grow,
            styles.box,
            styles.typed,
            input.multiline && styles.tall,
            error && styles.invalid,
            inputStyle,
          ]}
          {...input}
        />
        {after}
      </View>
    </Labelled>
  );
}

function ClockField({ label, hideLabel, error, hint, style, clearable, ...input }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Labelled {...{ label, hideLabel, error, hint, style }}>
      <View style={styles.line}>
        <View style={styles.grow}>
          <ClockInput
            label={label}
            boxStyle={[styles.box, error && styles.invalid]}
            textStyle={styles.typed}
            {...input}
          />
        </View>
        {clearable && input.value ? (
          <RoundButton icon={X} label={t('clearNamed', { name: label })} onPress={() => input.onChange(null)} />
        ) : null}
      </View>
    </Labelled>
  );
}

/** `value`, `min` and `max` are `YYYY-MM-DD`. A browser lets a date outside them be typed, so callers check it too. */
export const DateField = (props) => <ClockField mode="date" {...props} />;

/** `value` is `HH:mm`. */
export const TimeField = (props) => <ClockField mode="time" {...props} />;

const useStyles = themedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1, minWidth: 0 },
  box: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  typed: { fontFamily: typeScale.body.fontFamily, fontSize: typeScale.body.fontSize, color: colors.text },
  tall: { minHeight: 88, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
