import { deviceSettings } from '../../src/services/device';
import { replaceRecords } from '../../src/shared/domain/records/changes';
import { mount } from '../../web/mount';
import { sampleJournal, SIZE_NAMES } from '../sample/collection';

/** An empty demo gets the small sample. An address that ends in `?large` or `?tenfold` swaps it. */
async function start(): Promise<void> {
  const launch = deviceSettings();
  const asked = SIZE_NAMES.find(size => location.search === `?${size}`);
  const { items } = await launch.repository.open();
  if (asked || items.length === 0) {
    await launch.repository.commit(replaceRecords(sampleJournal(asked ?? 'small', 7, Date.now())));
    history.replaceState(null, '', location.pathname);
  }
  mount(launch);
}

start();
