import { DAY } from '../../domain/durations.js';
import { ERASED } from '../../domain/messages.js';
import paths from '../../domain/paths.js';
import admin from '../support/admin.js';
import connectAs from '../support/connectAs.js';
import { changeMessage, read, readAll, readCase, readMessage } from '../support/database.js';
import reportedRoom, { connectModerator } from '../support/reportedRoom.js';
import seed from '../support/seed.js';

let room;
let moderator;
const authorProfile = () => read(paths.user(room.author.uid));
const sanction = async (given) => {
  const opened = await room.openCase(await room.post());
  await moderator.decide(opened, { sanction: given });
  return opened;
};

beforeEach(async () => {
  [room, moderator] = await Promise.all([reportedRoom(2), connectModerator()]);
});

test("dismissing closes all of a case's reports, records who and when, and keeps the count exact", async () => {
  const opened = await room.openCase();
  await room.openCase(await room.post());
  await moderator.decide(opened);

  const reviewed = { state: 'dismissed', reviewedBy: moderator.uid, reviewedAt: expect.anything() };
  expect(await readAll('reports', 'caseId', opened.id)).toMatchObject([reviewed, reviewed]);
  expect(await readCase(room.message)).toBeUndefined();
  expect((await room.standingIn(opened)).openReports).toBe(2);
  expect(await readMessage(room.message)).toMatchObject({ flagged: false, hidden: false, text: 'Objectionable' });
});

test('hiding with a warning takes the text out of the room and tells the author why, but not who', async () => {
  await moderator.decide(await room.openCase(room.message, 'hate'), { hide: true, sanction: 'warn' });

  expect(await readMessage(room.message)).toMatchObject({ hidden: true, text: '' });
  expect((await authorProfile()).status).toBe('warned');
  const notices = await readAll('notices', 'userId', room.author.uid);
  expect(notices).toMatchObject([{ kind: 'warning', reason: 'hate', read: false }]);
  room.reporters.forEach(({ uid }) => expect(JSON.stringify(notices)).not.toContain(uid));
});

test('no sanction shortens a suspension', async () => {
  await sanction('suspendWeek');
  const { suspendedUntil } = await authorProfile();
  expect((suspendedUntil.toMillis() - Date.now()) / DAY).toBeCloseTo(7, 1);
  await sanction('warn');
  expect(await authorProfile()).toMatchObject({ status: 'suspended', suspendedUntil });

  await sanction('suspendForever');
  await sanction('suspendWeek');
  expect(await authorProfile()).toMatchObject({ status: 'suspended', suspendedUntil: null });
});

test('reversing a sanction leaves the others standing, and doing it twice changes nothing more', async () => {
  const week = await sanction('suspendWeek');
  const { suspendedUntil } = await authorProfile();
  const forever = await sanction('suspendForever');

  await moderator.reverse(forever, 'sanction');
  await moderator.reverse(forever, 'sanction');
  expect(await authorProfile()).toMatchObject({ status: 'suspended', suspendedUntil });
  expect((await room.standingIn(week)).suspensions).toBe(1);

  await moderator.reverse(week, 'sanction');
  expect(await authorProfile()).toMatchObject({ status: 'active', suspendedUntil: null });
  await expect(moderator.reverse(week, 'hide')).rejects.toMatchObject({ reason: 'not-found' });
});

test('a mistaken hide is reversed, but text that its author erased stays erased', async () => {
  const erased = await room.post('Second thoughts');
  const cases = [await room.openCase(), await room.openCase(erased)];
  await changeMessage(erased, ERASED);
  for (const opened of cases) {
    await moderator.decide(opened, { hide: true });
    await moderator.reverse(opened, 'hide');
  }

  expect(await readMessage(room.message)).toMatchObject({ hidden: false, text: 'Objectionable' });
  expect(await readMessage(erased)).toMatchObject({ hidden: false, text: '' });
});

test('when two moderators act at once, one wins and the other is told', async () => {
  const [opened, other] = await Promise.all([room.openCase(), connectModerator()]);
  const results = await Promise.allSettled([moderator, other].map((by) => by.decide(opened, { sanction: 'warn' })));

  expect(results.map(({ reason }) => reason?.reason ?? 'won').sort()).toEqual(['already-decided', 'won']);
  expect(await room.standingIn(opened)).toMatchObject({ openReports: 0, warnings: 1 });
});

test('a decision sent again after a lost answer is not made twice', async () => {
  const opened = await sanction('warn');
  await moderator.decide(opened, { sanction: 'warn' });
  expect(await room.standingIn(opened)).toMatchObject({ openReports: 0, warnings: 1 });
});

test('nobody judges or reverses their own case', async () => {
  const [own] = await seed.messages(room.episode, [{ author: moderator, text: 'From staff' }]);
  const opened = await room.openCase(own);
  await expect(moderator.decide(opened)).rejects.toMatchObject({ reason: 'own-case' });

  await (await connectModerator()).decide(opened, { hide: true });
  await expect(moderator.reverse(opened, 'hide')).rejects.toMatchObject({ reason: 'own-case' });
});

test('a viewer, and a demoted moderator holding an old token, can neither decide nor reverse', async () => {
  const decided = await sanction('warn');
  const { id: caseId, decisionId } = await room.openCase();
  const demoted = await connectAs(moderator);
  await admin.db.doc(paths.user(moderator.uid)).update({ role: 'viewer' });

  for (const { call } of [room.reporters[0], demoted]) {
    await expect(call('safety-decideCase', { caseId, decisionId, hide: true, sanction: 'none' }))
      .rejects.toMatchObject({ reason: 'not-moderator' });
    await expect(call('safety-reverseDecision', { decisionId: decided.decisionId, part: 'sanction' }))
      .rejects.toMatchObject({ reason: 'not-moderator' });
  }
});
