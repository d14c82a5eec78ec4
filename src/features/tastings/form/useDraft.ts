import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useJournal } from '../../../services/journal/context';
import type { FormIdentity } from '../../../services/journal/tastingCommands';
import { differs } from '../../../shared/collections';
import type { TastingInput } from '../../../shared/domain/records/records';
import { coalesced, createQueue } from '../../../shared/tasks';
import type { Form } from '../../../shared/ui/form/useCheckedForm';

interface Drafting {
  /** The last change could not be kept. */
  failing: boolean;
  /**
   * Runs a write that removes the draft, and sees that no later one brings it back.
   * If the write fails, drafting goes on.
   */
  finish<T>(write: () => Promise<T>): Promise<T>;
}

/** Keeps the form in the database at each change. Changes made during a write share the next. */
export function useDraft(
  identity: FormIdentity,
  form: Form<TastingInput>,
  unchanged: Partial<TastingInput>,
): Drafting {
  const journal = useJournal();
  const [failing, setFailing] = useState(false);

  const [{ keep, finish }] = useState(() => {
    let finished = false;
    const keepLatest = coalesced(createQueue(), async () => {
      if (finished) return;
      const input = form.getValues();
      const write = differs(input, unchanged)
        ? journal.keepDraft(identity, input)
        : journal.discardDraft(identity.id);
      await write.then(
        () => setFailing(false),
        () => setFailing(true),
      );
    });
    return {
      keep: keepLatest,
      finish<T>(write: () => Promise<T>): Promise<T> {
        finished = true;
        return write().catch((error: unknown) => {
          finished = false;
          keepLatest();
          throw error;
        });
      },
    };
  });

  useEffect(() => {
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: keep });
    const appState = AppState.addEventListener('change', keep);
    return () => {
      unsubscribe();
      appState.remove();
    };
  }, [form, keep]);

  return { failing, finish };
}
