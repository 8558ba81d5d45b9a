import paths from '../../../domain/paths.js';
import { ADA, BEN, demoted, moderator, unclaimed } from './people.js';

export const PAST = new Date('2020-01-01T00:00:00Z');
export const FUTURE = new Date('2999-01-01T00:00:00Z');

// Ada has watched the first two episodes of one show, and Ben the first three. Nobody has started the other show.
export const SHOW = 'harbour';
export const OPEN = 'harbour-1';
export const ALSO_OPEN = 'harbour-2';
export const LOCKED = 'harbour-3';
export const ALSO_LOCKED = 'harbour-4';
export const NEW_SHOW = 'orchard';
export const PILOT = 'orchard-1';

export const ADAS_POST = 'by-ada';
export const BENS_POST = 'by-ben';
export const ADAS_REACTION = { messageId: BENS_POST, userId: ADA, emoji: '😂' };

export const profileOf = (userId, changes) => ({
  [paths.user(userId)]: { handle: `${userId}_tv`, role: 'viewer', status: 'active', suspendedUntil: null, ...changes },
});

const show = (showId, episodeIds) => ({
  [paths.show(showId)]: { title: showId },
  [`${paths.guide(showId)}/0`]: { episodes: episodeIds.map((id) => ({ id })) },
  ...Object.fromEntries(episodeIds.map((id) => [paths.episode(id), { showId, retired: false }])),
});

const watched = (userId, watchedIds) => ({
  [paths.follow(userId, SHOW)]: { userId, showId: SHOW, createdAt: PAST },
  [paths.progress(userId, SHOW)]: { userId, showId: SHOW, watchedIds, updatedAt: PAST },
  ...Object.fromEntries(watchedIds.map((episodeId) => (
    [paths.mark(userId, episodeId), { userId, episodeId, showId: SHOW, watchedAt: PAST }]
  ))),
});

export const messageBy = (authorId, episodeId) => ({
  episodeId,
  authorId,
  authorHandle: `${authorId}_tv`,
  authorAhead: false,
  text: 'That ending!',
  replyToId: null,
  createdAt: PAST,
  hidden: false,
  flagged: false,
  slot: '0',
});

// Ada's post and reaction are in the locked room too, as they would be after she unmarked its episode.
const room = (episodeId) => ({
  [paths.message(episodeId, ADAS_POST)]: messageBy(ADA, episodeId),
  [paths.message(episodeId, BENS_POST)]: messageBy(BEN, episodeId),
  [paths.reaction(episodeId, ADAS_REACTION)]: { ...ADAS_REACTION, messageCreatedAt: PAST, slot: '0' },
  [paths.roomStats(episodeId)]: { messageCount: 2 },
});

// The documents that every case starts from, by path.
export const WORLD = {
  ...profileOf(ADA),
  ...profileOf(BEN),
  ...profileOf(moderator.uid, { role: 'moderator' }),
  ...profileOf(demoted.uid),
  ...profileOf(unclaimed.uid, { role: 'moderator' }),
  ...show(SHOW, [OPEN, ALSO_OPEN, LOCKED, ALSO_LOCKED]),
  ...show(NEW_SHOW, [PILOT]),
  ...watched(ADA, [OPEN, ALSO_OPEN]),
  ...watched(BEN, [OPEN, ALSO_OPEN, LOCKED]),
  ...room(OPEN),
  ...room(LOCKED),
};
