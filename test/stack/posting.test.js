import { MINUTE } from '../../domain/durations.js';
import paths from '../../domain/paths.js';
import admin from '../support/admin.js';
import { textsIn } from '../support/database.js';
import eventually from '../support/eventually.js';
import launchApp from '../support/launchApp.js';
import { seedRoom } from '../support/seed.js';

let member;
let place;
let app;
let room;
const draft = () => room.composer.getState().draft;

beforeEach(async () => {
  ({ members: [member], ...place } = await seedRoom(1));
  app = await launchApp(member);
  room = await app.enter(place);
});

test('a post shows at once, and is stored trimmed and without control characters', async () => {
  const sent = room.say('\u00a0 Well\u0000 done\r\nall ');
  expect(room.composer.getState()).toMatchObject({ draft: { text: '' }, outgoing: [{ text: 'Well done\nall' }] });
  await sent;

  await eventually(() => expect(room.composer.getState().outgoing).toEqual([]));
  expect(await textsIn(place.episodeId)).toEqual(['Well done\nall']);
});

test('1,000 characters are taken, and blank or longer text stays in the composer', async () => {
  for (const text of ['\u200b \u3164', `${'😀'.repeat(500)}!`]) {
    await room.say(text);
    expect(draft().text).toBe(text);
  }
  await room.say('😀'.repeat(500));
  expect(await textsIn(place.episodeId)).toEqual(['😀'.repeat(500)]);
});

test('two devices share ten posts a minute, and the eleventh is kept for a retry', async () => {
  const elsewhere = await (await launchApp(member)).enter(place);
  for (let round = 0; round < 5; round += 1) {
    await Promise.all([room.say(`Here ${round}`), elsewhere.say(`There ${round}`)]);
  }
  await room.say('One more');
  expect(draft()).toMatchObject({ text: 'One more', failed: { failure: 'Slow down a moment.' } });
  expect(await textsIn(place.episodeId)).toHaveLength(10);

  await admin.db.doc(`${paths.postSlots(member.uid)}/4`).update({ at: new Date(Date.now() - MINUTE) });
  await room.composer.getState().send();

  expect(await textsIn(place.episodeId)).toHaveLength(11);
});

test('a suspended viewer is told so', async () => {
  await admin.db.doc(paths.user(member.uid)).update({ status: 'suspended' });
  await room.say('Let me in');
  expect(draft().failed.failure).toBe('Your posting is suspended.');
});

test('a failure does not overwrite what the viewer has typed since, and both survive a restart', async () => {
  await admin.db.doc(paths.user(member.uid)).update({ status: 'suspended' });
  const sent = room.say('First');
  room.composer.getState().write('Second');
  await sent;

  room = await (await app.relaunch()).enter(place);

  expect(room.composer.getState()).toMatchObject({
    draft: { text: 'Second' },
    outgoing: [{ text: 'First', failure: expect.any(String) }],
  });
});
