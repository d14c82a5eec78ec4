import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { keysOf, pick } from '../shared/collections';
import { instantValue, yesOrNo } from '../shared/domain/records/limits';
import { choicesSchema, DEFAULT_CHOICES } from '../shared/domain/records/settings';
import { reported } from '../shared/errors';

const flagsSchema = v.object({
  ...choicesSchema.entries,
  lastBackup: v.nullable(v.object({ at: instantValue, confirmed: yesOrNo })),
  /** Set once there is an item, so that a database that was wiped is not taken for a new one. */
  journalKept: yesOrNo,
});

/** Small remembered facts. They are not records: one that is lost costs a tap. */
export type Flags = v.InferOutput<typeof flagsSchema>;

export const DEFAULT_FLAGS: Flags = { ...DEFAULT_CHOICES, lastBackup: null, journalKept: false };

/** None of these fails: a flag must never stand in the way of the journal. */
export interface FlagStorage {
  read(): Promise<Flags>;
  write(flags: Flags): Promise<void>;
  clear(): Promise<void>;
}

const KEY = 'flags';

/** A flag that is missing or unknown takes its default, and the others are kept. */
function flagsIn(text: string | null): Flags {
  const stored = Object(JSON.parse(text ?? '{}'));
  const valid = keysOf(DEFAULT_FLAGS).filter(key => v.is(flagsSchema.entries[key], stored[key]));
  return { ...DEFAULT_FLAGS, ...pick(stored, valid) };
}

export function createFlagStorage(): FlagStorage {
  const storage = createAsyncStorage('slowleaf-flags');
  return {
    read: async () =>
      (await storage.getItem(KEY).then(flagsIn).catch(reported('reading flags'))) ?? DEFAULT_FLAGS,
    write: flags => storage.setItem(KEY, JSON.stringify(flags)).catch(reported('writing flags')),
    clear: () => storage.clear().catch(reported('clearing flags')),
  };
}
