import { reported } from '../shared/errors';

let answer: Promise<boolean> | undefined;

/** Asks the browser, once, not to clear the journal when the disk runs low. It is free to refuse. */
export function askForLastingStorage(): Promise<boolean> {
  answer ??= navigator.storage
    .persist()
    .catch(reported('asking for lasting storage'))
    .then(Boolean);
  return answer;
}
