import { useTranslation } from 'react-i18next';
import { TRANSIT } from '#core/schema/choices.js';
import { ChoiceGroup, ScaleSlider } from '@/shared/components';

const TONES = { sleepQuality: 'sleep', stress: 'stress', energy: 'energy' };

/** @param {{field: keyof typeof TONES}} props */
export function MeasureSlider({ field, ...slider }) {
  const { t } = useTranslation('journal');
  return (
    <ScaleSlider
      label={t(`terms:measure.${field}`)}
      low={t(`ends.${field}.low`)}
      high={t(`ends.${field}.high`)}
      tone={TONES[field]}
      {...slider}
    />
  );
}

export function IntensitySlider(slider) {
  const { t } = useTranslation('terms');
  return <ScaleSlider low={t('intensity.1')} high={t('intensity.5')} tone="symptoms" {...slider} />;
}

export function TransitChoices(group) {
  const { t } = useTranslation('terms');
  const options = TRANSIT.map((value) => ({ value, label: t(`transit.${value}`) }));
  return (
    <ChoiceGroup clearable even hideLabel label={t('measure.transit')} tone="transit" options={options} {...group} />
  );
}
