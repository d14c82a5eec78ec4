import { createContext, useContext } from 'react';

export const InViewContext = createContext(true);

/** False while another screen or tab covers this one. Outside a navigator it is always true. */
export function useInView(): boolean {
  return useContext(InViewContext);
}
