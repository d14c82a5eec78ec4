import type { Backup } from '../../src/services/backup/format';
import type { Instant } from '../../src/shared/domain/days';
import { NO_RECORDS, type Records } from '../../src/shared/domain/records/records';

/** A backup of these records that leaves the settings and the remembered choices as they are. */
export function backupOf(records: Partial<Records>, savedAt: Instant | null = null): Backup {
  return { savedAt, settings: null, choices: null, records: { ...NO_RECORDS, ...records } };
}
