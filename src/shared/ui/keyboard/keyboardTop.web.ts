/** A browser makes the page itself shorter, so the keyboard covers none of it. */
export function useKeyboardTop(): number {
  return Infinity;
}
