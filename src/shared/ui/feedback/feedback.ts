import { createContext, useContext } from 'react';
import { Keyboard } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { ExpectedError, reportError } from '../../errors';
import { yieldToScreen, type OnProgress } from '../../tasks';
import { announce } from '../announce';
import type { ButtonKind } from '../Button';
import type { IconName } from '../Icon';

interface ToastAction {
  label: string;
  run(): unknown;
}

export interface ToastContent {
  message: string;
  failed: boolean;
  action?: ToastAction;
}

export interface Choice<T> {
  label: string;
  /** Left out for the choice that declines. */
  value?: T;
  kind?: ButtonKind;
  icon?: IconName;
}

export interface Question<T> {
  title: string;
  message: string;
  choices: Choice<T>[];
  /** For more choices than fit as buttons. The one of the main kind shows as chosen. */
  asChips?: boolean;
}

interface Confirmation extends Omit<Question<never>, 'choices'> {
  yes: string;
  no?: string;
  kind?: ButtonKind;
}

export interface FeedbackState {
  /** The first one is showing. */
  questions: (Question<unknown> & { answer(value?: unknown): void })[];
  progress: { title: string; percent: number | null } | null;
  toast: ToastContent | null;
  /** The last one is on top. Closing one that must stay does nothing. */
  openSheets: readonly { close(): void }[];
}

/** The ways in which the app answers the collector. */
export interface Feedback {
  store: StoreApi<FeedbackState>;
  haptic(): void;
  /** Answers undefined when declined or closed. */
  ask<T>(question: Question<T>): Promise<T | undefined>;
  confirm(confirmation: Confirmation): Promise<boolean>;
  tell(title: string, message: string): Promise<void>;
  toast(message: string, action?: ToastAction): void;
  dismissToast(): void;
  /** Waits for a write. If it fails, reports the cause, shows `failure` and answers null. */
  attempt<T>(
    write: Promise<T>,
    failure?: string,
    retry?: ToastAction,
  ): Promise<{ result: T } | null>;
  /** Holds the screen behind a progress bar while `job` runs. */
  showProgress<T>(title: string, job: (onProgress: OnProgress) => Promise<T>): Promise<T>;
}

export function createFeedback(haptic: () => void): Feedback {
  const store = createStore<FeedbackState>(() => ({
    questions: [],
    progress: null,
    toast: null,
    openSheets: [],
  }));

  function showToast(toast: ToastContent): void {
    store.setState({ toast });
    announce(toast.message);
  }

  function dismissToast(): void {
    if (store.getState().toast) store.setState({ toast: null });
  }

  function ask<T>(question: Question<T>): Promise<T | undefined> {
    return new Promise(resolve => {
      const waiting = store.getState().questions;
      // Quick taps on a stepper or a switch can each bring the same question.
      if (waiting.some(({ title }) => title === question.title)) return resolve(undefined);
      const asked = {
        ...question,
        answer(value?: unknown): void {
          store.setState(({ questions }) => ({ questions: questions.filter(q => q !== asked) }));
          if (value !== undefined) haptic();
          resolve(value as T | undefined);
        },
      };
      Keyboard.dismiss();
      store.setState({ questions: [...waiting, asked] });
    });
  }

  return {
    store,
    haptic,
    ask,
    async confirm({ yes, no = 'Cancel', kind = 'danger', ...words }) {
      const choices = [{ label: yes, value: true, kind }, { label: no }];
      return (await ask({ ...words, choices })) ?? false;
    },
    tell: (title, message) => ask({ title, message, choices: [{ label: 'OK', kind: 'main' }] }),
    toast: (message, action) => showToast({ message, failed: false, action }),
    dismissToast,

    async attempt(write, failure = "Couldn't save", retry) {
      try {
        const result = await write;
        if (store.getState().toast?.failed) dismissToast();
        return { result };
      } catch (error) {
        reportError('saving', error);
        const message =
          error instanceof ExpectedError ? failure : `Something went wrong in Slowleaf. ${failure}`;
        showToast({ message, failed: true, action: retry });
        return null;
      }
    },

    async showProgress(title, job) {
      store.setState({ progress: { title, percent: null } });
      try {
        await yieldToScreen();
        return await job(fraction => {
          // In steps of 5, since each redraw holds up the job.
          const percent = Math.floor(fraction * 20) * 5;
          if (percent !== store.getState().progress?.percent) {
            store.setState({ progress: { title, percent } });
          }
        });
      } finally {
        store.setState({ progress: null });
      }
    },
  };
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback needs a UiProvider above it');
  return feedback;
}

export function useFeedbackState<T>(selector: (state: FeedbackState) => T): T {
  return useStore(useFeedback().store, selector);
}
