import type { Instant } from '../../shared/domain/records/records';
import type { BackupFiles } from '../backup/backupFiles';
import type { FlagStorage } from '../flags';
import type { Notifier } from '../notifications/notifications';
import type { Repository } from '../repository/repository';

/** What the app runs on. The entry file chooses each part. */
export interface LaunchSettings {
  repository: Repository;
  notifier: Notifier;
  flagStorage: FlagStorage;
  files: BackupFiles;
  clock: () => Instant;
}
