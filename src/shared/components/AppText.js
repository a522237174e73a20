import { Text } from 'react-native-paper';
import { themedStyles, typeScale, useColors } from '../theme';

/**
 * @param {object} props
 * @param {keyof typeof typeScale} [props.variant]
 * @param {string} [props.tone] A palette name, such as `muted`, `danger` or `sleep`.
 * @param {1 | 2 | 3} [props.level] Makes it a heading for screen readers.
 */
export function AppText({ variant = 'body', tone = 'text', level, centered, style, ...rest }) {
  const styles = useStyles();
  const color = useColors()[tone];
  const heading = level && { role: 'heading', 'aria-level': level };
  return (
    <Text
      {...heading}
      {...rest}
      style={[styles.base, styles[variant], { color }, centered && styles.centered, style]}
    />
  );
}

const useStyles = themedStyles(() => ({
  ...typeScale,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
}));
