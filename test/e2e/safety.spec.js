import { expect } from '@playwright/test';
import { DAY } from '../../domain/durations.js';
import paths from '../../domain/paths.js';
import admin from '../support/admin.js';
import { readAll } from '../support/database.js';
import reportedRoom, { connectModerator } from '../support/reportedRoom.js';
import seed from '../support/seed.js';
import { emptyTheQueue } from './support/steps.js';
import test from './support/test.js';

test('a failed report keeps the sheet as filled, and a sent one offers to block, with Undo', async ({ inRoom }) => {
  const { message, reporters: [reporter] } = await reportedRoom();
  const phone = await inRoom(reporter);
  await phone.chooseFor('Objectionable', 'Report');
  await expect(phone.page.getByRole('radio')).toHaveCount(7);
  await phone.role('radio', 'Harassment').click();
  await phone.field('Note (optional)').fill('Third time today');

  await phone.setOnline(false);
  await phone.tap('Send report');
  await expect(phone.text(/Can't reach Seenroom/)).toBeVisible();
  await phone.setOnline(true);
  await phone.tap('Send report', 'Block them too');

  expect(await readAll('reports', 'messageId', message.id))
    .toMatchObject([{ reason: 'harassment', note: 'Third time today' }]);
  await expect(phone.message('Objectionable')).toBeHidden();
  await phone.tap('Undo');
  await expect(phone.message('Objectionable')).toBeVisible();
});

test('a moderator hides and warns in one step, gets the next case, and can reverse it', async ({ phoneOf, inRoom }) => {
  await emptyTheQueue();
  const { author, reporters: [reporter], report, openCase, post } = await reportedRoom();
  await report(reporter, { reason: 'hate', note: 'About the twist' });
  await openCase(await post('Second case'));
  const [phone, authors] = await Promise.all([phoneOf(await seed.member({ role: 'moderator' })), inRoom(author)]);

  await phone.tap('Moderator console', /^Case about .*Hate/);
  await expect(phone.text('2 open reports · no earlier cases')).toBeVisible();
  await expect(phone.button("You haven't watched this. Tap to read.")).toHaveCount(2);
  expect(await phone.page.content()).not.toMatch(/Objectionable|About the twist/);
  await phone.button(/Tap to read/).first().click();
  await expect(phone.text('About the twist')).toBeVisible();
  await phone.role('checkbox', 'Hide message').check();
  await phone.role('radio', 'Warn').click();
  await phone.tap('Hide message and warn');

  await expect(phone.text('1 open report · warned once')).toBeVisible();
  await expect(authors.text('Reason: Hate')).toBeVisible();
  await authors.tap('I understand');
  await expect(authors.message('Removed by moderators')).toBeVisible();
  await authors.relaunch();
  await authors.openRoom();

  await phone.tap('Restore message');
  await expect(authors.message('Objectionable')).toBeVisible();
  await expect(authors.page.getByRole('dialog')).toHaveCount(0);
  await phone.tap('Dismiss');
  await expect(phone.text('All clear')).toBeVisible();
});

test('a moderator is told when another decides first, and loses the console on demotion', async ({ phoneOf }) => {
  await emptyTheQueue();
  const opened = await (await reportedRoom()).openCase();
  const member = await seed.member();
  const phone = await phoneOf(member);
  await expect(phone.button('Moderator console')).toBeHidden();
  await admin.db.doc(paths.user(member.uid)).update({ role: 'moderator' });
  await phone.tap('Moderator console', /^Case about/);
  await phone.button('Dismiss').waitFor();

  await (await connectModerator()).decide(opened);
  await expect(phone.text('Already decided')).toBeVisible();

  await admin.db.doc(paths.user(member.uid)).update({ role: 'viewer' });
  await expect(phone.role('heading', 'My Shows')).toBeVisible();
  await expect(phone.button('Moderator console')).toBeHidden();
});

test('a suspension reaches an open composer, stops reactions, and ends by itself', async ({ inRoom }) => {
  const { author, openCase, post } = await reportedRoom();
  const moderator = await connectModerator();
  const phone = await inRoom(author, { prepare: (page) => page.clock.install() });

  await moderator.decide(await openCase(), { sanction: 'suspendWeek' });
  await expect(phone.text(/^Posting suspended until \d+ \w+/)).toBeVisible();
  await expect(phone.field('Message')).toBeDisabled();
  await expect(phone.button(/^React with fire/)).toBeDisabled();

  const forever = await openCase(await post('Again'));
  await moderator.decide(forever, { sanction: 'suspendForever' });
  await expect(phone.text('Posting suspended until further notice')).toBeVisible();
  await moderator.reverse(forever, 'sanction');
  await expect(phone.text(/^Posting suspended until \d+ \w+/)).toBeVisible();

  await phone.page.clock.fastForward(7 * DAY + 60_000);
  await expect(phone.text(/^Posting suspended/)).toBeHidden();
});

test('a message with three spoiler reports is veiled until tapped', async ({ inRoom }) => {
  const { reporters, message, openCase } = await reportedRoom(3);
  const phone = await inRoom(reporters[0]);
  await openCase(message, 'spoiler');

  await expect(phone.page.getByRole('article')).not.toContainText('Objectionable');
  await phone.tap('Reported as a spoiler. Tap to read.');
  await expect(phone.message('Objectionable')).toBeVisible();
});
