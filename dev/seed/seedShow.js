import { EPISODES_PER_GUIDE_PAGE } from '../../domain/episodes.js';
import inChunks from '../../domain/inChunks.js';
import paths from '../../domain/paths.js';
import { searchKeysOf } from '../../domain/search.js';
import commitInBatches from '../../functions/shared/commitInBatches.js';
import randomId from '../../src/utils/randomId.js';

const shortId = () => randomId().slice(0, 8);

const numberedEpisodes = (seasons) => seasons.flatMap((length, index) => Array.from(
  { length },
  (_, position) => ({ season: index + 1, number: position + 1 }),
));

// `seasons` lists how many episodes each has. For specials, titles or dates, give `episodes` in guide order.
const seedShow = async (db, {
  id = `show-${shortId()}`,
  seasons = [6],
  episodes: listed = numberedEpisodes(seasons),
  ...fields
} = {}) => {
  const episodes = listed.map((episode, index) => (
    { id: `${id}-${index + 1}`, title: `Chapter ${index + 1}`, airDate: null, retired: false, ...episode }
  ));
  const show = {
    title: `Show ${shortId()}`,
    year: 2023,
    network: 'North One',
    rank: 1,
    seasonCount: new Set(episodes.map(({ season }) => season)).size,
    revision: shortId(),
    ...fields,
  };
  await commitInBatches(db, [
    ...episodes.map(({ id: episodeId, ...episode }) => [paths.episode(episodeId), { ...episode, showId: id }]),
    ...inChunks(episodes, EPISODES_PER_GUIDE_PAGE).map((page, n) => (
      [`${paths.guide(id)}/${n}`, { revision: show.revision, episodes: page }]
    )),
    [paths.show(id), { ...show, searchKeys: searchKeysOf(show) }],
  ], (batch, [path, data]) => batch.set(db.doc(path), data));
  return { ...show, id, episodes };
};

export default seedShow;
