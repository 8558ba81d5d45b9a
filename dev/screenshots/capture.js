import { chromium } from '@playwright/test';
import { launchOptions } from '../../test/e2e/support/chromium.js';
import openPhone from '../../test/e2e/support/openPhone.js';
import startServers from '../../test/e2e/support/startServers.js';
import admin from '../../test/support/admin.js';
import { LOGINS, PASSWORD } from '../seed/logins.js';
import seedSamples from '../seed/seedSamples.js';

const PICTURE = 'docs/screens.png';
const SETTLE_MS = 1200;

// The taps that lead from each picture to the next.
const WALK = [
  [],
  [/last watched$/],
  ['Mark S2E7 watched'],
  ['Cancel', /^S2E4, /],
];

const stopServers = await startServers();
await seedSamples(admin);
const browser = await chromium.launch(launchOptions());
const phone = await openPhone(browser, { ...LOGINS[0], password: PASSWORD }, { viewport: { width: 390, height: 760 } });

const shots = [];
for (const taps of WALK) {
  await phone.tap(...taps);
  await phone.page.waitForTimeout(SETTLE_MS);
  shots.push(await phone.page.screenshot({ style: '#panel { display: none }' }));
}

const sheet = await browser.newPage();
await sheet.setContent(`
  <style>div { display: inline-flex; gap: 20px } img { border-radius: 32px }</style>
  <div>${shots.map((shot) => `<img src="data:image/png;base64,${shot.toString('base64')}">`).join('')}</div>`);
await sheet.locator('div').screenshot({ path: PICTURE, omitBackground: true });
await browser.close();
await stopServers();
console.log(`Wrote ${PICTURE}.`);
