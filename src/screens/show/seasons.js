// A retired episode is listed only for those who marked it, since they keep its room.
export const listedEpisodes = (episodes, watched) => episodes.filter(({ id, retired }) => !retired || watched.has(id));

export const seasonsOf = (episodes) => [...new Set(episodes.map(({ season }) => season))];

export const seasonName = (season) => (season === 0 ? 'Specials' : `Season ${season}`);

// The season of the next episode, or of the last one for a viewer who is up to date.
export const currentSeason = ({ next, furthest }, seasons) => (next ?? furthest)?.season ?? seasons[0];
