import { use, type ReactElement } from 'react';
import { toTextMetrics } from '../theme/metrics';
import { HeadingFontLoadedContext } from '../theme/ThemeProvider';
import { Text } from './Text';

const METRICS = {
  display: toTextMetrics(44, 52),
  title: toTextMetrics(32, 38),
  section: toTextMetrics(24, 30),
};

interface Props {
  children: string;
  size?: keyof typeof METRICS;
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
      {...METRICS[size]}

      {...textProps}
    />
  );
}
