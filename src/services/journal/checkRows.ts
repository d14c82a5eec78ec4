import * as v from 'valibot';
import { keysOf } from '../../shared/collections';
import { draftSchema, itemDraftSchema } from '../../shared/domain/records/drafts';
import { readingSchema, roundSchema, tastingSchema } from '../../shared/domain/records/entries';
import { itemSchema } from '../../shared/domain/records/item';
import { brokenLink, describeIssue, nameRecord } from '../../shared/domain/records/problems';
import type { ListName } from '../../shared/domain/records/records';
import { reminderSchema } from '../../shared/domain/records/reminder';
import { settingsSchema } from '../../shared/domain/records/settings';
import { inSlices } from '../../shared/tasks';
import { StorageError, type JournalHistory, type Snapshot } from '../repository/repository';

const SCHEMAS: Record<ListName, v.GenericSchema> = {
  items: itemSchema,
  readings: readingSchema,
  rounds: roundSchema,
  tastings: tastingSchema,
  drafts: draftSchema,
};

const othersSchema = v.object({
  settings: settingsSchema,
  itemDraft: v.nullable(itemDraftSchema),
  reminders: v.array(reminderSchema),
});

function check(schema: v.GenericSchema, row: unknown, name: () => string): void {
  const { issues } = v.safeParse(schema, row);
  if (issues) throw new StorageError('damaged', `${name()}: ${describeIssue(issues[0])}`);
}

/** A stored row that fails its schema is damage, though SQLite finds nothing wrong with the file. */
export async function checkRows(rows: Snapshot & JournalHistory): Promise<void> {
  check(othersSchema, rows, () => 'The journal');
  for (const list of keysOf(SCHEMAS)) {
    await inSlices<unknown>(rows[list], (row, index) =>
      check(SCHEMAS[list], row, () => nameRecord(rows, list, index)),
    );
  }
  const problem = brokenLink(rows);
  if (problem) throw new StorageError('damaged', problem);
}
