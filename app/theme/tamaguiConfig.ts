import { createFont, createTamagui } from '@tamagui/core';
import { Platform } from 'react-native';
import { darkColors, lightColors } from './colors';
import { RADIUS, SPACE } from './metrics';

export const HEADING_FONT_NAME = 'Fraunces_600SemiBold';

export const BODY_FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, Arial, sans-serif',
  default: 'System',
});

const headingFontFamily = Platform.select({
  web: `${HEADING_FONT_NAME}, Georgia, serif`,
  default: HEADING_FONT_NAME,
});

export const tamaguiConfig = createTamagui({
  tokens: { space: SPACE, radius: RADIUS, size: {}, zIndex: {}, color: {} },
  // `onDark` is for content on a surface that is dark in both schemes. A nested `dark` theme would
  // not do: Tamagui drops it when the system switches from dark to light.
  themes: { light: lightColors, dark: darkColors, onDark: darkColors },
  fonts: {
    body: createFont({ family: BODY_FONT_FAMILY, size: { md: 15 } }),
    heading: createFont({ family: headingFontFamily, size: { md: 24 } }),
  },
  settings: {
    defaultFont: 'body',
    defaultPosition: 'relative',
    disableSSR: true,
    styleCompat: 'react-native',
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
