import { z } from 'zod';
import { Refusal } from '../../utils/failures.js';
import createMirror from '../createMirror.js';
import createOutbox from '../createOutbox.js';
import { CHANGE, isFollowChange, isMarking } from './trackShow.js';

const FOLLOW = z.object({ showId: z.string(), createdAt: z.number() });
const PROGRESS = z.object({ showId: z.string(), watchedIds: z.array(z.string()), updatedAt: z.number() });

const REFUSED = {
  follow: "That show couldn't be followed. It may have left the catalogue.",
  unfollow: "That show couldn't be unfollowed.",
  mark: "That episode couldn't be marked. It may have left the catalogue.",
  markThrough: "Those episodes couldn't be marked. The one you chose may have left the catalogue.",
  unmark: "That episode couldn't be unmarked.",
  undoBatch: "Those marks couldn't be undone.",
};

// Keeps the member's follows and marks in step with the server, in both directions.
const createTrackerSync = (context, onChange) => {
  const service = context.services.tracker;
  const mirror = (name, schema, watch, read) => (
    createMirror(context, { name, schema, key: 'showId', watch, read, onChange })
  );
  const follows = mirror('follows', FOLLOW, service.watchFollows, service.readFollow);
  const progress = mirror('progress', PROGRESS, service.watchProgress, service.readProgress);
  // Single marks that found another device's mark already there. Undoing one must leave that mark alone.
  const addedNothing = new Set();

  const sendMark = async ({ id, adds }, episode) => {
    let added = adds;
    await service.mark(episode, () => {
      added = true;
      outbox.amend(id, { adds: true });
    });
    if (!added) {
      addedNothing.add(id);
      outbox.remove(({ undoes }) => undoes === id);
    }
  };

  const SENDERS = {
    mark: sendMark,
    unmark: (_, episode) => service.unmark(episode),
    markThrough: ({ id }, episode) => service.markThrough({ ...episode, requestId: id }),
    undoBatch: ({ showId, undoes }) => service.undoBatch({ showId, requestId: undoes }),
  };

  const send = async (change) => {
    const { kind, showId, episodeIds } = change;
    if (isFollowChange(change)) {
      await service[kind](showId);
      await follows.catchUp(showId);
      return;
    }
    const episodeId = episodeIds.at(-1);
    const failure = await SENDERS[kind](change, { showId, episodeId }).then(() => null, (error) => error);
    if (failure && !(failure instanceof Refusal)) {
      throw failure;
    }
    await progress.catchUp(showId);
    // Losing a race to another device that made the same change is no refusal.
    const watched = progress.records().get(showId)?.watchedIds.includes(episodeId) ?? false;
    if (failure && watched !== isMarking(change)) {
      throw failure;
    }
  };

  const outbox = createOutbox(context, {
    name: 'trackerChanges',
    schema: CHANGE,
    send,
    onChange,
    onRefused: ({ kind }) => context.toasts.getState().show(REFUSED[kind]),
  });

  return { follows, progress, outbox, addedNothing };
};

export default createTrackerSync;
