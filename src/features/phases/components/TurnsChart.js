import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { daysBetween } from '#core/basics/dates.js';
import { BAD_DAY_INTENSITY } from '#core/journal/days.js';
import { AppText, Cluster } from '@/shared/components';
import { corners, space, themedStyles, useColors } from '@/shared/theme';

const HEIGHT = 104;
const STEP = 20;
const STUB = 3;
const BADGE = 20;

/** One path for many days, each a unit wide, since half a year of single shapes is slow to draw. */
const barsPath = (worsts, isDrawn) =>
  worsts
    .map((worst, index) => (isDrawn(worst) ? `M${index + 0.15} ${HEIGHT}v-${worst * STEP || STUB}h0.7V${HEIGHT}z` : ''))
    .join('');

function Badge({ number, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="caption" tone="page" maxFontSizeMultiplier={1.2}>
        {number}
      </AppText>
    </View>
  );
}

/**
 * Each day's strongest symptom, with the two compared spans shaded.
 * @param {{chart: import('#core/phases/chart.js').Chart}} props
 */
export function TurnsChart({ chart: { from, to, worsts, marked, others }, comparison, words }) {
  const { t } = useTranslation('phases');
  const styles = useStyles();
  const colors = useColors();
  const leftOf = ({ date }) => `${(100 * daysBetween(from, date)) / worsts.length}%`;
  const lineAt = (turn, look) => <Line key={turn.key} x1={leftOf(turn)} x2={leftOf(turn)} y2={HEIGHT} {...look} />;
  const key = [t('chart.key'), others.length > 0 && t('chart.others')].filter(Boolean).join(' ');
  return (
    <>
      <View accessible role="img" aria-label={t('chart.title', { span: words.span({ from, to }) })}>
        <View style={styles.plot}>
          <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${worsts.length} ${HEIGHT}`} preserveAspectRatio="none">
            <Rect
              x={daysBetween(from, comparison.before.from)}
              width={2 * comparison.days}
              height={HEIGHT}
              fill={colors.raised}
            />
            <Path d={barsPath(worsts, (worst) => worst !== null && worst < BAD_DAY_INTENSITY)} fill={colors.outline} />
            <Path d={barsPath(worsts, (worst) => worst >= BAD_DAY_INTENSITY)} fill={colors.symptoms} />
          </Svg>
          <Svg width="100%" height={HEIGHT} style={styles.over}>
            {others.map((turn) => lineAt(turn, { stroke: colors.muted, strokeDasharray: '3 4' }))}
            {marked.map((turn) => lineAt(turn, { stroke: colors.text, strokeWidth: 1.5 }))}
          </Svg>
          {marked.map((turn, index) => (
            <Badge key={turn.key} number={index + 1} style={[styles.pinned, { left: leftOf(turn) }]} />
          ))}
        </View>
        <Cluster spread>
          {[from, to].map((date) => (
            <AppText key={date} variant="caption" tone="muted">
              {words.date(date)}
            </AppText>
          ))}
        </Cluster>
      </View>
      {marked.map((turn, index) => (
        <View key={turn.key} style={styles.entry}>
          <Badge number={index + 1} />
          <AppText variant="small" style={styles.words}>
            {words.datedTurn(turn)}
          </AppText>
        </View>
      ))}
      <AppText variant="small" tone="muted">
        {key}
      </AppText>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  plot: { marginTop: BADGE + space.xs, marginBottom: space.xs },
  over: { position: 'absolute' },
  badge: {
    minWidth: BADGE,
    minHeight: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: colors.text,
  },
  pinned: { position: 'absolute', bottom: HEIGHT, marginLeft: -BADGE / 2 },
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1 },
}));
