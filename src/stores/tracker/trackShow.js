import { z } from 'zod';

// `episodeIds` are the episodes that a change marks or unmarks; the last is the one the viewer chose.
// `adds` is set once the server shows that a single mark is new. `undoes` names the change that this one takes back.
export const CHANGE = z.object({
  kind: z.enum(['follow', 'unfollow', 'mark', 'markThrough', 'unmark', 'undoBatch']),
  showId: z.string(),
  episodeIds: z.array(z.string()),
  adds: z.boolean().optional(),
  undoes: z.string().optional(),
});

export const isMarking = ({ kind }) => kind === 'mark' || kind === 'markThrough';

export const isFollowChange = ({ kind }) => kind === 'follow' || kind === 'unfollow';

// One show as the viewer should see it: what the server confirmed, with the waiting changes on top.
// A waiting mark counts as `watched`, but only the server's word makes its room `open`. An unmark closes it at once.
const trackShow = (follow, progress, changes) => {
  const tracked = {
    following: Boolean(follow),
    followedAt: follow?.createdAt ?? 0,
    markedAt: progress?.updatedAt ?? 0,
    watched: new Set(progress?.watchedIds),
    open: new Set(progress?.watchedIds),
  };
  for (const change of changes) {
    if (isFollowChange(change)) {
      tracked.following = change.kind === 'follow';
      tracked.followedAt = change.at;
    } else if (isMarking(change)) {
      change.episodeIds.forEach((id) => tracked.watched.add(id));
      tracked.markedAt = change.at;
    } else {
      change.episodeIds.forEach((id) => tracked.watched.delete(id) && tracked.open.delete(id));
    }
  }
  return tracked;
};

export const UNTRACKED = trackShow(null, null, []);

export const roomState = ({ open, watched }, episodeId) => {
  if (open.has(episodeId)) {
    return 'open';
  }
  return watched.has(episodeId) ? 'waiting' : 'locked';
};

export const isRoomOpen = ({ shows }, { showId, episodeId }) => shows[showId]?.open.has(episodeId) ?? false;

export default trackShow;
