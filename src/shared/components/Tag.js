import { StyleSheet, View } from 'react-native';
import { corners, space, tintOf, useColors } from '../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

/** A small coloured word that cannot be tapped. */
export function Tag({ label, icon, tone = 'muted', style }) {
  return (
    <View style={[styles.tag, { backgroundColor: tintOf(useColors()[tone]) }, style]}>
      {icon && <Glyph icon={icon} tone={tone} size={13} />}
      <AppText variant="caption" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corners.sm,
  },
});
