import { DarkTheme, DefaultTheme } from '@react-navigation/native';

// Only the colours that our Paper components read. Importing Paper's own themes would bundle all of Paper.
export const paperThemeFor = ({ dark, colors }) => ({
  dark,
  colors: {
    primary: colors.primary,
    onSurface: colors.text,
    backdrop: colors.scrim,
    surfaceVariant: colors.raised,
    outlineVariant: colors.hairline,
  },
});

export function navigationThemeFor({ dark, colors }) {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.hairline,
      notification: colors.danger,
    },
  };
}
