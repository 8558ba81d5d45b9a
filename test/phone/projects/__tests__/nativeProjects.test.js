import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { name } from '../../../../app.json';
import { version } from '../../../../package.json';
import { COLORS, FONTS } from '../../../../src/styles/theme.js';

// No test compiles the native projects, so these hold them to what the JavaScript expects of them.
const ROOT = path.resolve(__dirname, '../../../..');
const XCODE_PROJECT = 'ios/Seenroom.xcodeproj/project.pbxproj';
const APP_DELEGATE = 'ios/Seenroom/AppDelegate.swift';
const ANDROID = 'android/app/src/main';

const found = (pattern, file) => (
  [...readFileSync(path.join(ROOT, file), 'utf8').matchAll(pattern)].map(([, value]) => value).sort()
);

const assetsIn = (folder) => readdirSync(path.join(ROOT, 'src/assets', folder))
  .filter((file) => !file.startsWith('.'))
  .map((file) => `${folder}/${file}`);

test('both projects ask for the component that the entries register', () => {
  expect(found(/withModuleName: "(\w+)"/g, APP_DELEGATE)).toEqual([name]);
  expect(found(/ComponentName\(\): String = "(\w+)"/g, `${ANDROID}/java/app/seenroom/MainActivity.kt`)).toEqual([name]);
});

test('the debug builds of both projects load one entry, which exists', () => {
  const [entry] = found(/forBundleRoot: "(.+)"/g, APP_DELEGATE);

  expect(found(/jsMainModulePath = "(.+)"/g, `${ANDROID}/java/app/seenroom/MainApplication.kt`)).toEqual([entry]);
  expect(found(/ENTRY_FILE = (.+);/g, XCODE_PROJECT)).toEqual([`${entry}.js`]);
  expect(existsSync(path.join(ROOT, `${entry}.js`))).toBe(true);
});

test("Xcode's version is the package's", () => {
  expect(found(/MARKETING_VERSION = (.+);/g, XCODE_PROJECT)).toEqual([version, version]);
});

test('Xcode packs every font and sound, and no file that is gone', () => {
  expect(found(/path = "?((?:fonts|sounds)\/[\w.-]+)/g, XCODE_PROJECT))
    .toEqual([...assetsIn('fonts'), ...assetsIn('sounds')].sort());
});

test("iOS registers the theme's fonts and the icon font", () => {
  expect(found(/<string>(.+)\.ttf</g, 'ios/Seenroom/Info.plist'))
    .toEqual([...Object.values(FONTS), 'MaterialDesignIcons'].sort());
});

test("Android's window has the theme's colours", () => {
  expect(found(/>(#\w+)</g, `${ANDROID}/res/values/colors.xml`)).toEqual([COLORS.page, COLORS.accent].sort());
});
