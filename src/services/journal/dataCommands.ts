import { idOf, keysOf, pick, valuesAt } from '../../shared/collections';
import { dayOf } from '../../shared/domain/days';
import { addItems, type NewItem } from '../../shared/domain/items/itemChanges';
import { replaceRecords, type Change } from '../../shared/domain/records/changes';
import type { TastingFields } from '../../shared/domain/records/entries';
import { DEFAULT_CHOICES, DEFAULT_SETTINGS } from '../../shared/domain/records/settings';
import { listCounts } from '../../shared/domain/text/format';
import { messageOf, Refusal, reported } from '../../shared/errors';
import { progressBetween, type OnProgress } from '../../shared/tasks';
import type { Backup } from '../backup/format';
import { checkBackup } from '../backup/readBackup';
import { writeBackup } from '../backup/writeBackup';
import type { SavedFile } from '../files/files';
import { DEFAULT_FLAGS } from '../flags';
import { repair, type RescueReport } from '../repository/repair';
import { isDamage, StorageError } from '../repository/repository';
import type { LaunchSettings } from './launchSettings';
import type { Loader } from './loader';
import type { ReminderSync } from './reminderSync';
import { initialState, type JournalState, type JournalStore } from './state';
import type { Rule, Writer } from './writer';

/** What an import adds. A tasting belongs to a stored item, or to one of these. */
export interface Additions {
  items: NewItem[];
  tastings: (TastingFields & { itemId: string })[];
}

/** Backup, restore, import, recovery and deletion of the whole journal. */
export interface DataCommands {
  /** Answers null if the collector backs out of the system's dialog. */
  saveBackup(onProgress?: OnProgress): Promise<SavedFile | null>;
  /** Replaces every record. On damaged storage it starts a new file and keeps the old one. */
  restore(backup: Backup, onProgress?: OnProgress): Promise<void>;
  importRecords(additions: Additions, onProgress?: OnProgress): Promise<void>;
  /** Copies all that can be read of a damaged journal into a new file. */
  rescue(onProgress?: OnProgress): Promise<RescueReport>;
  /** Starts an empty journal beside a damaged one. */
  startOver(): Promise<void>;
  deleteAllData(): Promise<void>;
  /** Takes back the action on offer. Answers false if a later write has ended that offer. */
  undo(onProgress?: OnProgress): Promise<boolean>;
}

export function dataCommands(
  store: JournalStore,
  { write, writeHistory, remember }: Writer,
  loader: Loader,
  reminders: ReminderSync,
  { repository, files, flagStorage, clock }: LaunchSettings,
): DataCommands {
  async function startNewFile(changes: readonly Change[], onProgress?: OnProgress): Promise<void> {
    await repository.recover(changes, onProgress);
    await loader.load();
  }

  /** A backup that a restore would refuse is never handed over: the journal itself is damaged. */
  async function checkedBackupText(onProgress?: OnProgress): Promise<string> {
    try {
      const contents = await repository.readForBackup();
      const text = writeBackup({ ...contents, choices: store.getState().flags, savedAt: clock() });
      await checkBackup(JSON.parse(text), onProgress);
      return text;
    } catch (cause) {
      if (!(cause instanceof Refusal || isDamage(cause))) throw cause;
      const damageFound = new StorageError('damaged', messageOf(cause), { cause });
      store.setState({ damageFound });
      throw damageFound;
    }
  }

  return {
    async saveBackup(onProgress) {
      const text = await checkedBackupText(onProgress);
      const name = `slowleaf-backup-${dayOf(clock())}.json`;
      const file = await files.save(name, text, 'application/json');
      if (file) await remember({ lastBackup: { at: clock(), confirmed: file.confirmed } });
      return file;
    },

    async restore({ records, settings, choices }, onProgress) {
      const permission = settings?.agingReminders ? await reminders.askPermission() : undefined;
      const answered = permission && {
        notificationPermission: permission,
        agingReminders: permission === 'granted',
      };
      const changesFor = (state: JournalState): Change[] => [
        ...replaceRecords(records),
        // What this phone has announced of the same items stands, so nothing is announced twice.
        { kind: 'putReminders', reminders: valuesAt(state.reminders, records.items.map(idOf)) },
        { kind: 'putSettings', settings: { ...state.settings, ...settings, ...answered } },
      ];

      if (store.getState().status === 'damaged') {
        await startNewFile(changesFor(initialState(clock())), onProgress);
      } else {
        await writeHistory(changesFor, {
          onProgress,
          undo: ({ before }) => ({
            message: 'Backup restored',
            bulk: 'restore',
            choices: pick(before.flags, keysOf(DEFAULT_CHOICES)),
          }),
        });
      }
      if (choices) await remember(choices);
      if (permission && permission !== 'granted') await reminders.refuse(permission);
    },

    async importRecords({ items, tastings }, onProgress) {
      const message = `Imported ${listCounts({ item: items.length, tasting: tastings.length })}`;
      const rule: Rule = (_, stamp) => [
        ...addItems(items, stamp),
        {
          kind: 'addTastings',
          tastings: tastings.map(fields => ({
            ...fields,
            ...stamp.newEntry(),
            tookOne: false,
            createdAt: stamp.now,
          })),
        },
      ];
      await writeHistory(rule, { onProgress, undo: () => ({ message, bulk: 'import' }) });
    },

    async rescue(onProgress) {
      const found = await repository.salvage(progressBetween(0, 0.5, onProgress));
      const { settings, ...report } = repair(found, clock());
      await startNewFile(
        [...replaceRecords(report.records), { kind: 'putSettings', settings }],
        progressBetween(0.5, 1, onProgress),
      );
      return report;
    },

    startOver: () => startNewFile([]),

    async deleteAllData() {
      await writeHistory(() => [
        { kind: 'deleteRecords' },
        { kind: 'putSettings', settings: DEFAULT_SETTINGS },
      ]);
      store.setState({ flags: DEFAULT_FLAGS });
      // The records are gone and overwritten by now, so a failed scrub is not a failed delete.
      await Promise.all([
        flagStorage.clear(),
        reminders.clear(),
        repository.scrub(),
        files.scrub?.().catch(reported('removing temporary files')),
      ]);
    },

    async undo(onProgress) {
      const offer = store.getState().undoOffer;
      // A write that was already waiting in the queue may end the offer before this one's turn.
      const rule: Rule = () =>
        offer && offer === store.getState().undoOffer ? offer.reverse() : [];
      const { before, after } = await write(rule, { onProgress });
      if (after !== before && offer?.choices) await remember(offer.choices);
      return after !== before;
    },
  };
}
