// The followed shows' ids: last watched first, then those not started, newest follow first.
const orderShows = (shows) => {
  const watchedAt = (id) => (shows[id].watched.size > 0 ? shows[id].markedAt : 0);

  return Object.keys(shows)
    .filter((id) => shows[id].following)
    .sort((a, b) => watchedAt(b) - watchedAt(a) || shows[b].followedAt - shows[a].followedAt);
};

export default orderShows;
