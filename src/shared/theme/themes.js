import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { corners } from './metrics';
import { darkPalette, lightPalette } from './palettes';

const themeFrom = (colors, dark) => ({
  dark,
  colors,
  boxes: {
    card: { backgroundColor: colors.card, borderColor: colors.hairline, borderWidth: 1, borderRadius: corners.lg },
    inset: { backgroundColor: colors.raised, borderRadius: corners.md },
    dashed: { borderColor: colors.outline, borderWidth: 1, borderStyle: 'dashed', borderRadius: corners.md },
  },
});

const DARK = themeFrom(darkPalette, true);
const LIGHT = themeFrom(lightPalette, false);

// The root alone listens to the device. Every text and button doing so made a list slow to mount.
export const useDeviceLook = () => (useColorScheme() === 'dark' ? DARK : LIGHT);
export const LookContext = createContext(LIGHT);

export const useLook = () => useContext(LookContext);
export const useColors = () => useLook().colors;

/** Turns `({colors, boxes}) => styles` into a hook. Each theme's sheet is made once, on first use. */
export function themedStyles(describe) {
  const sheets = new Map();
  const sheetFor = (look) => sheets.get(look) ?? sheets.set(look, StyleSheet.create(describe(look))).get(look);
  return function useStyles() {
    return sheetFor(useLook());
  };
}
