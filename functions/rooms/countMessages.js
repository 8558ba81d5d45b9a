import { Timestamp } from 'firebase-admin/firestore';
import { MINUTE } from '../../domain/durations.js';
import paths from '../../domain/paths.js';
import { db } from '../shared/admin.js';
import recount, { countOfQuery } from './recount.js';

const SETTLES_AFTER = 2 * MINUTE;
const NOTHING_SETTLED = { at: Timestamp.fromMillis(0), count: 0 };

// Messages are never deleted, so the count up to a past moment is kept and only later ones are counted.
// That keeps the cost of a post from growing with its room. A message from before that moment starts the count over.
const countMessages = (episodeId, postedAt) => recount(db.doc(paths.roomStats(episodeId)), async (stats) => {
  const { messageCount, lastMessageAt = NOTHING_SETTLED.at, settled: kept = NOTHING_SETTLED } = stats.data() ?? {};
  const settled = postedAt > kept.at ? kept : NOTHING_SETTLED;
  const later = db.collection(paths.messages(episodeId)).where('createdAt', '>', settled.at);
  const total = settled.count + await countOfQuery(later);
  if (total === messageCount && postedAt <= lastMessageAt) {
    return null;
  }

  const at = Timestamp.fromMillis(Date.now() - SETTLES_AFTER);
  const movesOn = at.toMillis() - settled.at.toMillis() > SETTLES_AFTER;
  return {
    messageCount: total,
    lastMessageAt: postedAt > lastMessageAt ? postedAt : lastMessageAt,
    settled: movesOn ? { at, count: settled.count + await countOfQuery(later.where('createdAt', '<=', at)) } : settled,
  };
});

export default countMessages;
