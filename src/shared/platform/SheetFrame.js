import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, space } from '../theme';
import { KeyboardFrame } from './KeyboardFrame';

// Android's bottom sheet looks for its scrolling child only as it opens, before an editor has read its draft, and would
// then close on any drag downwards. Editors are therefore Material's full-screen dialogs there.
export const SHEET_OPTIONS = Platform.select({
  android: { presentation: 'modal', animation: 'slide_from_bottom' },
  ios: {
    // An iPad's form sheet floats in the middle, where the keyboard would leave little of it.
    presentation: Platform.isPad ? 'pageSheet' : 'formSheet',
    sheetCornerRadius: corners.sheet,
    sheetGrabberVisible: true,
  },
});

export function SheetFrame({ children }) {
  const { top: statusBar } = useSafeAreaInsets();
  const paddingTop = Platform.OS === 'android' ? statusBar : space.md;
  return <KeyboardFrame style={{ flex: 1, paddingTop }}>{children}</KeyboardFrame>;
}
