import { StyleSheet, View } from 'react-native';
import { space } from '../theme';

/** A row that wraps. With `spread`, its first and last children keep to the two sides. */
export function Cluster({ spread, style, ...rest }) {
  return <View style={[styles.cluster, spread && styles.spread, style]} {...rest} />;
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
});
