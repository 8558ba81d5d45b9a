import { IDS_PER_QUERY } from '../../../domain/ids.js';
import inChunks from '../../../domain/inChunks.js';
import createLifetime from '../createLifetime.js';
import { reactionKey } from './tallyReactions.js';

const groupByKey = (reactions) => {
  const reactors = {};
  for (const { messageId, emoji, userId } of reactions) {
    (reactors[reactionKey(messageId, emoji)] ??= []).push(userId);
  }
  return reactors;
};

// Messages carry their counts, so the only reactions read are the viewer's own and those of the people they block.
// `knownFrom` is the time of the oldest message for which all of those are in `reactors`.
const watchReactors = ({ services, uid, blocks, episodeId, timeline, onFailure, onClose }, store) => {
  const listeners = createLifetime();
  let asked = { from: Infinity, userIds: [] };

  const cover = () => {
    const { heard, hasOlder, messages } = timeline.getState();
    const userIds = [uid, ...blocks.getState().blocked.keys()];
    if (!userIds.every((id) => store.getState().userIds.includes(id))) {
      store.setState({ knownFrom: Infinity });
    }
    const from = hasOlder ? messages[0].createdAt : 0;
    if (!heard || (from >= asked.from && userIds.every((id) => asked.userIds.includes(id)))) {
      return;
    }

    listeners.close();
    asked = { from, userIds };
    const groups = inChunks(userIds, IDS_PER_QUERY);
    const answers = new Map();
    for (const group of groups) {
      listeners.onClose(services.rooms.watchReactions({ episodeId, userIds: group, from }, (reactions) => {
        if (answers.set(group, reactions).size === groups.length) {
          store.setState({ reactors: groupByKey([...answers.values()].flat()), knownFrom: from, userIds });
        }
      }, onFailure));
    }
  };

  cover();
  onClose(listeners.close);
  onClose(timeline.subscribe(cover));
  onClose(blocks.subscribe(cover));
};

export default watchReactors;
