/** A failure of the device or of an input. Any other error is a bug in Slowleaf. */
export class ExpectedError extends Error {}

/** An input that cannot be used. The message gives the cause in the collector's words. */
export class Refusal extends ExpectedError {}

/** Native libraries reject with plain objects and strings as well as with errors. */
export function messageOf(error: unknown): string {
  return String(Object(error).message ?? error);
}

/** The error's message, followed by those of its causes. */
export function detailsOf(error: unknown): string {
  const messages = new Set<string>();
  for (let each = error; each !== undefined; each = Object(each).cause) {
    messages.add(messageOf(each));
  }
  return [...messages].join(' Cause: ');
}

/** Every caught error goes through here. It reaches the device's console and nothing else. */
export function reportError(doing: string, error: unknown): void {
  console.error(`Slowleaf failed while ${doing}: ${detailsOf(error)}`, error);
}

/** A `catch` handler for a failure that the app can carry on after. */
export function reported(doing: string): (error: unknown) => undefined {
  return error => {
    reportError(doing, error);
    return undefined;
  };
}
