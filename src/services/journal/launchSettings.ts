import type { Instant } from '../../shared/domain/days';
import type { Files } from '../files/files';
import type { FlagStorage } from '../flags';
import type { Notifier } from '../notifications/notifications';
import type { Repository } from '../repository/repository';

/** What the app runs on. The entry file chooses each part. */
export interface LaunchSettings {
  repository: Repository;
  notifier: Notifier;
  flagStorage: FlagStorage;
  files: Files;
  clock: () => Instant;
}
