import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { SORTS, type Sort } from '../shared/domain/items/order';

/** Small remembered choices. They are not records: one that is lost costs a tap. */
export interface Flags {
  sort: Sort;
  takeOne: boolean;
}

export const DEFAULT_FLAGS: Flags = { sort: 'name', takeOne: false };

/** None of these fails: a flag must never stand in the way of the journal. */
export interface FlagStorage {
  read(): Promise<Flags>;
  write(flags: Flags): Promise<void>;
  clear(): Promise<void>;
}

const KEY = 'flags';

const storedFlags = z.object({
  sort: z.enum(SORTS).catch(DEFAULT_FLAGS.sort),
  takeOne: z.boolean().catch(DEFAULT_FLAGS.takeOne),
});

export function createFlagStorage(): FlagStorage {
  const storage = createAsyncStorage('slowleaf-flags');
  return {
    read: () =>
      storage
        .getItem(KEY)
        .then(text => storedFlags.parse(JSON.parse(text ?? '{}')))
        .catch(() => DEFAULT_FLAGS),
    write: flags => storage.setItem(KEY, JSON.stringify(flags)).catch(() => undefined),
    clear: () => storage.clear().catch(() => undefined),
  };
}
