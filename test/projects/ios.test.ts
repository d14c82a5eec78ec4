import { dirname } from 'node:path';
import { exists, filesUnder, INFO_PLIST, readBytes, readJson, readPlist, readText } from './files';
import { filesInPhase, referencedFiles } from './xcodeProject';

const CATALOG = 'ios/Slowleaf/Images.xcassets';

const info = readPlist(INFO_PLIST);
const missing = (paths: string[]) => paths.filter(path => !exists(path));

test('every file that the Xcode project refers to exists', () => {
  expect(referencedFiles()).toContain(INFO_PLIST);
  expect(missing(referencedFiles())).toEqual([]);
});

test('every Swift file is compiled', () => {
  const swiftFiles = filesUnder('ios/Slowleaf').filter(path => path.endsWith('.swift'));
  expect(new Set(filesInPhase('Sources'))).toEqual(new Set(swiftFiles));
});

test.each([CATALOG, 'ios/Slowleaf/PrivacyInfo.xcprivacy'])('%s is copied into the app', path => {
  expect(filesInPhase('Resources')).toContain(path);
});

test('the window comes from a scene, as the iOS 27 SDK requires', () => {
  expect(info.UIApplicationSceneManifest).toMatchObject({
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
      ],
    },
  });
});

test("the launch screen's color and image are in the asset catalog", () => {
  const { UIColorName, UIImageName } = info.UILaunchScreen as Record<string, string>;
  expect(
    missing([`${CATALOG}/${UIColorName}.colorset`, `${CATALOG}/${UIImageName}.imageset`]),
  ).toEqual([]);
});

test('the asset catalog lists exactly the images that it holds', () => {
  const files = filesUnder(CATALOG);
  const listed = files
    .filter(path => path.endsWith('Contents.json'))
    .flatMap(path => {
      const images: { filename?: string }[] = readJson(path).images ?? [];
      return images.flatMap(({ filename }) => (filename ? [`${dirname(path)}/${filename}`] : []));
    });
  expect(new Set(listed)).toEqual(new Set(files.filter(path => path.endsWith('.png'))));
});

test('the app icon is 1024 pixels square and has no alpha channel', () => {
  const RGB_WITHOUT_ALPHA = 2;
  const png = readBytes(`${CATALOG}/AppIcon.appiconset/icon.png`);
  const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] };
  expect(header).toEqual({ width: 1024, height: 1024, colorType: RGB_WITHOUT_ALPHA });
});

test('the deployment target is raised on every target of the pods project, resource bundles too', () => {
  const [, postInstall] = readText('ios/Podfile')
    .replace(/^\s*#.*/gm, '')
    .split('post_install do');
  expect(postInstall).toMatch(
    /pods_project\.targets[^]*\['IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/,
  );
});
