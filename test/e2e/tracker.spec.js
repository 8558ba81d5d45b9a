import { expect } from '@playwright/test';
import createFaultProxy from '../support/createFaultProxy.js';
import { markedIds } from '../support/database.js';
import { seedChatter, seedRoom } from '../support/seed.js';
import test from './support/test.js';

const THE_SHOW = /last watched$/;

test('titles and counts show only once watched, and one title can be revealed on purpose', async ({ phoneOf }) => {
  const { show, members: [member] } = await seedRoom(1);
  const phone = await phoneOf(member);
  await phone.tap(THE_SHOW);
  await expect(phone.button('S1E1, Chapter 1, watched, 0 messages')).toBeVisible();
  await Promise.all(show.episodes.slice(0, 2).map((episode) => seedChatter(episode, member, 2)));

  await expect(phone.button('S1E1, Chapter 1, watched, 2 messages')).toBeVisible();
  await expect(phone.button('S1E2, Title hidden, locked')).toBeVisible();
  expect(await phone.page.content()).not.toContain('Chapter 2');

  await phone.tap('Mark S1E2 watched', 'Reveal title');
  await expect(phone.text('Chapter 2')).toBeVisible();
  await phone.tap('Cancel');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});

test('Undo takes back exactly the new marks, and unmarking and unfollowing work', async ({ phoneOf }) => {
  const { show, members: [member] } = await seedRoom(1, { watched: 2 });
  const phone = await phoneOf(member);
  await phone.tap(THE_SHOW, 'Mark S1E5 watched', 'This and earlier (3 episodes)', 'Undo');
  await phone.tap('Unmark S1E2', 'Unmark');

  await expect.poll(() => markedIds(member)).toEqual([show.episodes[0].id]);
  await expect(phone.button(/, locked$/)).toHaveCount(5);

  await phone.tap('More', /^Unfollow/);
  await expect(phone.text('Add your first show')).toBeVisible();
});

test("a show with 34 seasons opens at the viewer's next episode", async ({ phoneOf }) => {
  const { members: [member] } = await seedRoom(1, { seasons: Array(34).fill(52), watched: 30 * 52 + 40 });
  const phone = await phoneOf(member);
  await phone.tap(THE_SHOW);

  await expect(phone.role('radio', 'Season 31')).toBeInViewport();
  await expect(phone.button('Mark S31E41 watched')).toBeInViewport();
  await expect(phone.button(/^S31E40, .*0 messages$/)).toBeVisible();
  expect(await phone.button(/ messages$/).count()).toBeLessThan(10);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`in ${timezoneId}, Next skips a special, and marks an unaired episode`, async ({ phoneOf }) => {
    const episodes = [{ number: 1 }, { number: null }, { number: 2, airDate: '2099-09-29' }]
      .map((episode) => ({ season: 2005, ...episode }));
    const { members: [member] } = await seedRoom(1, { episodes });
    const phone = await phoneOf(member, { timezoneId });

    await phone.tap('Next: S2005E2');
    await expect(phone.text('Title hidden · Airs 29 September 2099')).toBeVisible();
    await phone.tap('Mark watched');
    await phone.field('Message').waitFor();
    await phone.tap('Back');

    await expect(phone.text('Up to date')).toBeVisible();
  });
}

test('offline after a restart: shows and Search are there, and a mark waits for the server', async ({ phoneOf }) => {
  const { show, members: [member] } = await seedRoom(1, { title: 'Café Zéro' });
  await seedChatter(show.episodes[1], member, 1);
  const phone = await phoneOf(member);
  await phone.button('Next: S1E2').waitFor();
  await phone.setOnline(false);
  await phone.relaunch();

  await phone.tap('Search');
  await phone.field('Search shows').fill('zero');
  await expect(phone.text('2023 · 1 season · North One')).toBeVisible();
  await phone.field('Search shows').fill('nothing like it');
  await expect(phone.text('No shows match.')).toBeVisible();
  await phone.tap('Back', 'Next: S1E2', 'Mark watched');
  await expect(phone.role('heading', 'Waiting to sync')).toBeVisible();
  await phone.relaunch();
  await phone.tap('Settings', 'Sign out');
  await expect(phone.text('Sign out and lose 1 change?')).toBeVisible();
  await phone.tap('Cancel', 'Back', THE_SHOW, 'S1E2, Chapter 2, waiting to sync');

  await phone.setOnline(true);

  await expect(phone.message('Message 0')).toBeVisible();
});

test('on a line that hangs, a member still gets their shows at launch', async ({ phoneOf }) => {
  const { members: [member] } = await seedRoom(1);
  const [auth, firestore] = await Promise.all(['auth', 'firestore'].map(createFaultProxy));
  const phone = await phoneOf(member, { ports: { ...auth.ports, ...firestore.ports } });
  await phone.button('Next: S1E2').waitFor();

  auth.hang();
  firestore.hang();
  await phone.relaunch();

  await expect(phone.button('Next: S1E2')).toBeVisible();
  await expect(phone.text(/^Offline\./)).toBeVisible();
});
