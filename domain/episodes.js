export const EPISODES_PER_GUIDE_PAGE = 2000;

export const isSpecial = (episode) => episode.number === null;

// Specials and retired episodes have rooms, but no part in progress, Next or "this and earlier".
export const countsAsProgress = (episode) => !isSpecial(episode) && !episode.retired;

export const comparePositions = (a, b) => a.season - b.season || a.number - b.number;

export const episodeCode = (episode) => {
  if (!isSpecial(episode)) {
    return `S${episode.season}E${episode.number}`;
  }
  return episode.season === 0 ? 'Special' : `S${episode.season} Special`;
};

// What "this and earlier" covers. A special stands alone.
export const episodesUpTo = (episodes, last) => (
  countsAsProgress(last)
    ? episodes.filter((episode) => countsAsProgress(episode) && comparePositions(episode, last) <= 0)
    : [last]
);

// `episodes` are in guide order and `watched` is a Set of ids. Gaps behind the furthest mark do not hold Next back.
export const progressThrough = (episodes, watched) => {
  const counted = episodes.filter(countsAsProgress);
  const furthestIndex = counted.findLastIndex(({ id }) => watched.has(id));
  return {
    furthest: counted[furthestIndex] ?? null,
    next: counted[furthestIndex + 1] ?? null,
    watchedCount: counted.filter(({ id }) => watched.has(id)).length,
    total: counted.length,
  };
};

// Season 0 has no place in the story, so there only air dates can tell what comes later.
const comesLater = (episodes, index, thanIndex) => {
  const [episode, than] = [episodes[index], episodes[thanIndex]];
  const byDate = (episode.season === 0 || than.season === 0) && episode.airDate && than.airDate;
  return byDate ? episode.airDate > than.airDate : index > thanIndex;
};

export const hasSeenFurther = (episodes, watched, episodeId) => {
  const here = episodes.findIndex(({ id }) => id === episodeId);
  return here >= 0 && episodes.some(({ id }, index) => watched.has(id) && comesLater(episodes, index, here));
};

export const joinGuidePages = (pages) => [...pages].sort((a, b) => a.id - b.id).flatMap(({ episodes }) => episodes);
