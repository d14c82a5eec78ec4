import { useNavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { StackParams } from '../../shared/navigation';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import type { BackProps } from './browserBack';

// The entries that the app adds to the browser's history stand for no screen. They are only there
// for Back to use up, so that it reaches the app instead of leaving it.

/** For a Back that brings up a question, and the Back that closes it. */
const SPARE_ENTRIES = 2;

const entriesLeft = (): number => history.state?.entriesLeft ?? 0;

/** Makes the browser's Back close the top sheet, or else go back one screen. */
export function useBrowserBack(): BackProps {
  const navigation = useNavigationContainerRef<StackParams>();
  const { store } = useFeedback();
  const last = useRef({ entriesLeft: entriesLeft(), inputWasBack: false }).current;

  const addEntries = useCallback(() => {
    // Chrome skips all of a page's entries once it adds one with no tap or key since the last Back.
    if (last.inputWasBack && entriesLeft() > 0) return;
    const stack = navigation.current?.canGoBack() ? navigation.getRootState() : undefined;
    const depth = (stack?.routes.length ?? 0) + store.getState().openSheets.length;
    for (let n = entriesLeft() + 1; depth > 0 && n <= depth + SPARE_ENTRIES; n += 1) {
      history.pushState({ entriesLeft: n }, '');
    }
    last.entriesLeft = entriesLeft();
  }, [navigation, store, last]);

  useEffect(() => {
    function onPopState(): void {
      last.inputWasBack = entriesLeft() < last.entriesLeft;
      last.entriesLeft = entriesLeft();
      if (!last.inputWasBack) return;
      const sheet = store.getState().openSheets.at(-1);
      if (sheet) sheet.close();
      else if (navigation.current?.canGoBack()) navigation.goBack();
      else history.go(-entriesLeft() - 1);
      addEntries();
    }

    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true };
    window.addEventListener('popstate', onPopState, options);
    for (const input of ['pointerdown', 'keydown']) {
      window.addEventListener(input, () => (last.inputWasBack = false), options);
    }
    const unsubscribe = store.subscribe(addEntries);
    return () => {
      listening.abort();
      unsubscribe();
    };
  }, [navigation, store, last, addEntries]);

  return { ref: navigation, onStateChange: addEntries };
}
