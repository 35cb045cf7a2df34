import { CONTROL_HEIGHT, RADIUS, SPACE, toTextLength } from '../../theme/metrics';
import { BODY_FONT_FAMILY } from '../../theme/tamaguiConfig';
import { useColors } from '../../theme/useColors';

/** The properties that are valid both as a React Native style and as a DOM style. */
interface InputStyle {
  minHeight: number;
  paddingLeft: number;
  paddingRight: number;
  borderRadius: number;
  borderWidth: number;
  borderStyle: 'solid';
  borderColor: string;
  backgroundColor: string;
}

export const inputFontStyle = {
  fontFamily: BODY_FONT_FAMILY,
  // React Native's types lack the relative unit that react-native-web accepts.
  fontSize: toTextLength(16) as number,
};

/** Returns the box of a text input, picker button or date input. */
export function useInputStyle(isInvalid: boolean): InputStyle {
  const colors = useColors();
  const borderWidth = isInvalid ? 2 : 1;
  const padding = SPACE.md + 1 - borderWidth;
  return {
    minHeight: CONTROL_HEIGHT,
    paddingLeft: padding,
    paddingRight: padding,
    borderRadius: RADIUS.control,
    borderWidth,
    borderStyle: 'solid',
    borderColor: isInvalid ? colors.danger : colors['control-border'],
    backgroundColor: colors.surface,
  };
}
