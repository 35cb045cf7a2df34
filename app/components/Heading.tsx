import { Text } from '@tamagui/core';
import { use, type ReactElement } from 'react';
import { toTextLength } from '../theme/metrics';
import { HeadingFontLoadedContext } from '../theme/ThemeProvider';

const FONT_SIZES = { display: 44, title: 32, section: 24 };

interface Props {
  children: string;
  size?: keyof typeof FONT_SIZES;
  /** The outline level. Omit it for a figure that only borrows the typeface. */
  level?: 1 | 2;
  textAlign?: 'center';
  numberOfLines?: number;
}

export function Heading({ size = 'title', level, ...textProps }: Props): ReactElement {
  const isFontLoaded = use(HeadingFontLoadedContext);
  return (
    <Text
      role={level && 'heading'}
      aria-level={level}
      fontFamily={isFontLoaded ? 'heading' : 'body'}
      fontSize={toTextLength(FONT_SIZES[size])}
      lineHeight={1.2}
      color="color"
      flexShrink={1}
      minWidth={0}
      {...textProps}
    />
  );
}
