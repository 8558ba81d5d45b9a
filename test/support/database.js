import assert from 'node:assert/strict';
import { MAILBOX, PUSHES } from '../../dev/emulators/project.js';
import { joinIds } from '../../domain/ids.js';
import paths from '../../domain/paths.js';
import admin from './admin.js';
import eventually from './eventually.js';

const { db, deliveries } = admin;

const withId = (snapshot) => (snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : undefined);

const sentTo = async (collection, field, value) => {
  const sent = await deliveries.collection(collection).where(field, '==', value).orderBy('sentAt').get();
  return sent.docs.map(withId);
};

export const read = async (path) => withId(await db.doc(path).get());

export const readAll = async (path, ...where) => {
  const collection = db.collection(path);
  return (await (where.length > 0 ? collection.where(where[0], '==', where[1]) : collection).get()).docs.map(withId);
};

export const readMessage = ({ episodeId, id }) => read(paths.message(episodeId, id));

export const changeMessage = ({ episodeId, id }, fields) => db.doc(paths.message(episodeId, id)).update(fields);

export const readCase = ({ episodeId, id }) => read(paths.case(joinIds(episodeId, id)));

export const textsIn = async (episodeId) => (
  (await db.collection(paths.messages(episodeId)).orderBy('createdAt').get()).docs.map((message) => message.get('text'))
);

export const markedIds = async ({ uid }) => (
  (await readAll('watchMarks', 'userId', uid)).map(({ episodeId }) => episodeId).sort()
);

// A listener that starts during a write can stall on the emulator, so tests let these triggers finish first.
export const awaitNotices = ({ uid }, count) => eventually(async () => {
  assert.equal((await readAll('notices', 'userId', uid)).length, count);
});

export const awaitRoomCount = (episodeId, count) => eventually(async () => {
  assert.equal((await read(paths.roomStats(episodeId)))?.messageCount, count);
});

export const mailsTo = (email) => sentTo(MAILBOX, 'to', email);

export const latestCodeFor = async (email) => (await mailsTo(email)).at(-1).text.match(/\d{6}/)[0];

export const pushesTo = ({ uid }) => sentTo(PUSHES, 'message.userId', uid);

// All tests are one caller to the emulator, and together they would pass the limits that are counted by caller.
export const forgetCallers = async () => {
  const limits = await db.collection('rateLimits').listDocuments();
  await Promise.all(limits.filter(({ id }) => /^(codes-caller|crashes)-/.test(id)).map((limit) => limit.delete()));
};
