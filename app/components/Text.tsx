import { styled, Text as TamaguiText } from '@tamagui/core';
import { toTextLength } from '../theme/metrics';

export const Text = styled(TamaguiText, {
  fontFamily: 'body',
  color: 'color',
  lineHeight: 1.35,
  flexShrink: 1,
  minWidth: 0,
  variants: {
    variant: {
      lead: { fontSize: toTextLength(17) },
      control: { fontSize: toTextLength(16) },
      body: { fontSize: toTextLength(15) },
      caption: { fontSize: toTextLength(13) },
      label: { fontSize: toTextLength(12) },
    },
    strong: { true: { fontWeight: '600' } },
    muted: { true: { color: 'color-muted' } },
    tabular: { true: { fontVariant: ['tabular-nums'] } },
  } as const,
  defaultVariants: { variant: 'body' },
});
