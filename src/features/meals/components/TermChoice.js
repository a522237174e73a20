import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '@/shared/components';

/** One line of chips for `values`, which the group `terms` of the shared wording names. */
export function TermChoice({ terms, values, ...group }) {
  const { t } = useTranslation('terms');
  const options = values.map((value) => ({ value, label: t(`${terms}.${value}`) }));
  return <ChoiceGroup even tone="meals" options={options} {...group} />;
}
