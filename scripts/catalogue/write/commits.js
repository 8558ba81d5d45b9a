import { FieldValue } from 'firebase-admin/firestore';
import inChunks from '../../../domain/inChunks.js';
import paths from '../../../domain/paths.js';
import { UNFINISHED_IMPORTS } from './createCatalogueReader.js';

export const EPISODES_PER_COMMIT = 500;

const markerOf = (db, showId) => db.collection(UNFINISHED_IMPORTS).doc(showId);

// Fails the commit if the document has changed since `lastUpdateTime`, or exists where there is no such time.
const writeIfUntouched = (batch, ref, data, lastUpdateTime) => (
  lastUpdateTime ? batch.update(ref, data, { lastUpdateTime }) : batch.create(ref, data)
);

// `create` refuses an id that is taken, so no room can pass from one show to another.
const addEpisodes = (db, batch, { plan, writes }) => writes.forEach(({ entry: { id, ...fields }, isNew }) => (
  batch[isNew ? 'create' : 'set'](db.doc(paths.episode(id)), { showId: plan.id, ...fields })
));

const addShow = (db, batch, { plan: { id, fields, pages }, storedAt, markedAt }) => {
  writeIfUntouched(batch, db.doc(paths.show(id)), fields, storedAt);
  pages.forEach((episodes, n) => batch.set(db.doc(`${paths.guide(id)}/${n}`), { revision: fields.revision, episodes }));
  if (markedAt) {
    batch.delete(markerOf(db, id), { lastUpdateTime: markedAt });
  }
};

// A change is `{ plan, writes, storedAt, markedAt }`, the times being those of the show and its marker as last read.
export const commitAtOnce = ({ db, answerTo }, changes) => {
  const batch = db.batch();
  for (const change of changes) {
    addEpisodes(db, batch, change);
    addShow(db, batch, change);
  }
  return answerTo(batch.commit());
};

// Sends episodes ahead of their show under a marker. It tells a later run that this one may have been killed, and of
// two runs at the same time it lets only one go on.
export const commitInSteps = async (database, change) => {
  const { db, answerTo } = database;
  const chunks = inChunks(change.writes, EPISODES_PER_COMMIT);
  let { markedAt } = change;
  for (const writes of chunks.slice(0, -1)) {
    const batch = db.batch();
    writeIfUntouched(batch, markerOf(db, change.plan.id), { at: FieldValue.serverTimestamp() }, markedAt);
    addEpisodes(db, batch, { ...change, writes });
    const [marking] = await answerTo(batch.commit());
    markedAt = marking.writeTime;
  }
  await commitAtOnce(database, [{ ...change, writes: chunks.at(-1) ?? [], markedAt }]);
};
