import { expect } from '@playwright/test';
import { awaitRoomCount } from '../support/database.js';
import launchApp from '../support/launchApp.js';
import seed, { seedChatter, seedRoom } from '../support/seed.js';
import test from './support/test.js';

// Turns the wheel over the list, a little at a time, until the message is in view.
const scrollTo = (phone, words, distance = -500) => expect(async () => {
  await phone.page.mouse.move(200, 400);
  await phone.page.mouse.wheel(0, distance);
  await expect(phone.message(words)).toBeInViewport({ timeout: 150 });
}).toPass({ intervals: [0], timeout: 40_000 });

test('further up, nothing moves as older and newer messages come, and "12 new" leads back', async ({ inRoom }) => {
  const { episode, members: [member, other] } = await seedRoom(2);
  await seedChatter(episode, other, 110);
  const phone = await inRoom(member);
  await expect(phone.message('Message 109')).toBeInViewport();
  await scrollTo(phone, 'Message 70');
  const place = await phone.message('Message 70').boundingBox();

  await seedChatter(episode, other, 12, 110);
  await expect(phone.button('12 new')).toBeVisible();
  await expect(phone.message('Message 59')).toBeAttached();
  expect(await phone.message('Message 70').boundingBox()).toEqual(place);

  await scrollTo(phone, 'Message 0');
  await phone.tap('12 new');
  await expect(phone.message('Message 121')).toBeInViewport();
});

test('a quote jumps to a parent far back, from where the viewer can read on or return', async ({ inRoom }) => {
  const { episode, members: [member, other] } = await seedRoom(2);
  const messages = await seedChatter(episode, other, 130);
  await seed.messages(episode, [{ author: other, text: 'As I said', replyToId: messages[10].id }]);
  const phone = await inRoom(member);

  await phone.tap(/^In reply to .*Message 10$/);
  await expect(phone.message('Message 10')).toBeInViewport({ ratio: 1 });

  await scrollTo(phone, 'Message 65', 500);
  await phone.tap('Newest');
  await expect(phone.message('As I said')).toBeInViewport();
});

test('My Shows and Show mark a room with new messages, and the room marks the first of them', async ({ inRoom }) => {
  const { episode, members: [member, other] } = await seedRoom(2);
  await seedChatter(episode, other, 1);
  const phone = await inRoom(member);
  await expect(phone.role('heading', 'Today')).toBeVisible();
  await phone.tap('Back');

  await seedChatter(episode, other, 2, 1);
  await awaitRoomCount(episode.id, 3);

  await phone.tap(/last watched$/);
  await expect(phone.button(/^S1E1, .*3 messages, 2 new$/)).toBeVisible();
  await phone.tap('Back', 'Open the S1E1 room, 2 new');
  const tops = await Promise.all(['Message 0', '2 new', 'Message 1'].map(async (words) => (
    (await phone.text(words).boundingBox()).y
  )));
  expect(tops).toEqual([...tops].sort((a, b) => a - b));
  await phone.tap('Back');
  await expect(phone.button('Open the S1E1 room')).toBeVisible();
});

test('odd text neither breaks the layout nor fills the screen, and only web links open', async ({ inRoom }) => {
  const { episode, members: [member] } = await seedRoom(1);
  await seed.messages(episode, [
    'w'.repeat(1000),
    `top${'\n'.repeat(500)}bottom`,
    'a\n'.repeat(499),
    '🎬'.repeat(500),
    'يا لها من حلقة رائعة',
    '<img src=x> javascript:alert(1) ftp://example.com https://example.com/clip.mp4',
  ].map((text) => ({ author: member, text })));
  const phone = await inRoom(member, { viewport: { width: 320, height: 640 } });

  await expect(phone.page.getByRole('article')).toHaveCount(6);
  for (const article of await phone.page.getByRole('article').all()) {
    expect((await article.boundingBox()).height).toBeLessThan(280);
    expect(await article.evaluate(({ scrollWidth }) => scrollWidth)).toBeLessThanOrEqual(320);
  }
  await expect(phone.page.locator('img, video, audio, iframe')).toHaveCount(0);
  await expect(phone.page.getByRole('link')).toHaveText(['https://example.com/clip.mp4']);

  const opened = phone.page.evaluate(() => new Promise((resolve) => {
    window.open = resolve;
  }));
  await phone.page.getByRole('link').click();
  expect(await opened).toBe('https://example.com/clip.mp4');
});

test('offline after a restart, a room shows saved messages until the network is back', async ({ inRoom }) => {
  const { episode, members: [member, other] } = await seedRoom(2);
  await seedChatter(episode, other, 1);
  const phone = await inRoom(member);
  await phone.message('Message 0').waitFor();
  await phone.setOnline(false);
  await phone.relaunch();
  await seedChatter(episode, other, 1, 1);

  await phone.openRoom();
  await expect(phone.page.getByRole('article')).toHaveText([/Message 0/]);
  await expect(phone.text('Reconnecting…')).toBeVisible();
  await expect(phone.field('Message')).toBeDisabled();

  await phone.setOnline(true);
  await expect(phone.message('Message 1')).toBeVisible();
  await expect(phone.field('Message')).toBeEditable();
});

test('an unmark on another device locks the open room and removes its saved copy', async ({ inRoom }) => {
  const { episode, showId, members: [member] } = await seedRoom(1);
  await seedChatter(episode, member, 1);
  const phone = await inRoom(member);
  await expect.poll(phone.storage).toContain('Message 0');

  (await launchApp(member)).state('tracker').unmark(showId, episode.id);

  await expect(phone.text('This room is locked')).toBeVisible();
  expect(await phone.page.content() + await phone.storage()).not.toContain('Message 0');
});
