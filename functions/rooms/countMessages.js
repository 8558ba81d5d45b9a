import { Timestamp } from 'firebase-admin/firestore';
import { MINUTE } from '../../domain/durations.js';
import paths from '../../domain/paths.js';
import { db } from '../shared/admin.js';
import recount, { countOfQuery } from './recount.js';

const SETTLES_AFTER = MINUTE;
const NOTHING_SETTLED = { at: Timestamp.fromMillis(0), count: 0 };

// Messages are never deleted, so the count up to a past moment is kept and only later ones are counted.
// That keeps the cost of a post from growing with its room. A message from before that moment starts the count over.
const countMessages = (episodeId, postedAt) => recount(db.doc(paths.roomStats(episodeId)), async (stats) => {
  const messages = db.collection(paths.messages(episodeId));
  const settled = postedAt > stats.get('settled.at') ? stats.get('settled') : NOTHING_SETTLED;
  const countUpTo = async (time) => (
    settled.count + await countOfQuery(messages.where('createdAt', '>', settled.at).where('createdAt', '<=', time))
  );

  const [newest] = (await messages.orderBy('createdAt', 'desc').limit(1).select('createdAt').get()).docs;
  const lastMessageAt = newest?.get('createdAt') ?? postedAt;
  const messageCount = await countUpTo(lastMessageAt);
  if (messageCount === stats.get('messageCount')) {
    return null;
  }

  const at = Timestamp.fromMillis(lastMessageAt.toMillis() - SETTLES_AFTER);
  const movesOn = at.toMillis() - settled.at.toMillis() > SETTLES_AFTER;
  return { messageCount, lastMessageAt, settled: movesOn ? { at, count: await countUpTo(at) } : settled };
});

export default countMessages;
