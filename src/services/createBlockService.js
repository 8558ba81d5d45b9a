import { collection, doc, query, serverTimestamp, where } from 'firebase/firestore';
import paths from '../../domain/paths.js';
import { readRecord, watchRecords } from './records.js';
import { commit } from './requests.js';

const createBlockService = ({ db }, blockerId) => {
  const blockRef = (blockedId) => doc(db, paths.block(blockerId, blockedId));

  return {
    watch: (listener) => watchRecords(query(collection(db, 'blocks'), where('blockerId', '==', blockerId)), listener),

    read: (blockedId) => readRecord(blockRef(blockedId)),

    block: ({ blockedId, blockedHandle }) => commit(db, (transaction) => (
      transaction.set(blockRef(blockedId), { blockerId, blockedId, blockedHandle, createdAt: serverTimestamp() })
    )),

    unblock: ({ blockedId }) => commit(db, (transaction) => transaction.delete(blockRef(blockedId))),
  };
};

export default createBlockService;
