import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { ReducedMotionProvider } from './reducedMotion';
import { FONTS, PALETTES, type Palette } from './tokens';
import { PaletteContext } from './useColors';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons aria-hidden name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} />
  ),
};

function buildPaperTheme(isDark: boolean, colors: Palette): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.action,
      onPrimary: colors.onAction,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.outline,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      error: colors.bad,
      backdrop: colors.backdrop,
    },
  };
}

interface ThemeProviderProps {
  preference: 'auto' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'auto' ? systemScheme : preference) === 'dark';
  const colors = isDark ? PALETTES.dark : PALETTES.light;
  const paperTheme = useMemo(() => buildPaperTheme(isDark, colors), [isDark, colors]);
  return (
    <PaletteContext value={colors}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <ReducedMotionProvider>{children}</ReducedMotionProvider>
      </PaperProvider>
    </PaletteContext>
  );
}
