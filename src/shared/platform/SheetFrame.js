import { StyleSheet } from 'react-native';
import { corners, space } from '../theme';
import { KeyboardFrame } from './KeyboardFrame';

export const SHEET_OPTIONS = {
  presentation: 'formSheet',
  sheetAllowedDetents: [0.94],
  sheetCornerRadius: corners.sheet,
  sheetGrabberVisible: true,
};

export function SheetFrame({ children }) {
  return <KeyboardFrame style={styles.frame}>{children}</KeyboardFrame>;
}

const styles = StyleSheet.create({ frame: { flex: 1, paddingTop: space.md } });
