import { darkColors, lightColors, type ColorName } from './palettes';

type Theme = {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Passed through the `style` prop: styled-components rewrites `box-shadow` to iOS-only properties. */
  cardShadow: { boxShadow?: string };
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  cardShadow: { boxShadow: '0 4px 12px rgba(99, 102, 241, 0.08)' },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  cardShadow: {},
};

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}
