/**
 * Text that a spreadsheet could run. An export puts an apostrophe before it. Text that already has
 * some there gets one more, so that taking one off always gives back what was written.
 */
export const FORMULA = /^'*\s*[=+\-@\t\r＝＋－＠]/;

export function withoutFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}
