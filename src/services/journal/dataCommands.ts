import { dayOf } from '../../shared/domain/days';
import { replaceRecords } from '../../shared/domain/records/changes';
import { DEFAULT_SETTINGS, type Records } from '../../shared/domain/records/records';
import type { OnProgress } from '../../shared/tasks';
import { writeBackup } from '../backup/format';
import { DEFAULT_FLAGS } from '../flags';
import type { LaunchSettings } from './launchSettings';
import type { Loader } from './loader';
import type { ReminderSync } from './reminderSync';
import type { JournalStore } from './state';
import type { Writer } from './writer';

/** What is done to the journal as a whole. */
export interface DataCommands {
  /** Answers null if the user backs out of the system's dialog. */
  saveBackup(): Promise<{ bytes: number } | null>;
  /** Replaces every record. On damaged storage it starts a new file and keeps the old one. */
  restore(records: Records, onProgress?: OnProgress): Promise<void>;
  deleteAllData(): Promise<void>;
}

export function dataCommands(
  store: JournalStore,
  { writeHistory }: Writer,
  loader: Loader,
  reminders: ReminderSync,
  { repository, files, flagStorage, clock }: LaunchSettings,
): DataCommands {
  return {
    async saveBackup() {
      const text = writeBackup(await repository.readRecords(), clock());
      return files.save(`slowleaf-backup-${dayOf(clock())}.json`, text);
    },

    async restore(records, onProgress) {
      if (store.getState().status === 'damaged') {
        await repository.recover(records, onProgress);
        await loader.load();
      } else {
        await writeHistory(() => replaceRecords(records), onProgress);
      }
    },

    async deleteAllData() {
      await writeHistory(() => [
        { kind: 'deleteRecords' },
        { kind: 'putSettings', settings: DEFAULT_SETTINGS },
      ]);
      store.setState({ flags: DEFAULT_FLAGS });
      // The records are gone and overwritten by now, so a failed scrub is not a failed delete.
      await Promise.allSettled([
        flagStorage.clear(),
        reminders.clear(),
        repository.scrub(),
        files.scrub?.(),
      ]);
    },
  };
}
