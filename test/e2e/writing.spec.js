import { expect } from '@playwright/test';
import createFaultProxy from '../support/createFaultProxy.js';
import { textsIn } from '../support/database.js';
import seed, { seedChatter, seedRoom } from '../support/seed.js';
import { replyTo } from './support/steps.js';
import test from './support/test.js';

// Members who have been asked about notifications before, so no prompt covers the room.
const seedRegulars = async (count, options) => {
  const room = await seedRoom(count, options);
  await Promise.all(room.members.map((member) => seed.settings(member, { askedPushPermission: true })));
  return room;
};

test('the eleventh post in a minute gets "Slow down a moment." and stays in the composer', async ({ inRoom }) => {
  const phone = await inRoom((await seedRegulars(1)).members[0]);
  for (let post = 1; post <= 11; post += 1) {
    await phone.say(`Post ${post}`);
  }
  await expect(phone.text('Slow down a moment.')).toBeVisible();
  await expect(phone.field('Message')).toHaveValue('Post 11');
});

test('a post on a line that hangs shows at once, comes back with Retry, and is posted once', async ({ inRoom }) => {
  const { episodeId, members: [member] } = await seedRegulars(1);
  const firestore = await createFaultProxy('firestore');
  const phone = await inRoom(member, { ports: firestore.ports });
  await phone.text("It's quiet in here").waitFor();

  firestore.hang();
  await phone.say('Anyone there?');
  await expect(phone.message('Anyone there?')).toContainText('Sending…');
  await expect(phone.field('Message')).toHaveValue('Anyone there?');
  await expect(phone.text('Reconnecting…')).toBeVisible();
  firestore.mend();
  await expect(phone.text('Reconnecting…')).toBeHidden();
  await phone.tap('Retry');

  await expect(phone.field('Message')).toHaveValue('');
  await expect.poll(() => textsIn(episodeId)).toEqual(['Anyone there?']);
});

test('a draft is kept per room across a restart, with a counter near the limit', async ({ inRoom }) => {
  const phone = await inRoom((await seedRegulars(1, { watched: 2 })).members[0]);
  await phone.field('Message').fill('x'.repeat(1001));
  await expect(phone.text('Too long: 1001 / 1000')).toBeVisible();
  await expect(phone.button('Send')).toBeDisabled();

  await phone.relaunch();
  await phone.tap(/last watched$/, /^S1E1, /);
  await expect(phone.field('Message')).toHaveValue('');
  await phone.tap('Back', /^S1E2, /);

  await expect(phone.field('Message')).toHaveValue('x'.repeat(1001));
});

test('a reply quotes its parent, and erasing the parent takes its text out of the quote too', async ({ inRoom }) => {
  const { members } = await seedRegulars(2);
  const [asker, replier] = await Promise.all(members.map((member) => inRoom(member)));
  await asker.say('Who did it?');
  await replyTo(replier, 'Who did it?', 'No idea');
  await expect(asker.button(`In reply to ${members[0].handle}: Who did it?`)).toBeVisible();

  await asker.chooseFor('Who did it?', 'Erase');
  await asker.tap('Erase message');

  await expect(replier.message('Erased by its author')).toBeVisible();
  expect(await replier.page.content() + await replier.storage()).not.toContain('Who did it?');
});

test('the bar reacts to the newest message or the selected one, and tapping a count toggles it', async ({ inRoom }) => {
  const { episode, members } = await seedRegulars(2);
  await seedChatter(episode, members[0], 2);
  const [one, other] = await Promise.all(members.map((member) => inRoom(member)));
  const tally = (phone, words) => phone.message(words).getByRole('checkbox');

  await one.tap(/^React with fire/);
  await one.text('Message 0').click();
  await one.tap(/^React with laugh/);
  await expect(tally(other, 'Message 0')).toHaveText('😂 1');

  await tally(other, 'Message 1').check();
  await expect(tally(one, 'Message 1')).toHaveText('🔥 2');
  await tally(one, 'Message 0').click();
  await expect(tally(other, 'Message 0')).toHaveCount(0);
});

test('someone further on is reminded and tagged, and a reader can fold their posts', async ({ phoneOf, inRoom }) => {
  const { show, members: [ahead, reader] } = await seedRegulars(2);
  await seed.marks(ahead, show, show.episodes);
  const [author, phone] = await Promise.all([phoneOf(ahead), inRoom(reader)]);
  await author.tap(/last watched$/, /^S1E1, /);
  await expect(author.text("You've seen further. No hints past S1E1.")).toBeVisible();
  await author.say('Enjoy it while it lasts');
  await expect(phone.message('Enjoy it while it lasts')).toContainText('Seen further');

  await phone.tap('Back', 'Settings');
  await phone.role('switch', /^Fold/).check();
  await phone.tap('Back');
  await phone.openRoom();

  await expect(phone.page.getByRole('article')).not.toContainText('Enjoy');
  await phone.tap('From someone who has seen further. Tap to read.');
  await expect(phone.message('Enjoy it while it lasts')).toBeVisible();
});
