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
