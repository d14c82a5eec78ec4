export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

/** Early on a local day, so that the next hours fall on it too. */
export const START = new Date(2025, 0, 10, 9).getTime();
