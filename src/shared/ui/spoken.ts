/** One label for a screen reader, from the parts that are set. */
export function spoken(...parts: (string | number | null | false)[]): string {
  return parts.filter(part => part !== null && part !== false && part !== '').join(', ');
}
