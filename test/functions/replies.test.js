import { HOUR } from '../../domain/durations.js';
import { roomKey } from '../../domain/ids.js';
import paths from '../../domain/paths.js';
import announceReply from '../../functions/notifications/announceReply.js';
import admin from '../support/admin.js';
import { pushesTo, readAll } from '../support/database.js';
import eventually from '../support/eventually.js';
import seed, { seedChatter, seedRoom } from '../support/seed.js';

jest.mock('firebase-functions/logger', () => ({ logger: { warn: jest.fn() } }));

// The reply is handed to the job and never stored, so the emulator's own trigger cannot get to it first.
const setUp = async () => {
  const room = await seedRoom(2, { title: 'Harbour Lights' });
  const [asker, replier] = room.members;
  const [question] = await seedChatter(room.episode, asker, 1);
  await Promise.all([seed.device(asker), seed.device(asker)]);
  const send = jest.fn();
  const announce = (author = replier) => announceReply({ pushSender: { send } }, {
    id: 'reply-1',
    data: () => ({ episodeId: room.episodeId, authorId: author.uid, replyToId: question.id, text: 'The butler' }),
  });
  return { ...room, asker, replier, question, send, announce, notices: () => readAll('notices', 'userId', asker.uid) };
};

test('a stored reply is pushed by the trigger, with its room and none of its text', async () => {
  const { episode, asker, replier, question, notices } = await setUp();
  await seed.messages(episode, [{ author: replier, text: 'The butler did it', replyToId: question.id }]);

  await eventually(async () => expect(await pushesTo(asker)).toHaveLength(2));
  const pushes = await pushesTo(asker);
  expect(pushes[0].message.body).toBe('Someone replied to you in Harbour Lights S1E1.');
  expect(JSON.stringify([pushes, await notices()])).not.toMatch(/butler|Chapter/);
});

test('each device gets one push however often the trigger runs, and one failing does not stop the other', async () => {
  const { send, announce, notices } = await setUp();
  send.mockImplementationOnce(() => {
    throw new Error('Gone');
  });

  await Promise.all([announce(), announce(), announce()]);
  await announce();

  expect(send).toHaveBeenCalledTimes(2);
  expect(new Set(send.mock.calls.map(([{ token }]) => token)).size).toBe(2);
  expect(await notices()).toHaveLength(1);
});

test.each([
  ['replies are switched off', () => ({ replyNotifications: false }), 0],
  ['the room is muted', (room) => ({ mutedRooms: [roomKey(room)] }), 0],
  ['notifications are paused', () => ({ pauseUntil: new Date(Date.now() + HOUR) }), 0],
  ['a pause has run out', () => ({ pauseUntil: new Date(Date.now() - 1) }), 2],
  ['another room is muted', ({ showId }) => ({ mutedRooms: [roomKey({ showId, episodeId: 'other' })] }), 2],
])('when %s, the reply is still listed and the right number of pushes go', async (_, settingsFor, pushes) => {
  const room = await setUp();
  await seed.settings(room.asker, settingsFor(room));
  await room.announce();

  expect(room.send).toHaveBeenCalledTimes(pushes);
  expect(await room.notices()).toHaveLength(1);
});

test.each([
  ["one's own reply", ({ announce, asker }) => announce(asker)],
  ['a reply from someone blocked', ({ announce, asker, replier }) => (
    seed.blocks(asker, [replier]).then(() => announce())
  )],
  ['a reply in a room since unmarked', ({ announce, asker, episodeId }) => (
    admin.db.doc(paths.mark(asker.uid, episodeId)).delete().then(() => announce())
  )],
])('%s is neither pushed nor listed', async (_, act) => {
  const room = await setUp();
  await act(room);

  expect(room.send).not.toHaveBeenCalled();
  expect(await room.notices()).toEqual([]);
});

test("registering an installation removes its earlier owner's device", async () => {
  const [first, second] = await Promise.all([seed.member(), seed.member()]);
  await seed.device(first, first.uid);
  await seed.device(second, first.uid);

  await eventually(async () => {
    expect(await readAll('devices', 'installationId', first.uid)).toMatchObject([{ userId: second.uid }]);
  });
});
