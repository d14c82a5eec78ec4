import { useEffect, useState } from 'react';
import { Dimensions, Keyboard } from 'react-native';
/** Where the keyboard begins, from the top of the screen. Infinity while there is none. */
export function useKeyboardTop(): number {
  const [keyboard, setKeyboard] = useState(() => Keyboard.metrics());
  useEffect(() => {
    // Only iOS tells beforehand.
    const listeners = (['Will', 'Did'] as const).flatMap(when => [
      Keyboard.addListener(`keyboard${when}Show`, event => {
        if (when === 'Will') Keyboard.scheduleLayoutAnimation(event);
        setKeyboard(event.endCoordinates);
      }),
      Keyboard.addListener(`keyboard${when}Hide`, () => setKeyboard(undefined)),
    ]);
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  if (!keyboard) return Infinity;
  // With Prefer Cross-Fade Transitions on, iOS gives the keyboard's height but not its place.
  return keyboard.screenY || Dimensions.get('window').height - keyboard.height;
}
