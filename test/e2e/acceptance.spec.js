import { expect } from '@playwright/test';
import { addDays, format, subYears } from 'date-fns';
import { collection, getDocsFromServer } from 'firebase/firestore';
import paths from '../../domain/paths.js';
import createPostingService from '../../src/services/createPostingService.js';
import connectAs from '../support/connectAs.js';
import { awaitNotices, markedIds, pushesTo, read, readMessage, textsIn } from '../support/database.js';
import seed, { seedRoom } from '../support/seed.js';
import * as steps from './support/steps.js';
import test from './support/test.js';

test('acceptance 1: a new account sees "Add your first show"', async ({ phoneOf }) => {
  const { email, handle } = steps.newcomer();
  const phone = await phoneOf(null);
  await steps.signInByCode(phone, email);
  await steps.giveBirthDate(phone);
  await steps.chooseHandle(phone, handle);

  await expect(phone.text('Add your first show')).toBeVisible();
});

test('acceptance 2: a 17-year-old is refused', async ({ phoneOf }) => {
  const phone = await phoneOf(null);
  await steps.signInByCode(phone, steps.newcomer().email);
  await steps.giveBirthDate(phone, format(addDays(subYears(new Date(), 18), 2), 'yyyy-MM-dd'));

  await expect(phone.button('Send me a code')).toBeVisible();
  await expect(phone.text('You must be 18 or older.')).toBeVisible();
});

test("acceptance 3: a direct query for an unwatched episode's messages returns no rows", async () => {
  const { show: { episodes }, members: [member] } = await seedRoom(1);
  await Promise.all(episodes.slice(0, 2).map((episode) => seed.messages(episode, [{ author: member, text: 'Twist' }])));
  const { db } = await connectAs(member);
  const query = ({ id }) => getDocsFromServer(collection(db, paths.messages(id)));

  expect((await query(episodes[0])).size).toBe(1);
  await expect(query(episodes[1])).rejects.toMatchObject({ code: 'permission-denied' });
});

test('acceptance 4: a post to an unwatched episode is rejected and creates no message', async () => {
  const { show: { episodes }, members: [member] } = await seedRoom(1);
  const posting = createPostingService(await connectAs(member), member.uid);
  const fields = { id: 'direct', text: 'Hello', replyToId: null, authorHandle: member.handle, authorAhead: false };

  await posting.post({ ...fields, episodeId: episodes[0].id });
  await expect(posting.post({ ...fields, episodeId: episodes[1].id })).rejects.toMatchObject({ reason: 'locked' });

  expect([await textsIn(episodes[0].id), await textsIn(episodes[1].id)]).toEqual([['Hello'], []]);
});

test('acceptance 5: marking S1E2 opens its room with the existing messages', async ({ phoneOf }) => {
  const { show, members: [member, other] } = await seedRoom(2);
  await seed.messages(show.episodes[1], [{ author: other, text: 'What an ending' }]);
  const phone = await phoneOf(member);

  await phone.tap('Next: S1E2');
  await expect(phone.text('Mark S1E2 watched? Its room opens.')).toBeVisible();
  await phone.tap('Mark watched');

  await expect(phone.message('What an ending')).toBeVisible();
});

// How soon it appears is a row of the benchmark.
test("acceptance 6: A's post appears for B without a refresh", async ({ inRoom }) => {
  const { members } = await seedRoom(2, { watched: 3 });
  const [a, b] = await Promise.all(members.map((member) => inRoom(member)));
  await expect(b.text("It's quiet in here")).toBeVisible();

  await a.say('Did you see that?');

  await expect(b.message('Did you see that?')).toContainText(members[0].handle);
});

test('acceptance 7: S1E5 with "this and earlier" marks five, and the card says "Next: S1E6"', async ({ phoneOf }) => {
  const [member, show] = await Promise.all([seed.member(), seed.show()]);
  const phone = await phoneOf(member);
  await phone.tap('Find a show');
  await phone.field('Search shows').fill(show.title);
  await phone.tap(`Follow ${show.title}`, 'Back', `${show.title}, Not started`);

  await phone.tap('Mark S1E5 watched', 'This and earlier (5 episodes)');

  await expect(phone.button(/, watched/)).toHaveCount(5);
  expect(await markedIds(member)).toEqual(show.episodes.slice(0, 5).map(({ id }) => id));
  await phone.tap('Back');
  await expect(phone.button('Next: S1E6')).toBeVisible();
});

