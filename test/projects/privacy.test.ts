import ts from 'typescript';
import {
  ANDROID_MANIFEST,
  ANDROID_RES,
  elements,
  filesUnder,
  INFO_PLIST,
  readCode,
  readPlist,
  readText,
  readXml,
} from './files';

describe('Android', () => {
  test.each([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'SCHEDULE_EXACT_ALARM',
    'ACCESS_NOTIFICATION_POLICY',
  ])('a release removes the %s permission', permission => {
    const rules = elements(
      readXml('android/app/src/release/AndroidManifest.xml'),
      'uses-permission',
    )
      .filter(rule => rule.getAttribute('android:name') === `android.permission.${permission}`)
      .map(rule => rule.getAttributeNS('http://schemas.android.com/tools', 'node'));
    expect(rules).toEqual(['remove']);
  });

  test.each([
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ])('%s is %s, and no build type overrides it', (attribute, value) => {
    const settings = filesUnder('android/app/src')
      .filter(path => path.endsWith('/AndroidManifest.xml'))
      .flatMap(path =>
        elements(readXml(path), 'application')
          .filter(application => application.hasAttribute(attribute))
          .map(application => [path, application.getAttribute(attribute)]),
      );
    expect(settings).toEqual([[ANDROID_MANIFEST, value]]);
  });

  const excludedDomains = (section: string) =>
    elements(readXml(`${ANDROID_RES}/xml/data_extraction_rules.xml`), section)
      .flatMap(rules => elements(rules, 'exclude'))
      .filter(rule => rule.getAttribute('path') === '.')
      .map(rule => rule.getAttribute('domain'));

  test('cloud backup excludes every kind of storage', () => {
    expect(excludedDomains('cloud-backup').sort()).toEqual([
      'database',
      'device_database',
      'device_file',
      'device_root',
      'device_sharedpref',
      'external',
      'file',
      'root',
      'sharedpref',
    ]);
  });

  test('a phone-to-phone transfer excludes no kind of storage', () => {
    expect(excludedDomains('device-transfer')).toEqual([]);
  });
});

describe('iOS', () => {
  test('the privacy manifest declares no collection and no tracking', () => {
    const manifest = readPlist('ios/Slowleaf/PrivacyInfo.xcprivacy');
    expect(manifest.NSPrivacyCollectedDataTypes).toEqual([]);
    expect(manifest.NSPrivacyTracking).toBe(false);
    expect(manifest.NSPrivacyTrackingDomains ?? []).toEqual([]);
  });

  test('the app asks for no protected resource, such as the location', () => {
    const keys = Object.keys(readPlist(INFO_PLIST));
    expect(keys.filter(key => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('Application Support is kept out of iCloud', () => {
    const appDelegate = readCode('ios/Slowleaf/AppDelegate.swift');
    expect(appDelegate).toMatch(/^\s*excludeApplicationSupportFromBackup\(\)/m);
    expect(appDelegate).toContain('isExcludedFromBackup = true');
  });
});

describe('the source', () => {
  const NETWORK_APIS = [
    'fetch',
    'fetchManaged',
    'XMLHttpRequest',
    'WebSocket',
    'EventSource',
    'sendBeacon',
  ];

  function networkUses(path: string): string[] {
    const uses: string[] = [];
    const visit = (node: ts.Node): void => {
      if (
        (ts.isIdentifier(node) || ts.isStringLiteralLike(node)) &&
        NETWORK_APIS.includes(node.text)
      ) {
        uses.push(`${path}: ${node.text}`);
      }
      ts.forEachChild(node, visit);
    };
    visit(ts.createSourceFile(path, readText(path), ts.ScriptTarget.Latest));
    return uses;
  }

  test('names no network API', () => {
    const sources = ['index.js', 'App.tsx', ...filesUnder('src')].filter(path =>
      /\.[jt]sx?$/.test(path),
    );
    expect(sources.flatMap(networkUses)).toEqual([]);
  });
});
