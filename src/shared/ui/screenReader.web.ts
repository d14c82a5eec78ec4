/** A page is not told of a screen reader. react-native-web always says that there is one. */
export function useScreenReader(): boolean {
  return false;
}
