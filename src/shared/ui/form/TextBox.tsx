import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../../theme/theme';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare text input in the app's type and colors. What frames it must show its focus. */
export function TextBox({ style, ...props }: TextBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  return (
    <TextInput
      autoComplete="off"
      placeholderTextColor={colors.muted}
      selectionColor={colors.outline}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...props}
      style={[styles.input, props.multiline && styles.lines, style]}
    />
  );
}

const useStyles = makeStyles(({ colors, type: { body } }) => ({
  // With a line height, iOS sets a single line too low.
  input: {
    fontFamily: body.fontFamily,
    fontSize: body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { lineHeight: body.lineHeight, textAlignVertical: 'top' },
}));
