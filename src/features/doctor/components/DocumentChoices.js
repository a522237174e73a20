import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '#core/schema/choices.js';
import { PRIVACY_SWITCHES } from '#core/schema/doctor.js';
import { ChoiceChip, ChoiceGroup, Cluster, Labelled } from '@/shared/components';

export function DocumentChoices({ choices, locale, onChange }) {
  const { t } = useTranslation('doctor');
  return (
    <>
      <Labelled label={t('include.label')}>
        <Cluster role="group" aria-label={t('include.label')}>
          {[...PRIVACY_SWITCHES, 'dietitian', 'dayByDay'].map((name) => (
            <ChoiceChip
              key={name}
              role="switch"
              icon={choices[name] ? Check : EyeOff}
              label={t(`include.${name}`)}
              selected={Boolean(choices[name])}
              onPress={() => onChange({ [name]: !choices[name] })}
            />
          ))}
        </Cluster>
      </Labelled>
      <ChoiceGroup
        label={t('preview.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`account:languages.${value}`) }))}
        value={locale}
        onChange={(next) => onChange({ locale: next })}
      />
    </>
  );
}
