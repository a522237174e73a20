import { PixelRatio, Platform } from 'react-native';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const corners = { sm: 8, md: 14, lg: 20, sheet: 28, pill: 999 };
export const TOUCH_TARGET = 44;
export const CONTENT_WIDTH = 640;

// Phones scale text by themselves. A browser applies the reader's text size only to rem.
const scalable = (points) => (Platform.OS === 'web' ? `${points / 16}rem` : points);

/** A width that grows with the reader's text size. */
export const textWidth = (points) => (Platform.OS === 'web' ? scalable(points) : points * PixelRatio.getFontScale());

/** What `maxFontSizeMultiplier` does on a phone, as a style for a browser. */
export function growthCap({ fontSize, lineHeight }, multiplier) {
  if (Platform.OS !== 'web') return null;
  const capped = (size) => `min(${size}, ${parseFloat(size) * 16 * multiplier}px)`;
  return { fontSize: capped(fontSize), lineHeight: capped(lineHeight) };
}

const sans = Platform.select({ android: 'sans-serif', default: 'System' });
const mono = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, monospace',
});

const face = (size, line, fontWeight, rest) => ({
  fontFamily: sans,
  fontSize: scalable(size),
  lineHeight: scalable(line),
  fontWeight,
  letterSpacing: 0,
  ...rest,
});

export const typeScale = {
  display: face(36, 42, '800', { letterSpacing: -0.6 }),
  title: face(24, 30, '700', { letterSpacing: -0.3 }),
  heading: face(17, 23, '700'),
  body: face(16, 23, '400'),
  label: face(15, 20, '600'),
  small: face(14, 20, '400'),
  caption: face(12, 16, '600'),
  eyebrow: face(12, 16, '700', { letterSpacing: 1.3, textTransform: 'uppercase' }),
  figure: face(15, 20, '600', { fontFamily: mono }),
  bigFigure: face(28, 34, '700', { fontFamily: mono }),
};
