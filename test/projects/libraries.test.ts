import { execFileSync } from 'node:child_process';
import { minVersion, satisfies } from 'semver';
import { filesUnder, readCode, readJson, readText, ROOT } from './files';

describe('patches', () => {
  const PATCHED = [
    '@react-native-documents/picker',
    '@sqlite.org/sqlite-wasm',
    'react-native-sqlite-storage',
    'read-excel-file',
  ];

  function patchFor(library: string): string {
    const { version } = readJson(`node_modules/${library}/package.json`);
    return `patches/${library.replace('/', '+')}+${version}.patch`;
  }

  /** Each hunk of a unified diff, as the text that its file holds once the hunk is applied. */
  function hunksOf(patch: string): { path: string; result: string }[] {
    return patch
      .split(/^\+\+\+ b\//m)
      .slice(1)
      .flatMap(section => {
        const [path = '', ...hunks] = section.split(/^@@.*\n/m);
        return hunks.map(hunk => ({
          path: path.trim(),
          result: hunk
            .split('\n')
            .filter(line => /^[ +]/.test(line))
            .map(line => line.slice(1))
            .join('\n'),
        }));
      });
  }

  test('there is one for the installed version of each patched library', () => {
    expect(new Set(filesUnder('patches'))).toEqual(new Set(PATCHED.map(patchFor)));
  });

  test.each(PATCHED)('the patch for %s is applied', library => {
    const read = path => readText(path).replaceAll('\r', '');
    const hunks = hunksOf(read(patchFor(library)));
    expect(hunks).not.toHaveLength(0);
    expect(hunks.filter(({ path, result }) => !read(path).includes(result))).toEqual([]);
  });
});

test("autolinking finds each native library on both platforms, except the icon fonts' pod", () => {
  const output = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    cwd: ROOT,
    encoding: 'utf8',
  });
  const libraries: Record<string, { platforms: Record<string, unknown> }> =
    JSON.parse(output).dependencies;
  const unlinked = Object.entries(libraries).flatMap(([name, { platforms }]) =>
    ['android', 'ios'].filter(platform => !platforms[platform]).map(platform => [name, platform]),
  );
  expect(Object.keys(libraries)).toContain('react-native-sqlite-storage');
  expect(unlinked).toEqual([['react-native-vector-icons', 'ios']]);
});

test('saving on Android tries each mode that empties the file before the one that may not', () => {
  const source = readCode(
    'node_modules/@react-native-documents/picker/android/src/main/java/com/reactnativedocumentpicker/FileOperations.kt',
  );
  expect(source.replace(/\s+/g, ' ')).toContain(
    'listOf("wt", "rwt", "w").firstNotNullOfOrNull { mode -> runCatching {',
  );
});

// sqlite-wasm asks for Node 22 for a Node build that is never loaded here, so its entry in the
// lock file has no "engines". Take that out again after an upgrade.
test('the install warns of no library on the oldest Node that the README allows', () => {
  const oldest = minVersion(readJson('package.json').engines.node);
  const tooNew = Object.entries(readJson('package-lock.json').packages).filter(
    ([, { engines }]) => engines?.node && !satisfies(oldest, engines.node),
  );
  expect(tooNew.map(([path]) => path)).toEqual([]);
});
