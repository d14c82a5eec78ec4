import { Refusal } from '../../shared/errors';

export const MAX_TEXT_MB = 25;
export const MAX_WORKBOOK_MB = 30;
/** Besides the header. */
export const MAX_TEXT_ROWS = 100_000;
export const MAX_WORKBOOK_ROWS = 10_000;

export function refuseIfOver(megabytes: number, bytes: number): void {
  if (bytes <= megabytes * 1_000_000) return;
  throw new Refusal(
    `This file is too large. Slowleaf reads up to ${MAX_TEXT_MB} MB of text, or a workbook of ${MAX_WORKBOOK_MB} MB once unpacked. Split it, or save it as CSV UTF-8.`,
  );
}
