import { basename } from 'node:path';
import { GLYPHS } from '../../src/shared/ui/iconSet';
import { filesUnder, INFO_PLIST, readCode, readJson, readPlist } from './files';
import { filesInPhase } from './xcodeProject';

const ICON_FONT = 'node_modules/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

const isFont = (path: string) => /\.[ot]tf$/.test(path);
const fonts = [...filesUnder('assets/fonts').filter(isFont), ICON_FONT];

test('iOS copies each font into the app, and no other', () => {
  expect(new Set(filesInPhase('Resources').filter(isFont))).toEqual(new Set(fonts));
});

test('iOS registers each font, and no other', () => {
  const registered = readPlist(INFO_PLIST).UIAppFonts as string[];
  expect(new Set(registered)).toEqual(new Set(fonts.map(path => basename(path))));
});

test('Android packages assets/fonts and the one icon font', () => {
  const gradle = readCode('android/app/build.gradle');
  expect(gradle).toContain('assets.srcDir("../../assets")');
  expect(gradle).toContain(`iconFontNames: ["${basename(ICON_FONT)}"]`);
  expect(gradle).toMatch(/apply from: .*react-native-vector-icons\/fonts\.gradle/);
});

test('neither phone project holds a copy of a font', () => {
  expect([...filesUnder('android'), ...filesUnder('ios')].filter(isFont)).toEqual([]);
});

test('each icon is at its place in the icon font', () => {
  const all = readJson(
    'node_modules/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json',
  );
  expect(all).toMatchObject(GLYPHS);
});
