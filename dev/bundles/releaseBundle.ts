import { execSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

interface Bundle {
  bytes: number;
  /** The files that went into it, from the project's root. */
  sources: string[];
}

/** The JavaScript that a phone's release build holds. Metro makes it without the phone's SDK. */
export function releaseBundle(platform: (typeof PLATFORMS)[number]): Bundle {
  const file = `dist/bundles/${platform}.js`;
  mkdirSync('dist/bundles', { recursive: true });
  execSync(
    `npx react-native bundle --platform ${platform} --dev false --entry-file index.js` +
      ` --bundle-output ${file} --sourcemap-output ${file}.map`,
  );
  const map: { sources: string[] } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  return { bytes: statSync(file).size, sources: map.sources.map(path => relative('.', path)) };
}
