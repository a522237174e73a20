import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText, Cluster } from '../components';
import { space, useColors } from '../theme';

const BAR_HEIGHT = 8;

/**
 * Shares on one scale, from none to all. The first bar has the accent and the others are what it is held against.
 * @param {object} props
 * @param {{label: string, count: number, total: number, text: string}[]} props.bars
 * @param {string} [props.tone] A palette name.
 */
export function ComparisonBars({ bars, tone = 'symptoms' }) {
  const colors = useColors();
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View
      accessible
      role="img"
      aria-label={bars.map(({ label, text }) => `${label}: ${text}`).join('. ')}
      style={styles.chart}
    >
      {bars.map(({ label, count, total, text }, index) => (
        <View key={label} style={styles.bar}>
          <Cluster spread style={styles.words}>
            <AppText variant="small" tone="muted">
              {label}
            </AppText>
            <AppText variant="figure">{text}</AppText>
          </Cluster>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect {...shape} width="100%" fill={colors.raised} />
            {count > 0 && (
              <Rect {...shape} width={`${(100 * count) / total}%`} fill={colors[index === 0 ? tone : 'outline']} />
            )}
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  bar: { gap: space.xs },
  words: { rowGap: 0 },
});
