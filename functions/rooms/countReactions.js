import paths from '../../domain/paths.js';
import { db } from '../shared/admin.js';
import recount, { countOfQuery } from './recount.js';

const countReactions = (episodeId, { messageId, emoji }) => {
  const reactions = db.collection(paths.reactions(episodeId))
    .where('messageId', '==', messageId)
    .where('emoji', '==', emoji);

  return recount(db.doc(paths.message(episodeId, messageId)), async (message) => {
    const { [emoji]: stored = 0, ...others } = message.get('reactionCounts') ?? {};
    const count = await countOfQuery(reactions);
    if (count === stored || !message.exists) {
      return null;
    }
    return { reactionCounts: count === 0 ? others : { ...others, [emoji]: count } };
  });
};

export default countReactions;
