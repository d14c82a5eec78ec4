import { createContext, useContext } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { yieldToScreen, type OnProgress } from '../../tasks';
import type { ButtonKind } from '../Button';
import type { IconName } from '../Icon';

const TOAST_TIME = 4000;
const NOT_SAVED = "Couldn't save";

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
  toast: { message: string; failed: boolean } | null;
  openSheets: number;
}

/** The ways in which the app answers the collector. */
export interface Feedback {
  store: StoreApi<FeedbackState>;
  haptic(): void;
  /** Answers undefined when declined or closed. */
  ask<T>(question: Question<T>): Promise<T | undefined>;
  confirm(confirmation: Confirmation): Promise<boolean>;
  tell(title: string, message: string): Promise<void>;
  toast(message: string): void;
  /** Waits for a write. If it fails, says so and answers null. */
  attempt<T>(write: Promise<T>): Promise<{ result: T } | null>;
  /** Holds the screen behind a progress bar while `job` runs. */
  showProgress<T>(title: string, job: (onProgress: OnProgress) => Promise<T>): Promise<T>;
}

export function createFeedback(haptic: () => void): Feedback {
  const store = createStore<FeedbackState>(() => ({
    questions: [],
    progress: null,
    toast: null,
    openSheets: 0,
  }));
  let toastTimer: ReturnType<typeof setTimeout> | undefined;

  function showToast(message: string, failed: boolean): void {
    store.setState({ toast: { message, failed } });
    AccessibilityInfo.announceForAccessibility(message);
    clearTimeout(toastTimer);
    toastTimer = setTimeout(() => store.setState({ toast: null }), TOAST_TIME);
  }

  function ask<T>(question: Question<T>): Promise<T | undefined> {
    return new Promise(resolve => {
      const waiting = store.getState().questions;
      // A double tap asks twice.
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
    toast: message => showToast(message, false),

    async attempt(write) {
      try {
        const result = await write;
        if (store.getState().toast?.failed) store.setState({ toast: null });
        return { result };
      } catch {
        showToast(NOT_SAVED, true);
        return null;
      }
    },

    async showProgress(title, job) {
      store.setState({ progress: { title, percent: null } });
      try {
        await yieldToScreen();
        return await job(fraction => {
          const percent = Math.floor(fraction * 100);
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
