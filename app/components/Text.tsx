import { styled, Text as TamaguiText } from '@tamagui/core';
import { STRONG_FONT_WEIGHT, toTextMetrics } from '../theme/metrics';

export const Text = styled(TamaguiText, {
  fontFamily: 'body',
  color: 'color',
  flexShrink: 1,
  minWidth: 0,
  variants: {
    variant: {
      lead: toTextMetrics(17, 24),
      control: toTextMetrics(16, 22),
      body: toTextMetrics(15, 20),
      caption: toTextMetrics(13, 18),
      label: toTextMetrics(12, 16),
    },
    strong: { true: { fontWeight: STRONG_FONT_WEIGHT } },
    muted: { true: { color: 'color-muted' } },
    tabular: { true: { fontVariant: ['tabular-nums'] } },
  } as const,
  defaultVariants: { variant: 'body' },
});
