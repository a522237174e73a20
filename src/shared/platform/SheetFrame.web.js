import { useIsFocused } from '@react-navigation/native';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { CONTENT_WIDTH, corners, space, themedStyles } from '../theme';

export const SHEET_OPTIONS = { presentation: 'transparentModal', contentStyle: { backgroundColor: 'transparent' } };

// Modal brings Escape, the focus trap and the dialog role.
export function SheetFrame({ label, tall, onClose, children }) {
  const styles = useStyles();
  return (
    <Modal transparent visible={useIsFocused()} onRequestClose={onClose} aria-label={label}>
      <View style={styles.scrim}>
        <Pressable aria-hidden ref={keepOutOfFocus} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, tall && styles.tall]}>
          <View style={styles.grabber} />
          {children}
        </View>
      </View>
    </Modal>
  );
}

// The trap focuses the first element that can take focus, and that should not be the backdrop.
const keepOutOfFocus = (element) => element?.removeAttribute('tabindex');

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    maxHeight: '94%',
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderTopWidth: 1,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
  },
  tall: { height: '94%' },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: 2,
    backgroundColor: colors.hairline,
  },
}));
