import Brain from 'lucide-react-native/icons/brain';
import Moon from 'lucide-react-native/icons/moon';
import Toilet from 'lucide-react-native/icons/toilet';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { sleepChoices } from '#core/journal/sleep.js';
import { ChoiceGroup, Panel } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { useDayAnswer } from '../hooks/useQuickSave';
import { MeasureSlider, TransitChoices } from './scales';

const ICONS = { sleep: Moon, stress: Brain, energy: Zap, transit: Toilet };

function MeasurePanel({ date, part, ...panel }) {
  const { t } = useTranslation('terms');
  const go = useGo();
  const edit = () => go('DayEditor', { date, part });
  return <Panel title={t(`measure.${part}`)} icon={ICONS[part]} tone={part} onPress={edit} {...panel} />;
}

const SleepCard = memo(function SleepCard({ date, hours, quality, recentDays }) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  const answer = useDayAnswer(date);
  const otherNights = recentDays.filter((other) => other.date !== date);
  const options = sleepChoices(otherNights, hours).map((value) => ({
    value,
    label: t('hours', { hours: formats.number(value) }),
  }));
  return (
    <MeasurePanel date={date} part="sleep" summary={t('sleep.lastNight')}>
      <ChoiceGroup
        clearable
        hideLabel
        label={t('terms:measure.sleepHours')}
        tone="sleep"
        options={options}
        even
        value={hours}
        onChange={(value) => answer('sleepHours', value)}
      />
      <MeasureSlider field="sleepQuality" value={quality} onChange={(value) => answer('sleepQuality', value)} />
    </MeasurePanel>
  );
});

const OneAnswerCard = memo(function OneAnswerCard({ date, field, value }) {
  const answer = useDayAnswer(date);
  const control = { value, onChange: (next) => answer(field, next) };
  return (
    <MeasurePanel date={date} part={field}>
      {field === 'transit' ? <TransitChoices {...control} /> : <MeasureSlider hideLabel field={field} {...control} />}
    </MeasurePanel>
  );
});

/** Sleep, stress, energy and transit, each answered on its card. */
export function MeasureCards({ day: { date, log }, recentDays }) {
  return (
    <>
      <SleepCard date={date} hours={log.sleepHours} quality={log.sleepQuality} recentDays={recentDays} />
      {['stress', 'energy', 'transit'].map((field) => (
        <OneAnswerCard key={field} date={date} field={field} value={log[field]} />
      ))}
    </>
  );
}
