import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import paths from '../../domain/paths.js';
import { watchRecords } from './records.js';
import { commit } from './requests.js';

const createNoticeService = ({ db }, userId) => ({
  // Newest first.
  watch: ({ kind, unreadOnly, most }, listener, onFailure) => watchRecords(
    query(
      collection(db, 'notices'),
      where('userId', '==', userId),
      where('kind', '==', kind),
      ...(unreadOnly ? [where('read', '==', false)] : []),
      orderBy('createdAt', 'desc'),
      limit(most),
    ),
    listener,
    onFailure,
  ),

  markRead: (notices) => commit(db, (transaction) => {
    notices.forEach(({ id }) => transaction.update(doc(db, paths.notice(id)), { read: true }));
  }),
});

export default createNoticeService;
