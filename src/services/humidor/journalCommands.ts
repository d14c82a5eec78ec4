import { replaceJournal } from '../../shared/domain/changes';
import { dayOf } from '../../shared/domain/days';
import { DEFAULT_SETTINGS, type Journal } from '../../shared/domain/records';
import type { OnProgress } from '../../shared/tasks';
import { writeBackup } from '../backup/format';
import { DEFAULT_FLAGS } from '../flags';
import type { LaunchSettings } from './launchSettings';
import type { Loader } from './loader';
import type { ReminderSync } from './reminderSync';
import type { HumidorStore } from './state';
import type { Writer } from './writer';

/** What is done to the journal as a whole. */
export interface JournalCommands {
  /** Answers null if the user backs out of the system's dialog. */
  saveBackup(): Promise<{ bytes: number } | null>;
  /** Replaces every record. On damaged storage it starts a new file and keeps the old one. */
  restore(journal: Journal, onProgress?: OnProgress): Promise<void>;
  deleteAllData(): Promise<void>;
}

export function journalCommands(
  store: HumidorStore,
  { writeHistory }: Writer,
  loader: Loader,
  reminders: ReminderSync,
  { repository, files, flagStorage, clock }: LaunchSettings,
): JournalCommands {
  return {
    async saveBackup() {
      const text = writeBackup(await repository.readJournal(), clock());
      return files.save(`slowleaf-backup-${dayOf(clock())}.json`, text);
    },

    async restore(journal, onProgress) {
      if (store.getState().status === 'damaged') {
        await repository.recover(journal, onProgress);
        await loader.load();
      } else {
        await writeHistory(() => replaceJournal(journal), onProgress);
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
