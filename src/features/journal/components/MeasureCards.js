import Brain from 'lucide-react-native/icons/brain';
import Moon from 'lucide-react-native/icons/moon';
import Toilet from 'lucide-react-native/icons/toilet';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sleepChoices } from '#core/journal/sleep.js';
import { transitAnswer } from '#core/journal/stool.js';
import { AppText } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { useDayAnswer } from '../hooks/useDayAnswer';
import { AnswerLine, MeasureGroup, MeasureRow } from './MeasureRow';
import { MeasureSlider, transitOptions } from './scales';
import { Segments } from './Segments';

const SleepCard = memo(function SleepCard({ date, hours, quality, nights }) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  const answer = useDayAnswer(date);
  const otherNights = nights.filter((other) => other.date !== date);
  const options = sleepChoices(otherNights, hours).map((value) => ({
    value,
    label: t('hours', { hours: formats.number(value) }),
  }));
  const qualityName = (
    <AppText variant="small" tone="muted" style={styles.underTitle}>
      {t('sleep.quality')}
    </AppText>
  );
  return (
    <MeasureRow
      date={date}
      part="sleep"
      icon={Moon}
      title={t('terms:measure.sleep')}
      caption={t('sleep.lastNight')}
      below={
        <AnswerLine name={qualityName}>
          <MeasureSlider
            compact
            field="sleepQuality"
            value={quality}
            onChange={(sleepQuality) => answer({ sleepQuality })}
          />
        </AnswerLine>
      }
    >
      <Segments
        label={t('terms:measure.sleepHours')}
        tone="sleep"
        options={options}
        value={hours}
        onChange={(sleepHours) => answer({ sleepHours })}
      />
    </MeasureRow>
  );
});

const ScaleCard = memo(function ScaleCard({ date, field, icon, value }) {
  const { t } = useTranslation('terms');
  const answer = useDayAnswer(date);
  return (
    <MeasureRow date={date} part={field} icon={icon} title={t(`measure.${field}`)}>
      <MeasureSlider compact field={field} value={value} onChange={(next) => answer({ [field]: next })} />
    </MeasureRow>
  );
});

const TransitCard = memo(function TransitCard({ date, transit, stoolCount, bristolType }) {
  const { t } = useTranslation('journal');
  const answer = useDayAnswer(date);
  const name = t('terms:measure.transit');
  const stool = [stoolCount != null && `${stoolCount}×`, bristolType && t('stool.type', { type: bristolType })];
  const caption = stool.filter(Boolean).join(' · ') || t('stool.details');
  return (
    <MeasureRow date={date} part="transit" icon={Toilet} title={t('stool.card')} name={name} caption={caption}>
      <Segments
        label={name}
        tone="transit"
        options={transitOptions(t)}
        value={transit}
        onChange={(next) => answer(transitAnswer(next, { stoolCount, bristolType }))}
      />
    </MeasureRow>
  );
});

/** Sleep, stress, energy and transit, each answered on its card. */
export function MeasureCards({ day: { date, log }, nights }) {
  const { transit, stoolCount, bristolType } = log;
  return (
    <MeasureGroup>
      <SleepCard date={date} hours={log.sleepHours} quality={log.sleepQuality} nights={nights} />
      <ScaleCard date={date} field="stress" icon={Brain} value={log.stress} />
      <ScaleCard date={date} field="energy" icon={Zap} value={log.energy} />
      <TransitCard {...{ date, transit, stoolCount, bristolType }} />
    </MeasureGroup>
  );
}

const styles = StyleSheet.create({ underTitle: { marginLeft: 22 } });
