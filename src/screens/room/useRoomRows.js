import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import useStores from '../../hooks/useStores.js';
import arrangeRows, { countUnread } from './arrangeRows.js';

// What was unread on entering: from where the last visit ended to the newest message at that moment.
const useUnreadSpan = (readAt, newestAt, heard) => {
  const [span, setSpan] = useState({ from: readAt, to: null });
  if (heard && span.to === null) {
    setSpan({ ...span, to: newestAt });
  }
  return span;
};

// The room's rows as this viewer sees them. Whatever arrives while they are at the newest message counts as read.
const useRoomRows = (room, viewer) => {
  const { activity, connection } = useStores();
  const messages = useStore(room.timeline, (state) => state.messages);
  const heard = useStore(room.timeline, (state) => state.heard);
  const hasOlder = useStore(room.timeline, (state) => state.hasOlder);
  const following = useStore(room.timeline, (state) => state.following);
  const outgoing = useStore(room.composer, (state) => state.outgoing);
  const parents = useStore(room.quotes, (state) => state.parents);
  const reactions = useStore(room.reactions);
  const inForeground = useStore(connection, (state) => state.inForeground);

  const readAt = () => activity.getState().positions.get(room.episodeId)?.at ?? Infinity;
  const newestAt = messages.at(-1)?.createdAt ?? 0;
  const unreadSpan = useUnreadSpan(readAt(), newestAt, heard);

  useEffect(() => {
    if (heard && following && inForeground) {
      activity.getState().markRead(room.episodeId, messages);
    }
  }, [activity, room, heard, following, inForeground, messages]);

  const rows = useMemo(
    () => arrangeRows({ messages, outgoing, parents, reactions, hasOlder, viewer, unreadSpan }),
    [messages, outgoing, parents, reactions, hasOlder, viewer, unreadSpan],
  );

  return { rows, unread: following ? 0 : countUnread(messages, viewer, readAt()) };
};

export default useRoomRows;
