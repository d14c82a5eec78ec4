import { utf8toString } from '@exodus/bytes/utf8.js';
import { countOf, formatCount } from '../../shared/domain/text/format';
import { Refusal } from '../../shared/errors';
import { FORMAT } from './format';

export const MAX_BACKUP_MB = 100;
/** A backup nests four deep. */
const MAX_DEPTH = 8;
/** More than a backup of the largest size has. Past them, parsing could exhaust the memory. */
const MAX_LISTS_AND_RECORDS = 1_500_000;
const MAX_VALUES = 10_000_000;

export const NOT_A_BACKUP = "This file isn't a Slowleaf backup.";

export function tooLargeToRestore(bytes: number): boolean {
  return bytes > MAX_BACKUP_MB * 1_000_000;
}

export function refuseIfTooLarge(bytes: number): void {
  if (tooLargeToRestore(bytes)) {
    throw new Refusal(`This file is over ${MAX_BACKUP_MB} MB, the most that Slowleaf restores.`);
  }
}

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_RECORD, CLOSE_RECORD] = Array.from(
  '"\\,[]{}',
  sign => sign.charCodeAt(0),
);

function overLimit(what: string): Refusal {
  return new Refusal(`${NOT_A_BACKUP} It has more than ${what}.`);
}

/** Applies the limits before anything is built. Answers whether a bracket is left open. */
function checkShape(bytes: Uint8Array): { unclosed: boolean } {
  let [depth, opened, values] = [0, 0, 0];
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      for (at += 1; at < bytes.length && bytes[at] !== QUOTE; at += 1) {
        if (bytes[at] === BACKSLASH) at += 1;
      }
    } else if (byte === COMMA) {
      if (++values > MAX_VALUES) throw overLimit(countOf(MAX_VALUES, 'value'));
    } else if (byte === OPEN_LIST || byte === OPEN_RECORD) {
      if (++depth > MAX_DEPTH) throw overLimit(`${MAX_DEPTH} levels of nesting`);
      if (++opened > MAX_LISTS_AND_RECORDS) {
        throw overLimit(`${formatCount(MAX_LISTS_AND_RECORDS)} lists and records`);
      }
    } else if (byte === CLOSE_LIST || byte === CLOSE_RECORD) {
      depth -= 1;
    }
  }
  return { unclosed: depth > 0 };
}

const CUT_OFF = "This file is cut off or garbled: it isn't complete JSON.";
const NOT_JSON = `${NOT_A_BACKUP} A backup is JSON, saved as UTF-8 text.`;

export function parseJson(bytes: Uint8Array): unknown {
  const { unclosed } = checkShape(bytes);
  let json;
  try {
    // trim also takes off a byte-order mark.
    json = utf8toString(bytes).trim();
  } catch (cause) {
    // A file that is cut off inside a letter fails to decode as well.
    const cutOff = unclosed && bytes[0] === OPEN_RECORD;
    throw new Refusal(cutOff ? CUT_OFF : "This file isn't UTF-8 text, as a backup is.", { cause });
  }
  if (json === '') throw new Refusal('This file is empty.');
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new Refusal(json.startsWith('{') || json.includes(FORMAT) ? CUT_OFF : NOT_JSON, {
      cause,
    });
  }
}
