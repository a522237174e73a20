import { Pressable, StyleSheet } from 'react-native';

// It dims when pressed. Paper's ripple for browsers works out its colours anew for every control at every drawing.
export function Touchable({ style, ...props }) {
  return <Pressable {...props} style={({ pressed }) => [styles.clipped, style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' }, pressed: { opacity: 0.6 } });
