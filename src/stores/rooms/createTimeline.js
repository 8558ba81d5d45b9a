import { createStore } from 'zustand/vanilla';
import mapBy from '../../../domain/mapBy.js';
import createLifetime from '../createLifetime.js';

export const PAGE = 50;
const LIVE_RUN = 200;
const MOST_LOADED = 4000;
const IDLE = { loadingOlder: false, loadingNewer: false };

const inOrder = (a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);

// An unbroken stretch of a room's messages, oldest first. Each one is under a listener for as long as it is loaded.
//
// A room opens on a window of its newest messages. That window slides, so once a message would fall out of it,
// the stretch is carried on by runs that start at a fixed message. Messages are never deleted, so a run loses none.
// `following` means that the viewer is at the newest message, and so wants whatever comes next.
const createTimeline = ({ services, episodeId, savedMessages, onArrival, onFailure, onClose }) => {
  const listeners = createLifetime();
  let newestHeardAt = null;

  const show = (page, { replacing = false, ...state } = {}) => {
    const byId = mapBy([...(replacing ? [] : store.getState().messages), ...page], 'id');
    const arrived = newestHeardAt === null ? [] : page.filter(({ createdAt }) => createdAt > newestHeardAt);
    newestHeardAt = Math.max(newestHeardAt ?? 0, page.at(-1)?.createdAt ?? 0);
    store.setState({ messages: [...byId.values()].sort(inOrder), heard: true, ...state });
    onArrival(arrived);
  };

  const listen = (watch, range, listener) => {
    const stop = watch({ episodeId, ...range }, listener, onFailure);
    listeners.onClose(stop);
    return stop;
  };

  const runFrom = (from, size) => {
    let filled = false;
    listen(services.rooms.watchForward, { from, size }, (page) => {
      const before = store.getState().messages.length;
      const fillsNow = !filled && page.length === size;
      show(page, filled ? {} : { hasNewer: fillsNow, loadingNewer: false });
      filled ||= fillsNow;
      const { following, messages } = store.getState();
      if (!fillsNow || !following) {
        return;
      }
      // After a long absence, the newest page is a shorter way to the end than all that lies between.
      if (messages.length - before >= PAGE || messages.length > MOST_LOADED) {
        openAtNewest();
      } else {
        loadNewer(LIVE_RUN);
      }
    });
  };

  const loadNewer = (size = PAGE) => {
    const { hasNewer, loadingNewer, messages } = store.getState();
    if (hasNewer && !loadingNewer) {
      store.setState({ loadingNewer: true });
      runFrom(messages.at(-1), size);
    }
  };

  const openAtNewest = () => {
    listeners.close();
    store.setState({ loadingOlder: true, loadingNewer: true });
    let anchor;
    const stop = listen(services.rooms.watchBack, { before: null, size: PAGE }, (page) => {
      const { following, messages } = store.getState();
      if (!anchor && (following || messages.length === 0)) {
        [anchor] = page;
        show(page, { replacing: true, hasOlder: page.length === PAGE, hasNewer: false, ...IDLE });
        return;
      }
      // A viewer who is reading further up the saved copy keeps their place in it.
      if (!anchor) {
        [anchor] = messages;
        store.setState({ hasOlder: true, ...IDLE });
      }
      if (messages.some(({ id }) => id === page[0]?.id)) {
        show(page);
      }
      if (page[0]?.id !== anchor.id) {
        stop();
        runFrom(anchor, LIVE_RUN);
      }
    });
  };

  const store = createStore((set, get) => ({
    messages: savedMessages,
    heard: false,
    following: true,
    hasOlder: false,
    hasNewer: false,
    ...IDLE,

    setFollowing: (following) => following === get().following || set({ following }),
    loadNewer: () => loadNewer(),

    loadOlder: () => {
      if (get().hasOlder && !get().loadingOlder) {
        set({ loadingOlder: true });
        let first = true;
        listen(services.rooms.watchBack, { before: get().messages[0], size: PAGE }, (page) => {
          show(page, first ? { hasOlder: page.length === PAGE, loadingOlder: false } : {});
          first = false;
        });
      }
    },

    goToNewest: () => {
      set({ following: true });
      if (get().hasNewer) {
        openAtNewest();
      }
    },

    // A message outside the stretch starts a new one, so the cost does not depend on how far back it lies.
    goTo: (message) => {
      if (!get().heard || !get().messages.some(({ id }) => id === message.id)) {
        listeners.close();
        newestHeardAt ??= Date.now();
        show([message], { replacing: true, following: false, hasOlder: true, hasNewer: true, ...IDLE });
        get().loadOlder();
        loadNewer();
      }
    },
  }));

  openAtNewest();
  onClose(() => {
    listeners.close();
    store.setState({ messages: [], hasOlder: false, hasNewer: false });
  });
  return store;
};

export default createTimeline;
