import type { ReactNode } from 'react';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider as PaperTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';
import { useNightMode } from './night-mode';
import { palettes, type Palette } from './palette';
import { PaletteContext, sizes, typefaces } from './theme';

function paperTheme(base: MD3Theme, palette: Palette): MD3Theme {
  return {
    ...base,
    roundness: sizes.corner,
    fonts: { ...base.fonts, bodyLarge: { ...base.fonts.bodyLarge, fontFamily: typefaces.regular } },
    colors: {
      ...base.colors,
      primary: palette.cyan,
      background: palette.key,
      surfaceVariant: palette.rule,
      onSurface: palette.ink,
      onSurfaceVariant: palette.softInk,
      outline: palette.edge,
      error: palette.red,
    },
  };
}

const dayTheme = paperTheme(MD3LightTheme, palettes.day);
const nightTheme = paperTheme(MD3DarkTheme, palettes.night);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { isNight } = useNightMode();
  return (
    <PaletteContext value={isNight ? palettes.night : palettes.day}>
      <PaperTheme theme={isNight ? nightTheme : dayTheme}>{children}</PaperTheme>
    </PaletteContext>
  );
}
