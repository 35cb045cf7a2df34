import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { TamaguiProvider } from 'tamagui/provider';
import { HEADING_FONT_NAME, tamaguiConfig } from './tamaguiConfig';

/** Native text does not redraw when its font arrives, so headings switch family once it is loaded. */
export const HeadingFontLoadedContext = createContext(false);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const colorScheme = useColorScheme();
  const [isHeadingFontLoaded] = useFonts({ [HEADING_FONT_NAME]: Fraunces_600SemiBold });
  return (
    <TamaguiProvider
      config={tamaguiConfig}
      defaultTheme={colorScheme === 'dark' ? 'dark' : 'light'}
    >
      <HeadingFontLoadedContext value={isHeadingFontLoaded}>{children}</HeadingFontLoadedContext>
    </TamaguiProvider>
  );
}
