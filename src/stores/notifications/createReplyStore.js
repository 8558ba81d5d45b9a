import { createStore } from 'zustand/vanilla';
import { hasText } from '../../../domain/messages.js';
import { failureText } from '../../utils/failures.js';
import log from '../../utils/log.js';
import { isRoomOpen } from '../tracker/trackShow.js';

// The dot on My Shows needs only the unread. The Replies screen lists the latest, read or not.
const UNREAD = { kind: 'reply', unreadOnly: true, most: 20 };
const LATEST = { kind: 'reply', unreadOnly: false, most: 50 };

// A notice holds no text. Each reply is read from its room, so the gate, blocks and moderation all apply to it.
const createReplyStore = ({ services, tracker, blocks, rooms, onClose }) => {
  const lookUps = new Map();
  let notices = [];
  let seenUpTo = 0;
  let stopNotices = () => {};

  const publish = () => {
    const { ready, blocked } = blocks.getState();
    const replies = notices
      .map((notice) => ({ notice, message: lookUps.get(notice.id)?.message }))
      .filter(({ message }) => ready && message && hasText(message) && !blocked.has(message.authorId));
    store.setState({ replies, lookingUp: [...lookUps.values()].some(({ message }) => message === undefined) });
  };

  const lookUp = (notice) => {
    const entry = {};
    const hear = (message) => {
      entry.message = message;
      publish();
    };
    entry.stop = services.rooms.watchMessage(notice, hear, () => hear(null));
    lookUps.set(notice.id, entry);
  };

  const followGate = () => {
    const readable = notices.filter((notice) => isRoomOpen(tracker.getState(), notice));
    for (const [id, { stop }] of lookUps) {
      if (!readable.some((notice) => notice.id === id)) {
        stop();
        lookUps.delete(id);
      }
    }
    readable.filter(({ id }) => !lookUps.has(id)).forEach(lookUp);
    publish();
  };

  // A visit to the Replies screen reads all replies so far, even those too old to be listed there.
  // So does having a reply's room on screen when it comes.
  const markSeen = (scope, arrived) => {
    seenUpTo = scope === LATEST ? arrived[0]?.createdAt : seenUpTo;
    const seen = arrived.filter(({ read, createdAt, episodeId }) => !read && (
      createdAt <= seenUpTo || episodeId === rooms.getState().onScreen
    ));
    if (seen.length > 0) {
      services.notices.markRead(seen).catch(() => log.warn('Some replies stay unread for now.'));
    }
  };

  const listenTo = (scope) => {
    stopNotices();
    store.setState({ listed: false, failure: null });
    stopNotices = services.notices.watch(scope, (latest) => {
      notices = latest;
      followGate();
      store.setState({ listed: scope === LATEST });
      markSeen(scope, latest);
    }, (failure) => store.setState({ failure: failureText(failure) }));
  };

  const store = createStore(() => ({
    replies: [],
    listed: false,
    lookingUp: false,
    failure: null,
    listLatest: () => listenTo(LATEST),
    listUnread: () => listenTo(UNREAD),
  }));

  listenTo(UNREAD);
  onClose(tracker.subscribe(followGate));
  onClose(blocks.subscribe(publish));
  onClose(() => {
    stopNotices();
    lookUps.forEach(({ stop }) => stop());
    // The Replies screen asks for the unread again as it leaves, which may be after sign-out.
    store.setState({ listUnread: () => {} });
  });
  return store;
};

export default createReplyStore;
