import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import log from '../../utils/log.js';
import createTrackerSync from './createTrackerSync.js';
import trackShow, { isFollowChange, UNTRACKED } from './trackShow.js';

const OPPOSITES = { follow: 'unfollow', unfollow: 'follow', mark: 'unmark', unmark: 'mark' };

const overlaps = (a, b) => a.showId === b.showId && (
  isFollowChange(a) ? isFollowChange(b) : b.episodeIds.includes(a.episodeIds.at(-1))
);

// The member's shows and how far they have got in each. `shows` holds what `trackShow` makes, by show id.
const createTrackerStore = (context) => {
  const { follows, progress, outbox, addedNothing } = createTrackerSync(context, () => store.setState(snapshot()));
  const madeFrom = new Map();

  // A show is worked out again only if something of its own changed, so the other cards are not drawn again.
  const track = (showId) => {
    const changes = outbox.changes().filter((change) => change.showId === showId);
    const records = [follows.records().get(showId), progress.records().get(showId)];
    const inputs = [...records, ...changes];
    if (!shallow(inputs, madeFrom.get(showId)?.inputs)) {
      madeFrom.set(showId, { inputs, tracked: trackShow(...records, changes) });
    }
    return madeFrom.get(showId).tracked;
  };

  const snapshot = () => {
    const showIds = new Set([
      ...follows.records().keys(),
      ...progress.records().keys(),
      ...outbox.changes().map(({ showId }) => showId),
    ]);
    return {
      loaded: follows.isLoaded() && progress.isLoaded(),
      shows: Object.fromEntries([...showIds].map((showId) => [showId, track(showId)])),
      unsynced: outbox.changes().length,
    };
  };

  // Returns the queued change, or null where it only cancelled one that never left the phone.
  const request = (change) => {
    const last = outbox.changes().findLast((earlier) => overlaps(change, earlier));
    if (last && !last.sent && (last.kind === OPPOSITES[change.kind] || last.id === change.undoes)) {
      outbox.remove(({ id }) => id === last.id);
      return null;
    }
    return outbox.add(change);
  };

  const follow = (showId) => request({ kind: 'follow', showId, episodeIds: [] });
  const unfollow = (showId) => request({ kind: 'unfollow', showId, episodeIds: [] });

  // Marks one episode, or with several "this and earlier" up to the last of them.
  // Returns its undo, or null if there was nothing to mark.
  const mark = (showId, episodeIds) => {
    const { following, watched } = store.getState().shows[showId] ?? UNTRACKED;
    const newIds = episodeIds.filter((id) => !watched.has(id));
    if (newIds.length === 0) {
      return null;
    }
    if (!following) {
      follow(showId);
    }
    const batch = episodeIds.length > 1;
    const undoes = request({ kind: batch ? 'markThrough' : 'mark', showId, episodeIds })?.id;

    return () => {
      if (!addedNothing.has(undoes)) {
        request({ kind: batch ? 'undoBatch' : 'unmark', showId, episodeIds: newIds, undoes });
      }
      if (!following) {
        unfollow(showId);
      }
    };
  };

  // The server refused a room that `progress` still lists. It closes now, and opens again if the mark is back.
  const noteLocked = async ({ showId, episodeId }) => {
    const record = progress.records().get(showId);
    progress.put(showId, record && { ...record, watchedIds: record.watchedIds.filter((id) => id !== episodeId) });
    try {
      if (await context.services.tracker.readMark(episodeId)) {
        await progress.catchUp(showId);
      }
    } catch {
      log.warn('A refused room stays closed until the server is heard again.');
    }
  };

  const store = createStore(() => ({
    ...snapshot(),
    follow,
    unfollow,
    mark,
    unmark: (showId, episodeId) => request({ kind: 'unmark', showId, episodeIds: [episodeId] }),
    noteLocked,
    readWatchedAt: async (episodeId) => (await context.services.tracker.readMark(episodeId))?.watchedAt,
  }));
  return store;
};

export default createTrackerStore;
