import assert from 'node:assert/strict';
import { PLATFORMS, releaseBundle } from './releaseBundle';

const MOST_BYTES = 2_700_000;
const NOT_FOR_PHONES = /^(test|dev|web)\/|^src\/.*\.(web|worker)\./;
/** The app, and the builds of two libraries that the tests take for the phone's. */
const EXPECTED = [
  'src/services/repository/driver.ts',
  'node_modules/read-excel-file/modules/xml/parseXml.js',
  'node_modules/@exodus/bytes/fallback/platform.native.js',
];

for (const platform of PLATFORMS) {
  const { bytes, bytecodeBytes, sources } = releaseBundle(platform);
  console.log(
    `${platform}: ${bytes} bytes from ${sources.length} files, ${bytecodeBytes} as bytecode`,
  );
  assert.deepEqual(
    EXPECTED.filter(path => !sources.includes(path)),
    [],
  );
  assert.deepEqual(
    sources.filter(path => NOT_FOR_PHONES.test(path)),
    [],
  );
  assert.ok(bytes <= MOST_BYTES, `The bundle is over ${MOST_BYTES} bytes`);
}
