import { View } from 'react-native';
import { tintOf, useColors } from '../theme';

/** A decorative icon. `icon` is a component from `lucide-react-native/icons/…`. */
export function Glyph({ icon: Icon, tone = 'muted', size = 20 }) {
  return (
    <View aria-hidden>
      <Icon color={useColors()[tone]} size={size} />
    </View>
  );
}

export function IconDisc({ icon, tone = 'primary', size = 36 }) {
  const backgroundColor = tintOf(useColors()[tone]);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Glyph icon={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}
