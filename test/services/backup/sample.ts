import { VERSION } from '../../../src/services/backup/upgrades';
import { readSample } from '../../fixtures/samples';

/** A good backup. Its records are in fixtures/records.ts. */
export const BACKUP = readSample(`backup-${VERSION}.json`).toString();

/** The backup after `edit` has changed its parsed contents in place. */
export function edited(edit: (file) => unknown) {
  const file = JSON.parse(BACKUP);
  edit(file);
  return JSON.stringify(file);
}