test('acceptance 8: no sound plays on a fresh install; with sounds on, a burst plays one', async ({ inRoom }) => {
  const { episode, members: [member, other] } = await seedRoom(2);
  const phone = await inRoom(member, { prepare: steps.countSounds });
  const receive = async (...texts) => {
    await expect(phone.text("It's quiet in here").or(phone.message('Heard?')).first()).toBeVisible();
    for (const text of texts) {
      await seed.messages(episode, [{ author: other, text }]);
    }
    await expect(phone.message(texts.at(-1))).toBeVisible();
    return phone.page.evaluate(() => window.soundsPlayed);
  };
  expect(await receive('Hello')).toBe(0);

  await phone.tap('Back', 'Settings');
  await phone.role('switch', 'In-app sounds').check();
  await seed.messages(episode, [{ author: other, text: 'Heard?' }]);
  await phone.tap('Back');
  await phone.openRoom();

  expect(await receive('One', 'Two', 'Three')).toBe(1);
});

test('acceptance 9: the notification prompt follows the first post and not the second', async ({ inRoom }) => {
  const { episodeId, members: [member] } = await seedRoom(1);
  const first = await inRoom(member);
  await expect(first.role('dialog', steps.PERMISSION_PROMPT)).toBeHidden();
  await first.say('First');
  await expect(first.role('dialog', steps.PERMISSION_PROMPT)).toBeVisible();
  await expect.poll(() => read(paths.settings(member.uid))).toHaveProperty('firstPostAt');

  // On a phone that has never been asked, so that it is the app which holds back and not the system.
  const second = await inRoom(member);
  await second.say('Second');

  await expect(second.message('Second').getByRole('button', { name: /^Options/ })).toBeVisible();
  expect(await textsIn(episodeId)).toEqual(['First', 'Second']);
  await expect(second.role('dialog', steps.PERMISSION_PROMPT)).toBeHidden();
});

test('acceptance 10: no push arrives during an 8 h pause; after Resume one does', async ({ inRoom }) => {
  const { members } = await seedRoom(2, { title: 'Night Bus' });
  const [member, other] = members;
  await seed.settings(other, { askedPushPermission: true });
  const [phone, replier] = await Promise.all(members.map((each) => inRoom(each)));
  const pausedOnServer = () => expect.poll(async () => Boolean((await read(paths.settings(member.uid))).pauseUntil));
  await steps.postAndAllowPushes(phone, member, 'A question');
  await phone.tap('Back', 'Settings');

  await phone.role('radio', '8 h').click();
  await expect(phone.text(/^Paused until (today|tomorrow), \d/)).toBeVisible();
  await pausedOnServer().toBe(true);
  await steps.replyTo(replier, 'A question', 'While paused');
  await awaitNotices(member, 1);

  await phone.tap('Resume');
  await pausedOnServer().toBe(false);
  await steps.replyTo(replier, 'A question', 'After resuming');
  await phone.tap('New reply Someone replied to you in Night Bus S1E1.');

  await expect(phone.message('After resuming')).toBeVisible();
  expect(await pushesTo(member)).toHaveLength(1);
});

test('acceptance 11: a report involving a minor flags the message and tops the queue', async ({ phoneOf, inRoom }) => {
  await steps.emptyTheQueue();
  const { episode, members: [member, spammer, child] } = await seedRoom(3);
  const [, message] = await seed.messages(episode, [
    { author: spammer, text: 'Buy now' },
    { author: child, text: 'Off to school' },
  ]);
  const phone = await inRoom(member);
  await steps.report(phone, 'Buy now', 'Spam');
  await steps.report(phone, 'Off to school', 'Involves a minor');

  const moderator = await phoneOf(await seed.member({ role: 'moderator' }));
  await moderator.tap('Moderator console');

  await expect(moderator.button(/^Case about/)).toHaveText([/Involves a minor/, /Spam/]);
  expect((await readMessage(message)).flagged).toBe(true);
});

test("acceptance 12: blocking X hides X's messages in every room, and X's view is unchanged", async ({ inRoom }) => {
  const { show, members } = await seedRoom(2, { watched: 2 });
  const [member, x] = members;
  for (const episode of show.episodes.slice(0, 2)) {
    await seed.messages(episode, [{ author: member, text: `About ${episode.title}` }, { author: x, text: 'From X' }]);
  }
  const [phone, xsPhone] = await Promise.all(members.map((each) => inRoom(each)));
  await expect(xsPhone.page.getByRole('article')).toHaveCount(2);
  const xsView = await xsPhone.page.locator('#phone').ariaSnapshot();

  await phone.chooseFor('From X', 'Block');

  await expect(phone.page.getByRole('article')).toHaveText([/About Chapter 2/]);
  await phone.tap('Back', /last watched$/, /^S1E1, /);
  await expect(phone.page.getByRole('article')).toHaveText([/About Chapter 1/]);
  await expect.poll(() => read(paths.block(member.uid, x.uid))).toBeDefined();
  expect(await xsPhone.page.locator('#phone').ariaSnapshot()).toBe(xsView);
});
