import * as v from 'valibot';
import { oneOf, optionalText, yesOrNo } from './limits';

export const REMINDER_INTERVALS = [30, 60, 90] as const;
export type ReminderInterval = (typeof REMINDER_INTERVALS)[number];

export const SORTS = ['name', 'purchaseDate', 'productionYear', 'rating'] as const;
export type Sort = (typeof SORTS)[number];

export const settingsSchema = v.strictObject({
  agingReminders: yesOrNo,
  reminderIntervalDays: oneOf(REMINDER_INTERVALS),
  notificationPermission: oneOf(['unknown', 'granted', 'denied'] as const),
});

/** What the app remembers of the collector's last choices. */
export const choicesSchema = v.strictObject({
  sort: oneOf(SORTS),
  takeOne: yesOrNo,
  /** Null for Everywhere. */
  roundLocation: optionalText,
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Choices = v.InferOutput<typeof choicesSchema>;

export const DEFAULT_SETTINGS: Settings = {
  agingReminders: false,
  reminderIntervalDays: 60,
  notificationPermission: 'unknown',
};

export const DEFAULT_CHOICES: Choices = { sort: 'name', takeOne: false, roundLocation: null };
