import { EMOJI } from '../../domain/messages.js';
import tallyReactions from '../../src/stores/rooms/tallyReactions.js';
import { readMessage } from '../support/database.js';
import eventually from '../support/eventually.js';
import launchApp from '../support/launchApp.js';
import seed, { seedChatter, seedRoom, times } from '../support/seed.js';

const join = async (member, place, launched) => {
  const app = launched ?? await launchApp(member);
  const room = await app.enter(place);
  const message = (index = 0) => room.timeline.getState().messages[index];
  return {
    app,
    toggle: (emoji, index) => room.reactions.getState().toggle(message(index), emoji),
    tallies: (index) => (
      tallyReactions(message(index), room.reactions.getState(), { uid: member.uid, ...app.state('blocks') })
    ),
  };
};

test("the viewer's reaction shows at once, others see it live, and quick toggles end exact", async () => {
  const { members, ...place } = await seedRoom(2);
  const [message] = await seedChatter(place.episode, members[0], 1);
  const [one, other] = await Promise.all(members.map((member) => join(member, place)));

  one.toggle('🔥');
  expect(one.tallies()).toEqual([{ emoji: '🔥', count: 1, mine: true }]);
  await eventually(() => expect(other.tallies()).toEqual([{ emoji: '🔥', count: 1, mine: false }]));

  const toggles = times(5, () => other.toggle('🔥'));
  expect(other.tallies()).toEqual([{ emoji: '🔥', count: 2, mine: true }]);
  await Promise.all([...toggles, one.toggle('🔥')]);

  await eventually(async () => {
    expect((await readMessage(message)).reactionCounts).toEqual({ '🔥': 1 });
    expect([one.tallies(), other.tallies()]).toMatchObject([[{ count: 1, mine: false }], [{ count: 1, mine: true }]]);
  });
});

test('the 31st reaction in a minute is taken back, with "Slow down a moment."', async () => {
  const { members: [member], ...place } = await seedRoom(1);
  await seedChatter(place.episode, member, 6);
  const { app, toggle, tallies } = await join(member, place);

  await Promise.all(times(5, (index) => EMOJI.map((emoji) => toggle(emoji, index))).flat());
  expect(app.state('toasts').latest).toBeNull();
  await toggle('🔥', 5);

  expect(tallies(5)).toEqual([]);
  expect(app.state('toasts').latest.text).toBe('Slow down a moment.');
});

test('with 100 people blocked, their reactions are never counted and their messages never saved', async () => {
  const { members: [member, friend], ...place } = await seedRoom(2);
  const pests = times(100, (index) => ({ uid: `pest-${index}`, handle: `pest_${index}` }));
  const [message] = await seed.messages(place.episode, [
    { author: friend, text: 'Welcome' },
    { author: pests[99], text: 'Unwelcome' },
  ]);
  await seed.reactions([friend, pests[0], pests[50], pests[99]].map((by) => ({ member: by, message, emoji: '😂' })));
  await seed.blocks(member, pests.slice(0, 99));
  await eventually(async () => expect((await readMessage(message)).reactionCounts).toEqual({ '😂': 4 }));
  const live = await join(member, place);
  await eventually(() => expect(live.tallies()).toMatchObject([{ count: 2 }]));
  expect(live.app.platform.storage.dump()).toContain('Unwelcome');

  live.app.state('blocks').block(pests[99].uid, pests[99].handle);
  expect(live.tallies()).toEqual([]);
  expect(live.app.platform.storage.dump()).not.toContain('Unwelcome');
  await eventually(() => expect(live.tallies()).toMatchObject([{ count: 1 }]));

  live.app.setOnline(false);
  const offline = await join(member, place, await live.app.relaunch());
  expect(offline.app.state('blocks').blocked.size).toBe(100);
  expect(offline.tallies()).toMatchObject([{ count: 1 }]);
});
