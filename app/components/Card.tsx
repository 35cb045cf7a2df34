import { styled, View } from '@tamagui/core';
import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';

export const Card = styled(View, {
  backgroundColor: 'surface',
  borderColor: 'divider',
  borderWidth: 1,
  borderRadius: 'card',
  overflow: 'hidden',
});

export const Divider = styled(View, {
  height: 1,
  marginHorizontal: 'lg',
  backgroundColor: 'divider',
});

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's slice of a card, for virtualized lists, where rows share no parent view. */
export const CardSegment = styled(View, {
  backgroundColor: 'surface',
  borderColor: 'divider',
  borderLeftWidth: 1,
  borderRightWidth: 1,
  overflow: 'hidden',
  variants: {
    isFirst: {
      true: { borderTopWidth: 1, borderTopLeftRadius: 'card', borderTopRightRadius: 'card' },
    },
    isLast: {
      true: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: 'card',
        borderBottomRightRadius: 'card',
      },
    },
  } as const,
});
