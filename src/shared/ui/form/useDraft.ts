import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { AppState } from 'react-native';
import { differs } from '../../collections';
import { reportError } from '../../errors';
import { coalesced, createQueue } from '../../tasks';
import { useFeedback } from '../feedback/feedback';
import type { Remark } from './FieldFrame';
import type { Form } from './useCheckedForm';

interface DraftStorage<Input> {
  /** While the form has these values, no draft is kept. */
  unchanged: Partial<Input>;
  keep(input: Input): Promise<void>;
  discard(): Promise<void>;
}

export interface Drafting {
  /** A line for the form's footer while the last change could not be kept. */
  warning: Remark | null;
  /** Runs a write that removes the draft, and stops drafting so that nothing brings it back. */
  finish<T>(write: () => Promise<T>): Promise<T>;
  /** Answers whether the draft is gone. */
  discard(): Promise<boolean>;
}

const NOT_KEPT: Remark = {
  ink: 'warning',
  text: 'No draft could be kept. Save before you leave the app.',
};

/** Keeps the form in the database at each change. Changes made during a write share the next. */
export function useDraft<Input extends FieldValues>(
  form: Form<Input>,
  { unchanged, keep, discard }: DraftStorage<Input>,
): Drafting {
  const { attempt } = useFeedback();
  const [failing, setFailing] = useState(false);

  const [{ keepLatest, finish }] = useState(() => {
    const atStart = { ...form.getValues() };
    let [touched, finished] = [false, false];
    const keepNow = coalesced(createQueue(), async () => {
      const input = form.getValues();
      // Until then a fresh form leaves the old draft alone.
      touched ||= differs(atStart, input);
      if (finished || !touched) return;
      try {
        await (differs(input, unchanged) ? keep(input) : discard());
        setFailing(false);
      } catch (error) {
        reportError('keeping a draft', error);
        setFailing(true);
      }
    });
    return {
      keepLatest: keepNow,
      finish<T>(write: () => Promise<T>): Promise<T> {
        finished = true;
        return write().catch((error: unknown) => {
          finished = false;
          keepNow();
          throw error;
        });
      },
    };
  });

  useEffect(() => {
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: keepLatest });
    const appState = AppState.addEventListener('change', () => failing && keepLatest());
    return () => {
      unsubscribe();
      appState.remove();
    };
  }, [form, keepLatest, failing]);

  return {
    warning: failing ? NOT_KEPT : null,
    finish,
    discard: async () => (await attempt(finish(discard))) !== null,
  };
}
