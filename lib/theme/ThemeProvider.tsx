import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { palettes, type Palette } from './palettes';

const LARGE_TEXT_SCALE = 1.2;
/** Below this ratio of window width to font scale, side-by-side text no longer fits. */
const NARROW_LAYOUT_WIDTH = 290;

export interface Theme {
  colors: Palette;
  isDark: boolean;
  isLargeText: boolean;
  /** Scale that the app applies to font sizes. The platform applies the system scale on top. */
  appTextScale: number;
  /** Product of the app and system scales. */
  fontScale: number;
  /** True when rows of text must be laid out as columns. */
  isNarrow: boolean;
}

export interface ThemeProviderProps {
  /** Enlarges text and selects the high-contrast palettes. */
  largeText?: boolean;
  /** Additional text scale, for hosts that have no system font scale. */
  fontScale?: number;
  children: ReactNode;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  largeText = false,
  fontScale = 1,
  children,
}: ThemeProviderProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { width, fontScale: systemScale } = useWindowDimensions();

  const theme = useMemo((): Theme => {
    const scheme = isDark ? 'dark' : 'light';
    const appTextScale = fontScale * (largeText ? LARGE_TEXT_SCALE : 1);
    const combinedScale = appTextScale * systemScale;
    return {
      colors: largeText ? palettes[`${scheme}HighContrast`] : palettes[scheme],
      isDark,
      isLargeText: largeText,
      appTextScale,
      fontScale: combinedScale,
      isNarrow: width / combinedScale < NARROW_LAYOUT_WIDTH,
    };
  }, [fontScale, isDark, largeText, systemScale, width]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider ancestor');
  return theme;
}
