import trackShow from '../../../stores/tracker/trackShow.js';
import orderShows from '../orderShows.js';

const watchedAt = (updatedAt) => ({ watchedIds: ['e1'], updatedAt });

test('the last watched come first, a waiting mark included, then the newest follows', () => {
  expect(orderShows({
    oldFollow: trackShow({ createdAt: 1 }, null, []),
    newFollow: trackShow({ createdAt: 9 }, null, []),
    watched: trackShow({ createdAt: 2 }, watchedAt(5), []),
    waiting: trackShow({ createdAt: 2 }, watchedAt(3), [{ kind: 'mark', episodeIds: ['e2'], at: 6 }]),
    unfollowed: trackShow(null, watchedAt(8), []),
  })).toEqual(['waiting', 'watched', 'newFollow', 'oldFollow']);
});
