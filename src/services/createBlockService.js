import { collection, doc, query, where } from 'firebase/firestore';
import { serverTimestamp } from 'firebase/firestore/lite';
import paths from '../../domain/paths.js';
import commit from './commit.js';
import { readRecord, watchRecords } from './records.js';

const createBlockService = ({ db, writer }, blockerId) => ({
  watch: (listener) => watchRecords(query(collection(db, 'blocks'), where('blockerId', '==', blockerId)), listener),

  read: (blockedId) => readRecord(doc(db, paths.block(blockerId, blockedId))),

  block: ({ blockedId, blockedHandle }) => commit(writer, ({ set }) => (
    set(paths.block(blockerId, blockedId), { blockerId, blockedId, blockedHandle, createdAt: serverTimestamp() })
  )),

  unblock: ({ blockedId }) => commit(writer, ({ remove }) => remove(paths.block(blockerId, blockedId))),
});

export default createBlockService;
