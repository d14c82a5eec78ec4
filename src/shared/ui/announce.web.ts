/** A browser reads `aria-live` texts and alerts by itself. */
export function announce(): void {}
