/** A browser leaves text that is sized in pixels as it is. */
export const SYSTEM_SCALES_TEXT: boolean = false;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** The browser's font size setting, as it was when the page loaded. */
export function useTextScale(): number {
  return scale;
}
