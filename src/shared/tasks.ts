export type Queue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in order. One that fails does not hold up the next. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Asks for a run of `task`. Requests made while one is still waiting for its turn share it. */
export function coalesced(queue: Queue, task: () => Promise<void>): () => Promise<void> {
  let waiting: Promise<void> | null = null;
  return () => {
    waiting ??= queue(() => {
      waiting = null;
      return task();
    });
    return waiting;
  };
}

/** Lets the screen draw and answer touches between two pieces of a long job. */
export function yieldToScreen(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Told how far a long job has come, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Half a frame at 60 a second. */
const WORK_TIME = 8;
const VALUES_PER_STEP = 50;

/** Visits every value, and yields to the screen often enough that it keeps drawing. */
export async function inSlices<T>(
  values: readonly T[],
  visit: (value: T, index: number) => void,
  onProgress?: OnProgress,
): Promise<void> {
  let since = Date.now();
  for (let index = 0; index < values.length;) {
    const end = Math.min(index + VALUES_PER_STEP, values.length);
    for (; index < end; index += 1) visit(values[index], index);
    onProgress?.(index / values.length);
    if (Date.now() - since < WORK_TIME) continue;
    await yieldToScreen();
    since = Date.now();
  }
}

/** Reports one part of a job as the stretch from `start` to `end` of the whole. */
export function progressBetween(start: number, end: number, onProgress?: OnProgress): OnProgress {
  return fraction => onProgress?.(start * (1 - fraction) + end * fraction);
}
