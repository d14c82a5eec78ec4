import {
  ANDROID_RES,
  elements,
  filesUnder,
  INFO_PLIST,
  readCode,
  readJson,
  readPlist,
  readText,
  readXml,
} from './files';
import { settingValues } from './xcodeProject';

const gradle = readCode('android/app/build.gradle');
const info = readPlist(INFO_PLIST);
const app = readJson('app.json');

test('both platforms have the id app.slowleaf', () => {
  expect(gradle).toContain('applicationId "app.slowleaf"');
  expect(info.CFBundleIdentifier).toBe('$(PRODUCT_BUNDLE_IDENTIFIER)');
  expect(settingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['app.slowleaf']);
});

test('both platforms show the name in app.json', () => {
  const label = elements(readXml(`${ANDROID_RES}/values/strings.xml`), 'string').find(
    entry => entry.getAttribute('name') === 'app_name',
  );
  expect(label?.textContent).toBe(app.displayName);
  expect(info.CFBundleDisplayName).toBe(app.displayName);
});

test('both platforms start the component named in app.json', () => {
  expect(readCode('android/app/src/main/java/app/slowleaf/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${app.name}"`,
  );
  expect(readCode('ios/Slowleaf/SceneDelegate.swift')).toContain(`withModuleName: "${app.name}"`);
});

test("nothing carries the React Native template's name", () => {
  const template = /hello ?world|hello app|org\.reactjs|com\.example|powered by react native/i;
  const paths = ['app.json', ...filesUnder('android'), ...filesUnder('ios')];
  expect(paths.filter(path => template.test(path) || template.test(readText(path)))).toEqual([]);
});

describe('the version in package.json', () => {
  const { version } = readJson('package.json');

  test('fits the Android version code, which has two digits each for minor and patch', () => {
    expect(version).toMatch(/^\d+\.\d{1,2}\.\d{1,2}$/);
  });

  test('is the one that Gradle reads', () => {
    expect(gradle).toMatch(/def appVersion = .*"\.\.\/\.\.\/package\.json".*\.version$/m);
    expect(gradle.match(/\bversion(Code|Name)\b.*/g)).toEqual([
      'versionCode appVersionCode',
      'versionName appVersion',
    ]);
  });

  test("equals the Xcode project's MARKETING_VERSION", () => {
    expect(info.CFBundleShortVersionString).toBe('$(MARKETING_VERSION)');
    expect(settingValues('MARKETING_VERSION')).toEqual([version]);
  });
});
