import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { roomKey } from '../../domain/ids.js';
import paths from '../../domain/paths.js';
import admin from '../support/admin.js';
import createFaultProxy from '../support/createFaultProxy.js';
import reportedRoom, { connectModerator } from '../support/reportedRoom.js';
import seed from '../support/seed.js';
import { chooseHandle, emptyTheQueue, enterCode, giveBirthDate, newcomer } from './support/steps.js';
import test from './support/test.js';

// A walk through every screen and state at three sizes. It leaves a picture of each in test-results/.
const VIEWPORTS = [{ width: 320, height: 568 }, { width: 390, height: 844 }, { width: 820, height: 1180 }];
const AUDITED_WIDTH = 390;
const SETTLE_MS = 450;
const LONG_TITLE = 'The Remarkably Long-Winded Chronicles of Harbour Road';

const spillsSideways = () => [...document.querySelectorAll('#app [dir=auto], #app button')]
  .filter((element) => element.getBoundingClientRect().right > innerWidth && !element.closest('[aria-label=Season]'))
  .map((element) => element.textContent);

const inspector = ({ page }) => async (name, landmark) => {
  await landmark.first().waitFor();
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  expect.soft(await page.evaluate(spillsSideways), `${name} fits`).toEqual([]);
  if (page.viewportSize().width === AUDITED_WIDTH) {
    const { violations } = await new AxeBuilder({ page }).include('#app').setLegacyMode().analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect.soft(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`), `${name} is accessible`).toEqual([]);
  }
};

// A moderator who also has something on every list.
const seedBusyAccount = async () => {
  await emptyTheQueue();
  const [room, member] = await Promise.all([reportedRoom(), connectModerator()]);
  const [longShow, chatty] = await Promise.all([
    seed.show({ title: LONG_TITLE, seasons: [12, 12, 12, 12] }),
    seed.member({ handle: `a_long_one_${newcomer().handle}`.slice(0, 20) }),
  ]);
  await seed.marks(member, longShow, longShow.episodes.slice(0, 22));
  await seed.marks(member, room.show, [room.episode]);
  const [question] = await seed.messages(room.episode, [{ author: member, text: 'Who left the light on?' }]);
  await seed.messages(room.episode, [
    { author: chatty, text: 'The keeper, surely', replyToId: question.id, reactionCounts: { '🔥': 3, '😮': 14 } },
  ]);
  await seed.blocks(member, room.reporters);
  await seed.settings(member, { mutedRooms: [roomKey(room)] });
  await member.decide(await room.openCase(await room.post('Rude')), { hide: true, sanction: 'suspendWeek' });
  await room.report(room.reporters[0], { reason: 'minor', note: 'Mentions homework' });
  return { member, longShow };
};

for (const viewport of VIEWPORTS) {
  test(`a newcomer's screens and empty states, ${viewport.width} wide`, async ({ phoneOf }) => {
    const { email, handle } = newcomer();
    const phone = await phoneOf(null, { viewport });
    const { tap, text, field } = phone;
    const look = inspector(phone);
    await look('welcome', text('Seenroom'));
    await phone.role('link', 'Community rules').click();
    await look('rules', text('Children are protected'));
    await tap('Back', 'Use a password', 'Sign in');
    await look('password', text('Enter your password.'));
    await tap('Back');
    await field('E-mail').fill(email);
    await tap('Send me a code');
    await enterCode(phone, email);
    await look('code', field('Code'));
    await tap('Continue');
    await look('birth-date', text('When were you born?'));
    await giveBirthDate(phone);
    await look('handle', field('Handle'));
    await chooseHandle(phone, handle);
    await look('my-shows-empty', text('Add your first show'));
    await tap('Replies');
    await look('replies-empty', text('No replies yet'));
    await tap('Back', 'Search');
    await field('Search shows').fill('qqqq');
    await look('search-empty', text('No shows match.'));
  });

  test(`a member's and a moderator's screens, ${viewport.width} wide`, async ({ phoneOf }) => {
    const phone = await phoneOf((await seedBusyAccount()).member, { viewport });
    const { tap, text, button } = phone;
    const visits = [
      ['my-shows', [], button('Next: S1E2')],
      ['room', [/^Open the S1E1 room/], text('The keeper, surely')],
      ['star', ['Your star'], text(/^Watched /)],
      ['message-menu', ['Done', /^Options for a_long/], button('Block')],
      ['report', ['Report'], button('Send report')],
      ['show', ['Cancel', 'Back', `${LONG_TITLE}, S2E10`], button(/0 messages$/)],
      ['mark', ['Mark S2E12 watched'], button('Only this episode')],
      ['unmark', ['Cancel', 'Unmark S2E10'], button('Unmark')],
      ['search', ['Cancel', 'Back', 'Search'], text('Popular')],
      ['replies', ['Back', /^Replies/], text('The keeper, surely')],
      ['settings', ['Back', 'Settings'], text('Pause all')],
      ['muted', ['Muted rooms'], button(/^Unmute/)],
      ['blocked', ['Back', 'Blocked users'], button(/^Unblock/)],
      ['delete', ['Back', 'Delete account'], text('What stays')],
      ['queue', ['Back', 'Back', 'Moderator console'], text('Priority')],
      ['case', [/^Case about/], text('Mentions homework')],
      ['history', ['Back', 'History'], button('Lift suspension')],
    ];
    for (const [name, taps, landmark] of visits) {
      await tap(...taps);
      await inspector(phone)(name, landmark);
    }
  });

  test(`loading, failed and offline states, ${viewport.width} wide`, async ({ phoneOf }) => {
    const [{ member, longShow }, line] = await Promise.all([seedBusyAccount(), createFaultProxy('firestore')]);
    await admin.db.doc(paths.show(longShow.id)).delete();
    const phone = await phoneOf(member, { viewport, ports: line.ports });
    const { tap, text } = phone;
    const look = inspector(phone);
    await tap(/^A show, This show isn't/);
    await look('show-failed', text("Couldn't load this show"));
    line.hang();
    await tap('Back', /^Open the S1E1 room/);
    await look('room-loading', phone.role('progressbar', 'Loading this room'));
    await phone.setOnline(false);
    await look('room-offline', text('Reconnecting…'));
    await tap('Back', 'Moderator console');
    await look('queue-offline', text("You're offline"));
    await tap('Back', 'Search');
    await look('search-offline', text(/^Offline\. Searching/));
    await tap('Back', 'Next: S1E2', 'Mark watched');
    await look('room-waiting', text('Waiting to sync'));
    await tap('Back');
    await look('my-shows-offline', text('Waiting to sync'));
    await tap(/last watched$/);
    await look('show-offline', text('Waiting'));
  });
}
