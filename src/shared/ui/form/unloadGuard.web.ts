import { useEffect } from 'react';

/** Has the browser ask before a reload or a closed tab drops the changes. */
export function useUnloadGuard(changed: boolean): void {
  useEffect(() => {
    if (!changed) return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [changed]);
}
