import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useRef, useState } from 'react';
import {
  createFormControl,
  type Control,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import * as v from 'valibot';

/** Fields read and write what is typed, and need not know what it becomes. */
export type FormControl<Input extends FieldValues> = Control<Input, unknown, unknown>;
/** `setFocus` waits for a timer, and a quick next letter would be lost. Use a field's ref instead. */
export type Form<Input extends FieldValues> = Omit<
  UseFormReturn<Input, unknown, unknown>,
  'formState' | 'setFocus'
>;

interface Options<Input, Fields, Next> {
  start: Input;
  /** Asked for at each check, since its limits depend on today's date. */
  schema: () => v.GenericSchema<unknown, Fields>;
  /** Answers whether the record was saved. `next` is what `save` was given. */
  onSave: (fields: Fields, next?: Next) => Promise<boolean>;
}

/** A form that saves once: taps on Save during or after a successful save are ignored. */
export function useCheckedForm<Input extends FieldValues, Fields, Next = never>({
  start,
  schema,
  onSave,
}: Options<Input, Fields, Next>): { form: Form<Input>; save: (next?: Next) => Promise<void> } {
  // useForm would draw the whole form a second time as it opens.
  const [form] = useState(() =>
    createFormControl<Input, unknown, unknown>({
      defaultValues: start as DefaultValues<Input>,
      resolver: (...args) => valibotResolver(schema() as v.GenericSchema<Input, Fields>)(...args),
    }),
  );
  // Until it has a subscriber, the form answers with its starting values.
  useEffect(() => form.subscribe({ callback: () => undefined }), [form]);
  const taken = useRef(false);

  async function save(next?: Next): Promise<void> {
    const checked = v.safeParse(schema(), form.getValues());
    // Submitting redraws every field, which only errors need.
    if (!checked.success) return form.handleSubmit(() => undefined)();
    if (taken.current) return;
    taken.current = true;
    taken.current = await onSave(checked.output, next);
  }

  return { form, save };
}
