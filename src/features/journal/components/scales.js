import { useTranslation } from 'react-i18next';
import { TRANSIT } from '#core/schema/choices.js';
import { ScaleSlider } from '@/shared/components';

const TONES = { sleepQuality: 'sleep', stress: 'stress', energy: 'energy' };

/** @param {{field: keyof typeof TONES}} props */
export function MeasureSlider({ field, ...slider }) {
  const { t } = useTranslation('journal');
  const ends = `${slider.compact ? 'shortEnds' : 'ends'}.${field}`;
  return (
    <ScaleSlider
      label={t(`terms:measure.${field}`)}
      low={t(`${ends}.low`)}
      high={t(`${ends}.high`)}
      tone={TONES[field]}
      {...slider}
    />
  );
}

export function IntensitySlider(slider) {
  const { t } = useTranslation('terms');
  return <ScaleSlider low={t('intensity.1')} high={t('intensity.5')} tone="symptoms" {...slider} />;
}

export const transitOptions = (t) => TRANSIT.map((value) => ({ value, label: t(`terms:transit.${value}`) }));
