import { comparePositions, countsAsProgress, isSpecial } from '../../../domain/episodes.js';
import { groupBy } from '../groups.js';

const UNDATED = '9999-99-99';

const byAirDate = (a, b) => (a.airDate ?? UNDATED).localeCompare(b.airDate ?? UNDATED);

const airedAfter = (episode, special) => Boolean(episode.airDate) && episode.airDate > (special.airDate ?? UNDATED);

// A special goes before the first episode that aired after it, and otherwise ends its season.
const inSeasonOrder = (episodes) => {
  const regulars = episodes.filter((episode) => !isSpecial(episode)).sort(comparePositions);
  const specialsBefore = groupBy(
    episodes.filter(isSpecial).sort(byAirDate),
    (special) => regulars.find((episode) => airedAfter(episode, special)) ?? null,
  );
  return [
    ...regulars.flatMap((episode) => [...specialsBefore.get(episode) ?? [], episode]),
    ...specialsBefore.get(null) ?? [],
  ];
};

// Episodes that tie keep the order that they came in.
export const inGuideOrder = (episodes) => [...groupBy(episodes, ({ season }) => season)]
  .sort(([a], [b]) => a - b)
  .flatMap(([, season]) => inSeasonOrder(season));

export const seasonCountOf = (episodes) => new Set(episodes.filter(countsAsProgress).map(({ season }) => season)).size;

// Names the fields in one order, because Firestore returns them in any and the revision is a digest of them.
export const guideEntry = ({ id, season, number, title, airDate }, { retired }) => (
  { id, season, number, title, airDate, retired }
);

export const isStoredAs = (entry, stored) => Object.keys(entry).every((field) => entry[field] === stored?.[field]);
