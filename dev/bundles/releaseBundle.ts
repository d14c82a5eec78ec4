import { execFileSync, execSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

const HERMESC_FOLDERS: Record<string, string> = { darwin: 'osx', linux: 'linux64', win32: 'win64' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDERS[process.platform]}-bin/hermesc`;

interface Bundle {
  bytes: number;
  bytecodeBytes: number;
  /** The files that went into it, from the project's root. */
  sources: string[];
}

/** The code that a phone's release build holds. Metro and hermesc make it without the phone's SDK. */
export function releaseBundle(platform: (typeof PLATFORMS)[number]): Bundle {
  const file = `dist/bundles/${platform}.js`;
  mkdirSync('dist/bundles', { recursive: true });
  execSync(
    `npx react-native bundle --platform ${platform} --dev false --entry-file index.js` +
      ` --bundle-output ${file} --sourcemap-output ${file}.map`,
  );
  execFileSync(HERMESC, ['-w', '-O', '-emit-binary', '-out', `${file}.hbc`, file]);
  const map: { sources: string[] } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  return {
    bytes: statSync(file).size,
    bytecodeBytes: statSync(`${file}.hbc`).size,
    sources: map.sources.map(path => relative('.', path)),
  };
}
