import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { AppText, Cluster } from '../components';
import { space, useColors } from '../theme';

const HEIGHT = 116;
const TOP = 16;
const BASELINE = HEIGHT - 4;
const MARK_RADIUS = 3.5;
const STUB_HEIGHT = 3;
const COLUMN_SHARE = 0.62;
const TICK_HEIGHT = 20;

const percent = (share) => `${100 * share}%`;

function Legend({ markLabel, gapLabel }) {
  const colors = useColors();
  const entries = [
    { label: markLabel, dot: { backgroundColor: colors.symptoms } },
    { label: gapLabel, dot: { borderWidth: 1, borderColor: colors.outline } },
  ];
  return (
    <Cluster style={styles.legend}>
      {entries.map(({ label, dot }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.dot, dot]} />
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
        </View>
      ))}
    </Cluster>
  );
}

function Column({ day: { value, marked, accented }, index, count, yOf, tone }) {
  const colors = useColors();
  const centre = percent((index + 0.5) / count);
  const top = Math.min(yOf(value ?? 0), BASELINE - STUB_HEIGHT);
  return (
    <>
      {value === null ? (
        <Circle cx={centre} cy={BASELINE - MARK_RADIUS} r={MARK_RADIUS - 1} stroke={colors.outline} fill="none" />
      ) : (
        <Rect
          x={percent((index + (1 - COLUMN_SHARE) / 2) / count)}
          y={top}
          width={percent(COLUMN_SHARE / count)}
          height={BASELINE - top}
          rx={STUB_HEIGHT}
          fill={colors[accented ? tone : 'outline']}
        />
      )}
      {marked && <Circle cx={centre} cy={MARK_RADIUS + 1} r={MARK_RADIUS} fill={colors.symptoms} />}
    </>
  );
}

/**
 * A column for each day. A day without a value is a ring, so that it cannot be taken for zero.
 * @param {object} props
 * @param {string} props.label All that the chart says, for screen readers.
 * @param {{value: number | null, accented: boolean, marked: boolean}[]} props.days A marked day has a dot above it.
 * @param {number} props.threshold Drawn as a dashed line.
 * @param {string[]} props.axis One label for each day, or just the first and the last.
 */
export function DayColumns({ label, days, max, threshold, axis, tone, markLabel, gapLabel }) {
  const colors = useColors();
  const yOf = (value) => BASELINE - (value / max) * (BASELINE - TOP);
  const everyDay = axis.length === days.length;
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.plot}>
        <Svg width="100%" height={HEIGHT}>
          <Line x1="0%" x2="100%" y1={yOf(max)} y2={yOf(max)} stroke={colors.hairline} />
          <Line
            x1="0%"
            x2="100%"
            y1={yOf(threshold)}
            y2={yOf(threshold)}
            stroke={colors.outline}
            strokeDasharray="3 4"
          />
          {days.map((day, index) => (
            <Column key={index} day={day} index={index} count={days.length} yOf={yOf} tone={tone} />
          ))}
        </Svg>
        <View style={styles.axis}>
          {axis.map((text, index) => (
            <AppText key={index} variant="caption" tone="muted" centered style={everyDay && styles.slot}>
              {text}
            </AppText>
          ))}
        </View>
      </View>
      {[max, threshold].map((value) => (
        <View key={value} style={[styles.tick, { top: yOf(value) - TICK_HEIGHT / 2 }]}>
          <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
            {value}
          </AppText>
        </View>
      ))}
      <Legend markLabel={markLabel} gapLabel={gapLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  plot: { marginLeft: space.lg, gap: 2 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  slot: { flex: 1 },
  tick: { position: 'absolute', left: 0, height: TICK_HEIGHT, justifyContent: 'center' },
  legend: { columnGap: space.md, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  dot: { width: 2 * MARK_RADIUS, height: 2 * MARK_RADIUS, borderRadius: MARK_RADIUS },
});
