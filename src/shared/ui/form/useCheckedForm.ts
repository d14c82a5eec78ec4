import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

/** Fields read and write what is typed, and need not know what it becomes. */
export type FormControl<Input extends FieldValues> = Control<Input, unknown, unknown>;
export type Form<Input extends FieldValues> = UseFormReturn<Input, unknown, unknown>;

interface Options<Input, Fields> {
  start: Input;
  /** Asked for at each check, since its limits depend on today's date. */
  schema: () => z.ZodType<Fields, unknown>;
  /** Answers whether the record was saved. */
  onSave: (fields: Fields) => Promise<boolean>;
}

/** A form that saves once: taps on Save during or after a successful save are ignored. */
export function useCheckedForm<Input extends FieldValues, Fields>({
  start,
  schema,
  onSave,
}: Options<Input, Fields>): { form: Form<Input>; save: () => Promise<void> } {
  const form = useForm<Input, unknown, unknown>({
    defaultValues: start as DefaultValues<Input>,
    resolver: (...args) => zodResolver(schema() as z.ZodType<Fields, Input>)(...args),
  });
  const taken = useRef(false);

  const save = form.handleSubmit(async fields => {
    if (taken.current) return;
    taken.current = true;
    taken.current = await onSave(fields as Fields);
  });

  return { form, save: () => save() };
}
