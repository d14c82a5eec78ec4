import * as v from 'valibot';
import { anyText, recordId, yesOrNo } from './limits';

/** What is scheduled for one item, and what it was last announced by. */
export const reminderSchema = v.strictObject({
  itemId: recordId,
  /** The pending notification. While there is none, its time and wording are null too. */
  notificationId: v.nullable(anyText),
  fireAt: v.nullable(v.number()),
  /** What the pending notification says, so that a rename is noticed. */
  wording: v.nullable(anyText),
  /** Whether its time had already passed when it was planned. */
  overdue: yesOrNo,
  /** The last notification that was delivered, and its time. */
  announcedBy: v.nullable(anyText),
  announcedAt: v.nullable(v.number()),
});

export type ScheduledReminder = v.InferOutput<typeof reminderSchema>;

export const NOTHING_PENDING = {
  notificationId: null,
  fireAt: null,
  wording: null,
  overdue: false,
};
