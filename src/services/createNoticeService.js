import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import paths from '../../domain/paths.js';
import commit from './commit.js';
import { watchRecords } from './records.js';

const createNoticeService = ({ db, writer }, userId) => ({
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

  markRead: (notices) => commit(writer, ({ update }) => {
    notices.forEach(({ id }) => update(paths.notice(id), { read: true }));
  }),
});

export default createNoticeService;
