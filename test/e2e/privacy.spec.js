import { expect } from '@playwright/test';
import { HOST } from '../../dev/emulators/project.js';
import { TEST_PORTS } from '../../dev/emulators/testEmulators.js';
import { awaitNotices, mailsTo, readAll } from '../support/database.js';
import seed, { seedChatter, seedRoom } from '../support/seed.js';
import { postAndAllowPushes, replyTo, report } from './support/steps.js';
import test from './support/test.js';

const BESIDE_THE_PANEL = { viewport: { width: 1000, height: 900 } };

test('a full visit contacts nothing but the preview and its own Firebase project', async ({ inRoom }) => {
  const { episode, members: [member, other] } = await seedRoom(2);
  await seed.messages(episode, [{ author: other, text: 'https://example.com/poster.png' }]);
  const hosts = new Set();
  const prepare = (page) => page.context().on('request', (request) => hosts.add(new URL(request.url()).host));

  const phone = await inRoom(member, { prepare });
  await postAndAllowPushes(phone, member, 'Hello');
  await phone.tap(/^React with love/);
  await report(phone, 'https://example.com/poster.png', 'Spam');
  await phone.tap('Back', /last watched$/, 'Mark S1E4 watched', /^This and earlier/, 'Back', 'Search');
  await phone.field('Search shows').fill('show');
  await phone.tap('Back', 'Replies', 'Back', 'Settings', 'Privacy', 'Back', 'Rate the app', 'Not now');
  await phone.tap('E-mail me my data');
  await expect.poll(() => mailsTo(member.email)).toHaveLength(1);
  await phone.tap('Sign out');
  await phone.button('Send me a code').waitFor();

  expect([...hosts].sort())
    .toEqual(['preview', 'auth', 'firestore', 'functions'].map((name) => `${HOST}:${TEST_PORTS[name]}`).sort());
  expect(await phone.storage()).not.toContain(member.uid);
});

test('a reply puts a dot on My Shows, and Replies opens the room at it', async ({ phoneOf }) => {
  const { episode, members: [member, other] } = await seedRoom(2);
  const [question] = await seed.messages(episode, [{ author: member, text: 'A question' }]);
  await seed.messages(episode, [{ author: other, text: 'An answer', replyToId: question.id }]);
  await seedChatter(episode, other, 60);
  await awaitNotices(member, 1);
  const phone = await phoneOf(member);

  await phone.tap('Replies, unread', /An answer$/);

  await expect(phone.message('An answer')).toBeInViewport({ ratio: 1 });
  await phone.tap('Back', 'Back');
  await expect(phone.button('Replies')).toBeVisible();
});

test('a push opens its room from a cold start, or says that the room is locked', async ({ inRoom }) => {
  const { members: [member, other] } = await seedRoom(2, { title: 'Cold Start' });
  const [phone, replier] = await Promise.all([inRoom(member, BESIDE_THE_PANEL), inRoom(other)]);
  const launchFromPush = () => phone.role('region', 'Pushes').getByRole('listitem')
    .filter({ hasText: 'Cold Start' }).first().getByRole('button').click();
  await postAndAllowPushes(phone, member, 'A question');
  await phone.tap('Back');
  await replyTo(replier, 'A question', 'An answer');
  await phone.button(/^New reply/).waitFor();

  await launchFromPush();
  await expect(phone.message('An answer')).toBeVisible();

  await phone.tap('Back', /last watched$/, 'Unmark S1E1', 'Unmark');
  await launchFromPush();
  await expect(phone.text('This room is locked')).toBeVisible();
});

test('a denial shows in Settings until it is lifted, and a second phone can ask', async ({ phoneOf, inRoom }) => {
  const { members: [member] } = await seedRoom(1);
  const phone = await inRoom(member);
  await phone.say('Hello');
  await phone.tap("Don't allow", 'Back', 'Settings');
  await expect(phone.text('Notifications are off in system settings')).toBeVisible();
  await phone.role('link', 'Open system settings').click();
  await phone.tap('Turn on');
  await expect(phone.text('Notifications are off in system settings')).toBeHidden();

  await (await phoneOf(member)).tap('Settings', 'Turn on notifications on this phone', 'Allow');

  await expect.poll(() => readAll('devices', 'userId', member.uid)).toHaveLength(2);
});

test('the star tells when one watched and mutes its room; Settings unmutes and unblocks', async ({ inRoom }) => {
  const { members: [member, other] } = await seedRoom(2, { title: 'Night Bus' });
  await seed.blocks(member, [other]);
  const phone = await inRoom(member);
  await phone.tap('Your star');
  await expect(phone.text(/^Watched (today|yesterday), /)).toBeVisible();
  await phone.role('switch', /^Mute this room/).click();

  await phone.tap('Done', 'Back', 'Settings', 'Muted rooms', 'Unmute Night Bus · S1E1');
  await expect(phone.text('No room is muted')).toBeVisible();
  await phone.tap('Back', 'Blocked users', `Unblock ${other.handle}`);
  await expect(phone.text('Nobody is blocked')).toBeVisible();
});

test('deleting an account asks first, and leaves its posts by "deleted user"', async ({ phoneOf, inRoom }) => {
  const { episode, members: [member, other] } = await seedRoom(2);
  await seedChatter(episode, member, 1);
  const [phone, onlooker] = await Promise.all([phoneOf(member), inRoom(other)]);

  await phone.tap('Settings', 'Delete account');
  await expect(phone.role('checkbox', 'Also erase what I posted')).not.toBeChecked();
  await phone.tap('Delete my account', 'Delete for good');

  await expect(phone.text('Your account has been deleted.')).toBeVisible();
  await expect(onlooker.message('Message 0')).toContainText('deleted user');
});

test('a crash shows a way back, and is reported with no token and no text', async ({ phoneOf }) => {
  const { episode, members: [member] } = await seedRoom(1);
  // The rules would refuse this message. It stands for any fault that makes a screen throw.
  await seed.messages(episode, [{ author: member, text: { secret: 'The butler' } }]);
  const phone = await phoneOf(member);
  const sent = phone.page.waitForRequest(/diagnostics-recordCrash/);

  await phone.tap(/^Open the S1E1 room/, 'Back to the start');

  await expect(phone.role('heading', 'My Shows')).toBeVisible();
  expect((await sent).postDataJSON())
    .toEqual({ name: 'TypeError', frames: expect.arrayContaining([expect.any(String)]), version: expect.any(String) });
  expect(await (await sent).allHeaders()).not.toHaveProperty('authorization');
});
