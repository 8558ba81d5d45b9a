import { FieldValue } from 'firebase-admin/firestore';
import { ERASED } from '../../domain/messages.js';
import paths from '../../domain/paths.js';
import { REPORT_LIMIT } from '../safety/fileReport.js';
import { auth, db } from '../shared/admin.js';
import commitInBatches from '../shared/commitInBatches.js';
import findCredential from '../shared/findCredential.js';
import { limitRef } from '../shared/rateLimit.js';
import { ownedBy, postsBy } from './accountQueries.js';
import { EXPORT_LIMIT } from './emailData.js';

const PAGE = 10_000;
const OWNED = ['watchMarks', 'progress', 'follows', 'devices', 'notices'];

const remove = (batch, { ref }) => batch.delete(ref);

// Each write must take its document out of `query`, so a run that was cut short goes on where it stopped.
const drain = async (query, write) => {
  let page;
  do {
    page = await query.limit(PAGE).get();
    await commitInBatches(db, page.docs, write);
  } while (page.size === PAGE);
};

// Those who blocked the account block its alias before any post carries that, so no post of it ever shows to them.
const handOverToAlias = async (uid, { alias, erasePosts }) => {
  const blocks = await db.collection('blocks').where('blockedId', '==', uid).get();
  await commitInBatches(db, blocks.docs, (batch, block) => batch.set(
    db.doc(paths.block(block.get('blockerId'), alias)),
    { ...block.data(), blockedId: alias, blockedHandle: null },
  ));
  const anonymous = { authorId: alias, authorHandle: FieldValue.delete(), ...(erasePosts && ERASED) };
  await drain(postsBy(uid).select(), (batch, { ref }) => batch.update(ref, anonymous));
  await commitInBatches(db, blocks.docs, remove);
};

// A standing's id is a hash of the address, which an account in good standing leaves nowhere.
const unlinkHistory = ({ alias, droppedStandingId }) => droppedStandingId && drain(
  db.collection('decisions').where('standingId', '==', droppedStandingId).select(),
  (batch, { ref }) => batch.update(ref, { standingId: alias }),
);

// Safe to run again from any point. The record of the deletion goes last.
const finishDeletion = async (uid, deletion) => {
  await findCredential(auth.deleteUser(uid));
  const owned = [
    ...OWNED.map((collection) => ownedBy(collection, uid)),
    ...[paths.postSlots, paths.reactionSlots, paths.markBatches].map((path) => db.collection(path(uid))),
    db.collection('blocks').where('blockerId', '==', uid),
    db.collectionGroup('reactions').where('userId', '==', uid),
  ];
  await Promise.all([
    ...owned.map((query) => drain(query.select(), remove)),
    handOverToAlias(uid, deletion),
    unlinkHistory(deletion),
  ]);
  await db.batch()
    .delete(db.doc(paths.settings(uid)))
    .delete(limitRef(EXPORT_LIMIT, uid))
    .delete(limitRef(REPORT_LIMIT, uid))
    .delete(db.doc(paths.deletion(uid)))
    .commit();
};

export default finishDeletion;
