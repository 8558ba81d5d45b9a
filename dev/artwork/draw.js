import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../emulators/prerequisites.js';
import pictures from './pictures.js';
import synthesiseChime from './synthesiseChime.js';
import toSvg from './toSvg.js';
import toVectorDrawable from './toVectorDrawable.js';

const ROOT = path.resolve(import.meta.dirname, '../..');
const IOS = 'ios/Seenroom/Images.xcassets';
const ANDROID = 'android/app/src/main/res';

const DRAWABLES = {
  ic_launcher_background: pictures.iconBackground,
  ic_launcher_foreground: pictures.iconForeground,
  ic_launcher_monochrome: pictures.iconMonochrome,
  ic_notification: pictures.notification,
  launch_star: pictures.androidLaunch,
};

// Android 7 has no adaptive icons, and takes a finished bitmap for each screen density.
const LEGACY_ICON_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const BITMAPS = [
  { file: `${IOS}/AppIcon.appiconset/icon.png`, picture: pictures.icon, pixels: 1024, opaque: true },
  ...[2, 3].map((scale) => ({
    file: `${IOS}/LaunchStar.imageset/star@${scale}x.png`,
    picture: pictures.iosLaunch,
    pixels: pictures.iosLaunch.size * scale,
  })),
  ...Object.entries(LEGACY_ICON_PIXELS).map(([density, pixels]) => (
    { file: `${ANDROID}/mipmap-${density}/ic_launcher.png`, picture: pictures.icon, pixels, clip: 'circle(46%)' }
  )),
];

const save = async (file, content) => {
  const target = path.join(ROOT, file);
  await mkdir(path.dirname(target), { recursive: true });
  await writeFile(target, content);
  console.log(file);
};

// The App Store refuses an icon that is not `opaque`.
const photograph = async (page, { picture, pixels, opaque = false, clip = 'none' }) => {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<div style="position: fixed; inset: 0; clip-path: ${clip}">${toSvg(picture)}</div>`);
  return page.screenshot({ omitBackground: !opaque });
};

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const bitmap of BITMAPS) {
    await save(bitmap.file, await photograph(page, bitmap));
  }
} finally {
  await browser.close();
}
for (const [name, picture] of Object.entries(DRAWABLES)) {
  await save(`${ANDROID}/drawable/${name}.xml`, toVectorDrawable(picture));
}
await save('src/assets/sounds/chime.wav', synthesiseChime());
