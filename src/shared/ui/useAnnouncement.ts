import { useContext, useEffect, useRef } from 'react';
import { announce } from './announce';
import { InViewContext } from './inView';

/** Long enough that a text which changes with each key is spoken only once typing pauses. */
const PAUSE = 500;

/**
 * Has a screen reader say `text` whenever it becomes something other than what was last said.
 * `known` is what needs no saying at first.
 */
export function useAnnouncement(text: string | undefined, known?: string): void {
  const said = useRef(known);
  const inView = useContext(InViewContext);
  useEffect(() => {
    const isNews = inView.getState() && text !== said.current;
    said.current = text;
    if (!text || !isNews) return undefined;
    const timer = setTimeout(() => announce(text), PAUSE);
    return () => clearTimeout(timer);
  }, [text, inView]);
}
