import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { RoundButton } from './ActionButton';
import { Field } from './Field';

/** A number that is typed or stepped. `onStep` gets -1 or 1. */
export function SteppedField({ onStep, ...field }) {
  const { t } = useTranslation();
  const steppers = (
    <>
      <RoundButton repeats icon={Minus} label={t('less', { name: field.label })} onPress={() => onStep(-1)} />
      <RoundButton repeats icon={Plus} label={t('more', { name: field.label })} onPress={() => onStep(1)} />
    </>
  );
  return <Field selectTextOnFocus after={steppers} {...field} />;
}
