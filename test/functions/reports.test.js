import { LOCAL_HASH_KEY } from '../../dev/emulators/project.js';
import { DAY } from '../../domain/durations.js';
import { ERASED } from '../../domain/messages.js';
import paths from '../../domain/paths.js';
import fileReport from '../../functions/safety/fileReport.js';
import admin from '../support/admin.js';
import connectAs from '../support/connectAs.js';
import { changeMessage, read, readAll, readCase, readMessage } from '../support/database.js';
import eventually from '../support/eventually.js';
import reportedRoom, { connectModerator } from '../support/reportedRoom.js';
import seed, { seedChatter } from '../support/seed.js';

const reportsOn = (message) => readAll('reports', 'messageId', message.id);

test('a report flags the message, copies its text and adds to the open reports of its author', async () => {
  const { author, reporters: [reporter], message, report, standingIn } = await reportedRoom();
  await report(reporter, { reason: 'harassment', note: '  <b>Again</b> ' });
  await changeMessage(message, ERASED);

  expect((await readMessage(message)).flagged).toBe(true);
  expect(await reportsOn(message)).toEqual([expect.objectContaining({
    reporterId: reporter.uid,
    reportedUserId: author.uid,
    reason: 'harassment',
    note: '<b>Again</b>',
    text: 'Objectionable',
    priority: false,
    state: 'open',
  })]);
  expect((await standingIn(await readCase(message))).openReports).toBe(1);
});

test('one report that involves a minor lifts the whole case, and a later one does not lower it', async () => {
  const { reporters, message, report } = await reportedRoom(3);
  for (const [index, reason] of ['spam', 'minor', 'spam'].entries()) {
    await report(reporters[index], { reason });
  }
  expect(await readCase(message)).toMatchObject({ priority: true, reasons: { spam: 2, minor: 1 } });
});

test('a report sent twice at once counts once', async () => {
  const { reporters: [reporter], message, report } = await reportedRoom();
  const results = await Promise.allSettled([report(reporter), report(reporter)]);

  expect(results.map(({ reason }) => reason?.reason ?? 'sent').sort()).toEqual(['already-reported', 'sent']);
  expect((await readCase(message)).reportCount).toBe(1);
});

// The emulator starts a process for each call that overlaps another, so these 40 run the Function's job directly.
test('40 simultaneous reports on one message leave one case and a count of 40', async () => {
  const { episodeId, reporters, message, standingIn } = await reportedRoom(40);
  const report = { episodeId, messageId: message.id, reason: 'spoiler', note: null };
  await Promise.all(reporters.map(({ uid }) => fileReport({ hashKey: LOCAL_HASH_KEY }, uid, report)));

  expect(await readAll('cases', 'messageId', message.id)).toEqual([expect.objectContaining({ reportCount: 40 })]);
  expect(await reportsOn(message)).toHaveLength(40);
  expect((await standingIn(await readCase(message))).openReports).toBe(40);
});

test("nobody reports their own message, and a locked room's refusal does not tell what is in it", async () => {
  const { author, message, report } = await reportedRoom();
  const outsider = await connectAs(await seed.member());

  await expect(report(await connectAs(author))).rejects.toMatchObject({ reason: 'own-message' });
  await expect(report(outsider)).rejects.toMatchObject({ reason: 'locked' });
  await expect(report(outsider, { on: { ...message, id: 'missing' } })).rejects.toMatchObject({ reason: 'locked' });
  expect(await reportsOn(message)).toEqual([]);
});

test('the limit of 30 a day does not hold back a report that involves a minor', async () => {
  const { episode, author, reporters: [reporter], report } = await reportedRoom();
  for (const on of await seedChatter(episode, author, 30)) {
    await report(reporter, { on });
  }
  await expect(report(reporter)).rejects.toMatchObject({ reason: 'rate-limited' });
  await expect(report(reporter, { reason: 'minor' })).resolves.toBeNull();
});

test('an erased message can be reported, with its text, until that expires', async () => {
  const { episodeId, reporters, message, report } = await reportedRoom(2);
  const kept = paths.erasedText(episodeId, message.id);
  await changeMessage(message, ERASED);
  await eventually(async () => expect(await read(kept)).toBeDefined());

  await report(reporters[0]);
  expect((await readCase(message)).text).toBe('Objectionable');

  await admin.db.doc(kept).update({ expiresAt: new Date(Date.now() - DAY) });
  await expect(report(reporters[1])).rejects.toThrow('erased too long ago');
});

test('three spoiler reports veil a message, and a dismissal lifts the veil for good', async () => {
  const { reporters, message, report } = await reportedRoom(7);
  const reportSpoiler = (from, to) => Promise.all(
    reporters.slice(from, to).map((reporter) => report(reporter, { reason: 'spoiler' })),
  );

  await Promise.all([reportSpoiler(0, 2), report(reporters[6])]);
  expect((await readMessage(message)).veiled).toBeUndefined();
  await reportSpoiler(2, 3);
  expect(await readMessage(message)).toMatchObject({ veiled: true, text: 'Objectionable' });

  await (await connectModerator()).decide(await readCase(message));
  await reportSpoiler(3, 6);
  expect((await readMessage(message)).veiled).toBe(false);
  expect((await readCase(message)).reportCount).toBe(3);
});
