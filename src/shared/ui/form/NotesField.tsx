import type { ReactElement, Ref } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { MAX_NOTES } from '../../domain/records/limits';
import { cleanText, codePoints } from '../../domain/text/clean';
import { formatCount } from '../../domain/text/format';
import { useTheme } from '../../theme/theme';
import { fieldHeight, type Remark } from './FieldFrame';
import { FormRow, useFormRoom } from './FormScroll';
import { TextField, type Focusable } from './TextField';
import type { FormControl } from './useCheckedForm';

const COUNT_FROM = 0.9 * MAX_NOTES;

function notesCount(notes: string): Remark | undefined {
  const count = notes.length < COUNT_FROM ? 0 : codePoints(cleanText(notes) ?? '');
  if (count < COUNT_FROM) return undefined;
  const text = `${formatCount(count)} of ${formatCount(MAX_NOTES)} characters`;
  return { text, ink: count > MAX_NOTES ? 'error' : 'muted' };
}

interface Props<Input extends FieldValues> {
  control: FormControl<Input>;
  name: FieldPathByValue<Input, string>;
  ref?: Ref<Focusable>;
}

export function NotesField<Input extends FieldValues>(props: Props<Input>): ReactElement {
  const { textScale } = useTheme();
  // Never taller than the keyboard leaves room for, so that the line being typed is in view.
  const height = Math.max(fieldHeight(textScale), Math.min(172 * textScale, useFormRoom() - 40));
  return (
    <FormRow>
      <TextField {...props} label="Notes" hint={notesCount} multiline style={{ height }} />
    </FormRow>
  );
}
