import { WriteBatch } from 'firebase-admin/firestore';
import paths from '../../domain/paths.js';
import finishDeletion from '../../functions/account/finishDeletion.js';
import createMemberServices from '../../src/services/createMemberServices.js';
import admin from '../support/admin.js';
import connectAs from '../support/connectAs.js';
import { awaitNotices, mailsTo, markedIds, read, readAll, readMessage, textsIn } from '../support/database.js';
import dumpDatabase from '../support/dumpDatabase.js';
import eventually from '../support/eventually.js';
import reportedRoom, { connectModerator } from '../support/reportedRoom.js';
import seed, { seedChatter, seedRoom } from '../support/seed.js';

const deleteAccount = async (member, erasePosts = false) => {
  await (await connectAs(member)).call('account-beginDeletion', { erasePosts });
  await eventually(async () => expect(await read(paths.deletion(member.uid))).toBeUndefined());
};

const rejoin = async ({ email, handle }, newHandle = `${handle}_2`) => {
  const login = await seed.credential({ email });
  const { call } = await connectAs(login);
  await call('account-createProfile', { birthDate: '1990-04-12', utcOffset: 0, handle: newHandle });
  return paths.user(login.uid);
};

const collectionsNaming = async (secret) => (
  [...new Set((await dumpDatabase()).filter(({ text }) => text.includes(secret)).map(({ path }) => path.split('/')[0]))]
);

test("the export holds the member's follows, marks and own posts, once a day", async () => {
  const { episode, members: [member, other] } = await seedRoom(2, { title: 'Orbit Motel' });
  await seed.messages(episode, [{ author: member, text: 'Mine' }, { author: other, text: 'Theirs' }]);
  const { call } = await connectAs(member);

  await call('account-emailData');
  await expect(call('account-emailData')).rejects.toThrow('already sent');

  const [mail, ...more] = await mailsTo(member.email);
  expect(more).toEqual([]);
  expect(JSON.parse(mail.attachments[0].content)).toMatchObject({
    follows: [{ show: 'Orbit Motel' }],
    marks: [{ show: 'Orbit Motel', episode: 'S1E1', watchedAt: expect.stringMatching(/^\d{4}-.*Z$/) }],
    posts: [{ episode: 'S1E1', text: 'Mine' }],
  });
});

test('after a deletion only moderation evidence names the id, and nothing the address or birth date', async () => {
  const { showId, episode, episodeId, author, reporters: [other], message, openCase } = await reportedRoom();
  const birthDate = '1951-07-23';
  await admin.db.doc(paths.user(author.uid)).update({ birthDate });
  const client = await connectAs(author);
  const { posting, tracker, account } = createMemberServices(client, author.uid);
  const [reply] = await seed.messages(episode, [{ author: other, text: 'A reply', replyToId: message.id }]);
  await awaitNotices(author, 1);
  await Promise.all([
    posting.post({ id: 'm1', episodeId, text: 'Hi', replyToId: null, authorHandle: author.handle, authorAhead: false }),
    posting.addReaction({ ...reply, createdAt: reply.createdAt.toMillis() }, '🔥'),
    tracker.markThrough({ showId, episodeId, requestId: 'batch' }),
    account.emailData(),
    client.call('safety-fileReport', { episodeId, messageId: reply.id, reason: 'spam' }),
    seed.settings(author, { soundsOn: true }),
    seed.device(author),
    seed.blocks(author, [other]),
    seed.blocks(other, [author]),
    (await connectModerator()).decide(await openCase(), { sanction: 'warn' }),
  ]);
  await eventually(async () => expect((await readMessage(reply)).reactionCounts).toEqual({ '🔥': 1 }));
  const [{ standingId }] = await readAll('decisions', 'reportedUserId', author.uid);

  await deleteAccount(author);

  expect((await collectionsNaming(author.uid)).sort()).toEqual(['decisions', 'reports']);
  for (const secret of [author.email, birthDate, standingId]) {
    expect(await collectionsNaming(secret)).toEqual([]);
  }
  const { authorId, ...kept } = await readMessage(message);
  expect(kept).toMatchObject({ text: 'Objectionable' });
  expect(kept).not.toHaveProperty('authorHandle');
  expect(await readAll('blocks', 'blockerId', other.uid)).toMatchObject([{ blockedId: authorId, blockedHandle: null }]);
  await eventually(async () => expect((await readMessage(reply)).reactionCounts).toEqual({}));
});

test('the old token can do nothing, and the handle stays reserved', async () => {
  const { showId, episodeId, members: [member] } = await seedRoom(1);
  const client = await connectAs(member);
  const { rooms, tracker, catalogue } = createMemberServices(client, member.uid);

  await deleteAccount(member);

  const attempts = await Promise.allSettled([
    rooms.readMessage({ episodeId, messageId: 'any' }),
    catalogue.readPopular(1),
    tracker.follow(showId),
    tracker.markThrough({ showId, episodeId, requestId: 'late' }),
    client.call('account-createProfile', { birthDate: '1990-04-12', utcOffset: 0, handle: 'revenant' }),
  ]);
  expect(attempts.map(({ reason }) => reason?.name)).toEqual(Array(5).fill('Refusal'));
  await expect(rejoin(member, member.handle.toUpperCase())).rejects.toMatchObject({ reason: 'handle-taken' });
});

test('posts are erased too if the member asks', async () => {
  const { episode, episodeId, members: [member] } = await seedRoom(1);
  await seedChatter(episode, member, 3);
  await deleteAccount(member, true);
  expect(await textsIn(episodeId)).toEqual(['', '', '']);
});

test.each([
  ['the account', deleteAccount],
  ['the credential alone', ({ uid }) => admin.auth.deleteUser(uid)],
])('a suspension outlives deleting %s, with no trace of the address', async (_, leave) => {
  const { author, openCase } = await reportedRoom();
  await (await connectModerator()).decide(await openCase(), { sanction: 'suspendForever' });
  await leave(author);

  expect(await collectionsNaming(author.email)).toEqual([]);
  expect(await read(await rejoin(author))).toMatchObject({ status: 'suspended', suspendedUntil: null });
});

test('an open case outlives deletion, and its decision reaches the new account at that address', async () => {
  const { author, openCase } = await reportedRoom();
  const opened = await openCase();
  await deleteAccount(author, true);
  const profile = await rejoin(author);
  expect(await read(paths.case(opened.id))).toMatchObject({ text: 'Objectionable' });

  await (await connectModerator()).decide(opened, { sanction: 'suspendWeek' });

  expect((await read(profile)).status).toBe('suspended');
});

test('a deletion that was interrupted halfway is finished by its next run', async () => {
  const { episode, episodeId, members: [member] } = await seedRoom(1, { seasons: [1200], watched: 1200 });
  await seedChatter(episode, member, 5);
  const deletion = { alias: `alias-${episodeId}`, erasePosts: false, droppedStandingId: null };
  const { commit } = WriteBatch.prototype;
  const cutShort = jest.spyOn(WriteBatch.prototype, 'commit')
    .mockImplementationOnce(commit)
    .mockRejectedValue(new Error('The instance was stopped'));

  await expect(finishDeletion(member.uid, deletion)).rejects.toThrow('stopped');
  expect((await markedIds(member)).length).toBeGreaterThan(0);
  cutShort.mockRestore();
  await admin.db.doc(paths.deletion(member.uid)).set(deletion);

  await eventually(async () => expect(await read(paths.deletion(member.uid))).toBeUndefined());
  expect(await markedIds(member)).toEqual([]);
  expect(await readAll(paths.messages(episodeId), 'authorId', deletion.alias)).toHaveLength(5);
});
