import { usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { differs } from '../../collections';
import { useLeaveWhen, useStack } from '../../navigation';
import { useFeedback } from '../feedback/feedback';
import { useUnloadGuard } from './unloadGuard';
import type { FormControl } from './useCheckedForm';

interface Props<Input extends FieldValues> {
  control: FormControl<Input>;
  /** While the form has these values, it closes without asking. */
  unchanged: Partial<NoInfer<Input>>;
  /** Set once the form is saved, after which it may close unasked. */
  saved: RefObject<boolean>;
  /** The form's record was deleted, which closes it. */
  gone: boolean;
  /** Answers whether the form may close. */
  onDiscard: () => Promise<boolean>;
}

/** Asks before any way out of a changed form. A component, so that typing redraws only this. */
export function LeaveGuard<Input extends FieldValues>({
  control,
  unchanged,
  saved,
  gone,
  onDiscard,
}: Props<Input>): null {
  const navigation = useStack();
  const { confirm } = useFeedback();
  const changed = useWatch({ control, compute: (input: Input) => differs(input, unchanged) });

  async function mayDiscard(): Promise<boolean> {
    const sure = await confirm({
      title: 'Discard your changes?',
      message: "What you entered here hasn't been saved.",
      yes: 'Discard',
      no: 'Keep editing',
    });
    return sure && onDiscard();
  }

  usePreventRemove(changed && !gone, async ({ data }) => {
    if (saved.current || (await mayDiscard())) navigation.dispatch(data.action);
  });
  useUnloadGuard(changed);
  useLeaveWhen(gone);
  return null;
}
