import { createDriver } from '../src/services/repository/driver';

// SQLite takes longer to start than the screens, so it is set going before their script is fetched.
// A failure here comes again when the journal opens, and is shown then.
const driver = createDriver();
driver.list().catch(() => undefined);
import('./mount').then(({ mount }) => mount(driver));
