import { Text } from '@tamagui/core';
import type { ReactElement } from 'react';
import { STRONG_FONT_WEIGHT } from '../theme/metrics';
import { Column } from './Stack';

interface Props {
  name: string;
  isLarge?: boolean;
}

function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  // Destructuring iterates by code point, so it never splits a surrogate pair.
  const [firstInitial = ''] = firstWord;
  const [lastInitial = ''] = otherWords.at(-1) ?? '';
  return (firstInitial + lastInitial).toUpperCase();
}

export function Avatar({ name, isLarge = false }: Props): ReactElement {
  const size = isLarge ? 56 : 40;
  return (
    <Column
      aria-hidden
      width={size}
      height={size}
      borderRadius="full"
      alignItems="center"
      justifyContent="center"
      backgroundColor={isLarge ? 'color' : 'surface-muted'}
    >
      <Text
        fontFamily="body"
        fontSize={isLarge ? 18 : 14}
        fontWeight={STRONG_FONT_WEIGHT}
        allowFontScaling={false}
        color={isLarge ? 'color-inverse' : 'color'}
      >
        {getInitials(name)}
      </Text>
    </Column>
  );
}
