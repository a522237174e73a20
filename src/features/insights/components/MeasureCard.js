import Activity from 'lucide-react-native/icons/activity';
import Brain from 'lucide-react-native/icons/brain';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { BAD_DAY_INTENSITY } from '#core/journal/days.js';
import { HIGH_STRESS, SHORT_SLEEP_HOURS } from '#core/patterns/index.js';
import { chartColumns, daysPerColumn } from '#core/reports/index.js';
import { DayColumns } from '@/shared/charts';
import { Panel } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { FindingEvidence } from './FindingEvidence';
import { Footnote } from './Footnote';

/** The kind of comparison that belongs under each measure's chart. */
export const MEASURE_COMPARISONS = { sleep: 'shortSleep', stress: 'highStress' };

// The days with the accent are those beyond the dashed line.
const MEASURES = {
  symptoms: { icon: Activity, field: 'worst', top: 5, threshold: BAD_DAY_INTENSITY },
  sleep: { icon: Moon, field: 'sleepHours', top: 9, threshold: SHORT_SLEEP_HOURS, lowMatters: true },
  stress: { icon: Brain, field: 'stress', top: 5, threshold: HIGH_STRESS },
};
const DAYS_IN_A_WEEK = 7;
const DAYS_IN_HALF_A_YEAR = 180;

function MeasureChart({ measure, days }) {
  const { t } = useTranslation('insights');
  const { date, number } = useFormats();
  const { field, top, threshold, lowMatters } = MEASURES[measure];
  const daysEach = daysPerColumn(days.length);
  const columns = chartColumns(days, field).map((column) => ({
    ...column,
    accented: lowMatters ? column.value < threshold : column.value >= threshold || (field === 'worst' && column.marked),
  }));
  const dateStyle = days.length > DAYS_IN_HALF_A_YEAR ? 'medium' : 'dayMonth';
  const markLabel = t(daysEach > 1 ? 'manyBadDays' : 'badDay');
  const spoken = columns
    .filter(({ value }) => value !== null)
    .map(
      (column) => `${date(column.date, dateStyle)}: ${number(column.value)}${column.marked ? `, ${markLabel}` : ''}`,
    );
  const axis =
    days.length <= DAYS_IN_A_WEEK
      ? days.map((day) => date(day.date, 'weekdayInitial'))
      : [days[0], days.at(-1)].map((day) => date(day.date, dateStyle));
  return (
    <>
      <DayColumns
        label={[t(`chart.${measure}`), ...spoken].join('. ')}
        days={columns}
        max={Math.ceil(Math.max(top, ...columns.map(({ value }) => value)))}
        threshold={threshold}
        axis={axis}
        tone={measure}
        markLabel={markLabel}
        gapLabel={t('terms:notRecorded')}
      />
      {daysEach > 1 && <Footnote>{t('averaged', { count: daysEach })}</Footnote>}
    </>
  );
}

/** One daily measure against the bad days. @param {{measure: keyof typeof MEASURES}} props */
export function MeasureCard({ measure, days, summary, comparison }) {
  const { t } = useTranslation('insights');
  const { icon, field } = MEASURES[measure];
  const recorded = days.some((day) => day[field] !== null);
  return (
    <Panel
      title={t(`chart.${measure}`)}
      summary={recorded ? summary : t(`notLogged.${measure}`)}
      icon={icon}
      tone={measure}
    >
      {recorded && <MeasureChart measure={measure} days={days} />}
      {comparison && (
        <>
          <Divider />
          <FindingEvidence finding={comparison} />
        </>
      )}
    </Panel>
  );
}
