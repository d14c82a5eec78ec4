import { basename, dirname, parse } from 'node:path';
import {
  ANDROID_MANIFEST,
  ANDROID_RES,
  elements,
  filesUnder,
  readCode,
  readText,
  readXml,
} from './files';

describe('release signing', () => {
  const gradle = readCode('android/app/build.gradle');

  test('uses the release configuration and never the debug key', () => {
    expect(gradle.match(/\bsigningConfig\b.*/g)).toEqual(['signingConfig signingConfigs.release']);
    expect(gradle).not.toMatch(/debug\.keystore|androiddebugkey|initWith/);
  });

  test.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
    "takes %s from the builder's Gradle properties",
    setting => {
      expect(gradle.match(new RegExp(`\\b${setting}\\b.*`, 'g'))).toEqual([
        expect.stringContaining('project.property("SLOWLEAF_UPLOAD_'),
      ]);
    },
  );

  test('has none of those properties in the project', () => {
    expect(readText('android/gradle.properties')).not.toContain('SLOWLEAF_UPLOAD_');
  });
});

describe('resources', () => {
  const files = filesUnder(ANDROID_RES);

  function definedBy(path: string): string[] {
    const [type] = basename(dirname(path)).split('-');
    if (type !== 'values') {
      return [`@${type}/${parse(path).name}`];
    }
    return elements(readXml(path), '*')
      .filter(entry => entry.parentNode?.nodeName === 'resources')
      .map(entry => `@${entry.tagName}/${entry.getAttribute('name')}`);
  }

  function usedBy(path: string): string[] {
    return elements(readXml(path), '*')
      .flatMap(element => [
        element.textContent ?? '',
        ...Array.from(element.attributes, attribute => attribute.value),
      ])
      .filter(value => /^@\w+\/[\w.]+$/.test(value));
  }

  test('every reference has a definition', () => {
    const defined = files.flatMap(definedBy);
    const used = [ANDROID_MANIFEST, ...files.filter(path => path.endsWith('.xml'))].flatMap(usedBy);
    const isFromAppCompat = (name: string) => name.includes('/abc_');
    expect(used).toContain('@mipmap/ic_launcher');
    expect(used.filter(name => !defined.includes(name) && !isFromAppCompat(name))).toEqual([]);
  });

  test('the notification icon survives resource shrinking', () => {
    const rules = readXml(`${ANDROID_RES}/raw/app_slowleaf_keep.xml`).documentElement;
    expect(rules?.getAttribute('tools:keep')?.split(',')).toContain('@drawable/ic_notification');
  });
});

test('the activity stays upright', () => {
  const [activity] = elements(readXml(ANDROID_MANIFEST), 'activity');
  expect(activity.getAttribute('android:screenOrientation')).toBe('portrait');
});

test('an activity that is made anew drops its old reminder before React Native starts', () => {
  const activity = readCode('android/app/src/main/java/app/slowleaf/MainActivity.kt');
  const [beforeStart] = activity.split('super.onCreate');
  expect(beforeStart).toMatch(/fromRecents = .*FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY/);
  expect(beforeStart).toContain(
    'if (savedInstanceState != null || fromRecents) intent.removeExtra("notification")',
  );
});
