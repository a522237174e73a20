import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '#core/schema/choices.js';
import { ChoiceGroup } from '@/shared/components';

/** Each language is named in itself, so that it can be found from any other. `short` shows its two letters. */
export function LanguageChoice({ short, ...group }) {
  const { t, i18n } = useTranslation('account');
  const options = LANGUAGES.map((value) => {
    const name = t(`languages.${value}`);
    return short ? { value, label: value.toUpperCase(), spoken: name } : { value, label: name };
  });
  return <ChoiceGroup hideLabel label={t('language')} options={options} value={i18n.language} {...group} />;
}
