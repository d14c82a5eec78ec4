import assert from 'node:assert/strict';
import { PLATFORMS, releaseBundle } from './releaseBundle';

const NOT_FOR_PHONES = /^(test|dev|web)\/|^src\/.*\.(web|worker)\./;

for (const platform of PLATFORMS) {
  const { bytes, sources } = releaseBundle(platform);
  assert.ok(sources.includes('src/services/repository/driver.ts'), 'The app is not in its bundle');
  assert.deepEqual(
    sources.filter(path => NOT_FOR_PHONES.test(path)),
    [],
  );
  console.log(`${platform}: ${bytes} bytes from ${sources.length} files, none from test/ or dev/`);
}
