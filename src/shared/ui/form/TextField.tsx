import {
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import type { TextInput, TextInputProps } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { errorRemark, FieldFrame, valueBox, type Remark } from './FieldFrame';
import { useReveal } from './FormScroll';
import { SELECT_ON_FOCUS } from './selectOnFocus';
import { TextBox } from './TextBox';
import type { FormControl } from './useCheckedForm';

/** Autocorrect would rewrite Spanish names. */
export const NAME_KEYBOARD = { autoCapitalize: 'words', autoCorrect: false } as const;

export interface Focusable {
  focus(): void;
}

interface Props<Input extends FieldValues> extends Omit<TextInputProps, 'onFocus'> {
  control: FormControl<Input>;
  name: FieldPathByValue<Input, string>;
  label: string;
  ref?: Ref<Focusable>;
  /** What to say under the field while it has no error. */
  hint?: (value: string) => Remark | undefined;
  onFocus?: () => void;
  /** Whether typing should replace this value instead of adding to it. */
  replaceable?: (value: string) => boolean;
}

export function TextField<Input extends FieldValues>({
  control,
  name,
  label,
  ref,
  hint,
  onFocus,
  replaceable,
  style,
  ...props
}: Props<Input>): ReactElement {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(!!props.autoFocus);
  const reveal = useReveal();
  const [labelId, remarkId] = [useId(), useId()];
  const selecting = replaceable?.(field.value) ? SELECT_ON_FOCUS : {};
  const remark = errorRemark(fieldState.error?.message) ?? hint?.(field.value);

  useEffect(() => {
    if (focused) reveal();
  }, [focused, reveal]);

  function focus(): void {
    input.current?.focus();
    // The field may have had the focus already, and be scrolled out of sight.
    reveal();
  }
  useImperativeHandle(field.ref, () => ({ focus }));
  useImperativeHandle(ref, () => ({ focus }));

  return (
    <FieldFrame
      label={label}
      empty={field.value === ''}
      focused={focused}
      remark={remark}
      labelId={labelId}
      remarkId={remarkId}
    >
      <TextBox
        {...props}
        {...selecting}
        ref={input}
        aria-label={label}
        aria-labelledby={labelId}
        aria-invalid={fieldState.invalid}
        aria-describedby={remark && remarkId}
        accessibilityHint={remark?.text}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={event => {
          selecting.onFocus?.(event);
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        style={[styles.input, style]}
      />
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ textScale }) => ({ input: valueBox(textScale) }));
