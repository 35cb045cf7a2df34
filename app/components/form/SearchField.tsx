import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { inputFontStyle, useInputStyle } from './useInputStyle';

export function SearchField(inputProps: TextInputProps): ReactElement {
  const colors = useColors();
  const inputStyle = useInputStyle(false);
  return (
    <Column justifyContent="center" position="relative">
      <TextInput
        aria-label="Search"
        placeholder="Search"
        placeholderTextColor={colors['color-muted']}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[inputStyle, inputFontStyle, { color: colors.color, paddingLeft: 40 }]}
        {...inputProps}
      />
      <Column position="absolute" left="md" pointerEvents="none">
        <Icon name="search" color="color-muted" />
      </Column>
    </Column>
  );
}
