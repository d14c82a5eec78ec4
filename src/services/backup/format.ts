import * as v from 'valibot';
import { isDay } from '../../shared/domain/days';
import { draftSchema, itemDraftSchema } from '../../shared/domain/records/drafts';
import { readingSchema, roundSchema, tastingSchema } from '../../shared/domain/records/entries';
import { itemSchema } from '../../shared/domain/records/item';
import { A_REAL_TIME, instantValue, orderedTags } from '../../shared/domain/records/limits';
import type { ListName, Records } from '../../shared/domain/records/records';
import { choicesSchema, settingsSchema } from '../../shared/domain/records/settings';

export const FORMAT = 'slowleaf-backup';

const ISO_TIME = /^[\d-]{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** A backup writes times as text. Their fields are those whose names end in "At". */
export const timeText = v.pipe(
  v.custom<string>(
    value => typeof value === 'string' && ISO_TIME.test(value) && isDay(value.slice(0, 10)),
    A_REAL_TIME,
  ),
  v.transform(Date.parse),
  instantValue,
);

// The schemas are strict, since a misspelled field would otherwise be dropped without a word.

/** The records of each list. An item's humidity is left out: its latest reading says it. */
export const BACKUP_LISTS = {
  items: v.strictObject({
    ...v.omit(itemSchema, ['humidityPct']).entries,
    flavorTags: orderedTags,
    stageChangedAt: timeText,
    lastCheckedAt: v.nullable(timeText),
    createdAt: timeText,
    updatedAt: timeText,
  }),
  readings: v.strictObject({ ...readingSchema.entries, recordedAt: timeText }),
  rounds: v.strictObject({
    ...roundSchema.entries,
    recordedAt: timeText,
    itemIds: v.pipe(
      roundSchema.entries.itemIds,
      v.transform(ids => [...new Set(ids)].sort()),
    ),
  }),
  tastings: v.strictObject({
    ...tastingSchema.entries,
    flavorTags: orderedTags,
    createdAt: timeText,
  }),
  drafts: v.strictObject({ ...draftSchema.entries, flavorTags: orderedTags, updatedAt: timeText }),
} satisfies Record<ListName, v.GenericSchema>;

/** All that a backup has one of. Each is null where its format did not hold it. */
export const backupHead = v.object({
  savedAt: v.nullable(timeText),
  // Permission belongs to the phone.
  settings: v.nullable(v.omit(settingsSchema, ['notificationPermission'])),
  choices: v.nullable(choicesSchema),
  itemDraft: v.nullable(v.strictObject({ ...itemDraftSchema.entries, updatedAt: timeText })),
});

export type Backup = Omit<v.InferOutput<typeof backupHead>, 'itemDraft'> & { records: Records };
