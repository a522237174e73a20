import Droplet from 'lucide-react-native/icons/droplet';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { BLEEDING, bleedingAnswer } from '#core/journal/cycle.js';
import { useCycleDay } from '../hooks/useCycleDay';
import { useDayAnswer } from '../hooks/useDayAnswer';
import { MeasureGroup, MeasureRow } from './MeasureRow';
import { Segments } from './Segments';

export const bleedingOptions = (t) => BLEEDING.map((value) => ({ value, label: t(`terms:measure.${value}`) }));

export const CycleCard = memo(function CycleCard({ date, bleeding }) {
  const { t } = useTranslation('journal');
  const answer = useDayAnswer(date);
  const cycleDay = useCycleDay(date);
  const title = t('cycle.card');
  const caption = cycleDay && t('cycle.day', { day: cycleDay });
  return (
    <MeasureGroup>
      <MeasureRow date={date} part="cycle" icon={Droplet} title={title} caption={caption}>
        <Segments
          label={t('cycle.bleeding')}
          tone="cycle"
          options={bleedingOptions(t)}
          value={bleeding}
          onChange={(next) => answer(bleedingAnswer(next), title)}
        />
      </MeasureRow>
    </MeasureGroup>
  );
});
