import { useThemeName } from '@tamagui/core';
import { darkColors, lightColors, type ColorName } from './colors';

/** Returns the nearest theme's colour values, for components that are not Tamagui's. */
export function useColors(): Record<ColorName, string> {
  return useThemeName() === 'light' ? lightColors : darkColors;
}
