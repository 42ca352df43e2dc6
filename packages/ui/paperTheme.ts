import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.background,
    primaryContainer: colors.primary,
    onPrimaryContainer: colors.background,
    secondary: colors.primary,
    secondaryContainer: colors.primaryFill,
    onSecondaryContainer: colors.primary,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.border,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.surfaceOverlay,
    inverseOnSurface: colors.text,
    inversePrimary: colors.primary,
    outline: colors.borderStrong,
    outlineVariant: colors.divider,
    error: colors.error,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surfaceRaised,
      level3: colors.surfaceRaised,
      level4: colors.surfaceOverlay,
      level5: colors.surfaceOverlay,
    },
  },
};
