import { createDriver } from '../../src/services/repository/driver';
import { createSqliteRepository } from '../../src/services/repository/sqliteRepository';
import { replaceRecords } from '../../src/shared/domain/records/changes';
import { mount } from '../../web/mount';
import { sampleJournal, SIZE_NAMES } from '../sample/collection';

/** An empty demo gets the small sample. An address that ends in `?large` or `?tenfold` swaps it. */
async function start(): Promise<void> {
  const driver = createDriver();
  const repository = createSqliteRepository(driver);
  const asked = SIZE_NAMES.find(size => location.search === `?${size}`);
  const { items } = await repository.open();
  if (asked || items.length === 0) {
    await repository.commit(replaceRecords(sampleJournal(asked ?? 'small', 7, Date.now())));
    history.replaceState(null, '', location.pathname);
  }
  mount(driver);
}

start();
