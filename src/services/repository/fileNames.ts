export function fileName(number: number): string {
  return `slowleaf-${number}.db`;
}

/** Null for a file that is not one of the app's databases. */
export function fileNumber(name: string): number | null {
  return Number(/^slowleaf-(\d+)\.db$/.exec(name)?.[1]) || null;
}
