import Droplet from 'lucide-react-native/icons/droplet';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LONGEST_COUNTED_CYCLE, cycleDayOn, periodStarts } from '#core/journal/cycle.js';
import { shiftDate } from '#core/basics/dates.js';
import { ChoiceChip, Cluster, Panel } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useLive } from '@/storage';
import { readCycleMarks } from '@/storage/queries/journal';
import { useDayAnswer } from '../hooks/useQuickSave';

// Two weeks beyond the longest cycle, so that the period which began it is read whole.
const LOOK_BACK_DAYS = LONGEST_COUNTED_CYCLE + 14;

export const CycleCard = memo(function CycleCard({ date, menstruating, typedDay }) {
  const { t } = useTranslation('journal');
  const go = useGo();
  const answer = useDayAnswer(date);
  const marks = useLive((store) => readCycleMarks(store, shiftDate(date, -LOOK_BACK_DAYS), date), ['DayLog'], [date]);
  const cycleDay = typedDay ?? cycleDayOn(date, periodStarts(marks ?? []));
  return (
    <Panel
      title={t('cycle.card')}
      summary={cycleDay ? t('cycle.day', { day: cycleDay }) : t('cycle.unknown')}
      icon={Droplet}
      tone="cycle"
      onPress={() => go('DayEditor', { date, part: 'cycle' })}
    >
      <Cluster>
        <ChoiceChip
          tone="cycle"
          label={t('terms:measure.menstruating')}
          selected={menstruating}
          onPress={() => answer('menstruating', menstruating ? null : true)}
        />
      </Cluster>
    </Panel>
  );
});
