import { createFiles } from './files/deviceFiles';
import { createFlagStorage } from './flags';
import type { LaunchSettings } from './journal/launchSettings';
import { createNotifier } from './notifications/notifier';
import { createDriver } from './repository/driver';
import type { Driver } from './repository/sql';
import { createSqliteRepository } from './repository/sqliteRepository';

/** What the shipped app runs on. In a browser, each `.web.ts` sibling takes its twin's place. */
export function deviceSettings(driver: Driver = createDriver()): LaunchSettings {
  return {
    repository: createSqliteRepository(driver),
    notifier: createNotifier(),
    flagStorage: createFlagStorage(),
    files: createFiles(),
    clock: () => Date.now(),
  };
}
