import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '@/shared/theme';

// A week in which symptoms ease, as indexes into the intensity colours.
const WEEK = [4, 5, 3, 2, 1, 0, 0];
const BLUEBERRIES = [
  [140, 139],
  [157, 150],
  [138, 159],
];
const LEAF = 'M0 0C-11-9-12-27 0-40C12-27 11-9 0 0Z';
const STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
// Food keeps its colours in both themes.
const FOOD = {
  leaf: '#3FB58E',
  vein: '#1F7D5F',
  berry: '#6F7FE8',
  berryTop: '#39449E',
  peel: '#F0705F',
  flesh: '#FFF1CF',
  pip: '#6B4226',
};

/** A plate, with the week that it was part of, a night's sleep and a finished entry around it. */
export function WelcomeDrawing() {
  const colors = useColors();
  const card = { fill: colors.card, stroke: colors.hairline, strokeWidth: 1.5 };
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 340 260" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset="0.45" stopColor={colors.primary} stopOpacity="0.24" />
            <Stop offset="1" stopColor={colors.primary} stopOpacity="0" />
          </RadialGradient>
        </Defs>
        <Ellipse cx="170" cy="128" rx="160" ry="128" fill="url(#glow)" />
        <Circle
          cx="170"
          cy="126"
          r="112"
          {...STROKE}
          stroke={colors.outline}
          strokeDasharray="0.5 7"
          strokeWidth="1.5"
        />
        <Circle cx="170" cy="126" r="88" {...card} />
        <Circle cx="170" cy="126" r="68" fill={colors.raised} />
        <Meal />
        <G transform="translate(64 72)">
          <Circle r="25" {...card} />
          <Path d="M0-11a7.5 7.5 0 0 0 11 11A11 11 0 1 1 0-11Z" fill={colors.sleep} />
        </G>
        <G transform="translate(262 58)">
          <Circle r="23" fill={colors.primary} />
          <Path d="M-9 1l6 6 12-13" {...STROKE} stroke={colors.onAccent} strokeWidth="4" />
        </G>
        <G transform="translate(176 178) rotate(-5)">
          <Rect width="146" height="72" rx="18" {...card} />
          {WEEK.map((intensity, day) => {
            const height = 11 + intensity * 7;
            const bar = { x: 16 + day * 17, y: 58 - height, width: 11, height, rx: 5.5 };
            return <Rect key={day} {...bar} fill={colors.intensity[intensity]} />;
          })}
        </G>
        <Circle cx="72" cy="181" r="8" fill={colors.intensity[3]} />
        <Circle cx="93" cy="207" r="4.5" fill={colors.intensity[5]} />
      </Svg>
    </View>
  );
}

function Meal() {
  return (
    <>
      {[-68, -24, 20].map((angle) => (
        <G key={angle} transform={`translate(158 118) rotate(${angle}) translate(0 -4)`}>
          <Path d={LEAF} fill={FOOD.leaf} />
          <Path d="M0 4V-28" {...STROKE} stroke={FOOD.vein} strokeWidth="1.8" />
        </G>
      ))}
      <G transform="translate(198 128) rotate(16)">
        <Path d="M0-19q0-9 6-13" {...STROKE} stroke={FOOD.pip} strokeWidth="3" />
        <Path
          d="M0-18C10-27 27-20 26-1C25 16 13 28 5 26Q0 24-5 26C-13 28-25 16-26-1C-27-20-10-27 0-18Z"
          fill={FOOD.flesh}
          stroke={FOOD.peel}
          strokeWidth="3.5"
        />
        <Path d="M-4-4q-7 7-3 11q4 1 3-11ZM4-4q7 7 3 11q-4 1-3-11Z" fill={FOOD.pip} />
      </G>
      {BLUEBERRIES.map(([x, y]) => (
        <G key={x} transform={`translate(${x} ${y})`}>
          <Circle r="9.5" fill={FOOD.berry} />
          <Circle cx="2" cy="-2.5" r="2.4" fill={FOOD.berryTop} />
        </G>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, minHeight: 160 } });
