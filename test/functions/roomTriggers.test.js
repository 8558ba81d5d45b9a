import { Timestamp } from 'firebase-admin/firestore';
import { DAY } from '../../domain/durations.js';
import { ERASED } from '../../domain/messages.js';
import paths from '../../domain/paths.js';
import countMessages from '../../functions/rooms/countMessages.js';
import countReactions from '../../functions/rooms/countReactions.js';
import admin from '../support/admin.js';
import { changeMessage, read, readMessage } from '../support/database.js';
import eventually from '../support/eventually.js';
import seed, { seedChatter, seedRoom, times } from '../support/seed.js';

test("a room's count ends exact after a burst, repeated triggers and a message from long ago", async () => {
  const { episode, episodeId, members: [author] } = await seedRoom(1);
  const count = async () => (await read(paths.roomStats(episodeId)))?.messageCount;
  const burst = await seedChatter(episode, author, 12);
  await Promise.all([...burst, ...burst].reverse().map(({ createdAt }) => countMessages(episodeId, createdAt)));
  expect(await read(paths.roomStats(episodeId)))
    .toMatchObject({ messageCount: 12, lastMessageAt: burst.at(-1).createdAt });

  await seed.messages(episode, [{ author, text: 'Late', createdAt: Timestamp.fromMillis(Date.now() - DAY) }]);
  await eventually(async () => expect(await count()).toBe(13));
  await seedChatter(episode, author, 1);
  await eventually(async () => expect(await count()).toBe(14));
});

test('reaction counts end exact under duplicate and out-of-order triggers', async () => {
  const { episode, episodeId, members: [author] } = await seedRoom(1);
  const [message] = await seedChatter(episode, author, 1);
  const reactions = [...times(9, () => '🔥'), '😂', '❤️']
    .map((emoji, index) => ({ member: { uid: `reactor-${index}` }, message, emoji }));
  const keyOf = ({ member, emoji }) => ({ messageId: message.id, userId: member.uid, emoji });
  const replay = () => reactions.map((reaction) => countReactions(episodeId, keyOf(reaction)));

  await seed.reactions(reactions);
  await Promise.all([
    ...replay(),
    ...reactions.slice(7, 10).map((reaction) => admin.db.doc(paths.reaction(episodeId, keyOf(reaction))).delete()),
    ...replay(),
  ]);

  await eventually(async () => expect((await readMessage(message)).reactionCounts).toEqual({ '🔥': 7, '❤️': 1 }));
});

test('a false claim about having seen further is corrected, either way', async () => {
  const { show, episode, members: [ahead, level] } = await seedRoom(2);
  await seed.marks(ahead, show, [show.episodes[3]]);
  const [modest, boastful] = await seed.messages(episode, [
    { author: ahead, text: 'I know nothing', authorAhead: false },
    { author: level, text: 'I know everything', authorAhead: true },
  ]);

  await eventually(async () => expect((await readMessage(modest)).authorAhead).toBe(true));
  await eventually(async () => expect((await readMessage(boastful)).authorAhead).toBe(false));
});

test('erased text stays with the server for seven days', async () => {
  const { episode, episodeId, members: [author] } = await seedRoom(1);
  const [message] = await seed.messages(episode, [{ author, text: 'Regrettable' }]);
  await changeMessage(message, ERASED);

  await eventually(async () => {
    const { text, expiresAt } = await read(paths.erasedText(episodeId, message.id));
    expect(text).toBe('Regrettable');
    expect((expiresAt.toMillis() - Date.now()) / DAY).toBeCloseTo(7, 1);
  });
});
