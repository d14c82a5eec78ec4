import { askForLastingStorage } from '../lastingStorage';
import { StorageError } from './repository';
import type { Driver } from './sql';
import type { WorkerAnswer, WorkerCalls, WorkerRequest } from './sqlite.worker';

const LOCK_PATIENCE = 1500;

/** Only one page can have the files open. The lock is held for as long as this one lives. */
function claim(): Promise<void> {
  return new Promise((resolve, reject) => {
    function hold(): Promise<never> {
      askForLastingStorage();
      return new Promise(() => resolve());
    }
    navigator.locks
      .request('slowleaf', { signal: AbortSignal.timeout(LOCK_PATIENCE) }, hold)
      .catch((error: Error) =>
        reject(error.name === 'TimeoutError' ? new StorageError('inUse', error.message) : error),
      );
  });
}

/** SQLite in a worker, on the browser's private file system. */
export function createDriver(): Driver {
  const waiting = new Map<number, (answer: WorkerAnswer) => void>();
  let lastId = 0;
  let claiming: Promise<void> | undefined;

  function startWorker(): Worker {
    const started = new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' });
    started.onmessage = ({ data }: MessageEvent<WorkerAnswer>) => waiting.get(data.id)?.(data);
    started.onerror = () => {
      started.terminate();
      worker = undefined;
      waiting.forEach((answer, id) => answer({ id, error: 'The database worker stopped' }));
    };
    return started;
  }

  let worker: Worker | undefined = startWorker();

  async function ask<Name extends keyof WorkerCalls>(
    call: Name,
    ...args: Parameters<WorkerCalls[Name]>
  ): Promise<Awaited<ReturnType<WorkerCalls[Name]>>> {
    claiming ??= claim().catch((error: unknown) => {
      claiming = undefined;
      throw error;
    });
    await claiming;
    const request: WorkerRequest = { id: ++lastId, call, args };
    const answer = await new Promise<WorkerAnswer>(resolve => {
      waiting.set(request.id, resolve);
      worker ??= startWorker();
      worker.postMessage(request);
    });
    waiting.delete(request.id);
    if ('error' in answer) throw new Error(answer.error);
    return answer.result as Awaited<ReturnType<WorkerCalls[Name]>>;
  }

  return {
    list: () => ask('list'),
    async open(file) {
      await ask('open', file);
      return { run: statement => ask('run', file, statement), close: () => ask('close', file) };
    },
    remove: file => ask('remove', file),
  };
}
