/** Answers whether the device promises not to clear the journal. A phone always does. */
export async function askForLastingStorage(): Promise<boolean> {
  return true;
}
