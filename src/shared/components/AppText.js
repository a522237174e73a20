import { Text } from 'react-native';
import { growthCap, themedStyles, typeScale } from '../theme';

// Large type is legible already, and doubled it would break long words.
const MOST_GROWTH = { display: 1.3, title: 1.4, heading: 1.8, bigFigure: 1.5 };

/**
 * @param {object} props
 * @param {keyof typeof typeScale} [props.variant]
 * @param {string} [props.tone] A palette name, such as `muted`, `danger` or `sleep`.
 * @param {1 | 2 | 3} [props.level] Makes it a heading for screen readers.
 */
export function AppText({ variant = 'body', tone = 'text', level, centered, style, ...rest }) {
  const styles = useStyles();
  const tones = useTones();
  const growth = rest.maxFontSizeMultiplier ?? MOST_GROWTH[variant];
  const cap = growth && growthCap(typeScale[variant], growth);
  const heading = level && { role: 'heading', 'aria-level': level };
  return (
    <Text
      {...heading}
      {...rest}
      maxFontSizeMultiplier={growth}
      style={[styles.base, styles[variant], cap, tones[tone], centered && styles.centered, style]}
    />
  );
}

// In a sheet, a style is worked out once. Inline, as Paper's Text has its own, it is for every text at every drawing.
const useTones = themedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);

const useStyles = themedStyles(() => ({
  ...typeScale,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%', textAlign: 'left' },
  centered: { textAlign: 'center' },
}));
