import createTestPlatform from '../support/createTestPlatform.js';
import launchApp from '../support/launchApp.js';
import seed from '../support/seed.js';

const MESSAGE = {
  id: 'm1', episodeId: 'e1', authorId: 'bo', authorHandle: 'bo_b', authorAhead: false, replyToId: null, createdAt: 5,
};
const WAITING = { id: 'c1', at: 9, sent: false };

// What phones hold in format 1. It stays as it is: a release that changes the format must still open this.
const formatOne = (uid) => ({
  user: { uid, email: 'ann@example.com', emailVerified: true },
  profile: { id: uid, handle: 'ann', role: 'viewer', status: 'active', suspendedUntil: null },
  follows: [{ showId: 's1', createdAt: 1 }],
  progress: [{ showId: 's1', watchedIds: ['e1'], updatedAt: 2 }],
  trackerChanges: [{ ...WAITING, kind: 'mark', showId: 's1', episodeIds: ['e2'] }],
  shows: [{ id: 's1', title: 'Orbit Motel', year: 2025, network: null, seasonCount: 1, rank: 1, revision: 'r1' }],
  'guide/s1': { revision: 'r1', episodes: [{ id: 'e1', season: 1, number: 1, title: 'Vacancy', airDate: null }] },
  blocks: [{ blockedId: 'cy', blockedHandle: 'cy_c' }],
  blockChanges: [{ ...WAITING, kind: 'block', blockedId: 'di', blockedHandle: null }],
  settings: [{ userId: uid, soundsOn: true }],
  settingsChanges: [{ ...WAITING, kind: 'mute', key: 's1_e1' }],
  readPositions: [['e1', { at: 5, count: 1 }]],
  'room/s1_e1': {
    messages: [{ ...MESSAGE, text: 'Saved' }],
    parents: [],
    reactions: { reactors: { 'm1_🔥': [uid] }, userIds: [uid, 'cy', 'di'], knownFrom: 0 },
    savedAt: 6,
  },
  'unsent/s1_e1': {
    draft: { text: 'Half written', replyToId: 'm1', failed: null },
    outgoing: [{ ...MESSAGE, id: 'm2', text: 'Unsent' }],
    savedAt: 7,
  },
});

test('what a phone saved in format 1 opens whole', async () => {
  const member = await seed.member();
  const platform = createTestPlatform();
  platform.connectivity.set(false);
  for (const [name, value] of Object.entries(formatOne(member.uid))) {
    platform.storage.set(`account/${member.uid}/${name}`, JSON.stringify({ format: 1, value }));
  }

  const { state, enter } = await launchApp(member, { platform });
  const room = await enter({ showId: 's1', episodeId: 'e1' });

  expect(state('session').profile.handle).toBe('ann');
  expect(state('tracker').shows.s1).toMatchObject({ following: true, watched: new Set(['e1', 'e2']) });
  expect(state('catalogue').shows.s1.title).toBe('Orbit Motel');
  expect(state('catalogue').episodesOf('s1')).toMatchObject([{ title: 'Vacancy' }]);
  expect([...state('blocks').blocked.keys()]).toEqual(['cy', 'di']);
  expect(state('settings').values).toMatchObject({ soundsOn: true, mutedRooms: ['s1_e1'] });
  expect(state('activity').positions.get('e1')).toEqual({ at: 5, count: 1 });
  expect(room.texts()).toEqual(['Saved']);
  expect(room.reactions.getState().reactors).toEqual({ 'm1_🔥': [member.uid] });
  expect(room.composer.getState()).toMatchObject({ draft: { text: 'Half written' }, outgoing: [{ text: 'Unsent' }] });
});
