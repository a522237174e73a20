import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceGroup } from '@/shared/components';
import { space } from '@/shared/theme';

/** One line of chips for `values`, which the group `terms` of the shared wording names. */
export function TermChoice({ terms, values, ...group }) {
  const { t } = useTranslation('terms');
  const options = values.map((value) => ({ value, label: t(`${terms}.${value}`) }));
  return <ChoiceGroup even tone="meals" options={options} chipStyle={styles.chip} {...group} />;
}

// The four German meals then fit one line.
const styles = StyleSheet.create({ chip: { paddingHorizontal: space.xs } });
