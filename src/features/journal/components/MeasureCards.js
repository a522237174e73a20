import Brain from 'lucide-react-native/icons/brain';
import Moon from 'lucide-react-native/icons/moon';
import Toilet from 'lucide-react-native/icons/toilet';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sleepChoices } from '#core/journal/sleep.js';
import { ChoiceGroup, Panel } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { useDayAnswer } from '../hooks/useQuickSave';
import { MeasureSlider, TransitChoices } from './scales';

/** Sleep, stress, energy and transit, each answered on its card. */
export function MeasureCards({ day: { date, log }, recentDays }) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  const go = useGo();
  const answer = useDayAnswer(date);
  const card = (part, icon) => ({
    title: t(`terms:measure.${part}`),
    icon,
    tone: part,
    onPress: () => go('DayEditor', { date, part }),
  });
  const control = (field) => ({ value: log[field], onChange: (value) => answer(field, value) });

  const otherNights = recentDays.filter((other) => other.date !== date);
  const hours = sleepChoices(otherNights, log.sleepHours).map((value) => ({
    value,
    label: t('hours', { hours: formats.number(value) }),
  }));

  return (
    <>
      <Panel {...card('sleep', Moon)} summary={t('sleep.lastNight')}>
        <ChoiceGroup
          clearable
          hideLabel
          label={t('terms:measure.sleepHours')}
          tone="sleep"
          options={hours}
          chipStyle={styles.even}
          {...control('sleepHours')}
        />
        <MeasureSlider field="sleepQuality" {...control('sleepQuality')} />
      </Panel>
      <Panel {...card('stress', Brain)}>
        <MeasureSlider hideLabel field="stress" {...control('stress')} />
      </Panel>
      <Panel {...card('energy', Zap)}>
        <MeasureSlider hideLabel field="energy" {...control('energy')} />
      </Panel>
      <Panel {...card('transit', Toilet)}>
        <TransitChoices chipStyle={styles.even} {...control('transit')} />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ even: { flexGrow: 1, paddingHorizontal: 6 } });
